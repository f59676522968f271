import type { TradeIndex } from './market-index';
import { searchRoutes } from './search';
import { searchSpaceOf } from './search-space';
import { Pacer, type Task } from './task';
import type { NearbyStart, RouteQuery, TradeRoute, TradeShip } from './types';

/** Each terminal tried costs a search, and with a loop most of them can come to nothing. */
const TRIES_PER_START = 4;

function* bestRoute(index: TradeIndex, query: RouteQuery): Task<TradeRoute | null> {
  return (yield* searchRoutes(index, query, 1)).routes[0] ?? null;
}

/** The nearest other terminals that have a route, those of the same place first. */
export function* findNearbyStarts(
  index: TradeIndex,
  query: RouteQuery,
  count = 5,
): Task<NearbyStart[]> {
  const { startId } = query;
  if (startId === null) return [];
  const { moves, options, passage, budget } = yield* searchSpaceOf(index, query);
  const others = new Map<string, number>();
  index.terminals.forEach(({ id, lineage }, at) => lineage.includes(startId) || others.set(id, at));
  const starts: NearbyStart[] = [];
  const pacer = new Pacer();
  let tries = count * TRIES_PER_START;
  for (const { id, trip } of passage.travel.nearest(startId, others.keys())) {
    if (options.sameSystem && trip.jumps > 0) continue;
    const at = others.get(id)!;
    if (pacer.due(moves.list(at))) yield;
    const prices = moves.price.subarray(moves.first[at], moves.end[at]);
    if (!prices.some((price) => price <= budget)) continue;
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
  ships: readonly TradeShip[],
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
