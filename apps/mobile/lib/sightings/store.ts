import type { Sighting } from '@companion/shared/sightings';
import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import { newId } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { sightings } from '@/lib/db/tables/sightings';

export const SIGHTINGS = { tables: [sightings] };

export type StoredSighting = Sighting & { id: string };

/** One side of one quote. */
export type Kiosk = Pick<Sighting, 'terminalId' | 'commodityId' | 'side'>;

/** Plain data, so that it can be stored until it is undone. */
export interface SightingChange {
  addedId: string;
  replaced: StoredSighting[];
}

/** Newest first. */
export const readSightings = (sql: Sql): PromiseLike<StoredSighting[]> =>
  sql.select().from(sightings).orderBy(desc(sightings.seenAt));

export const deleteSightings = (sql: Sql, ids: string[]) =>
  sql.delete(sightings).where(inArray(sightings.id, ids));

export async function restoreSightings(sql: Sql, rows: StoredSighting[]): Promise<void> {
  if (rows.length > 0) await sql.insert(sightings).values(rows).onConflictDoNothing();
}

/** Earlier sightings that say nothing more than this one go, so a kiosk never has many. */
export async function putSighting(sql: Sql, sighting: Sighting): Promise<SightingChange> {
  const { terminalId, commodityId, side, price, scu } = sighting;
  const seenAt = Math.round(sighting.seenAt);
  const earlier = await sql
    .select()
    .from(sightings)
    .where(
      and(
        eq(sightings.terminalId, terminalId),
        eq(sightings.commodityId, commodityId),
        eq(sightings.side, side),
        lte(sightings.seenAt, seenAt),
      ),
    );
  const replaced = earlier.filter(
    (old) => (old.price === null || price !== null) && (old.scu === null || scu !== null),
  );
  await deleteSightings(
    sql,
    replaced.map(({ id }) => id),
  );
  const id = newId();
  await sql.insert(sightings).values({ id, terminalId, commodityId, side, price, scu, seenAt });
  return { addedId: id, replaced };
}

export async function undoSighting(sql: Sql, { addedId, replaced }: SightingChange): Promise<void> {
  await deleteSightings(sql, [addedId]);
  await restoreSightings(sql, replaced);
}
