import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** One SQLite file, however the platform keeps it. */
export interface DatabaseFile {
  rows(source: string, params: unknown[]): Promise<unknown[][]>;
  exec(source: string): Promise<void>;
  /** All or nothing. It resolves once the change is stored. */
  transaction<Result>(work: () => PromiseLike<Result>): Promise<Result>;
}

/** What a read or a write runs its queries on. */
export type Sql = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

export type Work<Result> = (sql: Sql) => PromiseLike<Result>;

/** Drizzle's expo-sqlite driver needs the synchronous API, which is broken on web. */
export const sqlOn = (file: DatabaseFile): Sql =>
  drizzle(async (source, params, method) => {
    const rows = await file.rows(source, params);
    return { rows: method === 'get' ? rows[0]! : rows };
  });

/** Part of a migration: statements, or code for what SQL cannot do. */
export type MigrationStep = string | ((file: DatabaseFile) => Promise<void>);
