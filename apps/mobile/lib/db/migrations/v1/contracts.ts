export const contractsSql = `
CREATE TABLE contracts (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  payout INTEGER NOT NULL CHECK (payout >= 0),
  status TEXT NOT NULL CHECK (status IN ('accepted', 'inProgress', 'done', 'abandoned')),
  source TEXT NOT NULL CHECK (source IN ('camera', 'photo', 'manual')),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE contract_stops (
  id TEXT PRIMARY KEY NOT NULL,
  contract_id TEXT NOT NULL REFERENCES contracts (id) ON DELETE CASCADE,
  load INTEGER NOT NULL CHECK (load >= 0),
  position INTEGER NOT NULL CHECK (position >= 0),
  kind TEXT NOT NULL CHECK (kind IN ('pickup', 'drop')),
  location_id TEXT,
  location_name TEXT NOT NULL CHECK (location_name <> ''),
  commodity_id TEXT,
  commodity_name TEXT NOT NULL,
  boxes INTEGER NOT NULL CHECK (boxes BETWEEN 1 AND 999),
  scu_per_box REAL NOT NULL CHECK (scu_per_box BETWEEN 0.001 AND 100000),
  estimated INTEGER NOT NULL CHECK (estimated IN (0, 1)),
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  turn INTEGER
) STRICT;

CREATE INDEX contract_stops_by_contract ON contract_stops (contract_id);`;
