import {
  isOffPlan,
  quantumTarget,
  rangeWarning,
  type RangeWarning,
} from '@companion/rules/cockpit';
import { shortestDrive } from '@companion/rules/nav';
import { WHOLE_FLEET } from '@companion/shared/fleet';
import { useFleet, useHold } from '@/lib/fleet/hooks';
import { useJournal } from '@/lib/journal/feed';
import { useLocator } from '@/lib/map/hooks';
import { useFuelStops } from '@/lib/nav/useFuelStops';
import type { Remark } from './prompt';
import type { Flight } from './useFlight';

function rangeText(range: RangeWarning, name: (id: string) => string): string {
  if (range.kind === 'refuel') {
    return `Out of range: refuel at ${range.stopIds.map(name).join(', then ')}`;
  }
  return range.kind === 'low'
    ? `It takes a full tank to reach ${name(range.toId)}`
    : `Out of range, with no refuel stop: ${name(range.toId)}`;
}

/** What the co-pilot has to say about the way ahead: a wrong quantum target, or too long a hop. */
export function useWarning(flight: Flight): Remark | null {
  const { atlas, travel, run, visit, course, otherStopIds, hereId } = flight;
  const fuelStops = useFuelStops();
  const { ships } = useFleet();
  const hold = useHold((run ?? visit)?.shipId ?? WHOLE_FLEET);
  const locate = useLocator();
  const targetId = useJournal(({ events }) => locate(quantumTarget(events)));
  if (!atlas || !travel || !fuelStops) return null;

  const drive = shortestDrive(hold, ships);
  const around = { byId: atlas.byId, travel, fuelStops, drive, hereId };
  const flownIds = visit?.flownIds ?? [];
  const reached = flownIds.length + course.reached;
  const stopIds = [...flownIds, ...course.stopIds];
  const bothPlans = { stopIds: [...stopIds, ...otherStopIds], reached };
  if (targetId && isOffPlan(targetId, bothPlans, around)) {
    const text = `Off the plan: route set to ${atlas.name(targetId)}`;
    return { text, icon: 'compass-outline', tone: 'warn' };
  }
  const range = rangeWarning({ stopIds, reached }, around);
  return range && { text: rangeText(range, atlas.name), icon: 'water-outline', tone: 'warn' };
}
