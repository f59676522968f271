import { samePlace } from '@companion/rules/cockpit';
import { dotted } from '@companion/shared/format';
import { distanceLabel } from '@/lib/trade/wording';
import type { Prompt, PromptKey, Task } from './prompt';
import type { Flight } from './useFlight';

/** Leads with where to fly while the log has the ship elsewhere, and otherwise with what to do. */
export function taskPrompt(task: Task, { atlas, travel, hereId, visit, swap }: Flight): Prompt {
  const { action, placeId, placeName } = task;
  const known = travel && hereId && placeId;
  const trip = known && !samePlace(travel, hereId, placeId) && travel.between(hereId, placeId);
  const text = dotted(task.stage, placeId && atlas?.where(placeId), trip && distanceLabel(trip));
  const other: PromptKey[] = swap
    ? [{ label: visit ? 'Run' : 'Haul', icon: 'swap-horizontal', run: swap }]
    : [];
  const common = {
    ...task,
    keys: [...task.keys, ...other],
    remark: { text, icon: 'flag-outline', tone: 'neutral' } as const,
  };
  if (!trip) {
    const detail = `${known ? 'here at' : 'at'} ${placeName}`;
    return { ...common, tone: 'good', icon: 'cube', title: action, detail };
  }
  const detail = `to ${action[0]!.toLowerCase()}${action.slice(1)}`;
  const title = `Fly to ${placeName}`;
  return { ...common, tone: 'info', icon: 'navigate', title, detail, early: true };
}
