import { expect, test } from 'vitest';
import { runToEnd, searchRoutes } from '..';
import { expectFlyable } from '../test/flyable';
import { bid, indexOf, offer, queryOf, ship } from '../test/markets';

/**
 * Two neighbours swap many goods of nearly equal worth, with one load of each in stock. The bounds
 * count on the best load every time, so no order of the others can be ruled out.
 */
const SWAPS = Array.from({ length: 24 }, (_, good) => {
  const [from, to] = good % 2 ? ['A', 'B'] : ['B', 'A'];
  const sell = good < 2 ? 125 : 120 - good / 10;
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
