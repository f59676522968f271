// expo-sqlite's native module, on real SQLite. Its JavaScript and drizzle run unchanged above it.
const { readFileSync } = require('node:fs');
const initSqlJs = require('sql.js/dist/sql-wasm.js');

/** Each sql.js database by path. A test may put its own here before the app opens it. */
const files = new Map();

/** A sql.js database that starts as a copy of `bytes`, or empty. */
async function newFile(bytes) {
  const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
  const { Database } = await initSqlJs({ wasmBinary });
  return new Database(bytes && new Uint8Array(bytes));
}

/** The rows of one query, as objects. */
function query(file, source) {
  const rows = [];
  file.each(source, (row) => rows.push(row));
  return rows;
}

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    if (!files.has(this.path)) files.set(this.path, await newFile());
    this.file = files.get(this.path);
    // As on a new connection, which is what a device would have opened.
    this.file.run('PRAGMA foreign_keys = OFF');
  }
  async closeAsync() {}
  async execAsync(source) {
    this.file.run(source);
  }
  // sql.js leaves out sqlite3_get_autocommit, but SQLite refuses to nest transactions.
  async isInTransactionAsync() {
    try {
      this.file.run('BEGIN; COMMIT');
      return false;
    } catch {
      return true;
    }
  }
  async prepareAsync(native, source) {
    native.statement = this.file.prepare(source);
  }
}

class NativeStatement {
  async runAsync({ file }, params) {
    this.statement.bind(Object.values(params));
    this.rows = [];
    while (this.statement.step()) this.rows.push(this.statement.get());
    const [counts] = query(
      file,
      'select changes() as changes, last_insert_rowid() as lastInsertRowId',
    );
    return { ...counts, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows;
  }
  async stepAsync() {
    return this.rows.shift() ?? null;
  }
  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }
  async finalizeAsync() {
    this.statement.free();
  }
}

module.exports = {
  files,
  newFile,
  query,
  pathOf: (name) => `/databases/${name}.db`,
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
