import { consumablesOf, defaultLoadoutName } from '@companion/rules/mining';
import type { Loadout, LoadoutValues } from '@companion/shared/mining';
import { desc, eq } from 'drizzle-orm';
import { newId, saveRecords, useRecords } from '@/lib/db/records';
import { loadouts } from '@/lib/db/tables/loadouts';
import { announce, announceWithUndo } from '@/lib/feedback/toast';

export const useLoadouts = (): Loadout[] =>
  useRecords({
    key: ['loadouts'],
    tables: [loadouts],
    read: (sql) => sql.select().from(loadouts).orderBy(desc(loadouts.createdAt)),
    scope: 'device',
  }).data ?? [];

const putLoadout = (loadout: Loadout) =>
  saveRecords(
    (sql) =>
      sql
        .insert(loadouts)
        .values(loadout)
        .onConflictDoUpdate({ target: loadouts.id, set: loadout }),
    'device',
  );

/** Saving under a name that is taken replaces that loadout, with Undo. */
export async function saveLoadout(values: LoadoutValues, saved: readonly Loadout[]): Promise<void> {
  const name = values.name || defaultLoadoutName(consumablesOf(values.consumableIds));
  const replaced = saved.find((each) => each.name.toLowerCase() === name.toLowerCase());
  const loadout = { ...values, name, id: replaced?.id ?? newId(), createdAt: Date.now() };
  if (!(await putLoadout(loadout)).ok) return;
  if (replaced) announceWithUndo(`Replaced “${name}”`, () => putLoadout(replaced));
  else announce(`Saved “${name}”`);
}

export async function deleteLoadout(loadout: Loadout): Promise<void> {
  const { ok } = await saveRecords(
    (sql) => sql.delete(loadouts).where(eq(loadouts.id, loadout.id)),
    'device',
  );
  if (ok) announceWithUndo(`Deleted “${loadout.name}”`, () => putLoadout(loadout));
}
