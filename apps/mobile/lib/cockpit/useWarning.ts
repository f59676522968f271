import {
  isOffPlan,
  quantumTarget,
  rangeWarning,
  type RangeWarning,
} from '@companion/rules/cockpit';
import { useShip } from '@/lib/fleet/hooks';
import type { NextVisit } from '@/lib/hauling/useNextVisit';
import { useJournal } from '@/lib/journal/feed';
import { useLocator } from '@/lib/map/hooks';
import { useAtlas, useTravelModel } from '@/lib/market/hooks';
import { useFuelStops } from '@/lib/nav/useFlightPlan';
import type { Remark } from './prompt';
import type { Flight } from './useFlight';

/** A haul's own fuel plan carries the tank from stop to stop, so it can know of more stops. */
function haulRange({ refuelling, locationId: toId }: NextVisit): RangeWarning | null {
  if (!refuelling || !toId) return null;
  const { stopIds } = refuelling;
  return stopIds.length > 0 ? { kind: 'refuel', toId, stopIds } : { kind: 'beyond', toId };
}

function rangeText(range: RangeWarning, name: (id: string) => string): string {
  if (range.kind === 'refuel') {
    return `Out of range: refuel at ${range.stopIds.map(name).join(', then ')}`;
  }
  return range.kind === 'low'
    ? `It takes a full tank to reach ${name(range.toId)}`
    : `Out of range, with no refuel stop: ${name(range.toId)}`;
}

/** What the co-pilot has to say about the way ahead: a wrong quantum target, or too long a hop. */
export function useWarning({ run, visit, course, otherStopIds, hereId }: Flight): Remark | null {
  const atlas = useAtlas();
  const travel = useTravelModel();
  const fuelStops = useFuelStops();
  const ship = useShip((run ?? visit)?.shipId ?? null);
  const locate = useLocator();
  const targetId = useJournal(({ events }) => locate(quantumTarget(events)));
  if (!atlas || !travel || !fuelStops) return null;

  const [tankScu, scuPerGm] = [ship?.fuelQuantumCapacity, ship?.fuelPerGm];
  const drive = tankScu && scuPerGm ? { tankScu, scuPerGm } : null;
  const around = { byId: atlas.byId, travel, fuelStops, drive, hereId };
  const stopIds = [...course.stopIds, ...otherStopIds, ...(visit?.refuelling?.stopIds ?? [])];
  if (targetId && isOffPlan(targetId, { ...course, stopIds }, around)) {
    const text = `Off the plan: route set to ${atlas.name(targetId)}`;
    return { text, icon: 'compass-outline', tone: 'warn' };
  }
  const range = (visit && haulRange(visit)) ?? rangeWarning(course, around);
  return range && { text: rangeText(range, atlas.name), icon: 'water-outline', tone: 'warn' };
}
