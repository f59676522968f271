import { readdir, readFile, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';

const LOG_NAME = 'Game.log';
/** With two channels running at once, the one being followed keeps its place. */
const HEAD_START_MS = 5_000;

/** Where to look on this PC. */
export interface Machine {
  launcherLogs: string[];
  drives: string[];
}

export function thisMachine(): Machine {
  if (process.platform === 'win32') {
    const logs = join(process.env.APPDATA ?? '', 'rsilauncher', 'logs');
    return {
      launcherLogs: [join(logs, 'log.old.log'), join(logs, 'log.log')],
      drives: [...'CDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `${letter}:\\`),
    };
  }
  // The second is where the Linux users' group installs the game.
  const prefixes = [process.env.WINEPREFIX, join(homedir(), 'Games', 'star-citizen')];
  return {
    launcherLogs: [],
    drives: prefixes.flatMap((prefix) => (prefix ? [join(prefix, 'drive_c')] : [])),
  };
}

/** A path can hold brackets, as in "(x86)", so it runs to the last one on its line. */
const LAUNCHED = /Launching Star Citizen \S+ from \((.+)\)/g;
const INSTALLED = /Installing Star Citizen .*? at ([^"\r\n]+)/g;

/** The folders that hold the channels' folders, by the launcher's log. */
export function installsNamedIn(launcherLog: string): string[] {
  const text = launcherLog.replaceAll('\\\\', '\\');
  const launched = [...text.matchAll(LAUNCHED)].map(([, path]) =>
    path!.replace(/[\\/][^\\/]+[\\/]?$/, ''),
  );
  const installed = [...text.matchAll(INSTALLED)].map(([, path]) => path!.trim());
  return [...new Set([...launched, ...installed])];
}

async function foldersIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => []);
  // Players often link one channel's folder to another's.
  const folders = entries.filter((entry) => entry.isDirectory() || entry.isSymbolicLink());
  return folders.map((entry) => join(folder, entry.name));
}

const statOf = (path: string) => stat(path).catch(() => null);

/** One request at a time: a sleeping drive must not take every thread that file access has. */
async function installsOn(drives: string[]): Promise<string[]> {
  const found: string[] = [];
  for (const drive of drives) {
    for (const folder of [drive, ...(await foldersIn(drive))]) {
      for (const library of ['', 'Roberts Space Industries', 'Star Citizen', 'RSI']) {
        const install = join(folder, library, 'StarCitizen');
        if (await statOf(install)) found.push(install);
      }
    }
  }
  return found;
}

/** The most recently written log in the given folders, or where the first one will appear. */
async function newestLog(folders: string[], current: string | null): Promise<string | null> {
  let newest = { path: null as string | null, at: -Infinity };
  for (const folder of folders) {
    const path = join(folder, LOG_NAME);
    const written = (await statOf(path))?.mtimeMs ?? -Infinity;
    const at = written + (path === current ? HEAD_START_MS : 0);
    if (at > newest.at) newest = { path, at };
  }
  const live = folders.find((folder) => /[\\/]LIVE$/i.test(folder));
  const stays = current !== null && folders.includes(dirname(current));
  return newest.path ?? (stays ? current : live ? join(live, LOG_NAME) : null);
}

async function channelsIn(installs: string[]): Promise<string[]> {
  const channels: string[] = [];
  for (const install of new Set(installs)) channels.push(...(await foldersIn(install)));
  return channels;
}

/** Gives the log to follow now, which need not exist yet. It is asked again every few seconds. */
export type Finder = (current: string | null) => Promise<string | null>;

/** Drives are searched once. A later install shows up in the launcher's log. */
export function finderOn(machine: Machine): Finder {
  let onDrives: Promise<string[]> | undefined;
  const named = new Map<string, { written: number; installs: string[] }>();

  async function namedIn(launcherLog: string): Promise<string[]> {
    const written = (await statOf(launcherLog))?.mtimeMs;
    if (written === undefined) return [];
    if (named.get(launcherLog)?.written !== written) {
      const text = await readFile(launcherLog, 'utf8').catch(() => '');
      named.set(launcherLog, { written, installs: installsNamedIn(text) });
    }
    return named.get(launcherLog)!.installs;
  }

  return async (current) => {
    const installs = (await Promise.all(machine.launcherLogs.map(namedIn))).flat();
    const launched = await newestLog(await channelsIn(installs), current);
    if (launched) return launched;
    return newestLog(await channelsIn(await (onDrives ??= installsOn(machine.drives))), current);
  };
}

/** Takes the log itself, its channel's folder, or either of the two folders above that. */
export function finderAt(path: string): Finder {
  return async (current) => {
    const found = await statOf(path);
    if (found ? !found.isDirectory() : /\.(log|txt)$/i.test(path)) return path;
    const folders = [path, ...(await channelsIn([path, join(path, 'StarCitizen')]))];
    return (await newestLog(folders, current)) ?? join(path, LOG_NAME);
  };
}

export const channelOf = (log: string): string | null =>
  /[\\/](LIVE|HOTFIX|E?PTU|TECH-PREVIEW)$/i.exec(dirname(log))?.[1]?.toUpperCase() ?? null;
