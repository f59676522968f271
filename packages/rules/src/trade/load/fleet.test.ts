import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mostInBoxes, sizesFor } from '../test/brute-force';
import { expectFlyable } from '../test/flyable';
import { anyQuery, anyQuotes, bid, fleet, offer, routesOf, ship } from '../test/markets';
import { boxMask } from './boxes';
import { splitLoad } from './split';

const anyHolds = fc.array(
  fc.tuple(fc.integer({ min: 1, max: 70 }), fc.constantFrom(null, 2, 8, 16, 24)),
  { minLength: 2, maxLength: 3 },
);

test("a small ship's box limit does not bind the others", () => {
  const quotes = [
    offer('A', 'ore', 10, 1000, { boxSizes: [8, 16, 32] }),
    bid('C', 'ore', 30),
    offer('A', 'tea', 10),
    bid('C', 'tea', 11),
  ];
  const [route] = routesOf(quotes, {
    ship: fleet([4, 2], [696, 32], [46, 16]),
    options: { fill: true },
  });
  expect(route.legs.map(({ split }) => split.map(({ name, scu }) => [name, scu]))).toEqual([
    [
      ['Hull 1', 696],
      ['Hull 2', 40],
    ],
    [
      ['Hull 2', 6],
      ['Hull 0', 4],
    ],
  ]);
  expect(route.legs[0].boxPlan.boxes).toEqual([
    { sizeScu: 32, count: 21 },
    { sizeScu: 16, count: 3 },
    { sizeScu: 8, count: 2 },
  ]);
});

test('a split carries as much as any other could', { timeout: 60_000 }, () => {
  const sizes = fc.subarray([2, 8, 16, 24, 32], { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(160), anyHolds, sizes, (scu, holds, listed) => {
      const loadsOf = ([room, largest]) => {
        const usable = listed.filter((size) => size <= (largest ?? size));
        return new Set(Array.from({ length: room + 1 }, (_, most) => mostInBoxes(most, usable)));
      };
      const totals = holds.reduce(
        (sums, hold) => sums.flatMap((sum) => [...loadsOf(hold)].map((load) => sum + load)),
        [0],
      );
      const shares = splitLoad(
        scu,
        holds.map(([room, largest]) => ({ room, boxes: boxMask(listed, largest) })),
      );
      expect(shares.reduce((a, b) => a + b)).toBe(Math.max(...totals.filter((sum) => sum <= scu)));
      shares.forEach((share, at) => expect(loadsOf(holds[at])).toContain(share));
    }),
    { seed: 1, numRuns: 150 },
  );
});

test(
  "a fleet's routes fit its hulls, and never earn less than one hull's",
  { timeout: 60_000 },
  () => {
    fc.assert(
      fc.property(anyQuotes, anyQuery, anyHolds, fc.boolean(), (quotes, drawn, holds, fill) => {
        const query = {
          ...drawn,
          ship: fleet(...holds),
          options: { ...drawn.options, wholeBoxes: true, fill },
        };
        const scoreOf = ([best]) => best?.[query.options.rankBy] ?? 0;
        const routes = routesOf(quotes, query);
        for (const hull of query.ship.hulls) {
          const alone = routesOf(quotes, { ...query, ship: ship(hull.cargoScu, hull) });
          expect(scoreOf(routes)).toBeGreaterThan(scoreOf(alone) - 0.01);
          for (const { legs } of routes[0]?.hops ?? []) {
            let room = hull.cargoScu;
            for (const { split, scu: whole, buyQuote, sellQuote } of legs) {
              const scu = split.find(({ shipId }) => shipId === hull.shipId)?.scu ?? 0;
              expect(mostInBoxes(scu, sizesFor(buyQuote, sellQuote, hull))).toBe(scu);
              expect(split.reduce((sum, share) => sum + share.scu, 0)).toBe(whole);
              expect((room -= scu)).toBeGreaterThanOrEqual(0);
            }
          }
        }
        if (routes[0]) expectFlyable(routes[0], quotes, query);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
