import {
  fuelPlanner,
  planHaul,
  shortestHaul,
  type HaulPlan,
  type HaulRequest,
  type ShortestHaul,
} from '@companion/rules/hauling';
import { shortestDrive } from '@companion/rules/nav';
import type { Hold } from '@companion/shared/fleet';
import { useEffect, useMemo, useRef } from 'react';
import { useFreeHold } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { useFleet, useHold, useShipChoice } from '@/lib/fleet/hooks';
import { useTravelModel } from '@/lib/market/hooks';
import { useFuelStops } from '@/lib/nav/useFuelStops';
import { useTask } from '@/lib/trade/useTask';
import { marksPreference, shortestPreference, wantsShortestPreference } from './preferences';
import { useHaul, type Haul } from './useHaul';
import { useHaulMap } from './useHaulMap';

/** Short, since it also runs behind the flight controls. */
const SLICE_MS = 8;

/** Each tick makes the saving out of date, and a search of more stops than this takes seconds. */
const MAX_OFFERED_STOPS = 150;

export interface PlannedHaul {
  haul: Haul;
  /** Null with no ship. */
  hold: Hold | null;
  plan: HaulPlan;
  /** The last search's result. Undefined during the first, and null where none is made. */
  shortest: ShortestHaul | null | undefined;
}

export const useHaulHold = (): Hold | null => useHold(useShipChoice('haul')[0]);

/** Trade cargo that is aboard takes room too. */
export function useHaulRequest(haul: Haul | undefined, hold: Hold | null): HaulRequest | undefined {
  const { loaded, ships } = useFleet();
  const free = useFreeHold(hold);
  const travel = useTravelModel();
  const fuelStops = useFuelStops();
  const ready = loaded && (!hold || !!free);
  // Apart from the haul, so that what the fuel planner has learnt outlasts a tick.
  const carriers = useMemo(() => {
    const hulls = free ? (free.hulls?.length ? free.hulls : [free]) : [];
    const drive = shortestDrive(free, ships);
    const planFuel = drive && travel && fuelStops && fuelPlanner(travel, fuelStops, drive);
    return { hulls, planFuel: planFuel ?? undefined };
  }, [free, ships, travel, fuelStops]);
  return useMemo(
    () => (haul && ready ? { ...haul, ...carriers, contracts: haul.chosen } : undefined),
    [haul, ready, carriers],
  );
}

/**
 * The present haul's plan, or undefined while it loads. The shortest order is sought in the
 * background if the player has chosen it, or if the screen is `offering` it.
 */
export function useHaulPlan({ offering }: { offering: boolean }): PlannedHaul | undefined {
  const haul = useHaul();
  const hold = useHaulHold();
  const map = useHaulMap();
  const request = useHaulRequest(haul, hold);
  const [wanted] = usePreference(wantsShortestPreference);
  const [stored, store] = usePreference(shortestPreference);
  const [marks, keepMarks] = usePreference(marksPreference);

  const plan = useMemo(
    () => request && planHaul(request, map, { shortest: wanted ? stored : null, marks }),
    [request, map, wanted, stored, marks],
  );
  const newMarks = plan && plan.marks !== marks ? plan.marks : null;
  useKeptOnce(newMarks, request, keepMarks);

  const offered = offering && !!plan && plan.stopsLeft <= MAX_OFFERED_STOPS;
  const seeks = (wanted || offered) && !!plan && !plan.isShortest && !plan.shortfall && plan.gm > 0;
  const search = useMemo(
    () => (request && seeks ? () => shortestHaul(request, map) : null),
    [request, seeks, map],
  );
  const { result, working } = useTask(search, SLICE_MS);
  useKeptOnce(wanted && seeks && !working ? result : null, request, store);

  if (!haul || !plan) return undefined;
  return { haul, hold, plan, shortest: plan.isShortest ? stored : seeks ? result : null };
}

/** A failed save puts the old value back, so trying again for the same request would never end. */
function useKeptOnce<Value>(
  value: Value | null | undefined,
  request: HaulRequest | undefined,
  keep: (value: Value) => unknown,
) {
  const keptFor = useRef<HaulRequest>(undefined);
  useEffect(() => {
    if (!value || keptFor.current === request) return;
    keptFor.current = request;
    keep(value);
  }, [value, request, keep]);
}
