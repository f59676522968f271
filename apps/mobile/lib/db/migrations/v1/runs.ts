// ship_id is no foreign key: a run outlives its ship, and finds it again if the deletion is undone.
export const runsSql = `
CREATE TABLE runs (
  id TEXT PRIMARY KEY NOT NULL,
  ship_id TEXT,
  ship_name TEXT NOT NULL,
  cargo_scu REAL NOT NULL CHECK (cargo_scu >= 0),
  max_box_scu REAL CHECK (max_box_scu >= 0),
  needs_loading_dock INTEGER NOT NULL CHECK (needs_loading_dock IN (0, 1)),
  budget REAL CHECK (budget >= 0),
  route_key TEXT NOT NULL,
  created_at INTEGER NOT NULL CHECK (created_at BETWEEN 0 AND 8640000000000000),
  status TEXT NOT NULL CHECK (status IN ('active', 'done'))
) STRICT;
CREATE INDEX runs_by_status ON runs (status, created_at);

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
  status TEXT NOT NULL CHECK (status IN ('planned', 'bought', 'sold', 'deferred')),
  scu REAL NOT NULL CHECK (scu > 0),
  buy_price REAL NOT NULL CHECK (buy_price >= 0),
  sell_price REAL NOT NULL CHECK (sell_price >= 0),
  sold_scu REAL NOT NULL CHECK (sold_scu BETWEEN 0 AND scu),
  noted_scu REAL NOT NULL CHECK (noted_scu BETWEEN 0 AND scu + 0.000001),
  planned_scu REAL NOT NULL CHECK (planned_scu > 0),
  planned_buy_price REAL NOT NULL CHECK (planned_buy_price >= 0),
  planned_sell_price REAL NOT NULL CHECK (planned_sell_price >= 0),
  buy_observed_at INTEGER NOT NULL,
  sell_observed_at INTEGER NOT NULL,
  bought_at INTEGER CHECK (bought_at IS NOT NULL OR status IN ('planned', 'deferred')),
  sold_at INTEGER CHECK ((sold_at IS NOT NULL) = (status = 'sold'))
) STRICT;
CREATE INDEX legs_by_run ON legs (run_id, hop_order);

CREATE TABLE cargo_notes (
  id TEXT PRIMARY KEY NOT NULL,
  commodity_id TEXT NOT NULL UNIQUE,
  commodity_name TEXT NOT NULL,
  scu REAL NOT NULL CHECK (scu > 0),
  updated_at INTEGER NOT NULL
) STRICT;`;
