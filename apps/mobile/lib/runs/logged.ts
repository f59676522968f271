import {
  EVENING_MS,
  placeTrade,
  VISIT_MS,
  type LoggedDeal,
  type Pilot,
  type Placement,
} from '@companion/rules/ledger';
import { and, between, eq } from 'drizzle-orm';
import { newId } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { deals, legs, runs } from '@/lib/db/tables/runs';
import { among, idsOf, lotsAboard, lotsWhere, readBooks } from '@/lib/ledger/read';
import { writeBooks, type Receipt } from '@/lib/ledger/write';

type Context = Omit<Pilot, 'now'> & { separate?: boolean };
/** One for each trade: null where the books hold it already. */
type Placements = (Placement | null)[];

async function booksAround(sql: Sql, trades: readonly LoggedDeal[]) {
  const goods = among(
    legs.commodityId,
    trades.map(({ commodityId }) => commodityId),
  );
  const flying = await sql
    .select({ id: legs.id })
    .from(runs)
    .innerJoin(legs, eq(legs.runId, runs.id))
    .where(and(eq(runs.status, 'active'), goods));
  const times = trades.map(({ at }) => at);
  const evening = between(deals.at, Math.min(...times) - VISIT_MS, Math.max(...times) + EVENING_MS);
  const recorded = among(
    deals.eventId,
    trades.map(({ eventId }) => eventId),
  );
  const lotIds = [
    ...idsOf(flying),
    ...(await lotsAboard(sql)),
    ...(await lotsWhere(sql, evening)),
    ...(await lotsWhere(sql, recorded)),
  ];
  return readBooks(sql, { lotIds });
}

async function place(sql: Sql, trades: readonly LoggedDeal[], context: Context) {
  const before = await booksAround(sql, trades);
  let after = before;
  const placements = trades.map((trade) => {
    const placement = placeTrade(after, trade, { ...context, now: Date.now(), newId });
    after = placement?.books ?? after;
    return placement;
  });
  return { before, after, placements };
}

/** Where logged trades would go if they were recorded in this order. Nothing is written. */
export const previewTrades = async (
  sql: Sql,
  trades: readonly LoggedDeal[],
  context: Context,
): Promise<Placements> => (await place(sql, trades, context)).placements;

export async function recordTrades(
  sql: Sql,
  trades: readonly LoggedDeal[],
  context: Context,
): Promise<{ placements: Placements; receipt: Receipt }> {
  const { before, after, placements } = await place(sql, trades, context);
  return { placements, receipt: await writeBooks(sql, before, after) };
}

export async function recordedEvents(sql: Sql, eventIds: readonly string[]): Promise<Set<string>> {
  const rows = await sql
    .select({ id: deals.eventId })
    .from(deals)
    .where(among(deals.eventId, eventIds));
  return new Set(rows.map(({ id }) => id!));
}
