export const fleetSql = `
CREATE TABLE ships (
  id TEXT PRIMARY KEY NOT NULL,
  hull_id TEXT NOT NULL,
  nickname TEXT NOT NULL,
  hull TEXT NOT NULL,
  corrections TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;`;
