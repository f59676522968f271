import { adjustedScu } from '@companion/rules/cargo';
import type { CargoNote } from '@companion/shared/runs';
import { asc, eq } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { newId } from '@/lib/db/records';
import { cargoNotes, legs, runs } from '@/lib/db/tables/runs';

/** There is one note for each commodity. */
export type Goods = Pick<CargoNote, 'commodityId' | 'commodityName'>;

export const readCargoNotes = (sql: Sql): PromiseLike<CargoNote[]> =>
  sql.select().from(cargoNotes).orderBy(asc(cargoNotes.commodityName));

export async function readCargoNote(sql: Sql, commodityId: string): Promise<CargoNote | null> {
  const [note] = await sql.select().from(cargoNotes).where(eq(cargoNotes.commodityId, commodityId));
  return note ?? null;
}

/** Sets a commodity's note, or with null removes it. */
export async function putCargoNote(
  sql: Sql,
  commodityId: string,
  note: CargoNote | null,
): Promise<void> {
  if (note) {
    const replacing = { target: cargoNotes.commodityId, set: note };
    await sql.insert(cargoNotes).values(note).onConflictDoUpdate(replacing);
  } else {
    await sql.delete(cargoNotes).where(eq(cargoNotes.commodityId, commodityId));
  }
}

/**
 * Adds to a commodity's note, or with a negative change takes from it. An emptied note is removed.
 * Resolves to the change that was really made, whose opposite undoes it.
 */
export async function adjustCargo(
  sql: Sql,
  { commodityId, commodityName }: Goods,
  changeScu: number,
  updatedAt = Date.now(),
): Promise<number> {
  const before = await readCargoNote(sql, commodityId);
  const held = before?.scu ?? 0;
  const scu = adjustedScu(held, changeScu);
  if (scu === held) return 0;
  const note = { id: before?.id ?? newId(), commodityId, commodityName, scu, updatedAt };
  await putCargoNote(sql, commodityId, scu > 0 ? note : null);
  return scu - held;
}

/** Cargo Notes follow the legs, so a change to either names both. */
export const TRADING = { tables: [runs, legs, cargoNotes] };
