import type { DraftField } from '@companion/shared/scan';
import type { Sections } from './sections';
import { asDigits, settle, type Vote } from './votes';

/** Every hauling reward seen is a multiple of this. */
const REWARD_STEP = 250;
const LEAST_USUAL_REWARD = 10_000;
/** The currency sign is often read as a 4 or an 8, and no haul seen pays seven figures. */
const SUSPECT = /^[48]|^\d+\D?\d{3}\D?\d{3}$/;
const GROUPED = /^[1-9](\d{0,2}([.,]\d{3})+|\d{2,7})$/;

const valueOf = (text: string) => (GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : null);

interface Reward extends Vote {
  /** The first digit may be the currency sign, and the list does not settle it. */
  bare: boolean;
}

/** The list of contracts shows each reward cut down to thousands: 510,500 as "510k". */
const isListed = (value: number | null, listed: number[]) =>
  value !== null && listed.includes(Math.floor(value / 1000));

function rewardIn(text: string, listed: number[]): Reward | null {
  const figures = text.replace(/^.*reward:?|a?UEC/gi, '').trim();
  const [, sign = '', body] = /^(\D{1,3}|m?0|)\s*([1-9][\w\s.,]{2,12})$/.exec(figures) ?? [];
  if (body === undefined) return null;
  const packed = body.replace(/\s|[.,]$/g, '');
  const digits = asDigits(packed);
  const mended = digits !== packed;
  const whole = valueOf(digits);
  const tail = sign ? null : valueOf(digits.slice(1));
  // The currency sign is often read as a digit: "4 90,250" and "490,250" can both mean 90,250.
  const signFirst = whole === null || /^\d\s+\d+[.,]/.test(body) || isListed(tail, listed);
  if (tail !== null && signFirst && !isListed(whole, listed)) {
    return { value: tail, mended, bare: false };
  }
  const plausible = tail !== null && tail >= LEAST_USUAL_REWARD;
  const bare =
    plausible && (isListed(whole, listed) ? isListed(tail, listed) : SUSPECT.test(digits));
  return whole === null ? null : { value: whole, mended, bare };
}

/** The reward, checked against its other readings, the list's short form and the game's steps. */
export function payoutOf({ reward, list }: Sections): DraftField<number> {
  const listed = list.flatMap((text) => /^(\d{1,3}) ?k$/i.exec(text)?.[1] ?? []).map(Number);
  const readingsOf = ({ text, rereadings }: Sections['reward'][number]) =>
    [text, ...rereadings].map((reading) => rewardIn(reading, listed));
  const line = reward.find((one) => readingsOf(one).some(Boolean));
  const readings = line ? readingsOf(line) : [];
  const { value, doubt } = settle(readings, line?.digitCertainty ?? 0);
  if (value === null || doubt) return { value, doubt };

  if (value % REWARD_STEP !== 0 || value < LEAST_USUAL_REWARD) {
    return { value, doubt: 'This is an unusual reward for a haul. Check it against the picture.' };
  }
  if (listed.length > 0 && !isListed(value, listed)) {
    return {
      value,
      doubt: 'No contract in the list shows this reward. Check it against the picture.',
    };
  }
  return readings.every((reading) => reading?.bare ?? true)
    ? { value, doubt: 'The first digit could be the currency sign. Check it against the picture.' }
    : { value, doubt: null };
}
