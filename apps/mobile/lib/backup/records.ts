import { inArray, sql as raw } from 'drizzle-orm';
import { saveRecords } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { databaseOf } from '@/lib/db/databases';
import { insertAll } from '@/lib/db/insertAll';
import { explainFailure } from '@/lib/db/problems';
import { preferences } from '@/lib/db/tables/preferences';
import { damaged, spelled } from './problem';
import { BACKED_UP_SETTINGS, backedUp, type Records, type TableName } from './tables';

const partOf = (name: TableName, settings = BACKED_UP_SETTINGS) =>
  name === 'settings' ? inArray(preferences.key, settings) : undefined;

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

/** What each of the database's rules means, when a list breaks it. */
const FAULTS: [RegExp, string][] = [
  [/UNIQUE constraint/, 'is there twice'],
  [/FOREIGN KEY constraint/, 'belongs to a record that is missing'],
  [/constraint|cannot store/, 'has a figure that cannot be right'],
];

/** Settings that the backup lacks stay as they are. */
async function replaceAll(sql: Sql, records: Records): Promise<void> {
  const settings = records.settings.map(({ key }) => String(key));
  // Children go first, which spares SQLite a search for each parent's.
  for (const [name, { table }] of [...backedUp].reverse())
    await sql.delete(table).where(partOf(name, settings));
  for (const [name, { table }] of backedUp) {
    await insertAll(sql, table, records[name]).catch((error: unknown) => {
      const fault = FAULTS.find(([sign]) => sign.test(explainFailure(error)))?.[1];
      throw fault ? damaged(`one of its ${spelled(name)} ${fault}`) : error;
    });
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
    if (error !== passed) throw error;
  }
}

/** Replaces the player's records in one transaction. */
export async function restoreRecords(records: Records): Promise<boolean> {
  const tables = backedUp.map(([, { table }]) => table);
  return (await saveRecords({ tables, scope: 'device' }, (sql) => replaceAll(sql, records))).ok;
}
