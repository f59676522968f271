export const journalSql = `
CREATE TABLE answered_events (
  id TEXT PRIMARY KEY NOT NULL,
  at INTEGER NOT NULL
) STRICT;`;
