import type { Location } from '@companion/shared/market';
import { fuelPlanner, type Refuelling } from '../hauling/refuelling';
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
  /** None where the ship's tank or fuel rate is unknown. */
  drive?: QuantumDrive;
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

/** What to do about fuel on the first hop of `ahead`, for a ship that was full at the first place. */
function refuellingOn(
  behind: readonly string[],
  ahead: readonly string[],
  { travel, fuelStops }: Surroundings,
  drive: QuantumDrive,
): Refuelling | null {
  // A sale and the next purchase are two stops at one place, where no advice would be shown.
  const places = (ids: readonly string[]) =>
    ids.filter((id, at) => at === 0 || !samePlace(travel, ids[at - 1]!, id));
  const hops = fuelPlanner(travel, fuelStops, drive)(places([...behind, ...ahead]));
  return hops[places(behind).length - 1] ?? null;
}

/**
 * The log does not give the fuel aboard. So the tank is taken to be full at the course's first
 * place, and to have been filled wherever an earlier warning said, and nowhere else.
 */
export function rangeWarning(course: Course, around: Surroundings): RangeWarning | null {
  const { travel, drive } = around;
  const hop = nextHop(course, around);
  if (!hop || !drive) return null;
  const { fromId, toId } = hop;
  const behind = course.stopIds.slice(0, course.reached);
  const ahead = course.stopIds.slice(course.reached);
  const isHere = (id: string) => samePlace(travel, id, fromId);
  const cameToRefuel =
    ![...behind.slice(-1), ahead[0]!].some(isHere) &&
    refuellingOn(behind, ahead, around, drive)?.stopIds.some(isHere);

  const refuelling = refuellingOn([...(cameToRefuel ? [] : behind), fromId], ahead, around, drive);
  if (!refuelling) {
    return planFlight({ ...around, drive, ...hop }).stages[0]!.low ? { kind: 'low', toId } : null;
  }
  const { stopIds } = refuelling;
  return stopIds.length > 0 ? { kind: 'refuel', toId, stopIds } : { kind: 'beyond', toId };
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
