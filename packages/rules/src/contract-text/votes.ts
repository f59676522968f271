import { figure } from '@companion/shared/format';
import type { DraftField } from '@companion/shared/scan';

/** What one reading made of a number. */
export interface Vote {
  value: number;
  /** A letter had to be taken for a digit, or a digit for a slash. */
  mended: boolean;
}

const SURE_DIGIT = 0.9;
const LOOKALIKES: Record<string, string> = {
  0: 'OoDQ',
  1: 'lIi|',
  2: 'Zz',
  5: 'S§',
  8: 'B',
  9: 'g',
};

/** The text with letters that look like digits made digits. */
export const asDigits = (text: string): string =>
  text.replace(
    /\D/g,
    (sign) => Object.keys(LOOKALIKES).find((digit) => LOOKALIKES[digit]!.includes(sign)) ?? sign,
  );

/**
 * Settles a number from its readings, where null is a reading that found none. It is sure only when
 * no reading says otherwise, most say so plainly, and the engine saw no likely other digit.
 */
export function settle(readings: (Vote | null)[], digitCertainty: number): DraftField<number> {
  const votes = readings.filter((vote) => vote !== null);
  const values = [...new Set(votes.map(({ value }) => value))];
  const most = (some: Vote[]) => 2 * some.length > readings.length;
  if (values.length === 0) return { value: null, doubt: 'This could not be read. Type it in.' };
  if (values.length > 1) {
    const value = values.find((one) => most(votes.filter((vote) => vote.value === one))) ?? null;
    const choices = values.map((one) => figure(one)).join(' or ');
    return { value, doubt: `This reads as ${choices}. Check it against the picture.` };
  }
  const sure = most(votes.filter(({ mended }) => !mended)) && digitCertainty >= SURE_DIGIT;
  return {
    value: values[0]!,
    doubt: sure ? null : 'These digits were hard to read. Check them against the picture.',
  };
}
