import type { LoggedContract } from '@companion/shared/journal';
import { desc, eq, sql as raw } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { drafts } from '@/lib/db/tables/drafts';

/** Thrice what the game lets a player accept. Older drafts ended while nothing was logged. */
const MOST_WAITING = 30;

/** An accepted haul becomes a draft. Later news of it replaces what the draft holds. */
export async function noteLoggedHaul(sql: Sql, { key, title, haul }: LoggedContract) {
  if (!key || !haul) return;
  await sql
    .insert(drafts)
    .values({ mission: key, title, haul, waiting: true })
    .onConflictDoUpdate({ target: drafts.mission, set: { haul, title: title ?? undefined } });
}

export async function endLoggedHaul(sql: Sql, mission: string) {
  await sql.delete(drafts).where(eq(drafts.mission, mission));
}

export async function setWaiting(sql: Sql, mission: string, waiting: boolean) {
  await sql.update(drafts).set({ waiting }).where(eq(drafts.mission, mission));
}

/** Oldest first. */
export async function listWaitingHauls(sql: Sql) {
  const waiting = sql.select().from(drafts).where(eq(drafts.waiting, true));
  return (await waiting.orderBy(desc(raw`rowid`)).limit(MOST_WAITING)).reverse();
}
