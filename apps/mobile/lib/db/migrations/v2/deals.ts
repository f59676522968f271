import { fromFormat1, type Format1 } from '@companion/rules/ledger';
import type { DatabaseFile, MigrationStep } from '../../sql';

// As with a run, a deal's ship_id is no foreign key: it finds its ship again if a deletion is undone.
const TABLES = `
DROP TABLE cargo_notes;
DROP TABLE legs;

CREATE TABLE legs (
  id TEXT PRIMARY KEY NOT NULL,
  run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
  hop_order INTEGER NOT NULL CHECK (hop_order >= 1),
  from_terminal_id TEXT NOT NULL,
  from_name TEXT NOT NULL,
  to_terminal_id TEXT NOT NULL,
  to_name TEXT NOT NULL,
  commodity_id TEXT NOT NULL,
  commodity_name TEXT NOT NULL,
  illegal INTEGER NOT NULL CHECK (illegal IN (0, 1)),
  scu REAL NOT NULL CHECK (scu > 0),
  buy_price REAL NOT NULL CHECK (buy_price >= 0),
  sell_price REAL NOT NULL CHECK (sell_price >= 0),
  buy_observed_at INTEGER NOT NULL,
  sell_observed_at INTEGER NOT NULL,
  shares TEXT NOT NULL,
  detours TEXT NOT NULL,
  is_deferred INTEGER NOT NULL CHECK (is_deferred IN (0, 1))
) STRICT;
CREATE INDEX legs_by_run ON legs (run_id, hop_order);
CREATE INDEX deferred_legs ON legs (id) WHERE is_deferred;

CREATE TABLE deals (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('buy', 'sell', 'note', 'unload', 'writeOff')),
  ship_id TEXT,
  commodity_id TEXT NOT NULL,
  commodity_name TEXT NOT NULL,
  terminal_id TEXT,
  terminal_name TEXT,
  scu REAL NOT NULL CHECK (scu > 0),
  total REAL CHECK (total >= 0) CHECK (total IS NOT NULL OR kind NOT IN ('buy', 'sell')),
  at INTEGER NOT NULL,
  leg_id TEXT REFERENCES legs (id) ON DELETE SET NULL CHECK (leg_id = lot_id),
  lot_id TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('planned', 'typed', 'logged')),
  event_id TEXT
) STRICT;
CREATE INDEX deals_by_lot ON deals (lot_id, ship_id, kind, scu, total);
CREATE INDEX deals_by_leg ON deals (leg_id);
CREATE INDEX deals_by_time ON deals (at);
CREATE INDEX deals_by_event ON deals (event_id) WHERE event_id IS NOT NULL;`;

const RENAMED: Record<string, string> = { hop_order: 'order', is_deferred: 'deferred' };

/** Drizzle's tables describe the newest format, so a migration asks the file for its columns. */
const fieldsOf = async (file: DatabaseFile, table: string) =>
  (await file.rows('SELECT name FROM pragma_table_info(?)', [table]))
    .map(([name]) => String(name))
    .map((name) => RENAMED[name] ?? name.replace(/_(.)/g, (_, next: string) => next.toUpperCase()));

async function readList<Name extends keyof Format1>(file: DatabaseFile, table: string) {
  const fields = await fieldsOf(file, table);
  const rows = await file.rows(`SELECT * FROM ${table} ORDER BY rowid`, []);
  const records = rows.map((row) =>
    Object.fromEntries(fields.map((field, at) => [field, row[at]])),
  );
  return records as unknown as Format1[Name];
}

async function fill(file: DatabaseFile, table: string, records: readonly object[]) {
  const values = (await fieldsOf(file, table)).map((field) => `value ->> '${field}'`);
  await file.rows(`INSERT INTO ${table} SELECT ${values.join()} FROM json_each(?)`, [
    JSON.stringify(records),
  ]);
}

export const dealsSteps: MigrationStep[] = [
  async (file) => {
    const { legs, deals } = fromFormat1({
      runs: await readList<'runs'>(file, 'runs'),
      legs: await readList<'legs'>(file, 'legs'),
      cargoNotes: await readList<'cargoNotes'>(file, 'cargo_notes'),
    });
    await file.exec(TABLES);
    await fill(file, 'legs', legs);
    await fill(file, 'deals', deals);
  },
];
