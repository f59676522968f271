import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { runToEnd, searchRoutes } from '.';
import { findPlans } from './branch-and-bound';
import { describeRoute } from './describe-route';
import { topQuota, wholeQuota } from './quotas';
import { searchSpaceOf } from './search-space';
import { bruteForce } from './test/brute-force';
import {
  anyQuery,
  anyQuotes,
  bid,
  indexOf,
  LOCATIONS,
  offer,
  queryOf,
  ship,
  terminal,
} from './test/markets';
import { TollSetter } from './toll-setter';

afterEach(() => vi.restoreAllMocks());

/** Counts the tolls that are set, by the kinds of quota that they charge. */
function countTolls() {
  const counts = { whole: 0, top: 0 };
  const { set } = TollSetter.prototype;
  vi.spyOn(TollSetter.prototype, 'set').mockImplementation(function* (...args) {
    const tolls = yield* set.apply(this, args);
    if (tolls.charged.some((quota) => quota === wholeQuota(quota >> 1))) counts.whole++;
    if (tolls.charged.some((quota) => quota === topQuota(quota >> 1))) counts.top++;
    return tolls;
  });
  return counts;
}

const longQuery = fc
  .tuple(anyQuery, fc.constantFrom(4, 5, 6, 7), fc.constantFrom(2.5, 4, 7, 10, 18, 46))
  .map(([query, maxLegs, cargoScu]) => ({
    ...query,
    maxLegs,
    ship: { ...query.ship, cargoScu },
    options: { ...query.options, loop: false, rankBy: 'profit' },
  }));

test('tolls set at every chance find what trying every route finds', { timeout: 60_000 }, () => {
  const counts = countTolls();
  fc.assert(
    fc.property(anyQuotes, longQuery, fc.constantFrom(1, 3, 25), (quotes, query, count) => {
      const space = runToEnd(searchSpaceOf(indexOf(quotes), query));
      const { plans } = runToEnd(findPlans(space, count, 0));
      const routes = plans.map(({ cargoes }) => describeRoute(space, cargoes));
      expect(routes.map(({ profit, stale }) => [profit, stale])).toEqual(
        bruteForce(quotes, query)
          .slice(0, count)
          .map(({ score, stale }) => [expect.closeTo(score, 5), stale]),
      );
    }),
    { seed: 1, numRuns: 1500 },
  );
  expect(counts.whole).toBeGreaterThan(500);
  expect(counts.top).toBeGreaterThan(500);
});

/** Two neighbours swap 40 plentiful goods, the best for 20 an SCU, and a scarce one for 900. */
const withPrize = (stockScu) => [
  ...Array.from({ length: 40 }, (_, good) => {
    const [from, to] = good % 2 ? ['A', 'B'] : ['B', 'A'];
    const sell = 120 - (good >> 1) / 4;
    return [offer(from, `good ${good}`, 100), bid(to, `good ${good}`, sell)];
  }).flat(),
  offer('A', 'prize', 100, stockScu),
  bid('B', 'prize', 1000),
];

test.each([
  ['one load', 10, 10 * 900 + 7 * 200],
  ['a load and a part', 14, 14 * 900 + 6 * 200],
])('a prize with stock for %s does not make eight legs slow', (_, stockScu, profit) => {
  const task = searchRoutes(indexOf(withPrize(stockScu)), queryOf({ ship: ship(10), maxLegs: 8 }));
  let step = task.next();
  for (let pauses = 0; !step.done && pauses < 1000; pauses++) step = task.next();

  expect(step.done).toBe(true);
  expect(step.value.exact).toBe(true);
  expect(step.value.routes[0].profit).toBe(profit);
});

test('an ordinary search of a large market is not held up by tolls', () => {
  const ids = Array.from({ length: 1200 }, (_, at) => `T${at}`);
  const terminals = ids.map((id) => terminal(id, 'port', 'home', 'o1', true));
  const noise = fc.sample(fc.noBias(fc.nat(9999)), { seed: 1, numRuns: 40_000 });
  const quotes = ids.flatMap((id, at) =>
    Array.from({ length: 20 }, (_, good) => {
      const price = 100 * (good + 1) * (1 + noise.pop() / 50_000);
      return (at + good) % 5 === 0
        ? offer(id, `good ${good}`, price, 50 + (noise.pop() % 900))
        : bid(id, `good ${good}`, price * 1.2);
    }),
  );
  const index = indexOf(quotes, { locations: [...LOCATIONS, ...terminals] });
  const setting = vi.spyOn(TollSetter.prototype, 'set');
  const query = queryOf({ startId: 'T0', ship: ship(696), budget: 20_000, maxLegs: 5 });
  const task = searchRoutes(index, query);
  let pauses = 0;
  while (!task.next().done) pauses++;

  // Long enough for tolls on a market of the usual size.
  expect(pauses).toBeGreaterThan(250);
  expect(setting).not.toHaveBeenCalled();
});
