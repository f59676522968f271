import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import spawn from 'cross-spawn';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { inSource } from './packaging/bundle';
import { expectSmallApp, writeSmallApp } from './test/small-app';
import { installTarball } from './testing/install-tarball';
import { pairedClient, reaches, testTile } from './testing/node-client';
import { BridgeProcess } from './testing/process';

describe('the npm package, installed outside the checkout', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'bridge-install-'));
  const script = join(cwd, 'node_modules', 'second-screen-bridge', 'bridge.cjs');
  const config = join(cwd, 'config.json');

  const run = (...args) =>
    spawn.sync(
      join(cwd, 'node_modules', '.bin', 'second-screen-bridge'),
      ['--host', '127.0.0.1', '--config', config, ...args],
      {
        cwd,
        encoding: 'utf8',
        timeout: 20_000,
      },
    );

  async function start(options) {
    const bridge = await BridgeProcess.start({
      command: [process.execPath, script],
      cwd,
      ...options,
    });
    onTestFinished(() => bridge.stop());
    return bridge;
  }

  beforeAll(async () => void (await installTarball(cwd, writeSmallApp(cwd))), 120_000);
  afterAll(() => rmSync(cwd, { recursive: true, force: true, maxRetries: 5 }));

  it('pairs, presses, and knows the device after a restart with pairing closed', async () => {
    const bridge = await start();
    const tile = { ...testTile('eject', ['y', 'ralt']), label: 'Eject\n\u001b[2J' };
    const { client } = await pairedClient(bridge, [tile], { deviceName: 'Tab\rlet' });
    onTestFinished(() => client.disconnect());
    await bridge.waitFor('Tab let connected from 127.0.0.1');

    const offline = reaches(client, 'offline');
    await bridge.restart();
    await offline;
    await reaches(client, 'connected');
    expect((await client.press('eject')).ok).toBe(true);
    await bridge.waitFor('Pressed Right Alt + Y (Eject  [2J)');
    expect((await client.pair(bridge, bridge.code)).failure).toEqual({ cause: 'pairing-closed' });

    await bridge.type(' Forget 1', 'Forgot Tab let.');
    await bridge.waitFor('it is not paired');
    expect((await client.pair(bridge, await bridge.openPairing())).ok).toBe(true);
  });

  it('carries the app, asks once whether to share it, and takes a changed answer', async () => {
    const bridge = await start();
    await expectSmallApp(bridge);
    expect(bridge.output()).toMatch(/a backup of each[^]*UEX key[^]*Type "yes" or "no"/);
    expect(bridge.output()).not.toContain('camera');

    await bridge.type('Yes', 'Pairing code');
    expect(bridge.output()).toContain(`http://127.0.0.1:${bridge.port}/pair#code=${bridge.code}`);
    const page = await pairedClient(bridge, [], { deviceName: 'iPad', servedFrom: 'pc.local' });
    await bridge.type('pair app', 'secondscreen://pair?host=127.0.0.1');
    const phone = await pairedClient(bridge, [], { deviceName: 'Phone' });
    onTestFinished(() => [page, phone].forEach(({ client }) => client.disconnect()));

    await bridge.restart();
    expect(bridge.output().split('Type "yes" or "no"')).toHaveLength(2);
    await reaches(page.client, 'connected');
    await bridge.type('share off', 'Forgot iPad, since the app is not shared.');
    await reaches(page.client, 'offline');
    await bridge.type('devices', '1. Phone');
  });

  it('takes its answer from --share-app', async () => {
    const bridge = await start({ args: ['--share-app'] });
    expect(bridge.output()).toContain('/pair#code=');
    expect(bridge.output()).not.toContain('Type "yes"');
  });

  it('carries the journal where it cannot send keys', async () => {
    const env = { ...process.env, DISPLAY: '' };
    const bridge = await start({ args: ['--demo'], dryRun: process.platform === 'win32', env });
    const { client } = await pairedClient(bridge, [testTile('gear', ['n'])]);
    onTestFinished(() => client.disconnect());
    const update = await new Promise((resolve) => client.followJournal(resolve));
    expect(update.status.state).toBe('demo');
    if (process.platform === 'win32') return;
    expect((await client.press('gear')).refusal).toEqual({ cause: 'not-sent' });
    expect(bridge.output()).toContain('Keys cannot be sent here');
  });

  it('lists and forgets devices', () => {
    copyFileSync(inSource('test/config-format-1.json'), config);
    expect(run('--forget', 'phone').stdout).toBe('Forgot Phone.\n');
    expect(run('--devices').stdout).toMatch(/^1\. Cockpit tablet, paired [\d-]+\n$/);
    expect(run('--help').stdout).toContain('--dry-run');
  });

  it('names a busy port, a bad option and a damaged config in one line', async () => {
    const fails = (args, message) =>
      expect(run('--dry-run', '--demo', ...args)).toMatchObject({
        status: 1,
        stderr: expect.stringMatching(new RegExp(`^.*${message}.*\\n$`)),
      });
    const { port } = await start();
    fails(['--port', String(port)], `Port ${port} is in use`);
    fails(['--port', 'eighty'], 'takes a number');
    fails(['--prot', '1'], "Unknown option '--prot'");
    writeFileSync(config, 'oops');
    fails([], 'is damaged');
    expect(readFileSync(config, 'utf8')).toBe('oops');
  });
});
