import type { Trip } from '../../travel';
import { lifted } from '../market/filters';
import type { TradeIndex } from '../market/market-index';
import { BEGINNER_FILTERS, optionsOf } from '../options';
import { bestRoute } from '../search/search-routes';
import { searchSpaceOf, terminalsAround } from '../search/search-space';
import type { Task } from '../task';
import type { RouteQuery, TradeRoute, TradeShip } from '../types';
import { cheapestLoad } from './no-routes';

export interface NearbyStart {
  terminalId: string;
  samePlace: boolean;
  trip: Trip;
  /** The best route from there, for the same query. */
  best: TradeRoute;
}

/** Each terminal tried costs a search, and with a loop most of them can come to nothing. */
const TRIES_PER_START = 4;

/** The nearest other terminals that have a route, those of the same place first. */
export function* findNearbyStarts(
  index: TradeIndex,
  query: RouteQuery,
  count = 5,
): Task<NearbyStart[]> {
  if (query.startId === null) return [];
  const space = searchSpaceOf(index, query);
  const starts: NearbyStart[] = [];
  let tries = count * TRIES_PER_START;
  for (const { id, terminal, trip } of terminalsAround(index, query.startId, space.options)) {
    yield;
    const needed = cheapestLoad(space, terminal);
    if (needed === Infinity || needed > space.budget) continue;
    if (starts.length === count || tries-- === 0) break;
    const best = yield* bestRoute(index, { ...query, startId: id });
    if (best) starts.push({ terminalId: id, samePlace: trip.minutes === 0, trip, best });
  }
  return starts;
}

/** Each ship's best route for one query, in the ships' order; null where it has none. */
export function* bestRoutePerShip(
  index: TradeIndex,
  query: Omit<RouteQuery, 'ship'>,
  ships: readonly Omit<TradeShip, 'hulls'>[],
): Task<(TradeRoute | null)[]> {
  const byHold = new Map<string, TradeRoute | null>();
  const best: (TradeRoute | null)[] = [];
  for (const ship of ships) {
    const hold = `${ship.cargoScu} ${ship.maxBoxScu} ${ship.needsLoadingDock}`;
    if (!byHold.has(hold)) byHold.set(hold, yield* bestRoute(index, { ...query, ship }));
    best.push(byHold.get(hold) ?? null);
  }
  return best;
}

export interface LiftingGain {
  /** Those that the route needs switched off. */
  filters: (typeof BEGINNER_FILTERS)[number][];
  route: TradeRoute;
  /** Over the present best, in the figure that routes are ranked by. */
  gain: number;
}

/** What switching off Legal only and Same system would earn; null if nothing. */
export function* gainFromLifting(
  index: TradeIndex,
  query: RouteQuery,
  best: TradeRoute | undefined,
): Task<LiftingGain | null> {
  const options = optionsOf(query);
  const active = BEGINNER_FILTERS.filter((name) => options[name]);
  if (active.length === 0) return null;
  const route = yield* bestRoute(index, { ...query, options: lifted(options, active) });
  if (!route) return null;
  const gain = route[options.rankBy] - (best?.[options.rankBy] ?? 0);
  const needs = { legalOnly: route.illegal, sameSystem: route.jumps > 0 };
  const filters = active.filter((name) => needs[name]);
  return gain >= 1 && filters.length > 0 ? { filters, route, gain } : null;
}
