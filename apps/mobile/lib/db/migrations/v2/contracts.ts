import type { MigrationStep } from '../../sql';

/** SQLite cannot change a CHECK, and dropping the table would take the stops with it. */
const sourceFromLog = `
ALTER TABLE contracts RENAME COLUMN source TO old_source;
ALTER TABLE contracts ADD COLUMN source TEXT NOT NULL DEFAULT 'manual'
  CHECK (source IN ('camera', 'photo', 'manual', 'log'));
UPDATE contracts SET source = old_source;
ALTER TABLE contracts DROP COLUMN old_source;`;

const newColumns = `
ALTER TABLE contracts ADD COLUMN mission TEXT;
ALTER TABLE contracts ADD COLUMN max_box_scu INTEGER CHECK (max_box_scu BETWEEN 1 AND 32);
ALTER TABLE contracts ADD COLUMN finished_at INTEGER;
ALTER TABLE contract_stops ADD COLUMN body_name TEXT;`;

/** In format 1 a contract could be marked done with stops left, and was then off the route. */
const ticksOfDoneContracts = `
UPDATE contract_stops SET done = 1, turn = NULL
WHERE contract_id IN (
  SELECT contract_id FROM contract_stops JOIN contracts ON contracts.id = contract_id
  WHERE status = 'done' AND NOT done
);`;

export const contractsSteps: MigrationStep[] = [sourceFromLog, newColumns, ticksOfDoneContracts];
