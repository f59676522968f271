import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './sql';

/** Keeps a statement's parameters well under SQLite's limit of 32,766. */
const ROWS_PER_INSERT = 200;

/** Inserts any number of rows, none included. */
export async function insertAll<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await sql.insert(table).values(rows.slice(from, from + ROWS_PER_INSERT));
  }
}
