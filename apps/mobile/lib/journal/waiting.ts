import { count, eq, sum } from 'drizzle-orm';
import { useRecordsQuery } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { loggedEvents } from '@/lib/db/tables/journal';

export const LOGGED = { tables: [loggedEvents] };

const NOTHING = { events: 0, trades: 0 };

async function countWaiting(sql: Sql) {
  const [row] = await sql
    .select({ events: count(), trades: sum(loggedEvents.isTrade) })
    .from(loggedEvents)
    .where(eq(loggedEvents.state, 'waiting'));
  return { events: row!.events, trades: Number(row!.trades) };
}

/** Cheap enough for every page. The market and the books are read only once an event waits. */
export const useWaiting = (): typeof NOTHING =>
  useRecordsQuery({ ...LOGGED, key: ['waiting'], read: countWaiting }).data ?? NOTHING;
