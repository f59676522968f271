import { activeShipIn, ownedShips, type ShipEdit } from '@companion/rules/fleet';
import type { OwnedShip, ShipRecord } from '@companion/shared/fleet';
import type { Hull } from '@companion/shared/market';
import { eq, sql as raw } from 'drizzle-orm';
import { z } from 'zod';
import type { Sql, Work } from '@/lib/db/sql';
import {
  definePreference,
  preferenceValue,
  setPreference,
  writePreference,
} from '@/lib/db/preferences';
import { newId, saveRecords } from '@/lib/db/records';
import { ships } from '@/lib/db/tables/fleet';

export const activeShipPreference = definePreference(
  'activeShipId',
  z.string().nullable(),
  null,
  'records',
);

export const SHIPS = { tables: [ships] };

/** Oldest first. */
export async function readShips(sql: Sql): Promise<OwnedShip[]> {
  const records = await sql
    .select()
    .from(ships)
    .orderBy(ships.createdAt, raw`rowid`);
  return ownedShips(records);
}

export const setActiveShip = (shipId: string): Promise<boolean> =>
  setPreference(activeShipPreference, shipId);

/** Records which ship is active now, so that adding another never takes its place. */
async function settleActiveShip(sql: Sql): Promise<void> {
  const active = activeShipIn(await readShips(sql), preferenceValue(activeShipPreference));
  await writePreference(sql, activeShipPreference, active?.id ?? null);
}

export async function addShip(sql: Sql, hull: Hull): Promise<ShipRecord> {
  const ship = {
    id: newId(),
    hullId: hull.id,
    nickname: '',
    hull,
    corrections: {},
    createdAt: Date.now(),
  };
  await sql.insert(ships).values(ship);
  await settleActiveShip(sql);
  return ship;
}

export const editShip = (sql: Sql, shipId: string, edit: ShipEdit) =>
  sql.update(ships).set(edit).where(eq(ships.id, shipId));

/** Gives the way to undo it. */
export async function deleteShip(sql: Sql, ship: OwnedShip): Promise<Work<void>> {
  const wasActive = preferenceValue(activeShipPreference) === ship.id;
  await sql.delete(ships).where(eq(ships.id, ship.id));
  await settleActiveShip(sql);
  return async (later) => {
    await later.insert(ships).values(ship);
    if (wasActive) await writePreference(later, activeShipPreference, ship.id);
  };
}

/** Brings the player's own ships up to date with the provider. Corrections are stored apart. */
export const followHulls = (hulls: readonly Hull[]) =>
  saveRecords({ ...SHIPS, scope: 'device' }, async (sql) => {
    const latest = new Map(hulls.map((hull) => [hull.id, hull]));
    for (const ship of await readShips(sql)) {
      const hull = latest.get(ship.hullId);
      if (!hull || JSON.stringify(hull) === JSON.stringify(ship.hull)) continue;
      await sql.update(ships).set({ hull }).where(eq(ships.id, ship.id));
    }
  });
