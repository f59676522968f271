import type { Hold, ShipFigures, ShipRecord } from '@companion/shared/fleet';
import { figure, orUnknown } from '@companion/shared/format';
import type { Hull } from '@companion/shared/market';
import type { PillProps } from '@/lib/theme/parts';

/** "2", "1–3" or "unknown". */
export function crewRange(least: number | null, most: number | null): string {
  const ends = [...new Set([least, most])].filter((end) => end !== null);
  return ends.map((end) => figure(end)).join('–') || 'unknown';
}

type Manning = Pick<ShipFigures, 'crewMin' | 'crewMax' | 'hardpoints'>;

export const crewAndHardpoints = ({ crewMin, crewMax, hardpoints }: Manning): string =>
  crewMax === null && crewMin === null && hardpoints === null
    ? 'Crew and hardpoints unknown'
    : `Crew ${crewRange(crewMin, crewMax)} · Hardpoints ${orUnknown(hardpoints, figure)}`;

/** What stands under a ship's name. */
export const shipSubtitle = ({ nickname, hull }: ShipRecord): string =>
  nickname ? hull.name : hull.maker;

export function hullPills(hull: Hull, active = false): PillProps[] {
  const pills: PillProps[] = active ? [{ label: 'Active', tone: 'good', icon: 'checkmark' }] : [];
  if (hull.concept) pills.push({ label: 'Concept', tone: 'warn' });
  if (hull.category === 'ground') pills.push({ label: 'Ground vehicle' });
  if (hull.category === 'addon') pills.push({ label: 'Add-on' });
  if (hull.needsLoadingDock) pills.push({ label: 'Needs a dock', tone: 'info' });
  return pills;
}

export const leftOutNote = ({ leftOut }: Hold): string | undefined =>
  leftOut.length === 0
    ? undefined
    : `Leaves out ${leftOut.map(({ name, reason }) => `${name} (${reason})`).join(', ')}.`;
