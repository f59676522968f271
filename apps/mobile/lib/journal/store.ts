import type { Change, Situation, Suggestion } from '@companion/rules/follow';
import type { Leg } from '@companion/shared/runs';
import { lte, sql as raw } from 'drizzle-orm';
import { adjustCargo, readCargoNotes } from '@/lib/cargo/store';
import type { Sql } from '@/lib/db/sql';
import { writePreference, type Preference } from '@/lib/db/preferences';
import { answeredEvents } from '@/lib/db/tables/journal';
import { cargoNotes, legs, runs } from '@/lib/db/tables/runs';
import { activeShipPreference } from '@/lib/fleet/store';
import { CONTRACT_TABLES, listOpenContracts, setContractStatus } from '@/lib/hauling/contracts';
import { readLeg, readRuns, saveLeg } from '@/lib/runs/store';
import { tradeStartPreference } from '@/lib/trade/preferences';

/** The bridge never sends more than 500 events again, so older answers can go. */
const ANSWERS_KEPT = 1_500;
/** A run is done after its first sale, and the rest of the load may follow. */
const DONE_RUNS_READ = 5;

export type FollowedRecords = Pick<Situation, 'runs' | 'notes' | 'openContracts' | 'answered'>;

export const FOLLOWED_TABLES = [runs, legs, cargoNotes, ...CONTRACT_TABLES, answeredEvents];

export async function readFollowed(sql: Sql): Promise<FollowedRecords> {
  const answers = await sql.select().from(answeredEvents);
  return {
    runs: [...(await readRuns(sql, 'active')), ...(await readRuns(sql, 'done', DONE_RUNS_READ))],
    notes: await readCargoNotes(sql),
    openContracts: await listOpenContracts(sql),
    answered: new Map(answers.map(({ id, at }) => [id, at])),
  };
}

export async function markAnswered(sql: Sql, answers: { id: string; at: number }[]): Promise<void> {
  await sql.insert(answeredEvents).values(answers).onConflictDoNothing();
  // A delete refreshes every screen, so it waits until there is much to remove.
  if ((await sql.$count(answeredEvents)) < 2 * ANSWERS_KEPT) return;
  const oldest = raw`(select max(rowid) from ${answeredEvents}) - ${ANSWERS_KEPT}`;
  await sql.delete(answeredEvents).where(lte(raw`rowid`, oldest));
}

export const answersTo = ({ eventIds, at }: Suggestion) => eventIds.map((id) => ({ id, at }));

export type Undo = (sql: Sql) => Promise<unknown>;

async function replaceLeg(sql: Sql, expected: Leg, wanted: Leg): Promise<void> {
  const present = await readLeg(sql, expected.id);
  const keys = Object.keys(expected) as (keyof Leg)[];
  if (!present || keys.some((key) => present[key] !== expected[key])) {
    throw new Error('That leg has changed since. Open its run to correct it.');
  }
  await saveLeg(sql, wanted);
}

async function choose(
  sql: Sql,
  preference: Preference<string | null>,
  id: string,
  before: string | null,
): Promise<Undo> {
  await writePreference(sql, preference, id);
  return (later) => writePreference(later, preference, before);
}

/** Makes the change, and gives the way back. A contract change must be down to one choice. */
export async function makeChange(
  sql: Sql,
  change: Change,
  at: number,
  situation: Situation,
): Promise<Undo> {
  switch (change.kind) {
    case 'start':
      return choose(sql, tradeStartPreference, change.locationId, situation.tradeStartId);
    case 'ship':
      return choose(sql, activeShipPreference, change.shipId, situation.activeShipId);
    case 'leg':
      await saveLeg(sql, change.after);
      return (later) => replaceLeg(later, change.after, change.before);
    case 'cargo': {
      const made = await adjustCargo(sql, change, change.changeScu, at);
      return (later) => adjustCargo(later, change, -made, at);
    }
    case 'contract': {
      const { id, status } = change.choices[0]!;
      await setContractStatus(sql, id, change.status);
      return (later) => setContractStatus(later, id, status);
    }
  }
}
