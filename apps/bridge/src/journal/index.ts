import { dirname, resolve } from 'node:path';
import type { JournalCursor, JournalUpdate } from '@companion/shared/journal';
import { playDemo } from './demo/play';
import { Feed } from './feed';
import { finderAt, finderOn, thisMachine, type Machine } from './finder';
import { Follower } from './follower';

export type JournalSource =
  /** Looks for the game on this PC. */
  | { kind: 'auto' }
  /** A Game.log, or a folder that the game is installed in. It need not exist yet. */
  | { kind: 'path'; path: string }
  | { kind: 'demo' };

export interface JournalOptions {
  source: JournalSource;
  /** Gets one sentence for the bridge's own window whenever the status changes. */
  report?(sentence: string): void;
  /** Where `auto` looks, if not on this PC's own drives. */
  machine?: Machine;
}

export interface Journal {
  /** Sends an update at once and then as things happen, until the returned function is called. */
  subscribe(cursor: JournalCursor | null, send: (update: JournalUpdate) => void): () => void;
  /** The folder of the channel in use, which holds Game.log and `user/`; null until one is found. */
  gameFolder(): Promise<string | null>;
  /** The followed log's folder and the time of its first line; null until it has one. */
  currentLog(): Promise<{ folder: string; startedAt: number } | null>;
  stop(): void;
}

export function startJournal({
  source,
  report = () => undefined,
  machine,
}: JournalOptions): Journal {
  const feed = new Feed();
  const stopping = new AbortController();
  let follower: Follower | undefined;
  if (source.kind === 'demo') {
    report('Playing a demo session in place of Game.log');
    void playDemo(feed, stopping.signal);
  } else {
    const find =
      source.kind === 'path' ? finderAt(resolve(source.path)) : finderOn(machine ?? thisMachine());
    follower = new Follower(feed, find, report, stopping.signal);
    void follower.run();
  }
  async function gameFolder() {
    const log = await follower?.logPath();
    return log ? dirname(log) : null;
  }
  return {
    subscribe: (cursor, send) => feed.subscribe(cursor, send),
    gameFolder,
    async currentLog() {
      const folder = await gameFolder();
      const startedAt = follower?.startedAt;
      return folder && startedAt ? { folder, startedAt } : null;
    },
    stop: () => stopping.abort(),
  };
}
