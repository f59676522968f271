import fc from 'fast-check';
import { expect, test } from 'vitest';
import { explainNoRoutes, lifted, planBoxes, runToEnd, searchRoutes } from '.';
import { bruteForce, mostInBoxes } from './test/brute-force';
import { expectFlyable } from './test/flyable';
import { anyQuery, anyQuotes, indexOf } from './test/markets';

const RUNS = { seed: 1, numRuns: 600 };
const SLOW = { timeout: 60_000 };
const scoreOf = (route, { options }) => route?.[options.rankBy] ?? 0;

function expectBestOfAll(quotes, query, count) {
  const { routes, exact } = runToEnd(searchRoutes(indexOf(quotes), query, { count }));
  expect(exact).toBe(true);
  expect(routes.map((route) => [scoreOf(route, query), route.stale, route.minutes])).toEqual(
    bruteForce(quotes, query)
      .slice(0, count)
      .map(({ score, stale, minutes }) => [
        expect.closeTo(score, 5),
        stale,
        expect.closeTo(minutes),
      ]),
  );
}

const anyCount = fc.constantFrom(3, 25);

test('finds what trying every route finds, fresh before stale', SLOW, () => {
  fc.assert(fc.property(anyQuotes, anyQuery, anyCount, expectBestOfAll), RUNS);
});

test('so it does on six legs by profit, where stocks run out', SLOW, () => {
  const longQuery = anyQuery.map((query) => ({
    ...query,
    maxLegs: 6,
    options: { ...query.options, rankBy: 'profit', maxMinutes: null },
  }));
  fc.assert(fc.property(anyQuotes, longQuery, anyCount, expectBestOfAll), {
    ...RUNS,
    numRuns: 600,
  });
});

test('a filled route can be flown, and the best is never worse than without fill', SLOW, () => {
  fc.assert(
    fc.property(anyQuotes, anyQuery, (quotes, query) => {
      const index = indexOf(quotes);
      const filled = { ...query, options: { ...query.options, fill: true } };
      const { routes } = runToEnd(searchRoutes(index, filled));
      const [plain] = runToEnd(searchRoutes(index, query)).routes;
      expect(scoreOf(routes[0], query)).toBeGreaterThan(scoreOf(plain, query) - 1e-6);

      for (const route of routes.slice(0, 5)) expectFlyable(route, quotes, query);
    }),
    { ...RUNS, numRuns: 300 },
  );
});

test('lifting the filters named for an empty result gives routes', SLOW, () => {
  fc.assert(
    fc.property(anyQuotes, anyQuery, (quotes, query) => {
      const index = indexOf(quotes);
      if (runToEnd(searchRoutes(index, query)).routes.length > 0) return;
      const reason = runToEnd(explainNoRoutes(index, query));
      if (reason.kind === 'budget') expect(reason.needed).toBeGreaterThan(query.budget ?? Infinity);
      if (reason.kind !== 'filters') return;
      const options = lifted(query.options, reason.filters);
      expect(runToEnd(searchRoutes(index, { ...query, options })).routes).not.toEqual([]);
    }),
    { ...RUNS, numRuns: 300 },
  );
});

test('boxes make as much of a load as the sizes allow', SLOW, () => {
  const sizes = fc.subarray([1, 2, 4, 8, 16, 24, 32], { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(700), sizes, (scu, listed) => {
      const { boxes, looseScu } = planBoxes(scu, listed, [], null);
      const boxed = boxes.reduce((sum, { sizeScu, count }) => sum + sizeScu * count, 0);
      expect([boxed, looseScu]).toEqual([mostInBoxes(scu, listed), scu - boxed]);
    }),
    { ...RUNS, numRuns: 300 },
  );
});
