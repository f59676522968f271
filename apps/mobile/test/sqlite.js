// expo-sqlite's native module, on real SQLite. Its JavaScript and drizzle run unchanged above it.
const Sqlite = require('better-sqlite3');

/** Each database by path. A test may put its own here before the app opens it. */
const files = new Map();

class NativeDatabase {
  constructor(path) {
    if (!files.has(path)) files.set(path, new Sqlite(':memory:'));
    this.file = files.get(path);
  }
  async initAsync() {
    // The default on devices; better-sqlite3 turns it on.
    this.file.pragma('foreign_keys = OFF');
  }
  async closeAsync() {}
  async execAsync(source) {
    this.file.exec(source);
  }
  async isInTransactionAsync() {
    return this.file.inTransaction;
  }
  async prepareAsync(native, source) {
    native.statement = this.file.prepare(source);
  }
}

// better-sqlite3 binds every number as a real, where devices bind whole ones as integers.
const bound = (value) => (Number.isSafeInteger(value) ? BigInt(value) : value);

class NativeStatement {
  async runAsync(_database, params) {
    const values = Object.values(params).map(bound);
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = Array.from(this.statement.raw().all(values), (row) => [...row]);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows;
  }
  async stepAsync() {
    return this.rows?.shift() ?? null;
  }
  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  }
  async finalizeAsync() {}
}

module.exports = {
  files,
  pathOf: (name) => `/databases/${name}.db`,
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
