import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isLocalHost } from '@companion/link/address';
import { DEFAULT_PORT } from '@companion/link/limits';
import type { JournalSource } from './journal/index';
import { Problem, reasonOf } from './problem';

export const EVERY_INTERFACE = '0.0.0.0';

const settingsFolder =
  (process.platform === 'win32' ? process.env.LOCALAPPDATA : process.env.XDG_CONFIG_HOME) ||
  join(homedir(), '.config');
export const BRIDGE_FOLDER = join(settingsFolder, 'second-screen-bridge');
const DEFAULT_CONFIG = join(BRIDGE_FOLDER, 'config.json');

export const HELP = `Second Screen bridge: presses your tiles' keys in Star Citizen, and sends the app
your game's journal. It also carries the app, for a browser. Start it with no options.

  --share-app        Let other devices on this network open the app, from now on
  --no-share-app     Stop that, and forget the browsers that were paired that way
  --pair             Show a pairing code even though a device is already paired
  --devices          List the paired devices, and exit
  --forget WHICH     Forget a device by its number or name, or "all", and exit
  --port N           Listen on this port (default ${DEFAULT_PORT})
  --host ADDRESS     Take devices on this address of the PC only (default: all of them)
  --log PATH         Follow this Game.log or game folder instead of looking for one
  --actionmaps PATH  Read your key bindings from this file
  --demo             Play a scripted journal instead of the game's
  --dry-run          Log key presses without sending them
  --any-window       Send keys even while the game is not in front
  --config PATH      Keep the paired devices in this file
                     (default ${DEFAULT_CONFIG})
  --version, --help`;

const FLAG = { type: 'boolean', default: false } as const;
const TEXT = { type: 'string' } as const;

function readFlags(args: string[]) {
  try {
    return parseArgs({
      args,
      options: {
        'share-app': FLAG,
        'no-share-app': FLAG,
        pair: FLAG,
        devices: FLAG,
        forget: TEXT,
        port: { ...TEXT, default: String(DEFAULT_PORT) },
        host: { ...TEXT, default: EVERY_INTERFACE },
        log: TEXT,
        actionmaps: TEXT,
        demo: FLAG,
        'dry-run': FLAG,
        'any-window': FLAG,
        config: { ...TEXT, default: DEFAULT_CONFIG },
        version: FLAG,
        help: { ...FLAG, short: 'h' },
      },
    }).values;
  } catch (error) {
    throw new Problem(`${reasonOf(error).split(/\.\s/)[0]}. See --help.`);
  }
}

/** npm runs a script from the project's root, and names the folder that the user was in. */
const fromUsersFolder = (path: string): string => resolve(process.env.INIT_CWD ?? '', path.trim());

export function readOptions(args: string[]) {
  const { port, host, log, demo, config, actionmaps, ...flags } = readFlags(args);
  if (!/^\s*\d+\s*$/.test(port) || Number(port) > 65_535) {
    throw new Problem(`--port takes a number up to 65535, not "${port}".`);
  }
  if (host !== EVERY_INTERFACE && !(isIP(host) && isLocalHost(host))) {
    throw new Problem(`--host takes an IP address on your local network, not "${host}".`);
  }
  if (demo && log) throw new Problem('Give --demo or --log, not both.');
  const { 'share-app': share, 'no-share-app': unshare } = flags;
  if (share && unshare) throw new Problem('Give --share-app or --no-share-app, not both.');
  const journal: JournalSource = log
    ? { kind: 'path', path: fromUsersFolder(log) }
    : { kind: demo ? 'demo' : 'auto' };

  return {
    ...flags,
    host,
    port: Number(port),
    journal,
    /** Undefined leaves the stored answer as it is. */
    shareApp: share || unshare ? share : undefined,
    config: fromUsersFolder(config),
    actionmaps: actionmaps && fromUsersFolder(actionmaps),
  };
}

export type Options = ReturnType<typeof readOptions>;
