import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runToEnd, searchRoutes } from '..';
import { expectFlyable } from '../test/flyable';
import { bid, fleet, indexOf, offer, queryOf, ship } from '../test/markets';

/**
 * Two neighbours swap many goods of nearly equal worth, with one load of each in stock. The bounds
 * follow only A's, which pay more, and count on B's best load every time. So no order of the others
 * can be ruled out.
 */
const SWAPS = Array.from({ length: 24 }, (_, good) => {
  const [from, to] = good % 2 ? ['A', 'B'] : ['B', 'A'];
  const sell = (good < 2 ? 125 : 120 - good / 10) + (from === 'A' ? 10 : 0);
  return [offer(from, `good ${good}`, 100, 10), bid(to, `good ${good}`, sell)];
}).flat();

/** Poor, slow first legs, after which every further swap raises the rate. */
const WAYS_IN = ['ore', 'tea'].flatMap((good) => [offer('D', good, 10), bid('A', good, 11)]);
const QUOTES = [...SWAPS, ...WAYS_IN];
const NO_FILTERS = { avoidCommodityIds: [], avoidLocationIds: [] };

test.each([
  ['a loop', 'A', { loop: true, rankBy: 'profit' }, 12],
  ['profit per hour', 'D', { rankBy: 'profitPerHour' }, 2],
])(
  'a long search for %s shows routes early, and ends on some that can be flown',
  (_, startId, more, firstLegs) => {
    const options = { ...NO_FILTERS, ...more };
    const query = queryOf({
      startId,
      ship: ship(10),
      budget: 1000,
      maxLegs: 8,
      ledger: [],
      options,
    });
    const shown = [];
    const onProgress = (result) => shown.push(result);
    const { routes, exact } = runToEnd(searchRoutes(indexOf(QUOTES), query, { onProgress }));

    expect(shown[0]).toMatchObject({ exact: false, routes: { length: firstLegs } });
    expect(exact).toBe(false);
    for (const route of [...shown[0].routes, ...routes]) expectFlyable(route, QUOTES, query);
    expect(routes).toHaveLength(firstLegs);
    expect(new Set(routes.map(({ legs }) => legs[0].commodityId)).size).toBe(firstLegs);
    const scores = routes.map((route) => route[options.rankBy]);
    expect(scores).toEqual([...scores].sort((a, b) => b - a));
  },
  60_000,
);

test('a fleet that reaches the limit earns no less than the proven best of one ship', () => {
  const between = (min, max) => fc.integer({ min, max });
  const drawn = fc.record({
    small: between(1, 2),
    large: between(800, 4000),
    goldPrice: between(400, 900),
    maxMinutes: between(36, 44),
    rankBy: fc.constantFrom('profit', 'likely'),
  });
  fc.assert(
    fc.property(drawn, ({ small, large, goldPrice, ...options }) => {
      // The whole fleet has no time to load gold, and the small ship earns more on it alone.
      const index = indexOf([...SWAPS, offer('A', 'gold', 100, 9000), bid('B', 'gold', goldPrice)]);
      const search = (flown) =>
        runToEnd(searchRoutes(index, queryOf({ ship: flown, maxLegs: 8, options })));
      const together = search(fleet([large, null], [small, null]));
      const alone = search(ship(small));

      expect([together.exact, alone.exact]).toEqual([false, true]);
      expect(together.routes[0].profit).toBeGreaterThanOrEqual(alone.routes[0].profit);
    }),
    { seed: 1, numRuns: 8 },
  );
}, 60_000);

test('one stock far above the rest does not keep a long search from being proven', () => {
  const plenty = SWAPS.map((quote) => (quote.buy ? { ...quote, stockScu: 1000 } : quote));
  const index = indexOf([...plenty, offer('A', 'gold', 100, 10), bid('B', 'gold', 1100)]);
  const { routes, exact } = runToEnd(searchRoutes(index, queryOf({ ship: ship(10), maxLegs: 8 })));

  expect(exact).toBe(true);
  expect(routes[0].profit).toBe(10_000 + 3 * 350 + 4 * 250);
});
