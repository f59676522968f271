import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runToEnd } from '..';
import { describeRoute } from '../results/describe-route';
import { Pacer } from '../task';
import { bruteForce } from '../test/brute-force';
import { expectFlyable } from '../test/flyable';
import { anyQuery, anyQuotes, indexOf } from '../test/markets';
import { BeamSearch } from './beam-search';
import { searchSpaceOf } from './search-space';
import { Shortlist } from './shortlist';
import { SingleGoodHops } from './single-good-hops';
import { Target } from './target';

const RUNS = { seed: 1, numRuns: 300 };

function beamRoutes(quotes, query) {
  const space = searchSpaceOf(indexOf(quotes), query);
  const shortlist = new Shortlist(space, 25);
  const hops = new SingleGoodHops(space, new Pacer(), space.hold);
  const search = new BeamSearch(hops, new Target(shortlist, 25));
  for (const haste of [1, 0.4]) runToEnd(search.pass(haste));
  return shortlist.plans.map((plan) => describeRoute(space, plan));
}

test('every route of the beam can be flown, and no place beats trying every route', () => {
  fc.assert(
    fc.property(anyQuotes, anyQuery, (quotes, query) => {
      const best = bruteForce(quotes, query);
      beamRoutes(quotes, query).forEach((route, place) => {
        expectFlyable(route, quotes, query);
        expect(route[query.options.rankBy]).toBeLessThan(best[place].score + 1e-5);
      });
    }),
    RUNS,
  );
}, 60_000);

test('where only cash links the legs, the beam finds the best route', () => {
  fc.assert(
    fc.property(anyQuotes, anyQuery, (drawnQuotes, drawn) => {
      const quotes = drawnQuotes.map((quote) => ({ ...quote, stockScu: null, demandScu: null }));
      const options = { ...drawn.options, rankBy: 'profit', maxMinutes: null, loop: false };
      const query = { ...drawn, options };
      expect(beamRoutes(quotes, query)[0]?.profit ?? 0).toBeCloseTo(
        bruteForce(quotes, query)[0]?.score ?? 0,
      );
    }),
    RUNS,
  );
}, 60_000);
