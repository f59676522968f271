import { contractsSql } from './v1/contracts';
import { fleetSql } from './v1/fleet';
import { journalSql } from './v1/journal';
import { loadoutsSql } from './v1/loadouts';
import { preferencesSql } from './v1/preferences';
import { runsSql } from './v1/runs';
import { tilesSql } from './v1/tiles';

/** Entry N takes a database from format N to N + 1. A released entry never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  [preferencesSql, fleetSql, runsSql, contractsSql, tilesSql, journalSql, loadoutsSql].join('\n'),
];
