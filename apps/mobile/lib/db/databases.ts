import { create } from 'zustand';
import { queries } from '@/lib/queries';
import { openDatabase, type Changed, type Database } from './connection';
import { preferences } from './tables/preferences';

/**
 * `device` is always the player's own database. `market` is the same one, except in sample mode,
 * where it is a second file, so that sample records never mix with real ones.
 */
export type Scope = 'device' | 'market';

export const SAMPLE_MODE_KEY = 'sampleMode';

interface Opened {
  database: Database;
  /** Every preference as JSON text, so that screens can read one without waiting. */
  saved: Readonly<Record<string, string>>;
}

export type Databases = { player?: Opened; sample?: Opened };

export const useDatabases = create<Databases>(() => ({}));

export function openedIn({ player, sample }: Databases, scope: Scope): Opened | undefined {
  return scope === 'market' && player?.saved[SAMPLE_MODE_KEY] === 'true' ? sample : player;
}

export function databaseOf(scope: Scope = 'market'): Database {
  const opened = openedIn(useDatabases.getState(), scope);
  if (!opened) throw new Error('The records are not open yet.');
  return opened.database;
}

/** All in one turn, so that the sample opens once and an older reading never lands after a newer. */
const loadPreferences = (database: Database): Promise<void> =>
  database.read(async (sql) => {
    const rows = await sql.select().from(preferences);
    const saved = Object.fromEntries(rows.map(({ key, value }) => [key, value]));
    if (saved[SAMPLE_MODE_KEY] === 'true') await openSample();
    useDatabases.setState({ [database.name]: { database, saved } });
  });

async function refreshScreens(database: Database, changed: Changed): Promise<void> {
  await Promise.all([
    changed('preferences') && loadPreferences(database),
    queries.invalidateQueries({
      queryKey: ['records', database.name],
      predicate: ({ meta }) => (meta?.tables as string[]).some(changed),
    }),
  ]);
}

async function open(name: keyof Databases): Promise<Database> {
  const opened = useDatabases.getState()[name];
  if (opened) return opened.database;
  const database = await openDatabase(name, refreshScreens);
  await loadPreferences(database);
  return database;
}

export const openRecords = (): Promise<Database> => open('player');

export const openSample = (): Promise<Database> => open('sample');
