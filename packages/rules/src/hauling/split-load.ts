import {
  MAX_BOXES,
  MAX_CONTRACT_STOPS,
  STOP_KINDS,
  type ContractStop,
  type ContractWithStops,
} from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { toGrains, totalScu, type BoxCount } from './boxes';
import { parcelsOf, takeBoxes, type Parcel } from './parcels';

/** Fills one hold after another. Null if a box fits none, or the trips are too many to store. */
function packed(parcels: readonly Parcel[], holdScu: number): Parcel[][] | null {
  const trips: Parcel[][] = [];
  for (let waiting = parcels; waiting.length > 0;) {
    const trip: Parcel[] = [];
    const later: Parcel[] = [];
    let free = toGrains(holdScu);
    for (const parcel of waiting) {
      const { taken, left, room } = takeBoxes(parcel.boxes, free);
      if (taken.length > 0 || left.length === 0) trip.push({ ...parcel, boxes: taken });
      if (left.length > 0) later.push({ ...parcel, boxes: left });
      free = room;
    }
    if (trip.length === 0 || trips.push(trip) > MAX_CONTRACT_STOPS) return null;
    waiting = later;
  }
  return trips;
}

const unticked = (stop: ContractStop | null) => stop && { ...stop, done: false, turn: null };

/**
 * What is delivered stays so, and what is aboard is a trip of its own. Boxes that were ticked as
 * loaded but cannot have fitted are still to collect.
 */
function tripsOf(parcels: readonly Parcel[], holdScu: number): Parcel[][] | null {
  const stages = groupBy(parcels, ({ pickup, drop }) =>
    drop?.done ? 'delivered' : pickup?.done ? 'aboard' : 'waiting',
  );
  const loaded = packed(stages.get('aboard') ?? [], holdScu);
  if (!loaded) return null;
  const [aboard = [], ...over] = loaded;
  const leftBehind = over.flat().map((parcel) => ({ ...parcel, pickup: unticked(parcel.pickup) }));
  const ahead = packed([...leftBehind, ...(stages.get('waiting') ?? [])], holdScu);
  return ahead && [stages.get('delivered') ?? [], aboard, ...ahead].filter((trip) => trip.length);
}

/** An amount in a stop's two fields, in its own size of box where that divides it. */
function countOf(stop: ContractStop, boxes: readonly BoxCount[]): BoxCount {
  const scu = totalScu(boxes.length > 0 ? boxes : [stop]);
  return (
    [stop.scuPerBox, 1, ...boxes.map(({ scuPerBox }) => scuPerBox)]
      .map((scuPerBox) => ({ boxes: toGrains(scu) / toGrains(scuPerBox), scuPerBox }))
      .find((count) => Number.isInteger(count.boxes) && count.boxes <= MAX_BOXES) ?? {
      boxes: 1,
      scuPerBox: scu,
    }
  );
}

const stopsOfTrip = (trip: readonly Parcel[]): ContractStop[] =>
  STOP_KINDS.flatMap((kind) =>
    [...groupBy(trip, (parcel) => parcel[kind])].flatMap(([stop, own]) =>
      stop
        ? {
            ...stop,
            ...countOf(
              stop,
              own.flatMap(({ boxes }) => boxes),
            ),
          }
        : [],
    ),
  );

/**
 * The contract's stops, with each of `loads` cut into loads that fit `holdScu`. No box is cut. Null
 * if one box is too big, or if the contract would have too many stops.
 */
export function withLoadsSplit(
  contract: ContractWithStops,
  loads: readonly number[],
  holdScu: number,
  newId: () => string,
): ContractStop[] | null {
  const parcels = groupBy(parcelsOf(contract), ({ pickup, drop }) => (pickup ?? drop)!.load);
  const parts: ContractStop[][] = [];
  for (const [load, stops] of groupBy(contract.stops, (stop) => stop.load)) {
    if (!loads.includes(load)) {
      parts.push(stops);
      continue;
    }
    const trips = tripsOf(parcels.get(load)!, holdScu);
    if (!trips) return null;
    parts.push(...trips.map((trip) => stopsOfTrip(trip).map((stop) => ({ ...stop, id: newId() }))));
  }
  const stops = parts.flatMap((part, load) => part.map((stop) => ({ ...stop, load })));
  return stops.length > MAX_CONTRACT_STOPS
    ? null
    : stops.map((stop, order) => ({ ...stop, order }));
}
