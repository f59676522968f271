import type { ContractStop, ContractWithStops } from '@companion/shared/contracts';
import type { Trip } from '../travel';
import { fromGrains, toGrains, type BoxCount } from './boxes';
import { cargoesOf, grainsAboard, makeStop } from './cargo';
import type { Entry } from './entries';
import { isListedDone, type Haul } from './haul-order';
import { mergedBoxes, parcelsOf } from './parcels';
import type { FuelPlanner, Refuelling } from './refuelling';
import { parcelsByStop, stow, type HaulHull, type Stowed } from './stowage';
import { stopsOf, visitsOf } from './visits';

export interface PlannedStop {
  stop: ContractStop;
  contract: ContractWithStops;
  /** Room in use after this stop. */
  aboardScu: number;
  boxes: BoxCount[];
  /** Where its boxes are bound. */
  destinations: { mark: number; name: string }[];
  /** Empty unless several hulls fly together. */
  stowed: Stowed[];
}

export interface PlannedVisit {
  name: string;
  /** Where it is on the map: for a depot that the market lacks, its body. */
  locationId: string | null;
  /** From the visit before. Null where there is no way to go, or either end is not on the map. */
  trip: Trip | null;
  /** There is a way to go, of unknown length. */
  unmeasured: boolean;
  refuelling: Refuelling | null;
  /** In working order: the drops, then the pickups with what comes off last going in first. */
  stops: PlannedStop[];
}

interface Loading {
  haul: Haul;
  /** The ticked stops in their turns, then those to come. */
  order: readonly Entry[];
  hulls: readonly HaulHull[];
  planFuel?: FuelPlanner;
  markOf: (drop: ContractStop) => number;
}

/** A visit's rows are in an order that the turns of its ticks play no part in, so none moves. */
export function loadingPlan({ haul, order, hulls, planFuel, markOf }: Loading) {
  const { entries, origin, setting } = haul;
  const position = new Map(entries.map((entry, index) => [entry, index]));
  const visits = visitsOf(order);
  const visitNumber = new Map<ContractStop | null, number>();
  visits.forEach((visit, number) => {
    for (const part of [visit.drops, visit.pickups]) {
      part.sort((a, b) => position.get(a)! - position.get(b)!);
    }
    for (const { record } of stopsOf(visit)) visitNumber.set(record, number);
  });

  const parcels = [...new Set(entries.map(({ contract }) => contract))].flatMap(parcelsOf);
  const parcelsAt = parcelsByStop(parcels);
  // Before the pickups are sorted, so that a change of route moves no box to another hull.
  const records = visits.flatMap(stopsOf).map(({ record }) => record);
  const stowage = hulls.length > 1 ? stow(records, parcels, hulls) : undefined;
  const comesOffAt = ({ record }: Entry) =>
    Math.max(...parcelsAt(record).map(({ drop }) => visitNumber.get(drop) ?? visits.length));

  const cargoes = cargoesOf(
    entries.map((entry) => (isListedDone(entry) ? { ...entry, done: false } : entry)),
  );
  const atStart = grainsAboard([...cargoes.values()]);
  let aboard = atStart;

  function plannedStop({ record, contract, load, kind, scu }: Entry): PlannedStop {
    aboard += makeStop(cargoes.get(load)!, kind, toGrains(scu));
    const own = parcelsAt(record);
    const bound = new Map<number, string>();
    for (const { drop } of own) if (drop) bound.set(markOf(drop), drop.locationName);
    return {
      stop: record,
      contract,
      aboardScu: fromGrains(Math.max(0, aboard)),
      boxes: own.length === 1 ? own[0]!.boxes : mergedBoxes(own.flatMap(({ boxes }) => boxes)),
      destinations: Array.from(bound, ([mark, name]) => ({ mark, name })),
      stowed: stowage?.get(record) ?? [],
    };
  }

  const locationIds = visits.map(({ place }) => setting.locationOf(place));
  const refuellings = planFuel?.([origin && setting.locationOf(origin), ...locationIds]);
  return {
    aboardAtStartScu: fromGrains(atStart),
    visits: visits.map((visit, index): PlannedVisit => {
      const from = visits[index - 1]?.place ?? origin;
      const moves = from !== null && from !== visit.place;
      const trip = moves ? setting.trip(from, visit.place) : null;
      visit.pickups.sort((a, b) => comesOffAt(b) - comesOffAt(a));
      const stops = stopsOf(visit).map(plannedStop);
      return {
        name: stops[0]!.stop.locationName,
        locationId: locationIds[index] ?? null,
        trip,
        unmeasured: moves && !trip,
        refuelling: refuellings?.[index] ?? null,
        stops,
      };
    }),
  };
}
