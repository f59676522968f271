import type { Draft, Game } from '../game';

/** How long after a tagged line the notice that repeats it can come. */
export const NOTICE_WAIT_MS = 100;

/** One entry of the log, or the text of one on-screen notice. */
export interface Entry {
  ts: number;
  offset: number;
  /** What follows the tag. For a notice, what follows its text. */
  message: string;
  game: Game;
  /** Keeps an event back for a time, in case a later line overrules it. */
  hold(key: string, windowMs: number, draft: Draft): void;
  /** Replaces the latest event that is held under `key` and lets it go. False if there is none. */
  overrule(key: string, replace: (held: Draft) => Draft): boolean;
  /** Lets the held events go that must not come after this entry's. */
  release(isDue: (held: Draft) => boolean): void;
}

interface Reading {
  /** Its groups are passed to `read`. A line that it does not match is left to the next row. */
  pattern?: RegExp;
  read(entry: Entry, ...groups: string[]): Draft | undefined | false;
}

/** A row of the parser's table: a tagged line, an untagged line, or the text of a notice. */
export type Shape =
  | (Reading & { tag: string })
  /** For a tag that no row names. */
  | (Reading & { tagWith: string })
  | (Reading & { startsWith: string })
  | (Omit<Reading, 'pattern'> & { notice: RegExp });

/** The value in `name[value]`, `name [value]` or `name: [value]`. */
export function field({ message }: Entry, name: string): string | null {
  const pattern = FIELDS.get(name) ?? new RegExp(`\\b${name}(?::? )?\\[([^\\][]{0,200})\\]`);
  FIELDS.set(name, pattern);
  return pattern.exec(message)?.[1] ?? null;
}
const FIELDS = new Map<string, RegExp>();

/** Null for damaged digits, which must not pass for a smaller figure. */
export function amountIn(text: string | null | undefined): number | null {
  const digits = /^\d{1,12}(?:\.\d+)?(?= cSCU$|$)/.exec(text ?? '')?.[0];
  return digits === undefined ? null : Number(digits);
}
