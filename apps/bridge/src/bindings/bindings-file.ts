import { readFile, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { BindingsReport } from '@companion/shared/controls';
import { dangerousChords } from '../keys/chords';
import { Problem, codeOf } from '../problem';
import { parseActionMaps } from './actionmaps';

const PATH_IN_GAME = ['user', 'client', '0', 'profiles', 'default', 'actionmaps.xml'];
/** A file that rebinds every action of the game for three devices is about a quarter of this. */
const MAX_BYTES = 1 << 20;
const NOT_FOUND: BindingsReport = { status: 'not-found' };

/** The game varies the case of these folders, which matters on Linux. */
export async function findActionMaps(gameFolder: string | null): Promise<string | null> {
  let path = gameFolder;
  for (const wanted of PATH_IN_GAME) {
    if (path === null) break;
    const name = (await readdir(path)).find((entry) => entry.toLowerCase() === wanted);
    path = name ? join(path, name) : null;
  }
  return path;
}

/** A reason goes to the app, so it never holds the path, which can name the Windows user. */
function reportOf(error: unknown): BindingsReport {
  if (codeOf(error) === 'ENOENT') return NOT_FOUND;
  const reason =
    error instanceof Problem
      ? error.message
      : `actionmaps.xml cannot be read (${codeOf(error) ?? 'unexpected structure'}).`;
  return { status: 'unreadable', reason };
}

/** The player's bindings as they are now. The game rewrites the file after every change. */
export class BindingsFile {
  report = NOT_FOUND;
  /** Kept from the last good reading while the file is half written. */
  dangerous = dangerousChords([]);
  private readVersion = '';

  constructor(private readonly locate: () => Promise<string | null>) {}

  /** Parses again only if the file has changed. Never rejects. */
  async refresh(): Promise<void> {
    try {
      const path = await this.locate();
      if (path) return await this.read(path);
      this.report = NOT_FOUND;
    } catch (error) {
      this.report = reportOf(error);
      if (error instanceof Problem) return;
    }
    this.readVersion = '';
  }

  private async read(path: string): Promise<void> {
    const { size, mtimeMs } = await stat(path);
    const version = `${path} ${size} ${mtimeMs}`;
    if (version === this.readVersion) return;
    this.readVersion = version;
    if (size > MAX_BYTES) throw new Problem('actionmaps.xml is larger than the limit of 1 MB.');
    const bindings = parseActionMaps(new TextDecoder().decode(await readFile(path)));
    this.report = { status: 'read', bindings };
    this.dangerous = dangerousChords(bindings);
  }
}
