// expo-sqlite needs a secure context in a browser, which a page from the bridge is not. So each
// database is held in this worker's memory, and stored before any transaction counts as done.
import { expose, proxy } from 'comlink';
import initSqlJs, { type SqlValue } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { openBrowserFile } from './browserFile';

async function open(name: string) {
  const [sqlite, file] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    openBrowserFile(name),
  ]);
  const asStored = () =>
    new sqlite.Database(file.bytes()).run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  let database = asStored();

  /** Also undoes a transaction that SQLite committed but the browser would not store. */
  function revert(): void {
    database.close();
    database = asStored();
  }

  return proxy({
    isNew: file.bytes().length === 0,
    exec: (source: string) => void database.run(source),
    rows: (source: string, params: unknown[]) =>
      database.exec(source, params as SqlValue[])[0]?.values ?? [],
    commit: () => file.write(database.run('COMMIT').export()),
    revert,
    replace: (bytes: Uint8Array) => file.write(bytes).then(revert),
  });
}

export type OpenInWorker = typeof open;

// The page's first message comes only once its thread is free, so this one does not wait for it.
const player = open('player');
expose((name: string) => (name === 'player' ? player : open(name)));
