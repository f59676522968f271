import { create } from 'zustand';
import { openDatabase, type Database } from './connection';
import { preferences } from './tables/preferences';

/**
 * `device` is always the player's own database. `records` holds what refers to market ids. It is
 * the same file, except in sample mode, so that sample records never mix with real ones.
 */
export type Scope = 'device' | 'records';

export const SAMPLE_MODE_KEY = 'sampleMode';

interface Opened {
  database: Database;
  /** Every preference as JSON text, so that screens can read one without waiting. */
  saved: Readonly<Record<string, string>>;
}

export interface Databases {
  player?: Opened;
  sample?: Opened;
  /** Preferences on their way to disk, shown meanwhile so that a control answers at once. */
  unsaved?: Readonly<Record<string, string | undefined>>;
}

export const useDatabases = create<Databases>(() => ({}));

export function openedIn({ player, sample }: Databases, scope: Scope): Opened | undefined {
  return scope === 'records' && player?.saved[SAMPLE_MODE_KEY] === 'true' ? sample : player;
}

export function databaseOf(scope: Scope = 'records'): Database {
  const opened = openedIn(useDatabases.getState(), scope);
  if (!opened) throw new Error('The records are not open yet.');
  return opened.database;
}

/** All in one turn, so that the sample opens once and an older reading never lands after a newer. */
export const loadPreferences = (database: Database): Promise<void> =>
  database.read(async (sql) => {
    const rows = await sql.select().from(preferences);
    const saved = Object.fromEntries(rows.map(({ key, value }) => [key, value]));
    if (saved[SAMPLE_MODE_KEY] === 'true') await openSample();
    useDatabases.setState({ [database.name]: { database, saved } });
  });

async function open(name: 'player' | 'sample'): Promise<Database> {
  const opened = useDatabases.getState()[name];
  if (opened) return opened.database;
  const database = await openDatabase(name);
  await loadPreferences(database);
  return database;
}

export const openRecords = (): Promise<Database> => open('player');

export const openSample = (): Promise<Database> => open('sample');
