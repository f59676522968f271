import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chainPoint, nextAction, runFigures, runStatusOf } from './figures';
import { withPurchase, withSale, withStatus } from './leg';
import { flownRuns, leg, run, SEEDED } from './test/records';

describe('a run', () => {
  it('compares real profit with the plan, and leaves a deferred leg out of both', () => {
    const bought = withPurchase(leg(), { scu: 90, price: 110 }, 3000);
    const sold = withSale(bought, { scu: 90, price: 160 }, 4000);
    const held = withPurchase(leg({ order: 2 }), { scu: 10, price: 100 }, 5000);
    const legs = [sold, withStatus(held, 'deferred', 6000), leg({ order: 3, scu: 20 })];
    expect(runFigures(run(legs))).toEqual({
      planned: 5800,
      real: 4500,
      aheadOfPlan: -300,
      cash: 23_500,
      aboardScu: 10,
    });
    expect(runFigures(run(legs, { budget: null })).cash).toBeNull();
  });

  it('has the budget plus its profit, less the cost of unsold cargo', () => {
    fc.assert(
      fc.property(flownRuns, (flown) => {
        const { cash, real } = runFigures(flown);
        const tiedUp = flown.legs
          .filter((each) => each.boughtAt !== null)
          .reduce((sum, each) => sum + (each.scu - each.soldScu) * each.buyPrice, 0);
        expect(Math.abs(cash - (flown.budget + real - tiedUp))).toBeLessThan(0.51);
      }),
      SEEDED,
    );
  });

  it('is done exactly when there is no next action, and following the actions gets there', () => {
    fc.assert(
      fc.property(flownRuns, (flown) => {
        let { legs } = flown;
        for (let step = 0; step < 2 * legs.length; step++) {
          const next = nextAction(legs);
          expect(runStatusOf(legs)).toBe(next ? 'active' : 'done');
          const status = next?.kind === 'buy' ? 'bought' : 'sold';
          legs = legs.map((each) => (each === next?.leg ? withStatus(each, status, 9000) : each));
        }
        expect(runStatusOf(legs)).toBe('done');
      }),
      SEEDED,
    );
  });

  it('buys all the goods of a hop before selling any', () => {
    const legs = [withStatus(leg(), 'bought', 3000), leg({ id: 'filler' }), leg({ order: 2 })];
    expect(nextAction(legs)).toEqual({ kind: 'buy', leg: legs[1] });
    legs[1] = withStatus(legs[1], 'bought', 3000);
    expect(nextAction(legs)).toEqual({ kind: 'sell', leg: legs[0] });
  });

  it('chains from the latest sale, until the next load is bought', () => {
    const legs = [withStatus(leg(), 'sold', 9000), withStatus(leg({ order: 2 }), 'sold', 8000)];
    expect(chainPoint(legs)).toBe(legs[0]);
    expect(chainPoint([...legs, withStatus(leg({ order: 3 }), 'bought', 9500)])).toBeNull();
    expect(chainPoint([leg()])).toBeNull();
  });
});
