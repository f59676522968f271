import { packBoxes } from '../load/boxes';
import { activeFilters, lifted, type RouteFilter } from '../market/filters';
import type { TradeIndex } from '../market/market-index';
import { optionsOf } from '../options';
import { bestRoute } from '../search/search-routes';
import { searchSpaceOf, type SearchSpace } from '../search/search-space';
import type { Task } from '../task';
import type { RouteQuery } from '../types';

export type NoRouteReason =
  /** The ship carries no cargo. */
  | { kind: 'noHold' }
  /** The start is unknown, or has no terminal with prices. */
  | { kind: 'noTerminal' }
  /** Nothing on sale at the start sells for more elsewhere. */
  | { kind: 'nothingProfitable' }
  /** The ship needs a loading dock, and the start or its buyers have none. */
  | { kind: 'loadingDock' }
  /** The run has already taken all the stock or demand. */
  | { kind: 'ledger' }
  /** `needed` buys the smallest load. */
  | { kind: 'budget'; needed: number }
  /** Switching these off gives routes. None can be left out. */
  | { kind: 'filters'; filters: RouteFilter[] };

const without = (query: RouteQuery, filters: readonly RouteFilter[]): RouteQuery => ({
  ...query,
  options: { ...lifted(optionsOf(query), filters), fill: false, rankBy: 'profit' },
});

function* hasRoute(index: TradeIndex, query: RouteQuery): Task<boolean> {
  const maxLegs = query.options?.loop || query.options?.endId ? query.maxLegs : 1;
  return (yield* bestRoute(index, { ...query, maxLegs })) !== null;
}

/** The price of the smallest load on offer at a terminal; infinite when there is none. */
export const cheapestLoad = ({ graph, hold, supply, options }: SearchSpace, terminal: number) =>
  graph.from(terminal).reduce((cheapest, { offer, bid }) => {
    const boxes = offer.boxes & bid.boxes & hold.boxes;
    const most = hold.fit(Math.min(hold.scu, supply[offer.at]!, supply[bid.at]!), boxes);
    if (most === 0) return cheapest;
    const least = options.wholeBoxes ? packBoxes(0, boxes).usableSizes[0]! : 1;
    return Math.min(cheapest, least * offer.price);
  }, Infinity);

function cashNeeded(index: TradeIndex, query: RouteQuery): number | null {
  const space = searchSpaceOf(index, query);
  const needed = Math.min(...space.starts.map(({ terminal }) => cheapestLoad(space, terminal)));
  return needed > space.budget && needed < Infinity ? needed : null;
}

/** Why a search came back empty, found by lifting its limits until a route appears. */
export function* explainNoRoutes(index: TradeIndex, query: RouteQuery): Task<NoRouteReason> {
  if (!(query.ship.cargoScu > 0)) return { kind: 'noHold' };
  const { starts, options } = searchSpaceOf(index, query);
  if (starts.length === 0) return { kind: 'noTerminal' };

  let filters = activeFilters(options);
  const unfiltered = without(query, filters);
  if (yield* hasRoute(index, unfiltered)) {
    for (const name of filters) {
      const others = filters.filter((other) => other !== name);
      if (yield* hasRoute(index, without(query, others))) filters = others;
    }
    return { kind: 'filters', filters };
  }

  const needed = cashNeeded(index, query) ?? cashNeeded(index, unfiltered);
  if (needed !== null) return { kind: 'budget', needed };
  const untouched = { ...unfiltered, budget: null, ledger: [] };
  if (yield* hasRoute(index, untouched)) return { kind: 'ledger' };
  const ship = { ...query.ship, needsLoadingDock: false };
  const undocked = yield* hasRoute(index, { ...untouched, ship });
  return { kind: undocked ? 'loadingDock' : 'nothingProfitable' };
}
