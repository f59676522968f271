import type { Hold, OwnedShip } from '@companion/shared/fleet';
import type { TravelModel, TravelStep, Trip } from '../travel';
import type { FuelStops } from './fuel-stops';

export interface QuantumDrive {
  tankScu: number;
  scuPerGm: number;
}

/** The way from one full tank to the next, or to the destination. */
export interface FlightStage extends Trip {
  steps: (TravelStep & { fuelScu: number; leftScu: number })[];
  fuelScu: number;
  /** It ends with less than the reserve in the tank. */
  low: boolean;
}

export interface FlightPlan extends Trip {
  /** Each stage but the last ends at a refuel stop. */
  stages: FlightStage[];
  fuelScu: number;
  /** False when no choice of stops will do. The one stage is then the direct way. */
  fits: boolean;
}

interface Flight {
  travel: TravelModel;
  fuelStops: FuelStops;
  drive: QuantumDrive;
  fromId: string;
  toId: string;
  /** The range that has to be left on arrival. */
  spareGm?: number;
}

/** Of the ships that make up a hold, since they all stop when the shortest known range must. */
export function shortestDrive(
  hold: Hold | null | undefined,
  ships: readonly OwnedShip[],
): QuantumDrive | undefined {
  const hulls = hold ? (hold.hulls ?? [hold]) : [];
  return ships
    .filter(({ id }) => hulls.some(({ shipId }) => shipId === id))
    .flatMap(({ fuelQuantumCapacity: tankScu, fuelPerGm: scuPerGm }) =>
      tankScu && scuPerGm ? { tankScu, scuPerGm } : [],
    )
    .sort((a, b) => a.tankScu / a.scuPerGm - b.tankScu / b.scuPerGm)[0];
}

const REFUEL_MINUTES = 2;
/** Fuel use is an estimate, so less than this share of the tank is not to be counted on. */
export const FUEL_RESERVE = 0.1;

/**
 * The quickest chain of stops with no stage beyond the tank's range, by A* search. It keeps to the
 * systems on the direct way, so its cost does not grow with the rest of the map.
 */
function quickestStops(flight: Flight): string[] | null {
  const { travel, fuelStops, drive, fromId, toId, spareGm = 0 } = flight;
  const inRange = (gm: number) => gm * drive.scuPerGm <= drive.tankScu;
  const arrives = ({ gm }: Trip) => inRange(gm + spareGm);
  if (arrives(travel.between(fromId, toId))) return [];

  const passed = travel.path(fromId, toId).map((step) => step.toId);
  const open = fuelStops([fromId, ...passed]).map((id) => ({
    id,
    onward: travel.between(id, toId),
    minutes: Infinity,
    via: [] as string[],
  }));
  if (!open.some(({ onward }) => arrives(onward))) return null;

  let at = { id: fromId, minutes: 0, via: [] as string[] };
  for (;;) {
    let best: (typeof open)[number] | undefined;
    let soonest = Infinity;
    for (const stop of open) {
      const trip = travel.between(at.id, stop.id);
      const minutes = at.minutes + trip.minutes + REFUEL_MINUTES;
      if (minutes < stop.minutes && inRange(trip.gm)) {
        stop.minutes = minutes;
        stop.via = [...at.via, stop.id];
      }
      if (stop.minutes + stop.onward.minutes < soonest) {
        soonest = stop.minutes + stop.onward.minutes;
        best = stop;
      }
    }
    if (!best) return null;
    if (arrives(best.onward)) return best.via;
    open.splice(open.indexOf(best), 1);
    at = best;
  }
}

function stageOf({ travel, drive }: Flight, fromId: string, toId: string): FlightStage {
  let gm = 0;
  const steps = travel.path(fromId, toId).map((step) => {
    gm += step.gm;
    const leftScu = drive.tankScu - gm * drive.scuPerGm;
    return { ...step, fuelScu: step.gm * drive.scuPerGm, leftScu };
  });
  const fuelScu = gm * drive.scuPerGm;
  const low = fuelScu > drive.tankScu * (1 - FUEL_RESERVE);
  return { ...travel.between(fromId, toId), steps, fuelScu, low };
}

/** Plans a flight that starts on a full tank. Fuel is distance × the drive's rate. */
export function planFlight(flight: Flight): FlightPlan {
  const stops = quickestStops(flight);
  const points = [flight.fromId, ...(stops ?? []), flight.toId];
  const stages = points.slice(1).map((toId, index) => stageOf(flight, points[index]!, toId));
  const total = (key: 'gm' | 'jumps' | 'minutes' | 'fuelScu') =>
    stages.reduce((sum, stage) => sum + stage[key], 0);
  return {
    stages,
    fits: stops !== null,
    gm: total('gm'),
    jumps: total('jumps'),
    minutes: total('minutes') + REFUEL_MINUTES * (stages.length - 1),
    fuelScu: total('fuelScu'),
    guessed: stages.some(({ guessed }) => guessed),
  };
}
