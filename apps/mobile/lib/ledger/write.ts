import {
  applied,
  changeBetween,
  reversed,
  rowChanges,
  runsOf,
  sightingsOf,
  type Books,
  type BooksChange,
} from '@companion/rules/ledger';
import type { Sighting } from '@companion/shared/sightings';
import { eq, or } from 'drizzle-orm';
import { insertAll } from '@/lib/db/insertAll';
import type { Sql } from '@/lib/db/sql';
import { deals, legs, runs } from '@/lib/db/tables/runs';
import {
  deleteSightings,
  putSighting,
  readSightings,
  restoreSightings,
  SIGHTINGS,
  undoSighting,
  type SightingChange,
  type StoredSighting,
} from '@/lib/sightings/store';
import { among, BOOKS, idsOf, lotsWhere, readBooks } from './read';

/** Every table that a change of the books can write. */
export const LEDGER_TABLES = [...BOOKS.tables, ...SIGHTINGS.tables];

/** All that a change did. It is plain JSON, so it can be undone after a restart. */
export interface Receipt {
  change: BooksChange;
  seen: SightingChange[];
  unseen: StoredSighting[];
}

async function writeRows<Row extends { id: string }>(
  sql: Sql,
  table: typeof runs | typeof legs | typeof deals,
  before: readonly Row[],
  after: readonly (Row & typeof table.$inferInsert)[],
): Promise<void> {
  const { added, changed, removed } = rowChanges(before, after);
  if (removed.length > 0) await sql.delete(table).where(among(table.id, idsOf(removed)));
  for (const row of changed) await sql.update(table).set(row).where(eq(table.id, row.id));
  await insertAll(sql, table, added);
}

async function writeDifference(sql: Sql, was: Books, is: Books): Promise<BooksChange> {
  const { before, after } = changeBetween(was, is);
  const active = after.runs.map((run) => ({ ...run, status: 'active' as const }));
  await writeRows(sql, runs, before.runs, active);
  await writeRows(sql, legs, before.legs, after.legs);
  await writeRows(sql, deals, before.deals, after.deals);

  const stored = new Map([...runsOf(was), ...active].map(({ id, status }) => [id, status]));
  for (const { id, status } of runsOf(is)) {
    if (status !== stored.get(id)) await sql.update(runs).set({ status }).where(eq(runs.id, id));
  }
  return { before, after };
}

const keyOf = ({ terminalId, commodityId, side, price, seenAt }: Sighting) =>
  [terminalId, commodityId, side, price, seenAt].join();

/** The one way that runs, legs and deals are written. A deal's sighting comes and goes with it. */
export async function writeBooks(sql: Sql, was: Books, is: Books): Promise<Receipt> {
  const change = await writeDifference(sql, was, is);
  const earlier = new Set(sightingsOf(change.before.deals).map(keyOf));
  const present = new Map(sightingsOf(change.after.deals).map((each) => [keyOf(each), each]));
  const stored = earlier.size > 0 ? await readSightings(sql) : [];
  const unseen = stored.filter((each) => earlier.has(keyOf(each)) && !present.has(keyOf(each)));
  if (unseen.length > 0) await deleteSightings(sql, idsOf(unseen));
  const seen: SightingChange[] = [];
  for (const [key, sighting] of present)
    if (!earlier.has(key)) seen.unshift(await putSighting(sql, sighting));
  return { change, seen, unseen };
}

/** Takes a change back, however long ago it was made. */
export async function undoReceipt(sql: Sql, { change, seen, unseen }: Receipt): Promise<void> {
  for (const each of seen) await undoSighting(sql, each);
  await restoreSightings(sql, unseen);
  const sides = [change.before, change.after];
  const touched = sides.flatMap((side) => side.deals);
  const eventIds = touched.map(({ eventId }) => eventId);
  const now = await lotsWhere(
    sql,
    or(among(deals.id, idsOf(touched)), among(deals.eventId, eventIds)),
  );
  const books = await readBooks(sql, {
    runIds: sides.flatMap((side) => [...idsOf(side.runs), ...side.legs.map(({ runId }) => runId)]),
    lotIds: [...touched.map(({ lotId }) => lotId), ...now],
  });
  await writeDifference(sql, books, applied(books, reversed(change)));
}
