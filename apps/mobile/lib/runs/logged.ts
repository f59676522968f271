import {
  EVENING_MS,
  placeTrade,
  VISIT_MS,
  type LoggedDeal,
  type Pilot,
} from '@companion/rules/ledger';
import { and, between, eq } from 'drizzle-orm';
import { newId } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { deals, legs, runs } from '@/lib/db/tables/runs';
import { among, idsOf, lotsAboard, lotsWhere, readBooks } from '@/lib/ledger/read';
import { writeBooks } from '@/lib/ledger/write';

export type Context = Omit<Pilot, 'now'> & { separate?: boolean };

async function booksAround(sql: Sql, trades: readonly LoggedDeal[]) {
  const goods = trades.map(({ commodityId }) => commodityId);
  const flying = await sql
    .select({ id: legs.id })
    .from(runs)
    .innerJoin(legs, eq(legs.runId, runs.id))
    .where(and(eq(runs.status, 'active'), among(legs.commodityId, goods)));
  const times = trades.map(({ at }) => at);
  const evening = between(deals.at, Math.min(...times) - VISIT_MS, Math.max(...times) + EVENING_MS);
  const eventIds = trades.map(({ eventId }) => eventId);
  const lotIds = [
    ...idsOf(flying),
    ...(await lotsAboard(sql)),
    ...(await lotsWhere(sql, evening)),
    ...(await lotsWhere(sql, among(deals.eventId, eventIds))),
  ];
  return readBooks(sql, { lotIds });
}

/** Where logged trades would go in this order: null for one that the books hold. Nothing is written. */
export async function previewTrades(sql: Sql, trades: readonly LoggedDeal[], context: Context) {
  let books = await booksAround(sql, trades);
  return trades.map((trade) => {
    const placement = placeTrade(books, trade, { ...context, now: Date.now(), newId });
    books = placement?.books ?? books;
    return placement;
  });
}

export async function recordTrade(sql: Sql, trade: LoggedDeal, context: Context) {
  const books = await booksAround(sql, [trade]);
  const placement = placeTrade(books, trade, { ...context, now: Date.now(), newId });
  return { placement, receipt: await writeBooks(sql, books, placement?.books ?? books) };
}

export async function recordedEvents(sql: Sql, eventIds: readonly string[]): Promise<Set<string>> {
  const rows = await sql
    .select({ id: deals.eventId })
    .from(deals)
    .where(among(deals.eventId, eventIds));
  return new Set(rows.map(({ id }) => id!));
}
