import { decodeHTMLStrict } from 'entities/decode';
import { z } from 'zod';

const MAX_NAME_LENGTH = 200;
const MAX_AMOUNT = 1e12;
const DECIMAL = /^\d+(\.\d+)?$/;

/** A number, which some endpoints send as text. Absent reads as 0, the provider's own "none". */
export const amount = z.transform((value: unknown, context) => {
  const number = typeof value === 'string' && DECIMAL.test(value) ? Number(value) : (value ?? 0);
  if (typeof number === 'number' && number >= 0 && number <= MAX_AMOUNT) return number;
  context.issues.push({ code: 'custom', input: value, message: 'Not an amount.' });
  return z.NEVER;
});

export const id = amount.refine((number) => number > 0 && Number.isInteger(number));

export const flag = z.transform((value: unknown) => value === 1 || value === '1' || value === true);

const unescaped = (text: string) => (text.includes('&') ? decodeHTMLStrict(text) : text).trim();

/** Text that may be absent. Some names arrive HTML-escaped. */
export const optionalName = z.transform((value: unknown) =>
  typeof value === 'string' ? unescaped(value.slice(0, MAX_NAME_LENGTH)) || null : null,
);

export const name = optionalName.pipe(z.string());

/** "1,2,4" as ascending positive numbers. Blank, null and the text "null" all give none. */
export function numbersIn(text: string | null): number[] {
  const numbers = (text ?? '').split(',').map(Number);
  return [...new Set(numbers)].filter((n) => n > 0 && n <= MAX_AMOUNT).sort((a, b) => a - b);
}

/** Text that a few rows send as a bare number. */
export const looseText = z.transform((value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? String(value).slice(0, MAX_NAME_LENGTH)
    : null,
);

export const milliseconds = (unixSeconds: number): number => unixSeconds * 1000;
