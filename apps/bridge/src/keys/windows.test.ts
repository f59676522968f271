import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lacking } from '@companion/testing/needs';
import { afterAll, describe } from 'vitest';
import { bundle } from '../packaging/bundle';
import { WINDOWS_KOFFI, buildExecutable } from '../packaging/executable';
import { localWindowsNode } from '../packaging/windows-node';
import { startWine } from '../packaging/wine';
import { itSendsRealKeys } from '../test/real-keys';
import { BridgeProcess } from '../testing/process';
import { installed, openStandIn, startDisplay } from '../testing/stand-in';

const SCAN_CODES = { ralt: 'e038', y: '15', np_8: '48', up: 'e048', x: '2d', lshift: '2a' };
const available = installed('wine') && installed('Xvfb') && localWindowsNode() !== undefined;

describe.skipIf(lacking(available, 'Wine, Xvfb and WINDOWS_NODE'))(
  'the .exe under Wine',
  { timeout: 30_000 },
  () => {
    let display, folder, wine;

    afterAll(() => {
      wine?.stop();
      display?.stop();
      if (folder) rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    }, 60_000);

    itSendsRealKeys(async () => {
      folder = mkdtempSync(join(tmpdir(), 'wine-'));
      display = await startDisplay();
      wine = startWine(join(folder, 'prefix'), display.env);
      const { env } = wine;
      const executable = join(folder, 'bridge.exe');
      await buildExecutable(executable, wine);

      const { script } = await bundle('testing/window-program.ts', {
        alias: { koffi: './koffi.node' },
        external: ['./koffi.node'],
      });
      writeFileSync(join(folder, 'window.cjs'), script);
      copyFileSync(WINDOWS_KOFFI, join(folder, 'koffi.node'));
      const windowOf = (program) => {
        copyFileSync(localWindowsNode(), join(folder, program));
        return openStandIn(
          ['wine', join(folder, program), join(folder, 'window.cjs')],
          program,
          env,
        );
      };

      return {
        other: await windowOf('firefox.exe'),
        game: await windowOf('StarCitizen.exe'),
        bridge: await BridgeProcess.start({
          command: ['wine', executable],
          cwd: folder,
          env,
          dryRun: false,
        }),
      };
    }, SCAN_CODES);
  },
);
