import { inArray, sql as raw } from 'drizzle-orm';
import { saveRecords } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { databaseOf } from '@/lib/db/databases';
import { explainFailure } from '@/lib/db/problems';
import { preferences } from '@/lib/db/tables/preferences';
import { BackupProblem } from './format';
import { BACKED_UP_SETTINGS, backedUp, type Records, type TableName } from './tables';

/** Keeps a statement's parameters well under SQLite's limit of 32,766. */
const ROWS_PER_INSERT = 200;

const partOf = (name: TableName) =>
  name === 'settings' ? inArray(preferences.key, BACKED_UP_SETTINGS) : undefined;

/** The player's own records, even in sample mode. */
export const readRecords = (): Promise<Records> =>
  databaseOf('device').read(async (sql) => {
    const records: Partial<Records> = {};
    for (const [name, { table }] of backedUp) {
      records[name] = await sql
        .select()
        .from(table)
        .where(partOf(name))
        .orderBy(raw`rowid`);
    }
    return records as Records;
  });

async function replaceAll(sql: Sql, records: Records): Promise<void> {
  for (const [name, { table }] of backedUp) await sql.delete(table).where(partOf(name));
  for (const [name, { table }] of backedUp) {
    for (let from = 0; from < records[name].length; from += ROWS_PER_INSERT) {
      await sql.insert(table).values(records[name].slice(from, from + ROWS_PER_INSERT));
    }
  }
}

/** Tries the restore and rolls it back, so that the database's own rules check the file too. */
export async function checkRecords(records: Records): Promise<void> {
  const passed = new Error('Rolled back on purpose');
  try {
    await databaseOf('device').write(async (sql) => {
      await replaceAll(sql, records);
      throw passed;
    });
  } catch (error) {
    if (error === passed) return;
    const cause = explainFailure(error);
    throw /constraint/i.test(cause) ? new BackupProblem(`That backup is damaged: ${cause}`) : error;
  }
}

/** Replaces the player's records in one transaction. */
export async function restoreRecords(records: Records): Promise<boolean> {
  const tables = backedUp.map(([, { table }]) => table);
  return (await saveRecords({ tables, scope: 'device' }, (sql) => replaceAll(sql, records))).ok;
}
