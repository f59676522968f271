import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Feed } from './feed';

const LOGS_READ = 3;

/**
 * Reads the last few logs that the game has moved away, oldest first, for an app that was closed
 * before one of those sessions ended. Rejects as the file system does.
 */
export async function readBackups(logPath: string, feed: Feed, signal: AbortSignal): Promise<void> {
  const folder = join(dirname(logPath), 'logbackups');
  const names = (await readdir(folder)).filter((name) => name.endsWith('.log'));
  const logs = await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      return { path, writtenAt: (await stat(path)).mtimeMs };
    }),
  );
  for (const { path } of logs.sort((a, b) => a.writtenAt - b.writtenAt).slice(-LOGS_READ)) {
    const parser = feed.openLog();
    for await (const chunk of createReadStream(path, { signal })) parser.push(chunk as Buffer);
    parser.end();
  }
}
