import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import { holdUnload } from '@/lib/storage/holdUnload';
import { migrate } from './migrate';

/** What a read or a write runs its queries on. */
export type Sql = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

/** Tells whether a committed write may have changed a table. */
export type Changed = (table: string) => boolean;

/**
 * Reads and writes take turns, so a read never sees half a write. Calling either from inside
 * the other would wait forever: pass `sql` on instead.
 */
export interface Database {
  name: string;
  read<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
  /** One transaction. It resolves once the screens that show its tables have been refreshed. */
  write<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
}

const WRITE_TARGET = /^(?:insert into|update) "(\w+)"/;

async function rowsOf(file: SQLiteDatabase, source: string, params: SQLiteBindValue[]) {
  const statement = await file.prepareAsync(source);
  try {
    return await (await statement.executeForRawResultAsync(params)).getAllAsync();
  } finally {
    // After a failed statement this fails too, with a message that would hide the real one.
    await statement.finalizeAsync().catch(() => {});
  }
}

export async function openDatabase(
  name: string,
  afterWrite: (database: Database, changed: Changed) => Promise<void>,
): Promise<Database> {
  const file = await openDatabaseAsync(`${name}.db`);
  await migrate(file);
  // secure_delete overwrites deleted rows, so that erasing leaves nothing in the file.
  await file.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');

  /** Drizzle's expo-sqlite driver needs the synchronous API, which is broken on web. */
  const sqlThat = (onStatement?: (source: string) => void): Sql =>
    drizzle(async (source, params, method) => {
      onStatement?.(source);
      const rows = await rowsOf(file, source, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  async function transaction<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    await file.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await file.execAsync('COMMIT');
      return result;
    } catch (error) {
      // A full disk makes SQLite roll back by itself.
      if (await file.isInTransactionAsync()) await file.execAsync('ROLLBACK');
      throw error;
    }
  }

  const reader = sqlThat();
  const database: Database = {
    name,
    read: (work) => inTurn(() => work(reader)),
    async write(work) {
      // A delete can cascade and raw SQL can do anything, so those count as changing every table.
      const targets = new Set<string>();
      const writer = sqlThat((source) => {
        if (!source.startsWith('select')) targets.add(WRITE_TARGET.exec(source)?.[1] ?? '*');
      });
      // A setting shows before it is on disk.
      const release = holdUnload();
      const result = await inTurn(() => transaction(() => work(writer))).finally(release);
      await afterWrite(database, (table) => targets.has(table) || targets.has('*'));
      return result;
    },
  };
  return database;
}
