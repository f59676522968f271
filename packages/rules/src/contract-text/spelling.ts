import { plainWords } from '@companion/shared/search';
import { distance } from 'fastest-levenshtein';

/**
 * Letters only, with those that a reader confuses made one, so that "ARC-LS" equals "ARC-L5". An
 * "&" is often lost at a line's end, so it counts for nothing, and nor does a typed "and".
 */
export const keyOf = (text: string): string =>
  plainWords(text)
    .replace(/ (and )?/g, '')
    .replace(/centre/g, 'center')
    .replace(/[l1]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/5/g, 's')
    .replace(/2/g, 'z');

/** The fewest edits that make `key` the start of `text`, and what is left of the text after it. */
export function asPrefix(key: string, text: string): { edits: number; rest: string } {
  let best = { edits: Infinity, rest: '' };
  for (const slack of [0, 1, -1, 2, -2]) {
    const length = Math.max(0, key.length + slack);
    const edits = distance(key, text.slice(0, length));
    if (edits < best.edits) best = { edits, rest: text.slice(length) };
  }
  return best;
}

/** Puts back the spaces that a reader drops between words, but not in McGrath or ArcCorp. */
export const respaced = (text: string): string =>
  text
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .replace(/\b(Arc|micro|Hydro) (Corp|Tech|Farm)/g, '$1$2')
    .replace(/\s+/g, ' ')
    .trim();
