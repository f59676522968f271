import { expect, test } from 'vitest';
import { ageLabel, compact, figure, signed, staleBefore } from './format';

const HOUR = 3_600_000;

test.each([
  [-HOUR, '0 min'],
  [12.9 * 60_000, '12 min'],
  [HOUR - 1, '59 min'],
  [HOUR, '1 h'],
  [48 * HOUR - 1, '47 h'],
  [48 * HOUR, '2 d'],
])('an age of %d ms reads %s', (elapsed, label) => {
  expect(ageLabel(0, elapsed)).toBe(label);
});

test('the stale line lies exactly staleHours back', () => {
  expect(staleBefore(10 * HOUR, 6)).toBe(4 * HOUR);
});

test('figures are grouped, and never a negative zero', () => {
  expect([figure(1250000), figure(1234.5678, 3), figure(0.8, 2), figure(-0.2)]).toEqual([
    '1,250,000',
    '1,234.568',
    '0.8',
    '0',
  ]);
  expect([1200, -300, 0].map(signed)).toEqual(['+1,200', '−300', '0']);
  expect([9999, 340_400, 999_999, -1_254_000].map(compact)).toEqual([
    '9,999',
    '340k',
    '1M',
    '−1.25M',
  ]);
});
