import { z } from 'zod';
import { figure } from './format';

export type ParsedAmount = { ok: true; value: number } | { ok: false; message: string };

const MAX_LENGTH = 40;
const SCALES: Record<string, number> = { k: 3, m: 6, mil: 6, million: 6, b: 9, bn: 9 };
const SHAPE = /^([-−+]?)([\d.,' ’]*\d[\d.,' ’]*)(k|million|mil|m|bn|b)?$/;
const GROUPED = /^(\d*|[1-9]\d{0,2}([.,' ’])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;
const UNIT = /^¤ ?| ?(a?uec|scu|gm|hours?|h|%)$/g;

/** The zeros of the scripts whose keypads have digits of their own: Arabic, Persian, Devanagari and Bengali. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
/** Their digits, and Arabic's decimal and group marks. */
const LATIN: Record<string, string> = { '\u066b': '.', '\u066c': ' ' };
for (const zero of ZEROS) {
  for (let digit = 0; digit < 10; digit++) LATIN[String.fromCharCode(zero + digit)] = String(digit);
}

const inLatinDigits = (typed: string): string =>
  typed.replace(/[^ -~]/g, (sign) => LATIN[sign] ?? sign);

const refusal = (message: string): ParsedAmount => ({ ok: false, message });

/** The digits of a whole number grouped by one kind of mark, in threes or by lakh, or null. */
const ungrouped = (text: string): string | null =>
  GROUPED.test(text) ? text.replace(/\D/g, '') : null;

/** Reads the last point or comma as the decimal mark. */
function asDecimal(text: string): string | null {
  const [, whole = '', mark, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const digits = mark && !whole.includes(mark) ? ungrouped(whole) : null;
  return digits === null ? null : `0${digits}.${fraction}0`;
}

/**
 * Reads a number as people type it: "1,250,000", "1.250.000", "1 250 000", "2m", "1,5k", "96 SCU".
 * "1.250" is 1250 where three decimals make no sense; elsewhere it could be either, and is refused.
 */
export function parseAmount(typed: string, { whole, cents, small }: AmountRule): ParsedAmount {
  if (typed.length > MAX_LENGTH) return refusal('That is too long to be a number.');
  const text = inLatinDigits(typed)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(UNIT, '');
  const [, sign, body, suffix] = SHAPE.exec(text) ?? [];
  const decimal = body === undefined ? null : asDecimal(body.trim());
  const grouped = body === undefined || (small && decimal) ? null : ungrouped(body.trim());
  if (grouped === null && decimal === null) return refusal(`“${typed.trim()}” is not a number.`);

  const valueOf = (digits: string) => Number(`${digits}e${SCALES[suffix ?? ''] ?? 0}`);
  if (grouped !== null && decimal !== null && (suffix || !(whole || cents))) {
    const [lesser, large] = [valueOf(decimal), valueOf(grouped)];
    return refusal(
      `“${typed.trim()}” could be ${large} or ${lesser}. Type ${large}, or add a 0 to the decimals.`,
    );
  }
  const value = valueOf((grouped ?? decimal)!);
  // "250,0000" is a slip in the grouping, not 250 with four decimals.
  const slip = grouped === null && !suffix && /[.,]\d{3,}$/.test(text);
  if (whole && (slip || !Number.isInteger(value))) return refusal('Enter a whole number.');
  return { ok: true, value: sign && sign !== '+' && value !== 0 ? -value : value };
}

/** A stored number as field text that `parseAmount` reads back unchanged. */
export function amountText(value: number | null): string {
  if (value === null) return '';
  const text = String(value).includes('e') ? value.toFixed(12) : String(value);
  return /[1-9].*\.\d{3}$/.test(text) ? `${text}0` : text;
}

export interface AmountRule {
  whole: boolean;
  /** Nobody gives this figure more than two decimals, as with a price. */
  cents?: boolean;
  /** Nobody groups this figure's digits, as with a percentage, so a lone mark is a decimal one. */
  small?: boolean;
  min?: number;
  max?: number;
}

/** A form field that holds a number, or null when left blank. */
export const optionalAmount = ({ min = 0, max = 1e12, ...rule }: AmountRule) =>
  z.string().transform((typed, context) => {
    if (typed.trim() === '') return null;
    const parsed = parseAmount(typed, rule);
    if (parsed.ok && parsed.value >= min && parsed.value <= max) return parsed.value;
    const range = `Enter a number from ${figure(min, 6)} to ${figure(max, 6)}.`;
    context.addIssue({ code: 'custom', message: parsed.ok ? range : parsed.message });
    return z.NEVER;
  });

/** A form field that must hold a number. */
export const requiredAmount = (rule: AmountRule) =>
  optionalAmount(rule).pipe(z.number({ error: 'Enter a number.' }));
