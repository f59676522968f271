import { MAX_NAME_LENGTH } from '@companion/shared/contracts';
import type { DraftName } from '@companion/shared/scan';
import {
  nearestBody,
  nearestCommodity,
  nearestPlace,
  type Gazetteer,
  type NameMatch,
} from './gazetteer';
import { LAGRANGE_CODE } from './printed-names';
import { asPrefix, keyOf, respaced } from './spelling';

/** A name from one sentence, before it is checked against the rest of the contract. */
export interface ReadName {
  /** As it was read, without a code before it or its whereabouts after it. */
  text: string;
  match: NameMatch | null;
  /** The planet, moon or city that the sentence says a place is on, above or in. */
  body?: string;
  /** It comes from the game's log, so its spelling needs no check. */
  exact?: boolean;
}

const WHEREABOUTS = / (?:at(?: .*)?|(?:on|above|in)(?: (.*))?)$/;
/** The game sometimes prints the name of a blank in its own template. */
const PLACEHOLDER = /^(destination|location|pickup|dropoff)\d? ?address|~mission/i;
/** This many letters in common at the start make a garbled name another's. */
const TELLING_START = 6;

export function readPlace(gazetteer: Gazetteer, text: string | null): ReadName | null {
  if (text === null || PLACEHOLDER.test(text)) return null;
  const spaced = respaced(text.replace(LAGRANGE_CODE, '')).replace(/ ?- ?/g, '-');
  const body = WHEREABOUTS.exec(spaced)?.[1];
  return {
    text: spaced.replace(WHEREABOUTS, ''),
    match: nearestPlace(gazetteer, text),
    body: body && (nearestBody(gazetteer, body)?.known.name ?? body.slice(0, MAX_NAME_LENGTH)),
  };
}

export const readCommodity = (gazetteer: Gazetteer, text: string | null): ReadName | null =>
  text === null ? null : { text: respaced(text), match: nearestCommodity(gazetteer, text) };

/** Higher for a better reading. */
export function merit(name: ReadName | null): number {
  if (!name) return 0;
  if (!name.match) return 1;
  return name.match.sure ? 3 : 2;
}

export const spellingOf = ({ text, match }: ReadName): string => match?.known.name ?? text;

/** Whether one name is the other, cut short or with up to a third of its letters misread. */
export function resembles(one: string, other: string): boolean {
  const [shorter = '', longer = ''] = [keyOf(one), keyOf(other)].sort(
    (a, b) => a.length - b.length,
  );
  return asPrefix(shorter, longer).edits <= shorter.length / 3;
}

/** The listed place that a garbled name starts like, if there is just one. */
export function repairedFrom(listed: ReadName[], { text }: ReadName): ReadName | undefined {
  const start = keyOf(text).slice(0, TELLING_START);
  const alike = listed.filter((name) => keyOf(spellingOf(name)).startsWith(start));
  return start.length === TELLING_START && new Set(alike.map(spellingOf)).size === 1
    ? alike[0]
    : undefined;
}

/** `others` are the contract's other mentions. One spelt the same confirms a name not in the cache. */
export function draftName(name: ReadName | null, others: readonly ReadName[]): DraftName {
  if (!name) return { value: null, id: null, doubt: 'The picture does not show this. Fill it in.' };
  const { text, match } = name;
  const repeated = others.some((other) => other !== name && keyOf(other.text) === keyOf(text));
  if (!match) {
    const doubt =
      repeated || name.exact ? null : 'This name is not in the market lists. Check its spelling.';
    return { value: text, id: null, doubt };
  }
  return {
    value: match.known.name,
    id: match.known.ids[0] ?? null,
    doubt: match.sure ? null : `This reads as “${text}”. Check it against the picture.`,
  };
}
