import type { OwnedShip } from '@companion/shared/fleet';
import { counted } from '@companion/shared/format';
import type { Hull } from '@companion/shared/market';
import { preferenceValue } from '@/lib/db/preferences';
import { ask } from '@/lib/feedback/question';
import { announce, announceWithUndo } from '@/lib/feedback/toast';
import { activeRunsOfShip } from '@/lib/runs/hooks';
import { activeShipPreference, addShip, deleteShip, setActiveShip } from './store';

/** Only the first ship becomes active by itself, so a later one offers to. */
export async function enlistShip(hull: Hull): Promise<void> {
  const added = await addShip(hull);
  if (!added.ok) return;
  const { id } = added.value;
  const offer = { label: 'Make active', run: () => setActiveShip(id) };
  const isActive = preferenceValue(activeShipPreference) === id;
  announce(`${hull.name} added`, { action: isActive ? undefined : offer });
}

/** Asks first if active runs use the ship, and offers Undo. Resolves to whether it is gone. */
export async function removeShip(ship: OwnedShip): Promise<boolean> {
  const runs = await activeRunsOfShip(ship.id);
  if (runs.length > 0) {
    const sure = await ask({
      title: `Delete ${ship.name}?`,
      message: `It is flying ${counted(runs.length, 'active run')}. Runs keep their SCU figures.`,
      yes: 'Delete',
      destructive: true,
    });
    if (!sure) return false;
  }
  const deleted = await deleteShip(ship);
  if (deleted.ok) announceWithUndo(`${ship.name} deleted`, deleted.value);
  return deleted.ok;
}
