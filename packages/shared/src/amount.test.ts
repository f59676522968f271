import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountText, optionalAmount, parseAmount, requiredAmount } from './amount';

const seeded = { seed: 20270106, numRuns: 300 };

test.each([
  ['1,250,000', 1_250_000],
  ['1.250.000', 1_250_000],
  ['1 250 000', 1_250_000],
  ['1\u202f250\u202f000', 1_250_000],
  ["1'250'000", 1_250_000],
  ['12,50,000', 1_250_000],
  ['1,250,000.00', 1_250_000],
  ['1.250.000,00', 1_250_000],
  ['  2M\r\n', 2_000_000],
  ['1.25m', 1_250_000],
  ['1,1 k', 1100],
  ['.5m', 500_000],
  ['2 million aUEC', 2_000_000],
  ['¤ 523,000', 523_000],
  ['169.250', 169_250],
  ['96 SCU', 96],
  ['９６', 96],
  ['٢٥٠٬٠٠٠', 250_000],
  ['۲۵۰k', 250_000],
  ['१२,५०,०००', 1_250_000],
  ['৯৬', 96],
  ['0', 0],
  ['-5', -5],
])('%j is the whole number %d', (typed, value) => {
  expect(parseAmount(typed, { whole: true })).toEqual({ ok: true, value });
});

test.each([
  ['1,5', 1.5],
  ['0.036', 0.036],
  ['0,036', 0.036],
  ['21.89 %', 21.89],
  ['1,250.5', 1250.5],
  ['1.2500', 1.25],
  ['6.', 6],
  ['٠٫٥', 0.5],
])('%j is %d', (typed, value) => {
  expect(parseAmount(typed, { whole: false })).toEqual({ ok: true, value });
});

test.each([
  ['1.250', false, 'could be 1250 or 1.25'],
  ['1,250m', true, 'could be 1250000000 or 1250000'],
  ['1.5', true, 'whole number'],
  ['1,2,3', true, 'not a number'],
  ['12 34', true, 'not a number'],
  ['1e9', true, 'not a number'],
  ['lots', true, 'not a number'],
  ['9'.repeat(500), true, 'too long'],
])('%j is refused with its cause', (typed, whole, cause) => {
  expect(parseAmount(typed, { whole }).message).toContain(cause);
});

test.each([
  ['7,047', 7047],
  ['7.047', 7047],
  ['7,047.50', 7047.5],
  ['7,05', 7.05],
])('as a price, %j is %d', (typed, value) => {
  expect(parseAmount(typed, { whole: false, cents: true })).toEqual({ ok: true, value });
});

test('a whole number reads the same in any locale’s grouping', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
  fc.assert(
    fc.property(fc.nat(999_999_999), locales, (value, locale) => {
      expect(parseAmount(value.toLocaleString(locale), { whole: true }).value).toBe(value);
    }),
    seeded,
  );
});

test('a stored number survives a trip through its field', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(6), (digits, decimals) => {
      const value = Number(`${digits}e-${decimals}`);
      expect(parseAmount(amountText(value), { whole: false }).value).toBe(value);
    }),
    seeded,
  );
});

test('fields tell blank from out of range', () => {
  const rule = { whole: true, min: 1, max: 999 };
  const complaint = (typed) => requiredAmount(rule).safeParse(typed).error.issues[0].message;
  expect(optionalAmount(rule).parse('  ')).toBeNull();
  expect(complaint('')).toBe('Enter a number.');
  expect(complaint('0')).toBe('Enter a number from 1 to 999.');
});
