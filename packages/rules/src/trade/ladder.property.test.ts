import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runToEnd } from '.';
import { cashNeeded } from './cash-needed';
import { listExchanges } from './exchanges';
import { Ladder } from './ladder';
import { searchSpaceOf } from './search-space';
import { Pacer } from './task';
import { anyQuotes, indexOf, queryOf, ship, TERMINALS } from './test/markets';

const LEGS = 3;

/** The most that any route earns if every terminal restocks at once. */
function mostEarned(quotes, hold, at, legs, cash) {
  let most = 0;
  for (const offer of quotes.filter(
    ({ terminalId, buy }) => legs > 0 && buy && terminalId === at,
  )) {
    for (const bid of quotes) {
      if (bid.commodityId !== offer.commodityId || !(bid.sell > offer.buy)) continue;
      const limits = [offer.stockScu, bid.demandScu].map((scu) => scu ?? Infinity);
      const gain = Math.min(hold, ...limits, Math.floor(cash / offer.buy)) * (bid.sell - offer.buy);
      if (gain === 0) continue;
      most = Math.max(most, gain + mostEarned(quotes, hold, bid.terminalId, legs - 1, cash + gain));
    }
  }
  return most;
}

test(
  'a rung asks for the least cash that reaches it, and bounds any less',
  { timeout: 60_000 },
  () => {
    const holds = fc.constantFrom(0.75, 4, 12.5, 46);
    const targets = fc.array(fc.integer({ min: 1, max: 6000 }), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(anyQuotes, holds, targets, (quotes, hold, targets) => {
        const space = runToEnd(searchSpaceOf(indexOf(quotes), queryOf({ ship: ship(hold) })));
        const exchanges = runToEnd(listExchanges(space, new Pacer()));
        const everywhere = (sum) => new Float64Array(TERMINALS.length).fill(sum);
        const neededFor = (sum, onCredit) =>
          runToEnd(cashNeeded(exchanges, everywhere(sum), LEGS, onCredit, new Pacer()));
        const rich = neededFor(0, true).map((row) => row.map((needed) => -needed));
        const rungs = targets.map((target) => ({ target, needed: neededFor(target, false) }));
        const ladder = rungs.reduce((lower, rung) => lower.with(rung), new Ladder(space, rich));

        space.index.terminals.forEach(({ id }, at) => {
          const earned = (cash) => mostEarned(quotes, hold, id, LEGS, cash);
          expect(rich[LEGS][at]).toBeCloseTo(earned(Infinity));
          for (const { target, needed } of rungs) {
            const [short, enough] = [needed[LEGS][at] - 1e-6, needed[LEGS][at] + 1e-6];
            expect(short + earned(short)).toBeLessThan(target);
            expect(enough + earned(enough)).toBeGreaterThanOrEqual(target);
            for (const cash of [short, enough]) {
              expect(ladder.peek(at, LEGS, cash)).toBeGreaterThan(earned(cash) - 1e-6);
            }
          }
        });
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
