import { findPlans } from './branch-and-bound';
import { describeRoute } from './describe-route';
import type { TradeIndex } from './market-index';
import { LISTED_ROUTES } from './options';
import { searchSpaceOf, type SearchSpace } from './search-space';
import type { Plan } from './shortlist';
import type { Task } from './task';
import type { RouteQuery, RouteResult, TradeRoute } from './types';

/** The best route for each distinct first leg, best first. */
export function* searchRoutes(
  index: TradeIndex,
  query: RouteQuery,
  count = LISTED_ROUTES,
): Task<RouteResult> {
  const space = yield* searchSpaceOf(index, query);
  const found = yield* findPlans(space, count);
  let { plans } = found;
  if (space.options.fill) {
    // A full hold can use up stock, cash or time that a later leg would put to better use.
    const plain = { ...query, options: { ...space.options, fill: false } };
    const [best] = (yield* findPlans(yield* searchSpaceOf(index, plain), 1)).plans;
    if (best) plans = withPlan(space, plans, best).slice(0, count);
  }
  const routes: TradeRoute[] = [];
  for (const { cargoes } of plans) {
    if (routes.push(describeRoute(space, cargoes)) % 4 === 0) yield;
  }
  return { routes, exact: found.proven && !space.options.fill };
}

/** Keeps one plan for each first hop. */
function withPlan({ index }: SearchSpace, plans: Plan[], added: Plan): Plan[] {
  const firstHop = ({ cargoes }: Plan) => {
    const trade = cargoes[0]!.trades[0]!;
    return `${index.sides[index.trades.offer[trade]!]!.terminal}>${index.trades.to[trade]}`;
  };
  const rival = plans.find((plan) => firstHop(plan) === firstHop(added));
  if (rival && rival.score >= added.score) return plans;
  return [...plans.filter((plan) => plan !== rival), added].sort((a, b) => b.score - a.score);
}
