import type { Location } from '@companion/shared/market';
import { planFlight, type FuelStops, type QuantumDrive } from '../nav';
import type { TravelModel } from '../travel';

/** A run's or a haul's places in flying order, and how many of them lie behind the pilot. */
export interface Course {
  stopIds: readonly string[];
  reached: number;
}

export interface Surroundings {
  byId: (id: string) => Location | undefined;
  travel: TravelModel;
  fuelStops: FuelStops;
  /** Null where the ship's tank or fuel rate is unknown. */
  drive: QuantumDrive | null;
  /** The last known place. */
  hereId: string | null;
}

export type RangeWarning = { toId: string } & (
  { kind: 'refuel'; stopIds: string[] } | { kind: 'low' | 'beyond' }
);

/** A waypoint may add this share of the way, and the width of an orbit, and still be on it. */
const DETOUR = { share: 0.1, gm: 1 };

export const samePlace = (travel: TravelModel, a: string, b: string): boolean =>
  travel.path(a, b).length === 0;

/** The flight that comes next, which at a stop is the one away from it. */
function nextHop({ stopIds, reached }: Course, { travel, hereId }: Surroundings) {
  const fromId = hereId ?? stopIds[Math.max(0, reached - 1)];
  const toId = fromId && stopIds.slice(reached).find((id) => !samePlace(travel, fromId, id));
  return toId ? { fromId, toId } : null;
}

/** The log does not give the fuel aboard, so this is what even a full tank cannot safely do. */
export function rangeWarning(course: Course, around: Surroundings): RangeWarning | null {
  const hop = nextHop(course, around);
  if (!hop || !around.drive) return null;
  const { fits, stages } = planFlight({ ...around, drive: around.drive, ...hop });
  const { toId } = hop;
  if (!fits) return { kind: 'beyond', toId };
  const stopIds = stages.slice(1).map(({ steps }) => steps[0]!.fromId);
  if (stopIds.length > 0) return { kind: 'refuel', toId, stopIds };
  return stages[0]!.low ? { kind: 'low', toId } : null;
}

/**
 * Whether a quantum route to `targetId` leaves the plan. It does not if it leads to a stop ahead,
 * to the planet or moon of one, to a refuel stop, or to a planet or station along the way.
 */
export function isOffPlan(targetId: string, course: Course, around: Surroundings): boolean {
  const { byId, travel } = around;
  const [target, hop] = [byId(targetId), nextHop(course, around)];
  if (!target || !hop) return false;

  const holds = (id: string | null | undefined): boolean =>
    !!id && (id === targetId || holds(byId(id)?.parentId));
  const range = rangeWarning(course, around);
  const refuels = range?.kind === 'refuel' ? range.stopIds : [];
  if ([...course.stopIds.slice(course.reached), ...refuels].some(holds)) return false;
  if (target.kind !== 'planet' && target.site !== 'space') return true;

  const direct = travel.between(hop.fromId, hop.toId);
  const [out, on] = [travel.between(hop.fromId, targetId), travel.between(targetId, hop.toId)];
  if (out.jumps + on.jumps > direct.jumps) return true;
  if (direct.guessed || out.guessed || on.guessed) return false;
  return out.gm + on.gm > direct.gm * (1 + DETOUR.share) + DETOUR.gm;
}
