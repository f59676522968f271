import { runStatusOf, type ProfitAt } from '@companion/rules/runs';
import type { Leg, RunStatus, RunWithLegs } from '@companion/shared/runs';
import { and, count, desc, eq, gte, inArray, sql as raw, type SQL } from 'drizzle-orm';
import type { SQLiteSelect } from 'drizzle-orm/sqlite-core';
import { adjustCargo } from '@/lib/cargo/store';
import type { Sql } from '@/lib/db/sql';
import { legs, runs } from '@/lib/db/tables/runs';

interface Slice {
  limit: number;
  offset: number;
}

/** Newest first. */
async function readRunsWhere(
  sql: Sql,
  where: SQL | undefined,
  slice?: Slice,
): Promise<RunWithLegs[]> {
  const chosen = <Query extends SQLiteSelect>(query: Query) => {
    const sorted = query.where(where).orderBy(desc(runs.createdAt), desc(raw`rowid`));
    return slice ? sorted.limit(slice.limit).offset(slice.offset) : sorted;
  };
  const rows = await chosen(sql.select().from(runs).$dynamic());
  if (rows.length === 0) return [];
  const ids = chosen(sql.select({ id: runs.id }).from(runs).$dynamic());
  const legRows = await sql
    .select()
    .from(legs)
    .where(inArray(legs.runId, ids))
    .orderBy(legs.order, raw`rowid`);
  const byId = new Map(rows.map((run) => [run.id, { ...run, legs: [] as Leg[] }]));
  for (const leg of legRows) byId.get(leg.runId)!.legs.push(leg);
  return [...byId.values()];
}

export const readRun = async (sql: Sql, id: string): Promise<RunWithLegs | null> =>
  (await readRunsWhere(sql, eq(runs.id, id)))[0] ?? null;

export const readRuns = (sql: Sql, status: RunStatus, limit?: number, offset = 0) =>
  readRunsWhere(sql, eq(runs.status, status), limit ? { limit, offset } : undefined);

export const readActiveRunsOfShip = (sql: Sql, shipId: string) =>
  readRunsWhere(sql, and(eq(runs.status, 'active'), eq(runs.shipId, shipId)));

export const readActiveRunsOfRoute = (sql: Sql, routeKey: string) =>
  readRunsWhere(sql, and(eq(runs.status, 'active'), eq(runs.routeKey, routeKey)));

/** Saves a new run or a new plan. Legs that the run no longer has are removed. */
export async function putRun(sql: Sql, { legs: wanted, ...run }: RunWithLegs): Promise<void> {
  await sql.insert(runs).values(run).onConflictDoUpdate({ target: runs.id, set: run });
  const present = await sql.select({ id: legs.id }).from(legs).where(eq(legs.runId, run.id));
  const ids = present.map(({ id }) => id);
  const dropped = ids.filter((id) => !wanted.some((leg) => leg.id === id));
  const added = wanted.filter((leg) => !ids.includes(leg.id));
  if (dropped.length > 0) await sql.delete(legs).where(inArray(legs.id, dropped));
  if (added.length > 0) await sql.insert(legs).values(added);
}

export const removeRun = (sql: Sql, id: string) => sql.delete(runs).where(eq(runs.id, id));

export async function readLeg(sql: Sql, id: string): Promise<Leg | null> {
  const [leg] = await sql.select().from(legs).where(eq(legs.id, id));
  return leg ?? null;
}

/**
 * Saves a changed leg, and keeps its run's status and Cargo Notes in step with it. Saving the leg
 * as it was undoes all three. A leg that has been removed meanwhile stays removed.
 */
export async function saveLeg(sql: Sql, leg: Leg): Promise<void> {
  const all = await sql.select().from(legs).where(eq(legs.runId, leg.runId));
  const before = all.find(({ id }) => id === leg.id);
  if (!before) return;
  await sql.update(legs).set(leg).where(eq(legs.id, leg.id));
  const status = runStatusOf(all.map((each) => (each === before ? leg : each)));
  await sql.update(runs).set({ status }).where(eq(runs.id, leg.runId));
  if (leg.notedScu !== before.notedScu) await adjustCargo(sql, leg, leg.notedScu - before.notedScu);
}

/** `realProfit`, summed by the database so that no total has to load every leg. */
const profitSum = raw<number>`total(${legs.soldScu} * (${legs.sellPrice} - ${legs.buyPrice}))`;

export interface RunTotals extends Record<RunStatus, number> {
  profit: number;
  soldScu: number;
}

export async function readRunTotals(sql: Sql): Promise<RunTotals> {
  const counts = await sql
    .select({ status: runs.status, runs: count() })
    .from(runs)
    .groupBy(runs.status);
  const [sales] = await sql
    .select({ profit: profitSum, soldScu: raw<number>`total(${legs.soldScu})` })
    .from(legs);
  const countOf = (status: RunStatus) => counts.find((row) => row.status === status)?.runs ?? 0;
  return { ...sales!, active: countOf('active'), done: countOf('done') };
}

/** Sales summed by the quarter hour, which every time zone's hours and days are made of. */
export const readProfitSince = (sql: Sql, since: number): PromiseLike<ProfitAt[]> =>
  sql
    .select({ at: raw<number>`min(${legs.soldAt})`, profit: profitSum })
    .from(legs)
    .where(gte(legs.soldAt, since))
    .groupBy(raw`${legs.soldAt} / 900000`);
