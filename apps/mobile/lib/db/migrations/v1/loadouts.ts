export const loadoutsSql = `
CREATE TABLE loadouts (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  resistance REAL,
  instability REAL,
  consumable_ids TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;`;
