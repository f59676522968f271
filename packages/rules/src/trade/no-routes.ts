import { packBoxes } from './boxes';
import { findPlans } from './branch-and-bound';
import type { TradeIndex } from './market-index';
import { DEFAULT_ROUTE_OPTIONS, optionsOf } from './options';
import { searchSpaceOf, startTerminals } from './search-space';
import { Pacer, type Task } from './task';
import type { NoRouteReason, RouteFilter, RouteQuery } from './types';

const FILTERS: readonly RouteFilter[] = [
  'legalOnly',
  'avoidCommodityIds',
  'avoidLocationIds',
  'sameSystem',
  'stationsOnly',
  'wholeBoxes',
  'reportedDemandOnly',
  'maxPriceAgeHours',
  'loop',
];

function without(query: RouteQuery, filters: readonly RouteFilter[]): RouteQuery {
  const off = Object.fromEntries(filters.map((name) => [name, DEFAULT_ROUTE_OPTIONS[name]]));
  return { ...query, options: { ...query.options, ...off, fill: false, rankBy: 'profit' } };
}

function* hasRoute(index: TradeIndex, query: RouteQuery): Task<boolean> {
  const maxLegs = query.options?.loop ? query.maxLegs : 1;
  const space = yield* searchSpaceOf(index, { ...query, maxLegs });
  return (yield* findPlans(space, 1)).plans.length > 0;
}

/** The price of the smallest load on offer at the start; infinite when there is none. */
function* cheapestLoad(index: TradeIndex, query: RouteQuery): Task<number> {
  const { moves, loader, options, starts } = yield* searchSpaceOf(index, query);
  yield* moves.listAll(starts, new Pacer());
  let cheapest = Infinity;
  for (const from of starts) {
    for (const trade of moves.trade.subarray(moves.first[from], moves.end[from])) {
      const scu = options.wholeBoxes ? packBoxes(0, loader.boxesFor(trade)).usableSizes[0]! : 1;
      cheapest = Math.min(cheapest, scu * index.prices[index.trades.offer[trade]!]!);
    }
  }
  return cheapest;
}

/** Why a search came back empty, found by lifting its limits until a route appears. */
export function* explainNoRoutes(index: TradeIndex, query: RouteQuery): Task<NoRouteReason> {
  if (!(query.ship.cargoScu > 0)) return { kind: 'noHold' };
  if (startTerminals(index, query.startId).length === 0) return { kind: 'noTerminal' };

  const unfiltered = without(query, FILTERS);
  if (yield* hasRoute(index, unfiltered)) {
    const options = optionsOf(query);
    let filters = FILTERS.filter((name) => {
      const value = options[name];
      return Array.isArray(value) ? value.length > 0 : value !== DEFAULT_ROUTE_OPTIONS[name];
    });
    for (const name of filters) {
      const others = filters.filter((other) => other !== name);
      if (yield* hasRoute(index, without(query, others))) filters = others;
    }
    return { kind: 'filters', filters };
  }

  for (const priced of [without(query, []), unfiltered]) {
    const needed = yield* cheapestLoad(index, priced);
    if (needed < Infinity) return { kind: 'budget', needed };
  }
  const untouched = { ...unfiltered, budget: null, ledger: [] };
  if (yield* hasRoute(index, untouched)) return { kind: 'ledger' };
  const ship = { ...query.ship, needsLoadingDock: false };
  const undocked = yield* hasRoute(index, { ...untouched, ship });
  return { kind: undocked ? 'loadingDock' : 'nothingProfitable' };
}
