import fc from 'fast-check';
import { expect, test } from 'vitest';
import { availableScu } from '../test/brute-force';
import { anyQuery, anyQuotes, bid, marketOf, NOW, TERMINALS } from '../test/markets';
import { planSale } from './plan-sale';

const QUOTES = [
  bid('C', 'ore', 50, 30),
  bid('D', 'ore', 40, 50),
  bid('B', 'ore', 30),
  bid('E', 'ore', 99, 0),
];
const sell = (scu, more = {}, quotes = QUOTES) =>
  planSale(marketOf(quotes), {
    startId: 'A',
    cargo: [{ commodityId: 'ore', scu }],
    now: NOW,
    ...more,
  });
const salesOf = ({ stops }) =>
  stops.map(({ terminalId, sales }) => `${sales[0].scu} at ${terminalId}`);

test("a hold is emptied within each buyer's room, in the quickest order", () => {
  const plan = sell(100);
  expect(salesOf(plan)).toEqual(['20 at B', '30 at C', '50 at D']);
  expect(plan).toMatchObject({ total: 4100, unsold: [], gm: 60 });
  expect(plan.stops.map(({ lawless }) => lawless)).toEqual([false, false, true]);
});

const soldAtC = { terminalId: 'C', commodityId: 'ore', side: 'sell', scu: 25, takenAt: NOW };

test.each([
  [{ maxStops: 1 }, ['100 at B']],
  [{ options: { sameSystem: true } }, ['70 at B', '30 at C']],
  [{ options: { sameSystem: true }, startId: null }, ['30 at C', '70 at B']],
  [{ options: { stationsOnly: true } }, ['50 at B', '50 at D']],
  [{ ship: { maxBoxScu: 32, needsLoadingDock: true } }, ['50 at B', '50 at D']],
  [{ ledger: [soldAtC] }, ['45 at B', '5 at C', '50 at D']],
])('under %j it sells %j', (more, sales) => {
  expect(salesOf(sell(100, more))).toEqual(sales);
});

test('at one price, one stop beats two, and a near one beats a far one', () => {
  const quotes = [bid('E', 'ore', 30), bid('B', 'ore', 30, 60), bid('C', 'ore', 30)];
  expect(salesOf(sell(100, {}, quotes))).toEqual(['100 at C']);
});

test('what no buyer has room or boxes for stays aboard', () => {
  expect(sell(100, {}, [bid('C', 'ore', 50, 30, { boxSizes: [8] })]).unsold).toEqual([
    { commodityId: 'ore', scu: 76 },
  ]);
  expect(sell(5, {}, [])).toMatchObject({ stops: [], total: 0, unsold: [{ scu: 5 }] });
});

test('no other choice of as many stops brings in more', { timeout: 60_000 }, () => {
  const anyCargo = fc.tuple(
    ...['ore', 'gold', 'tea', 'drug'].map((commodityId) =>
      fc.nat(40).map((scu) => ({ commodityId, scu })),
    ),
  );
  const choices = TERMINALS.reduce((sets, id) => sets.flatMap((set) => [set, [...set, id]]), [[]]);
  fc.assert(
    fc.property(
      anyQuotes,
      anyQuery,
      anyCargo,
      fc.constantFrom(1, 2, 3),
      (quotes, drawn, cargo, maxStops) => {
        const options = { ...drawn.options, wholeBoxes: false, sameSystem: false };
        const query = { ...drawn, startId: null, options, cargo, maxStops };
        function takingsAt(stops) {
          const left = Object.fromEntries(cargo.map(({ commodityId, scu }) => [commodityId, scu]));
          return quotes
            .filter(({ sell, terminalId }) => sell && stops.includes(terminalId))
            .sort((a, b) => b.sell - a.sell)
            .reduce((total, quote) => {
              const scu = Math.max(
                0,
                Math.min(left[quote.commodityId], availableScu(quote, query)),
              );
              left[quote.commodityId] -= scu;
              return total + scu * quote.sell;
            }, 0);
        }
        const { total, stops } = planSale(marketOf(quotes), query);
        expect(stops.length).toBeLessThanOrEqual(maxStops);
        expect(total).toBe(
          Math.max(...choices.filter(({ length }) => length <= maxStops).map(takingsAt)),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
