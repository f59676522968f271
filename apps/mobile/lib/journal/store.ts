import { couldChangeRecords, endsContract, type KeptEvent } from '@companion/rules/follow';
import { withdrawnId, type JournalEvent } from '@companion/shared/journal';
import { and, desc, eq, lte, ne, notLike, sql as raw, type SQL } from 'drizzle-orm';
import { insertAll } from '@/lib/db/insertAll';
import type { Sql } from '@/lib/db/sql';
import { loggedEvents } from '@/lib/db/tables/journal';
import { among, idsOf } from '@/lib/ledger/read';
import { endLoggedHaul, noteLoggedHaul } from '@/lib/scan/loggedHauls';

/** Twice what the bridge can send again, so an event that has been answered never looks new. */
const ANSWERED_KEPT = 3_000;
/** More than the stops and endings of an evening's hauls. */
const OTHERS_AT_ONCE = 300;
/** More than the box sizes that one load is bought in. */
const TRADES_AT_ONCE = 12;

const { id, event, at, hull, demo, state, isTrade } = loggedEvents;
const ARRIVAL = raw`rowid`;

export type Arrival = Omit<KeptEvent, 'state'>;

const haulIn = (logged: JournalEvent) => logged.kind === 'contract' && !!logged.data.haul;

export const isWorthKeeping = (logged: JournalEvent): boolean =>
  couldChangeRecords(logged) || haulIn(logged);

const formatOneId = ({ event: { session, offset } }: Arrival) => `${session}:${offset}`;

async function unseen(sql: Sql, arrivals: readonly Arrival[]): Promise<Arrival[]> {
  const ids = arrivals.flatMap((arrival) => [arrival.id, formatOneId(arrival)]);
  const rows = await sql.select({ id }).from(loggedEvents).where(among(id, ids));
  const seen = new Set(idsOf(rows));
  const once = new Map(arrivals.map((arrival) => [arrival.id, arrival])).values();
  return [...once].filter((arrival) => !seen.has(arrival.id) && !seen.has(formatOneId(arrival)));
}

/** What an event does with no tap. None of it changes a record: a draft still awaits its review. */
async function takeIn(sql: Sql, logged: JournalEvent): Promise<void> {
  const hung = withdrawnId(logged);
  if (hung) await setState(sql, [hung], 'withdrawn');
  if (logged.kind !== 'contract' || !logged.data.key) return;
  if (haulIn(logged)) await noteLoggedHaul(sql, logged.data);
  if (endsContract(logged)) await endLoggedHaul(sql, logged.data.key);
}

/** Stores the events that it has not seen before. */
export async function keepEvents(sql: Sql, arrivals: readonly Arrival[]): Promise<void> {
  const fresh = await unseen(sql, arrivals);
  const rows = fresh.map((arrival) => ({
    ...arrival,
    state: couldChangeRecords(arrival.event) ? ('waiting' as const) : ('settled' as const),
    isTrade: arrival.event.kind === 'trade' && !!arrival.event.data,
  }));
  await insertAll(sql, loggedEvents, rows);
  for (const arrival of fresh) await takeIn(sql, arrival.event);
  const oldest = raw`(select max(rowid) from ${loggedEvents}) - ${ANSWERED_KEPT}`;
  await sql.delete(loggedEvents).where(and(ne(state, 'waiting'), lte(ARRIVAL, oldest)));
}

/** The demo's events never happened, so none of them waits beyond its session. */
export const dropDemosBefore = (sql: Sql, session: string) =>
  sql.delete(loggedEvents).where(and(eq(demo, true), notLike(id, `${session}:%`)));

export const setState = (sql: Sql, ids: readonly string[], to: KeptEvent['state']) =>
  sql.update(loggedEvents).set({ state: to }).where(among(id, ids));

const WAITING = eq(state, 'waiting');
const WAITING_TRADE = and(WAITING, eq(isTrade, true));

export const countWaiting = async (sql: Sql) => ({
  events: await sql.$count(loggedEvents, WAITING),
  trades: await sql.$count(loggedEvents, WAITING_TRADE),
});

/** Passes over those of the events that still wait. */
export const settle = (sql: Sql, events: readonly KeptEvent[]) =>
  sql
    .update(loggedEvents)
    .set({ state: 'settled' })
    .where(and(WAITING, among(id, idsOf(events))));

export const settleAllTrades = (sql: Sql) =>
  sql.update(loggedEvents).set({ state: 'settled' }).where(WAITING_TRADE);

/** Settles the events for a change to be made. False if any has been answered since it was read. */
export async function claim(sql: Sql, events: readonly KeptEvent[]): Promise<boolean> {
  const unchanged = and(among(id, idsOf(events)), eq(state, events[0]!.state));
  if ((await sql.$count(loggedEvents, unchanged)) < events.length) return false;
  await setState(sql, idsOf(events), 'settled');
  return true;
}

/** Gives a trade the commodity that the bridge could not name. It then waits like any other. */
export async function nameGoods(sql: Sql, kept: KeptEvent, commodity: string): Promise<void> {
  if (kept.event.kind !== 'trade' || !kept.event.data) return;
  const named = { ...kept.event, data: { ...kept.event.data, commodity } };
  await sql.update(loggedEvents).set({ event: named, state: 'waiting' }).where(eq(id, kept.id));
}

const readEvents = (sql: Sql, where: SQL | undefined, order: SQL, most: number) =>
  sql
    .select({ id, event, at, hull, demo, state })
    .from(loggedEvents)
    .where(where)
    .orderBy(order)
    .limit(most) as Promise<KeptEvent[]>;

/**
 * The oldest that wait. Trades come last, so that a pile of them holds up nothing else, and one that
 * hung is withdrawn before it is made again.
 */
export const readWaiting = async (sql: Sql): Promise<KeptEvent[]> => [
  ...(await readEvents(sql, and(WAITING, eq(isTrade, false)), ARRIVAL, OTHERS_AT_ONCE)),
  ...(await readEvents(sql, WAITING_TRADE, ARRIVAL, TRADES_AT_ONCE)),
];

/** Newest first. */
export const readTrades = (sql: Sql, most: number): Promise<KeptEvent[]> =>
  readEvents(sql, eq(isTrade, true), desc(ARRIVAL), most);
