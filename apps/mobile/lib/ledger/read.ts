import type { Books } from '@companion/rules/ledger';
import type { Deal } from '@companion/shared/ledger';
import { desc, getTableColumns, sql as raw, type Column, type SQL } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { deals, legs, runs } from '@/lib/db/tables/runs';

export const BOOKS = { tables: [runs, legs, deals] };

/** Takes any number of ids as one parameter. */
export const among = (column: Column, ids: readonly (string | null)[]): SQL =>
  raw`${column} in (select value from json_each(${JSON.stringify(ids)}))`;

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

export const lotsWhere = async (sql: Sql, where: SQL | undefined): Promise<string[]> =>
  idsOf(await sql.select({ id: deals.lotId }).from(deals).where(where));

export const readLots = (sql: Sql, lotIds: readonly string[]): PromiseLike<Deal[]> =>
  sql
    .select()
    .from(deals)
    .where(among(deals.lotId, lotIds))
    .orderBy(raw`rowid`);

/**
 * The lots that `cargoOf` needs: those with cargo left, and the overdrawn ones that can have drawn
 * on it. One pass over an index finds them, so no deal of a finished lot is loaded.
 */
export async function lotsAboard(sql: Sql): Promise<string[]> {
  const rows = await sql.values<[string]>(raw`
    with uneven as materialized (
      select lot_id, total(iif(kind = 'buy' or kind = 'note', scu, -scu)) as left_scu
      from deals group by lot_id, ship_id having abs(left_scu) > 5e-7
    ), held as materialized (
      select commodity_id, min(at) as since
      from uneven cross join deals using (lot_id) where left_scu > 0 group by commodity_id
    )
    select distinct lot_id
    from uneven cross join deals using (lot_id) join held using (commodity_id) where at >= since`);
  return rows.flat();
}

export interface Part {
  runIds?: readonly string[];
  lotIds?: readonly string[];
}

const { status: _status, ...RUN_RECORD } = getTableColumns(runs);

/** Some runs and lots, with the whole of any run that such a lot is a leg of. Newest run first. */
export async function readBooks(sql: Sql, { runIds = [], lotIds = [] }: Part): Promise<Books> {
  const owners = lotIds.length
    ? await sql.select({ id: legs.runId }).from(legs).where(among(legs.id, lotIds))
    : [];
  const ids = [...runIds, ...idsOf(owners)];
  const ownLegs = await sql
    .select()
    .from(legs)
    .where(among(legs.runId, ids))
    .orderBy(raw`rowid`);
  return {
    runs: await sql
      .select(RUN_RECORD)
      .from(runs)
      .where(among(runs.id, ids))
      .orderBy(...NEWEST_RUN),
    legs: ownLegs,
    deals: await readLots(sql, [...lotIds, ...idsOf(ownLegs)]),
  };
}

export const NEWEST_RUN = [desc(runs.createdAt), desc(raw`rowid`)];
