import type { JournalCursor, JournalUpdate } from '@companion/shared/journal';
import { Feed } from './feed';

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
}

export interface Journal {
  /** Sends an update at once and then as things happen, until the returned function is called. */
  subscribe(cursor: JournalCursor | null, send: (update: JournalUpdate) => void): () => void;
  /** The folder of the channel in use, which holds Game.log and `user/`; null until one is found. */
  gameFolder(): Promise<string | null>;
  stop(): void;
}

export function startJournal(_options: JournalOptions): Journal {
  const feed = new Feed();
  return {
    subscribe: (cursor, send) => feed.subscribe(cursor, send),
    gameFolder: async () => null,
    stop: () => undefined,
  };
}
