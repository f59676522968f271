import type { MigrationStep } from '../../sql';

const table = `
CREATE TABLE drafts (
  mission TEXT PRIMARY KEY NOT NULL,
  title TEXT,
  haul TEXT NOT NULL,
  waiting INTEGER NOT NULL CHECK (waiting IN (0, 1))
) STRICT;`;

export const draftsSteps: MigrationStep[] = [table];
