import type { MigrationStep } from '../sql';
import { contractsSql } from './v1/contracts';
import { fleetSql } from './v1/fleet';
import { journalSql } from './v1/journal';
import { loadoutsSql } from './v1/loadouts';
import { preferencesSql } from './v1/preferences';
import { runsSql } from './v1/runs';
import { tilesSql } from './v1/tiles';
import { contractsSteps } from './v2/contracts';
import { dealsSteps } from './v2/deals';
import { draftsSteps } from './v2/drafts';
import { journalSteps } from './v2/journal';
import { sightingsSteps } from './v2/sightings';
import { tilesSteps } from './v2/tiles';

/** Entry N takes a database from format N to N + 1. A released entry never changes: add another. */
export const MIGRATIONS: readonly (readonly MigrationStep[])[] = [
  [preferencesSql, fleetSql, runsSql, contractsSql, tilesSql, journalSql, loadoutsSql],
  [sightingsSteps, dealsSteps, journalSteps, contractsSteps, draftsSteps, tilesSteps].flat(),
];
