import { aboardScu } from '@companion/rules/ledger';
import type { OwnedShip } from '@companion/shared/fleet';
import { counted, scu } from '@companion/shared/format';
import type { Hull } from '@companion/shared/market';
import { useCargo } from '@/lib/cargo/hooks';
import { preferenceValue } from '@/lib/db/preferences';
import { useRecordsMutation } from '@/lib/db/records';
import { ask } from '@/lib/feedback/question';
import { removeWithUndo } from '@/lib/feedback/removal';
import { announce } from '@/lib/feedback/toast';
import { activeRunsOfShip } from '@/lib/runs/hooks';
import { activeShipPreference, addShip, deleteShip, setActiveShip, SHIPS } from './store';

/** Only the first ship becomes active by itself, so a later one offers to. */
export function useAddShip() {
  const save = useRecordsMutation(SHIPS);
  return async (hull: Hull) => {
    const added = await save((sql) => addShip(sql, hull));
    if (!added.ok) return;
    const { id } = added.value;
    const offer = { label: 'Make active', run: () => setActiveShip(id) };
    const isActive = preferenceValue(activeShipPreference) === id;
    announce(`${hull.name} added`, { action: isActive ? undefined : offer });
  };
}

/** Asks first if runs or cargo use the ship, and offers Undo. Resolves to whether it is gone. */
export function useRemoveShip(ship: OwnedShip): () => Promise<boolean> {
  const save = useRecordsMutation(SHIPS);
  const aboard = aboardScu(useCargo() ?? [], ship.id);
  return async () => {
    const runs = await activeRunsOfShip(ship.id);
    const uses = [
      runs.length > 0 &&
        `It is flying ${counted(runs.length, 'active run')}. Runs keep their SCU figures.`,
      aboard > 0 && `It has ${scu(aboard)} aboard, which stays in Cargo Notes.`,
    ].filter(Boolean);
    const question = { title: `Delete ${ship.name}?`, message: uses.join(' '), yes: 'Delete' };
    if (uses.length > 0 && !(await ask({ ...question, destructive: true }))) return false;
    return removeWithUndo(`${ship.name} deleted`, async () => {
      const deleted = await save((sql) => deleteShip(sql, ship));
      return deleted.ok && (() => save(deleted.value));
    });
  };
}
