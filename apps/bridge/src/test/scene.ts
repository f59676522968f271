import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openChannel } from '@companion/link/app/handshakes';
import { Line } from '@companion/link/app/line';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { BindingsFile } from '../bindings/bindings-file';
import { Bridge } from '../bridge';
import { Devices } from '../devices';
import { Backups } from '../files/backups';
import { startServer } from '../server';
import { nodePlatform, pairedClient, testTile } from '../testing/node-client';
import { recordingDesktop } from './recording-desktop';

export const GEAR = testTile('gear', ['n']);
export const BRAKE = testTile('brake', ['x'], 'hold');

export const soon = (check) => vi.waitFor(check, { timeout: 10_000, interval: 5 });

export async function paired(...args) {
  const device = await pairedClient(...args);
  onTestFinished(() => device.client.disconnect());
  return device;
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'bridge-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** The bridge in this process, on a real loopback socket, with a desktop that only takes notes. */
export async function startScene(journal = { subscribe: () => () => undefined }) {
  const folder = scratchFolder();
  const paths = {
    config: join(folder, 'config.json'),
    actionmaps: join(folder, 'actionmaps.xml'),
    backups: join(folder, 'backups'),
  };
  const lines = [];
  const note = (line) => lines.push(line);
  const desktop = recordingDesktop();
  const devices = new Devices(paths.config);
  const bridge = new Bridge({
    devices,
    desktop,
    journal,
    backups: new Backups(paths.backups),
    bindings: new BindingsFile(async () => paths.actionmaps),
    log: { info: note, warn: note },
    dryRun: false,
    onPairing: () => undefined,
  });
  const host = '127.0.0.1';
  const { port, close } = await startServer({ host, port: 0 }, bridge);
  onTestFinished(() => {
    bridge.stop();
    close();
  });

  async function rawSocket(options) {
    const socket = new WebSocket(`ws://${host}:${port}`, options);
    await once(socket, 'open');
    return socket;
  }

  /** A paired device that has sent its tiles, and sends whatever a test makes it. */
  async function rawDevice(platform = nodePlatform) {
    const sharedSecret = randomBytes(32).toString('hex');
    devices.add(sharedSecret);
    const line = new Line();
    const channel = await openChannel(line, platform, { host, port, sharedSecret });
    line.keep();
    const replies = [];
    const ended = new Promise((end) =>
      line.listen((frame) => replies.push(channel.open(frame)), end),
    );
    const send = (message) => line.send(channel.seal(message));
    send({ type: 'tiles', tiles: [GEAR, BRAKE] });
    return { line, channel, replies, ended, send };
  }

  function newCode() {
    bridge.pairing.open();
    return bridge.pairing.code();
  }

  const code = newCode();
  return {
    host,
    port,
    code,
    newCode,
    paths,
    bridge,
    devices,
    desktop,
    lines,
    rawSocket,
    rawDevice,
  };
}

/** The scene shares this process's clock. */
export const pressOf = ({ id: tileId, keys, mode }, id = 1) => ({
  type: 'press',
  id,
  tileId,
  keys,
  mode,
  at: performance.now(),
});
