import { distance } from 'fastest-levenshtein';

const MAX_QUERY_LENGTH = 80;
const MIN_TYPO_LENGTH = 4;
const PLURALS = [
  [/^(\D{3,})s$/, ''],
  [/^(\D{3,})es$/, ''],
  [/^(\D{3,})ies$/, 'y'],
] as const;

/** Lower-case words with accents and punctuation gone, so that "Grey’s" matches "greys". */
export const plainWords = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[^a-z0-9\u00c0-\u1fff\u3000-\uffff]+/g, ' ')
    .trim();

export interface SearchText {
  /** What the row is called. A match here ranks first. */
  name: string;
  /** Other words that should find it: a maker, a place, a system. */
  also?: string;
}

/**
 * Indexes rows for search-as-you-type. Every typed word must occur, or its singular, in any order.
 * When nothing matches, each word is allowed one slip. Equal matches keep the order given.
 */
export function searchOver<Row>(
  rows: readonly Row[],
  textOf: (row: Row) => SearchText,
): (query: string) => readonly Row[] {
  const entries = rows.map((row) => {
    const text = textOf(row);
    const name = ` ${plainWords(text.name)}`;
    // The name is there once more without spaces, so that "arcl1" finds "ARC-L1".
    return { row, name, all: `${name} ${plainWords(text.also ?? '')} ${name.replace(/ /g, '')}` };
  });
  let vocabulary: string[] | undefined;

  /** What a plural and its singular both begin with, if some row has the singular as a word. */
  function stemOf(word: string): string {
    for (const [plural, ending] of PLURALS) {
      const stem = plural.exec(word)?.[1];
      const singular = ` ${stem}${ending} `;
      if (stem && entries.some(({ all }) => all.includes(singular))) return stem;
    }
    return word;
  }

  function matching(words: string[]): Row[] {
    const starts = words.map((word) => ` ${word}`);
    const stems = words.map(stemOf);
    const phrase = starts.join('');
    const ranks: Row[][] = [[], [], [], [], []];
    for (const { row, name, all } of entries) {
      if (!containsEvery(all, stems)) continue;
      let rank = 4;
      if (name.startsWith(phrase)) rank = name === phrase ? 0 : 1;
      else if (containsEvery(name, starts)) rank = 2;
      else if (containsEvery(all, starts)) rank = 3;
      ranks[rank]!.push(row);
    }
    return ranks.flat();
  }

  function corrected(word: string): string {
    if (word.length < MIN_TYPO_LENGTH) return word;
    vocabulary ??= [...new Set(entries.flatMap(({ all }) => all.split(' ')))];
    if (vocabulary.some((known) => known.includes(word))) return word;
    return vocabulary.find((known) => known[0] === word[0] && oneSlipApart(word, known)) ?? word;
  }

  return (query) => {
    const words = plainWords(query.slice(0, MAX_QUERY_LENGTH)).split(' ').filter(Boolean);
    if (words.length === 0) return rows;
    const found = matching(words);
    return found.length > 0 ? found : matching(words.map(corrected));
  };
}

function containsEvery(text: string, parts: string[]): boolean {
  for (const part of parts) if (!text.includes(part)) return false;
  return true;
}

const sortedLetters = (word: string) => [...word].sort().join('');

/** One wrong, missing or extra letter, or two swapped, in a word that may be unfinished. */
function oneSlipApart(typed: string, known: string): boolean {
  const start = known.slice(0, typed.length);
  const edits = Math.min(distance(typed, start), distance(typed, known));
  return edits <= 1 || (edits === 2 && sortedLetters(typed) === sortedLetters(start));
}
