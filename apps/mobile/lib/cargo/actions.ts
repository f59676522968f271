import { scu } from '@companion/shared/format';
import type { CargoNote } from '@companion/shared/runs';
import { saveRecords } from '@/lib/db/records';
import { announceWithUndo } from '@/lib/feedback/toast';
import { adjustCargo, readCargoNote, TRADING, type Goods } from './store';

/**
 * Takes one note away, adds an amount, or both, which is an edit. Undo makes the opposite changes
 * rather than restoring rows, so it keeps whatever the journal has recorded meanwhile.
 */
async function changeCargo(
  message: string,
  out: Goods | null,
  added: (Goods & { scu: number }) | null,
) {
  const saved = await saveRecords(TRADING, async (sql) => {
    const taken = out && (await readCargoNote(sql, out.commodityId));
    if (added) await adjustCargo(sql, added, added.scu);
    if (taken) await adjustCargo(sql, taken, -taken.scu);
    return taken;
  });
  if (!saved.ok) return false;
  const taken = saved.value;
  announceWithUndo(message, () =>
    saveRecords(TRADING, async (sql) => {
      if (taken) await adjustCargo(sql, taken, taken.scu);
      if (added) await adjustCargo(sql, added, -added.scu);
    }),
  );
  return true;
}

/** A commodity that already has a note is added to it. */
export const saveCargoNote = (goods: Goods, amount: number, replacing: CargoNote | null) =>
  changeCargo(
    `${replacing ? 'Changed to' : 'Added'} ${scu(amount)} ${goods.commodityName}`,
    replacing,
    {
      ...goods,
      scu: amount,
    },
  );

export const deleteCargoNote = (note: CargoNote) =>
  changeCargo(`${note.commodityName} deleted`, note, null);
