import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lacking } from '@companion/testing/needs';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { gameStart, stamped } from '../journal/demo/lines';
import { bundle } from '../packaging/bundle';
import { WINDOWS_KOFFI, buildExecutable } from '../packaging/executable';
import { localWindowsNode } from '../packaging/windows-node';
import { startWine } from '../packaging/wine';
import { itSendsRealKeys } from '../test/real-keys';
import { GEAR, paired, soon } from '../test/scene';
import { expectSmallApp, writeSmallApp } from '../test/small-app';
import { BridgeProcess } from '../testing/process';
import { installed, openStandIn, startDisplay } from '../testing/stand-in';

// prettier-ignore
const SCAN_CODES = {
  ralt: 'e038', y: '15', np_8: '48', np_9: '49', up: 'e048', x: '2d', lshift: '2a', f4: '3e',
};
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

    const { scene } = itSendsRealKeys(async () => {
      folder = mkdtempSync(join(tmpdir(), 'wine-'));
      display = await startDisplay();
      wine = startWine(join(folder, 'prefix'), display.env);
      const { env } = wine;
      const executable = join(folder, 'bridge.exe');
      await buildExecutable(executable, wine, writeSmallApp(folder));

      for (const name of ['window', 'unelevated']) {
        const { script } = await bundle(`testing/${name}-program.ts`, {
          alias: { koffi: './koffi.node' },
          external: ['./koffi.node'],
        });
        writeFileSync(join(folder, `${name}.cjs`), script);
      }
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

    it('serves the app that it carries', () => expectSmallApp(scene.bridge));

    it('keeps a backup, and gives out a screenshot', async () => {
      const { backups, screenshots } = scene.client;
      const bytes = Buffer.alloc(100_000, 'ffd8ffe00a0d1a', 'hex');
      await backups.store(bytes);
      expect(bytes.equals(await backups.fetch((await backups.list())[0]))).toBe(true);

      writeFileSync(scene.bridge.logPath, stamped(gameStart(), Date.now() - 60_000));
      mkdirSync(join(scene.bridge.folder, 'screenshots'));
      writeFileSync(join(scene.bridge.folder, 'screenshots', 'contract.jpg'), bytes);
      await soon(async () => expect((await screenshots.list()).count).toBe(1));
      expect(bytes.equals(await screenshots.fetch((await screenshots.list()).files[0]))).toBe(true);
    });

    it('says that the game runs as administrator, when the bridge does not', async () => {
      const bridge = await BridgeProcess.start({
        command: ['wine', localWindowsNode(), 'unelevated.cjs', 'bridge.exe'],
        cwd: folder,
        env: wine.env,
        dryRun: false,
      });
      onTestFinished(() => bridge.stop());
      const { client } = await paired(bridge, [GEAR]);
      expect((await client.press('gear')).refusal).toEqual({ cause: 'elevated' });
      expect(scene.game.keys).toEqual([]);
    });
  },
);
