import { createReadStream } from 'node:fs';
import { LogParser } from '@companion/bridge/journal/parser';
import { eventId, withdrawnId, type JournalEvent } from '@companion/shared/journal';

export async function replay([path, ...extra]: string[]): Promise<unknown[]> {
  if (path === undefined || extra.length > 0) throw new Error('Usage: replay log FILE');
  const events: JournalEvent[] = [];
  const parser = new LogParser((event) => events.push(event));
  const file = createReadStream(path);
  try {
    for await (const chunk of file) parser.push(chunk as Buffer);
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${(error as Error).message}`, { cause: error });
  }
  parser.end();
  if (file.bytesRead > 0 && parser.startedAt === null) {
    throw new Error(`${path} is not a Game.log as the game saves it: no line starts with a time.`);
  }
  const withdrawn = new Set(events.map(withdrawnId));
  return events
    .filter((event) => !withdrawn.has(eventId(event)))
    .sort((a, b) => a.offset - b.offset)
    .map((event) => {
      const { ts, kind, text } = event;
      return { ts, kind, text, data: 'data' in event ? event.data : undefined };
    });
}
