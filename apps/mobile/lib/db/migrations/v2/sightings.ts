import type { MigrationStep } from '../../sql';

const table = `
CREATE TABLE sightings (
  id TEXT PRIMARY KEY NOT NULL,
  terminal_id TEXT NOT NULL,
  commodity_id TEXT NOT NULL,
  side TEXT NOT NULL CHECK (side IN ('buy', 'sell')),
  price REAL CHECK (price > 0),
  scu REAL CHECK (scu >= 0),
  seen_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sightings_of_quote ON sightings (terminal_id, commodity_id, side);`;

// Whole boxes go on for everyone. An install that is in use keeps its other filters, even if unset.
const routeOptions = `
INSERT OR IGNORE INTO preferences SELECT 'trade.options', '{}' FROM preferences LIMIT 1;
UPDATE preferences SET value = json_remove(value, '$.wholeBoxes') WHERE key = 'trade.options';`;

export const sightingsSteps: MigrationStep[] = [table, routeOptions];
