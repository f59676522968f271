import type { ContractStop, ContractWithStops } from '@companion/shared/contracts';
import type { Trip } from '../travel';
import { scuOf } from './boxes';
import type { HaulStop } from './cargo';
import type { HaulMap, NamedPlace } from './haul-map';
import { orderStops } from './order-stops';

export interface PlannedStop {
  stop: ContractStop;
  contract: ContractWithStops;
  /** Room in use after this stop. */
  aboardScu: number;
}

export interface PlannedVisit {
  name: string;
  /** From the visit before. Null where there is no way to go, or either end is not on the map. */
  trip: Trip | null;
  onMap: boolean;
  stops: PlannedStop[];
}

export interface HaulRoute {
  fits: true;
  visits: PlannedVisit[];
  /** Cargo of stops that are done. */
  aboardScu: number;
  peakScu: number;
  /** Over the trips that are known. */
  gm: number;
  /** Some of the room in use is reserved for loads whose split is not known. */
  reserves: boolean;
}

export type HaulPlan = HaulRoute | { fits: false; exceedsBy: number; cause: ContractWithStops };

export interface HaulRequest {
  contracts: readonly ContractWithStops[];
  holdScu: number;
  start: NamedPlace | null;
}

/** The visits that finish the given contracts, or by how much the hold is too small. */
export function planHaul({ contracts, holdScu, start }: HaulRequest, map: HaulMap): HaulPlan {
  const stops = contracts.flatMap((contract) =>
    contract.stops.map((stop): HaulStop & Omit<PlannedStop, 'aboardScu'> => ({
      stop,
      contract,
      load: `${contract.id} ${stop.load}`,
      place: map.placeOf(stop),
      kind: stop.kind,
      scu: scuOf(stop),
      estimated: stop.estimated,
      done: stop.done,
    })),
  );
  const first = start && map.placeOf(start);
  const order = orderStops(stops, { ...map, holdScu, start: first });
  if (!order.fits) {
    const cause = stops.find(({ load }) => load === order.load)!.contract;
    return { fits: false, exceedsBy: order.exceedsBy, cause };
  }

  const visits = order.visits.map(({ place, gm, steps }, index): PlannedVisit => {
    const from = order.visits[index - 1]?.place ?? first ?? place;
    return {
      name: steps[0]!.stop.stop.locationName,
      trip: gm === null || from === place ? null : map.travel.between(from, place),
      onMap: map.isKnown(place),
      stops: steps.map(({ stop: { stop, contract }, aboardScu }) => ({
        stop,
        contract,
        aboardScu,
      })),
    };
  });
  return {
    ...order,
    visits,
    gm: visits.reduce((sum, { trip }) => sum + (trip?.gm ?? 0), 0),
    reserves: stops.some((stop) => stop.estimated && !stop.done),
  };
}
