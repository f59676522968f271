import type { TradeIndex } from '../market/market-index';
import { LISTED_ROUTES } from '../options';
import { describeRoute } from '../results/describe-route';
import { Pacer, STEPS_PER_MS, type Task } from '../task';
import type { RouteQuery, RouteResult, TradeRoute } from '../types';
import { findPlans } from './find-plans';
import { searchSpaceOf, type SearchSpace } from './search-space';
import { Shortlist } from './shortlist';

/** Most searches end sooner, so their list is drawn only once. */
const FIRST_PROGRESS_STEPS = 55 * STEPS_PER_MS;
const PROGRESS_SPACING = 3;

interface SearchSettings {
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
  const shortlist = new Shortlist(space, count);
  const search = findPlans(space, pacer, shortlist);
  let progressAt = FIRST_PROGRESS_STEPS;
  let finished = false;
  while (!finished && pacer.steps < space.maxSteps) {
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

function* describe(space: SearchSpace, { plans }: Shortlist): Task<TradeRoute[]> {
  const routes: TradeRoute[] = [];
  for (const plan of plans) {
    routes.push(describeRoute(space, plan));
    yield;
  }
  return routes;
}
