import type { ContractWithStops } from '@companion/shared/contracts';
import type { Task } from '../trade/task';
import { asBallast, entriesOf, type Entry } from './entries';
import type { HaulMap, NamedPlace } from './haul-map';
import { orderStops } from './order-stops';
import { parcelsOf } from './parcels';
import { isHauled } from './progress';
import type { FuelPlanner } from './refuelling';
import { MAX_EXACT_STOPS, shortestOrder } from './shortest';
import { largestBoxIn, roomIn, type HaulHull } from './stowage';
import { lengthOf } from './visits';

export interface HaulRequest {
  contracts: readonly ContractWithStops[];
  /** Open contracts that are not on the route. What was loaded for them still takes room. */
  leftOut?: readonly ContractWithStops[];
  /** One ship, or those that fly together. With none, capacity is not checked. */
  hulls: readonly HaulHull[];
  start: NamedPlace | null;
  planFuel?: FuelPlanner;
}

/** A search's result. It is stored, so that the order holds from tick to tick and over a restart. */
export interface ShortestHaul {
  /** A digest of the stops, hold and start that it was found for. */
  basis: number;
  stopIds: readonly string[];
  /** Against the greedy order. */
  savedGm: number;
  /** No order is shorter. */
  proven: boolean;
}

export const isListedDone = ({ record }: Entry) => record.done && record.turn !== null;

/** A request in the terms that stops are ordered in. The route goes on from the last tick. */
export function haulOf({ contracts, leftOut = [], hulls, start }: HaulRequest, map: HaulMap) {
  const hauled = contracts.filter(isHauled);
  const entries = [
    ...hauled.flatMap((contract) => entriesOf(contract, map.placeOf)),
    ...leftOut
      .flatMap((contract) => asBallast(entriesOf(contract, map.placeOf)))
      .map((entry) => ({ ...entry, leftOut: true })),
  ];
  const chart = map.chartOf([...entries.map(({ record }) => record), ...(start ? [start] : [])]);
  const past = entries.filter(isListedDone).sort((a, b) => a.record.turn! - b.record.turn!);
  const origin = start && map.placeOf(start);
  const been = [...(origin ? [origin] : []), ...past.map(({ place }) => place)].reverse();
  const largestBoxScu = largestBoxIn(hauled.flatMap(parcelsOf));
  const setting = {
    ...chart,
    holdScu: roomIn(hulls, largestBoxScu),
    start: been[0] ?? null,
    lastKnown: been.find(chart.isKnown),
  };
  return { hauled, entries, past, origin, largestBoxScu, setting };
}

export type Haul = ReturnType<typeof haulOf>;

function basisOf({ entries, origin, setting }: Haul): number {
  const stops = entries.map(({ record, load, place, kind, scu, estimated }) =>
    [record.id, load, setting.locationOf(place), place, kind, scu, estimated].join(),
  );
  const text = [setting.holdScu, origin, ...stops].join();
  let digest = 0;
  for (let at = 0; at < text.length; at++)
    digest = (Math.imul(digest, 31) + text.charCodeAt(at)) | 0;
  return digest;
}

/** What is left of a stored order. Null once the haul has changed or the player has left it. */
export function restOf(found: ShortestHaul, haul: Haul): Entry[] | null {
  if (found.basis !== basisOf(haul)) return null;
  const byId = new Map(haul.entries.map((entry) => [entry.record.id, entry]));
  const order = found.stopIds.flatMap((id) => byId.get(id) ?? []);
  const rest = order.filter(({ done }) => !done);
  if (rest.length !== haul.entries.filter(({ done }) => !done).length) return null;
  const [next] = rest;
  if (!next) return rest;
  const onward = order.slice(order.indexOf(next));
  const nextVisitEnd = onward.findIndex(({ place }) => place !== next.place);
  return nextVisitEnd > 0 && onward.slice(nextVisitEnd).some(({ done }) => done) ? null : rest;
}

/** Null when no order fits. */
export function* shortestHaul(request: HaulRequest, map: HaulMap): Task<ShortestHaul | null> {
  const haul = haulOf(request, map);
  const { entries, setting } = haul;
  yield;
  const nearest = orderStops(entries, setting);
  if (!nearest.fits) return null;
  const greedy = nearest.steps.map(({ stop }) => stop);
  const order = yield* shortestOrder(entries, greedy, setting);
  return {
    basis: basisOf(haul),
    stopIds: order.map(({ record }) => record.id),
    savedGm: lengthOf(greedy, setting) - lengthOf(order, setting),
    proven: order.length <= MAX_EXACT_STOPS && order.every(({ place }) => setting.isKnown(place)),
  };
}
