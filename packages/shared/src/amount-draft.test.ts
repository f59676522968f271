import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountText, parseAmount } from './amount';
import { draftOf, editedDraft, plainDraft, shownDraft } from './amount-draft';

const valueAfter = (stored, rule, ...texts) =>
  parseAmount(plainDraft(texts.reduce(editedDraft, draftOf(amountText(stored), rule.whole))), rule)
    .value;

const [WHOLE, PRICE] = [{ whole: true }, { whole: false, cents: true }];

test.each([
  [250_000, WHOLE, ['250,0000'], 2_500_000],
  [250_000, WHOLE, ['250,00'], 25_000],
  [1_250_000, WHOLE, [',250,000'], 250_000],
  [1_250_000, WHOLE, ['1,5m'], 1_500_000],
  [1_250_000, WHOLE, ['1', '1,', '1,5', '1,5k'], 1500],
  [250_000, WHOLE, ['250,0000', '250,0000.', '250,0000'], 2_500_000],
  [12.34, PRICE, ['12.345'], 12.345],
  [1250, PRICE, ['1,250,', '1,250,5'], 1250.5],
  [1250, PRICE, ['1,25'], 125],
])('%d, as %j, edited to %j is %d', (stored, rule, texts, value) => {
  expect(valueAfter(stored, rule, ...texts)).toBe(value);
});

test('a figure that the field wrote means its digits, whichever are typed or deleted', () => {
  const edit = fc.tuple(fc.nat(), fc.constantFrom('', ...'0123456789'));
  const edits = fc.array(edit, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.constantFrom(WHOLE, PRICE), edits, (size, rule, keys) => {
      const stored = rule.whole ? size : size / 100;
      let shown = shownDraft(draftOf(amountText(stored), rule.whole));
      const texts = keys.map(([where, key]) => {
        const at = where % (shown.length + 1);
        return (shown = shown.slice(0, at) + key + shown.slice(key ? at : at + 1));
      });
      fc.pre(/\d/.test(shown));
      expect(valueAfter(stored, rule, ...texts)).toBe(Number(shown.replaceAll(',', '')));
    }),
    { seed: 20270109, numRuns: 2000 },
  );
});

test('typed by hand, a group of four digits is refused, and a percentage has decimals', () => {
  expect(parseAmount('250,0000', WHOLE).ok).toBe(false);
  expect(parseAmount('12.345', { whole: false, small: true }).value).toBe(12.345);
  expect(parseAmount('12,345', { whole: false, small: true }).value).toBe(12.345);
});
