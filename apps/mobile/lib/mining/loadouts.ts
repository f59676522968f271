import { consumablesOf, defaultLoadoutName, loadoutNamed } from '@companion/rules/mining';
import type { Loadout, LoadoutValues } from '@companion/shared/mining';
import { desc, eq } from 'drizzle-orm';
import { newId, useRecordsMutation, useRecordsQuery, type Resource } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { loadouts } from '@/lib/db/tables/loadouts';
import { removeWithUndo } from '@/lib/feedback/removal';
import { announce, announceWithUndo } from '@/lib/feedback/toast';

const LOADOUTS: Resource = { tables: [loadouts], scope: 'device' };

const readLoadouts = (sql: Sql) => sql.select().from(loadouts).orderBy(desc(loadouts.createdAt));

const putLoadout = (sql: Sql, loadout: Loadout) =>
  sql.insert(loadouts).values(loadout).onConflictDoUpdate({ target: loadouts.id, set: loadout });

export const useLoadouts = (): Loadout[] =>
  useRecordsQuery({ ...LOADOUTS, key: ['loadouts'], read: readLoadouts }).data ?? [];

/** Saving under a name that is taken replaces that loadout, with Undo. */
export function useSaveLoadout() {
  const save = useRecordsMutation(LOADOUTS);
  const saved = useLoadouts();
  return async (values: LoadoutValues) => {
    const name = values.name || defaultLoadoutName(consumablesOf(values.consumableIds), saved);
    const replaced = loadoutNamed(saved, name);
    const loadout = { ...values, name, id: replaced?.id ?? newId(), createdAt: Date.now() };
    if (!(await save((sql) => putLoadout(sql, loadout))).ok) return;
    if (!replaced) announce(`Saved “${name}”`);
    else announceWithUndo(`Replaced “${name}”`, () => save((sql) => putLoadout(sql, replaced)));
  };
}

export function useDeleteLoadout() {
  const save = useRecordsMutation(LOADOUTS);
  return (loadout: Loadout) =>
    removeWithUndo(`Deleted “${loadout.name}”`, async () => {
      const { ok } = await save((sql) => sql.delete(loadouts).where(eq(loadouts.id, loadout.id)));
      return ok && (() => save((sql) => putLoadout(sql, loadout)));
    });
}
