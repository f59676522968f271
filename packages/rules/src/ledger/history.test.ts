import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { barStarts, profitOverTime } from './history';
import { SEEDED } from './test/desk';

const now = new Date(2027, 2, 30, 21, 40, 5).getTime();

describe('profit over time', () => {
  it('has a bar for each hour of a day, and for each calendar day of a week', () => {
    expect(barStarts('day', now)).toHaveLength(24);
    expect(barStarts('day', now).at(-1)).toBe(new Date(2027, 2, 30, 21).getTime());
    expect(barStarts('week', now)).toEqual(
      [24, 25, 26, 27, 28, 29, 30].map((day) => new Date(2027, 2, day).getTime()),
    );
  });

  it('counts each sale of the period once, in its own bar', () => {
    const sales = fc.array(
      fc.record({ at: fc.integer({ min: now - 4e9, max: now + 1e8 }), profit: fc.integer() }),
    );
    fc.assert(
      fc.property(sales, fc.constantFrom('day', 'week', 'month'), (all, period) => {
        const starts = barStarts(period, now);
        const expected = starts.map((at, index) => ({
          at,
          profit: all
            .filter((sale) => sale.at >= at && sale.at < (starts[index + 1] ?? Infinity))
            .reduce((sum, sale) => sum + sale.profit, 0),
        }));
        expect(profitOverTime(all, starts)).toEqual(expected);
      }),
      SEEDED,
    );
  });
});
