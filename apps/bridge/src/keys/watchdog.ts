import { spawn } from 'node:child_process';
import { isSea } from 'node:sea';
import type { KeyName } from '@companion/shared/controls';
import type { Desktop } from './desktop';

/** The bridge's own program runs `watchdog-main.ts` when this is its first argument. */
export const WATCHDOG_FLAG = '--key-watchdog';

/**
 * A process that is ended by force runs no more code, and the system keeps its keys down. So a
 * second process is told of every key, and lets them up when its input closes.
 */
export function withWatchdog(desktop: Desktop, onLost: () => void): Desktop {
  const script = isSea() ? [] : [...process.execArgv, process.argv[1]!];
  const watchdog = spawn(process.execPath, [...script, WATCHDOG_FLAG], {
    stdio: ['pipe', 'ignore', 'ignore'],
    // Otherwise Windows ends it together with the bridge, as would a signal to the whole group.
    detached: true,
    windowsHide: true,
  });
  watchdog.once('error', onLost).once('exit', onLost).unref();
  watchdog.stdin.on('error', () => undefined);
  let keysDown: KeyName[] = [];
  const tell = (keys: KeyName[]) => {
    keysDown = keys;
    watchdog.stdin.write(`${keys.join(' ')}\n`);
  };

  return {
    ...desktop,
    send(keys, down) {
      if (down) tell([...keysDown, ...keys]);
      const taken = desktop.send(keys, down);
      if (!down && taken) tell(keysDown.filter((key) => !keys.includes(key)));
      return taken;
    },
  };
}
