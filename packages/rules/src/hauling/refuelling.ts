import { FUEL_RESERVE, planFlight, type FuelStops, type QuantumDrive } from '../nav';
import type { TravelModel } from '../travel';
import { memoized } from './haul-map';

/** What to do about fuel on the way to a visit. */
export interface Refuelling {
  /** Where to fill the tank, in order. Empty when no choice of stops will get there. */
  stopIds: string[];
  /** What the stops add to the direct trip. */
  minutes: number;
}

/** For each location after the first: null where the tank will do, or a place is not on the map. */
export type FuelPlanner = (locationIds: readonly (string | null)[]) => (Refuelling | null)[];

const PUMP_MINUTES = 2;

/**
 * Starts on a full tank and fills it as late as is safe: before a leg after which the nearest pump
 * could not be reached without the reserve. No stop but the last is reached with too little to leave.
 */
export function fuelPlanner(
  travel: TravelModel,
  fuelStops: FuelStops,
  drive: QuantumDrive,
): FuelPlanner {
  const rangeGm = (drive.tankScu * (1 - FUEL_RESERVE)) / drive.scuPerGm;
  const pumpNear = memoized((id) => travel.nearest(id, fuelStops([id]))[0] ?? null);

  return ([start = null, ...onward]) => {
    let here = start;
    let flownGm = 0;
    return onward.map((toId, index) => {
      const fromId = here;
      here = toId ?? here;
      if (fromId === null || toId === null) return null;
      const direct = travel.between(fromId, toId);
      const wasFull = flownGm === 0;
      flownGm += direct.gm;
      const toPumpGm = pumpNear(toId)?.trip.gm ?? 0;
      if (flownGm + toPumpGm <= rangeGm) return null;

      const pump = wasFull ? null : pumpNear(fromId);
      const way = { fromId: pump?.id ?? fromId, toId };
      const spareGm = index < onward.length - 1 ? toPumpGm : 0;
      const flight = planFlight({ travel, fuelStops, drive, ...way, spareGm });
      if (!flight.fits || !(pump || wasFull)) {
        flownGm = 0;
        return { stopIds: [], minutes: 0 };
      }
      flownGm = flight.stages.at(-1)!.gm;
      const onTheWay = flight.stages.slice(0, -1).map(({ steps }) => steps.at(-1)!.toId);
      const stopIds = pump ? [pump.id, ...onTheWay] : onTheWay;
      const toPump = pump ? pump.trip.minutes + PUMP_MINUTES : 0;
      return stopIds.length > 0
        ? { stopIds, minutes: toPump + flight.minutes - direct.minutes }
        : null;
    });
  };
}
