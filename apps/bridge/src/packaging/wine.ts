import { spawnSync } from 'node:child_process';
import { Problem } from '../problem';

export interface Wine {
  env: NodeJS.ProcessEnv;
  stop(): void;
}

/** Sets Wine up in a folder of its own, so that the user's own Wine is left alone. */
export function startWine(prefix: string, base = process.env): Wine {
  const env = {
    ...base,
    WINEPREFIX: prefix,
    WINEARCH: 'win64',
    WINEDEBUG: '-all',
    WINEDLLOVERRIDES: 'mscoree=;mshtml=;winemenubuilder.exe=d',
  };
  const run = (program: string, ...args: string[]) =>
    spawnSync(program, args, { env, stdio: 'ignore', timeout: 120_000 });
  // A new prefix poses as Windows 7, which Node refuses.
  if (run('wine', 'winecfg', '-v', 'win10').error) {
    throw new Problem('Building the .exe needs Windows or Wine, and Wine did not start.');
  }
  return { env, stop: () => ['-k', '-w'].forEach((flag) => run('wineserver', flag)) };
}
