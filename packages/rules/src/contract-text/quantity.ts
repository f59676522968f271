import type { DraftField } from '@companion/shared/scan';
import type { TextLine } from './sections';
import { asDigits, settle, type Vote } from './votes';

export const UNIT = /S ?[CG] ?U|Cargo ?Box(?:es)?/i;
export const COUNTS_BOXES = 'The contract counts boxes, not SCU. Check the box size.';
/** Twice the largest haul seen. More is likelier a slash read twice: "0/7129" for "0/129". */
const USUAL_MOST = 7000;

interface Fraction extends Vote {
  delivered: number;
}

/** Reads "0/48" where it stands before the unit. */
function fractionIn(text: string): Fraction | null {
  const [before = '', after] = text.split(UNIT);
  const packed = before.replace(/[\s,]/g, '');
  const slashed = /(\d*)\D?\/([^/]{1,5})$/.exec(packed);
  const [, done = '', total = ''] = slashed ?? /(?<!\d)([0O])[7lI1|](\d{1,4})$/.exec(packed) ?? [];
  const digits = asDigits(total);
  if (after === undefined || !/^[1-9]\d*$/.test(digits)) return null;
  return {
    value: Number(digits),
    mended: !slashed || digits !== total,
    delivered: Number(done) || 0,
  };
}

export interface Quantity {
  scu: DraftField<number>;
  /** What the game counts as delivered already. */
  delivered: number;
}

/** The amount on a Deliver line, cross-checked between the line's readings. */
export function quantityOf({ text, rereadings, digitCertainty }: TextLine): Quantity {
  const readings = [text, ...rereadings].map(fractionIn);
  const { value, doubt } = settle(readings, digitCertainty);
  const delivered = Math.min(...readings.map((reading) => reading?.delivered ?? 0));
  let other = null;
  if (/Cargo ?Box/i.test(text)) other = COUNTS_BOXES;
  else if (value !== null && value > USUAL_MOST) other = 'This is unusually large. Check it.';
  return { scu: { value, doubt: doubt ?? other }, delivered };
}
