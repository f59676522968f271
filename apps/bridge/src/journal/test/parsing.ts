import { gameStart, stamped } from '../demo/lines';
import { LogParser } from '../parser';

export const SEEDED = { seed: 5, numRuns: 150 };
export const T0 = Date.UTC(2026, 10, 1, 20);

/** A log of the entries, 100 ms apart. A number among them is a further pause in milliseconds. */
export function logOf(...entries) {
  let ts = T0;
  const written = entries.map((entry) => {
    ts += typeof entry === 'number' ? entry : 100;
    return typeof entry === 'number' ? '' : stamped(entry, ts);
  });
  return Buffer.from(stamped(gameStart(), T0) + written.join(''));
}

export function parsed(...chunks) {
  const events = [];
  const parser = new LogParser((event) => events.push(event));
  for (const chunk of chunks) parser.push(Buffer.from(chunk));
  parser.end();
  return { events: events.sort((a, b) => a.offset - b.offset), totals: parser.totals };
}

/** Without the "Game started" that every log begins with. */
export const eventsOf = (...entries) => parsed(logOf(...entries)).events.slice(1);

export const textsOf = (...entries) => eventsOf(...entries).map(({ text }) => text);
