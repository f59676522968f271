// expo-sqlite needs a secure context in a browser, which a page from the bridge is not. So the
// database is held in memory, and stored before any transaction counts as done.
import { Asset } from 'expo-asset';
import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';
import wasm from 'sql.js/dist/sql-wasm-browser.wasm';
import { openBrowserFile, type BrowserFile } from './browserFile';
import { moveOutOfOpfs } from './opfs';
import type { DatabaseFile } from './sql';

/** SQLite shares the page's thread, so a long read stops this often to let a press through. */
const ROWS_PER_SLICE = 2000;

async function rowsOf(statement: Statement): Promise<SqlValue[][]> {
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.get());
      // A hidden page's timers are slowed down.
      if (rows.length % ROWS_PER_SLICE === 0 && !document.hidden) {
        await new Promise((resume) => setTimeout(resume));
      }
    }
    return rows;
  } finally {
    statement.free();
  }
}

async function storedFile(name: string): Promise<BrowserFile> {
  const file = await openBrowserFile(name);
  if (file.bytes().length === 0) await moveOutOfOpfs(`${name}.db`, file.write);
  return file;
}

export async function openFile(name: string): Promise<DatabaseFile> {
  const [sqlite, file] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(wasm).uri }),
    storedFile(name),
  ]);
  const asStored = (): Database =>
    new sqlite.Database(file.bytes()).run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  let database = asStored();

  return {
    exec: async (source) => void database.run(source),
    rows: async (source, params) => rowsOf(database.prepare(source, params as SqlValue[])),
    async transaction(work) {
      try {
        database.run('BEGIN');
        const result = await work();
        await file.write(database.run('COMMIT').export());
        return result;
      } catch (error) {
        // This also undoes a transaction that SQLite committed but the browser would not store.
        database.close();
        database = asStored();
        throw error;
      }
    },
  };
}
