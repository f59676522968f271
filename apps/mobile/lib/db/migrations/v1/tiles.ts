export const tilesSql = `
CREATE TABLE tiles (
  id TEXT PRIMARY KEY CHECK (length(id) BETWEEN 1 AND 64),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 32),
  keys TEXT NOT NULL CHECK (json_array_length(keys) <= 4),
  mode TEXT NOT NULL CHECK (mode IN ('tap', 'hold')),
  press_ms INTEGER NOT NULL CHECK (press_ms BETWEEN 60 AND 1650),
  tile_group TEXT NOT NULL,
  position INTEGER NOT NULL CHECK (position >= 0),
  icon TEXT NOT NULL,
  guarded INTEGER NOT NULL CHECK (guarded IN (0, 1)),
  hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
  built_in INTEGER NOT NULL CHECK (built_in IN (0, 1))
) STRICT;`;
