import { CargoHold } from '../load/hold';
import type { TradeIndex } from '../market/market-index';
import { LISTED_ROUTES } from '../options';
import { describeRoute } from '../results/describe-route';
import { Pacer, STEPS_PER_MS, type Task } from '../task';
import type { RouteQuery, RouteResult, TradeRoute } from '../types';
import { BranchAndBound } from './branch-and-bound';
import type { HopFinder } from './hop-finder';
import { MixedHops } from './mixed-hops';
import { mostCash } from './most-cash';
import { searchSpaceOf, type SearchSpace } from './search-space';
import { Shortlist } from './shortlist';
import { SingleGoodHops } from './single-good-hops';

/** In steps, for a market of up to the usual size. A larger one gets more in proportion. */
const LIMIT_OF_EFFORT = 600 * STEPS_PER_MS;
const USUAL_QUOTES = 2_600;
/** Most searches end sooner, so their list is drawn only once. */
const FIRST_PROGRESS_STEPS = 70 * STEPS_PER_MS;
const PROGRESS_SPACING = 3;
/** How many hops each pass tries at each stop after the first. */
const WIDTHS = [1, 4, 16, Infinity];

export interface SearchSettings {
  count?: number;
  /** Given the best routes so far, a few times, while a long search goes on. */
  onProgress?: (result: RouteResult) => void;
}

/** The best route for each distinct first leg, best first. */
export function* searchRoutes(
  index: TradeIndex,
  query: RouteQuery,
  { count = LISTED_ROUTES, onProgress }: SearchSettings = {},
): Task<RouteResult> {
  const space = searchSpaceOf(index, query);
  yield;
  const pacer = new Pacer();
  const limit = LIMIT_OF_EFFORT * Math.max(1, index.sides.length / USUAL_QUOTES);
  const shortlist = new Shortlist(space, count);
  const search = findPlans(space, pacer, shortlist);
  let progressAt = FIRST_PROGRESS_STEPS;
  let finished = false;
  while (!finished && pacer.steps < limit) {
    if (onProgress && pacer.steps >= progressAt && shortlist.plans.length > 0) {
      progressAt = pacer.steps * PROGRESS_SPACING;
      onProgress({ routes: yield* describe(space, shortlist), exact: false });
    }
    yield;
    finished = search.next().done === true;
  }
  // A mixed cargo is loaded greedily, so no search with one is proven.
  return { routes: yield* describe(space, shortlist), exact: finished && !space.options.fill };
}

export function* bestRoute(index: TradeIndex, query: RouteQuery): Task<TradeRoute | null> {
  return (yield* searchRoutes(index, query, { count: 1 })).routes[0] ?? null;
}

const hopFinder = (space: SearchSpace, pacer: Pacer, hold: CargoHold): HopFinder =>
  space.options.fill ? new MixedHops(space, pacer, hold) : new SingleGoodHops(space, pacer, hold);

/** Iterative broadening: every pass tries more hops at each stop, until one leaves none out. */
function* findPlans(space: SearchSpace, pacer: Pacer, shortlist: Shortlist): Task<void> {
  const hops = hopFinder(space, pacer, space.hold);
  const cash = yield* mostCash(hops);
  const searches = new Set([
    new BranchAndBound(hops, cash, shortlist, shortlist.size),
    ...lighterLoadings(hops).map((lighter) => new BranchAndBound(lighter, cash, shortlist, 1)),
  ]);
  for (const width of WIDTHS) {
    for (const search of searches) if (yield* search.pass(width)) searches.delete(search);
  }
}

/**
 * A fuller hold can use up stock, cash or time that a later leg would put to better use. So one
 * good a leg, and each hull of a fleet alone, also get the chance to beat the best route.
 */
function lighterLoadings({ space, pacer }: HopFinder): HopFinder[] {
  const { hold, options } = space;
  const kinds = new Map(hold.hulls.map((hull) => [`${hull.cargoScu} ${hull.boxes}`, hull]));
  const alone = (hold.hulls.length > 1 ? [...kinds.values()] : []).map(
    ({ cargoScu, maxBoxScu }) => {
      const hull = { cargoScu: Math.min(cargoScu, hold.scu), maxBoxScu };
      return hopFinder(space, pacer, new CargoHold(hull, options.wholeBoxes));
    },
  );
  return options.fill ? [new SingleGoodHops(space, pacer, hold), ...alone] : alone;
}

function* describe(space: SearchSpace, { plans }: Shortlist): Task<TradeRoute[]> {
  const routes: TradeRoute[] = [];
  for (const plan of plans) {
    routes.push(describeRoute(space, plan));
    yield;
  }
  return routes;
}
