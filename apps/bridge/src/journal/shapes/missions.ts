import type { LoggedContract } from '@companion/shared/journal';
import type { Draft } from '../game';
import type { Mission } from '../mission';
import { targetIn } from '../names/handles';
import { field, type Entry } from './shape';

/** An id of all zeros means that the entry belongs to no contract. */
export function missionOf(entry: Entry, id = field(entry, 'MissionId')): Mission | null {
  return id && /[1-9a-f]/i.test(id) ? entry.game.mission(id) : null;
}

/** A title or an objective, naming no player. */
export function wordingOf({ game }: Entry, mission: Mission | null, text: string): string {
  const target = targetIn(text) ?? mission?.target ?? null;
  if (mission) mission.target ??= target;
  return game.withoutHandles(text, target);
}

export const contractEvent = (
  mission: Mission | null,
  text: string,
  data: Partial<LoggedContract> & Pick<LoggedContract, 'state'>,
): Draft => ({
  kind: 'contract',
  text,
  data: { title: mission?.title ?? null, key: mission?.key, ...data },
});
