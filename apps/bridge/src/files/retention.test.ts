import fc from 'fast-check';
import { expect, it } from 'vitest';
import { worthKeeping } from './retention';

const MINUTE = 60_000;
const DAY = 24 * 60;

/** What is left, newest first, after storing each `[minute, size]` in turn. */
function left(saves) {
  const copies = saves.reduce((earlier, [minute, size]) => {
    const all = [{ savedAt: minute * MINUTE, size }, ...earlier];
    const kept = worthKeeping(all);
    return all.filter((copy) => kept.has(copy));
  }, []);
  return copies.map(({ savedAt, size }) => [savedAt / MINUTE, size]);
}

const evening = (day) => Array.from({ length: 145 }, (_, minute) => [day * DAY + minute, 500]);

it('spaces the copies over minutes, hours and days of play, however long ago', () => {
  const minutes = left([0, 1, 2, 90].flatMap(evening)).map(([minute]) => minute);
  expect(minutes).toEqual([
    90 * DAY + 144,
    90 * DAY + 139,
    90 * DAY + 119,
    2 * DAY + 144,
    DAY + 144,
  ]);
});

it('keeps the last copy before the app was emptied, and the fullest, for weeks', () => {
  const weeks = Array.from({ length: 30 }, (_, day) => [(day + 1) * DAY, 20 + day]);
  expect(left([[0, 1000], [1, 980], [2, 990], [3, 20], ...weeks]).slice(-2)).toEqual([
    [2, 990],
    [0, 1000],
  ]);
});

it('always keeps the newest and the fullest, and at most seven, whatever the clock does', () => {
  const save = fc.tuple(fc.nat(5 * DAY), fc.integer({ min: 1, max: 1000 }));
  fc.assert(
    fc.property(fc.array(save, { minLength: 1, maxLength: 60, size: 'max' }), (saves) => {
      const copies = left(saves);
      const fullest = (all) => Math.max(...all.map(([, size]) => size));
      expect([copies[0], fullest(copies)]).toEqual([saves.at(-1), fullest(saves)]);
      expect(copies.length).toBeLessThanOrEqual(7);
    }),
    { seed: 14, numRuns: 200 },
  );
});
