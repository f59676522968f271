import { profitsOf, runsOf, type ProfitAt, type Run } from '@companion/rules/ledger';
import type { RunStatus } from '@companion/shared/ledger';
import { and, eq, gte, sql as raw, type SQL } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { deals, runs } from '@/lib/db/tables/runs';
import { idsOf, lotsWhere, NEWEST_RUN, readBooks, readLots } from '@/lib/ledger/read';

const NOT_DEFERRED = raw`lot_id not in (select id from legs where is_deferred)`;

export const readRun = async (sql: Sql, id: string): Promise<Run | null> =>
  runsOf(await readBooks(sql, { runIds: [id] }))[0] ?? null;

/** Newest first, after those that are `first`. */
export async function readRuns(
  sql: Sql,
  status: RunStatus,
  { limit = Number.MAX_SAFE_INTEGER, offset = 0, first = [] as SQL[] } = {},
): Promise<Run[]> {
  const chosen = await sql
    .select({ id: runs.id })
    .from(runs)
    .where(eq(runs.status, status))
    .orderBy(...first, ...NEWEST_RUN)
    .limit(limit)
    .offset(offset);
  return runsOf(await readBooks(sql, { runIds: idsOf(chosen) }));
}

/** The newest active run that a ship flies, alone or in the fleet, or else any ship's. */
export async function readCurrentRun(sql: Sql, shipId: string | null): Promise<Run | null> {
  const first = [raw`coalesce(${runs.shipId} <> ${shipId}, 0)`];
  return (await readRuns(sql, 'active', { limit: 1, first }))[0] ?? null;
}

export const readRunsSince = async (sql: Sql, since: number): Promise<Run[]> =>
  runsOf(await readBooks(sql, { lotIds: await lotsWhere(sql, gte(deals.at, since)) }));

export interface RunTotals extends Record<RunStatus | 'deals', number> {
  profit: number;
  soldScu: number;
}

/** Repeats the profit of `lotSums` in SQL, so that no total has to load every deal. */
export async function readRunTotals(sql: Sql): Promise<RunTotals> {
  const [row] = await sql.values<[number, number, number, number, number]>(raw`
    select
      (select count(*) from runs where status = 'active'),
      (select count(*) from runs where status = 'done'),
      (select count(*) from deals),
      total(income * min(1, costed / sold)) - total(cost * min(1, (sold + lost) / costed)),
      total(sold)
    from (
      select
        total(scu) filter (where total is not null and kind <> 'sell') as costed,
        total(total) filter (where kind <> 'sell') as cost,
        total(scu) filter (where kind = 'sell') as sold,
        total(total) filter (where kind = 'sell') as income,
        total(scu) filter (where kind = 'writeOff') as lost
      from deals group by lot_id having ${NOT_DEFERRED}
    )`);
  const [active, done, dealCount, profit, soldScu] = row!;
  return { active, done, deals: dealCount, profit, soldScu };
}

export async function readProfitSince(sql: Sql, since: number): Promise<ProfitAt[]> {
  const lotIds = await lotsWhere(sql, and(gte(deals.at, since), NOT_DEFERRED));
  return profitsOf(await readLots(sql, lotIds)).filter(({ at }) => at >= since);
}
