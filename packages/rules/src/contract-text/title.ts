import type { DraftField } from '@companion/shared/scan';
import { distance } from 'fastest-levenshtein';
import { keyOf, respaced } from './spelling';

/** What text mods append, such as "[100 Rep]" and "[BP]*", with brackets read in any way. */
const MOD_TAGS = /\s*[[({|]\s*(BP|[\dOo/ ]+Rep)\b.*$|\s*\[[^\]]*\]\*?/gi;
const TITLE_WORDS =
  'Trainee Rookie Junior Member Experienced Senior Master Hauler Needed Direct Small Medium Large Shipment Cargo Family Scale'.split(
    ' ',
  );

/** The journal matches contracts by title, so a slip in one of the usual words is put right. */
const mended = (word: string) =>
  TITLE_WORDS.find((known) => {
    const slips = distance(keyOf(known), keyOf(word));
    return word !== word.toUpperCase() && slips <= (known.length > 6 ? 1 : 0);
  }) ?? word;

export function titleOf(lines: string[]): DraftField<string> {
  const title = respaced(lines.join(' ').replace(/¤/g, '').replace(MOD_TAGS, ''))
    .replace(/([a-z]) ?- ?([A-Z])/g, '$1 - $2')
    .replace(/[A-Za-z]+/g, mended);
  return /[a-z]{3}/i.test(title)
    ? { value: title, doubt: null }
    : { value: null, doubt: 'The title could not be read. Type it in.' };
}
