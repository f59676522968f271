import { once } from 'node:events';
import { FakeSocket } from '@companion/link/fake-socket';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { isLocalOrigin, socketGuard } from './server';
import { BRAKE, GEAR, pressOf, soon, startScene } from './test/scene';
import { nodePlatform } from './testing/node-client';

async function expectStillWorking(scene) {
  const device = await scene.rawDevice();
  device.send(pressOf(GEAR));
  await soon(() => expect(device.replies).toEqual([{ type: 'pressed', id: 1 }]));
}

describe("on a paired device's connection", () => {
  it.each([
    ['an altered frame', (seal) => seal(pressOf(GEAR)).map((byte, at) => (at ? byte : byte ^ 1))],
    ['a frame out of order', (seal) => seal(pressOf(GEAR)) && seal(pressOf(GEAR))],
    ['an oversized frame', (seal) => seal({ ...pressOf(GEAR), filler: 'x'.repeat(70_000) })],
    ['a press in plain text', () => JSON.stringify(pressOf(GEAR))],
  ])('%s ends it and presses nothing', async (_what, make) => {
    const scene = await startScene();
    const { line, channel, ended, send } = await scene.rawDevice();
    line.send(make((message) => channel.seal(message)));
    send(pressOf(GEAR));
    await ended;
    expect(scene.desktop.sent).toEqual([]);
    await expectStillWorking(scene);
  });

  it.each([
    ['of free text', ['hello']],
    ['of several letters', ['h', 'e', 'y']],
    ['that closes the game', ['lalt', 'f4']],
  ])('a tile %s is never pressed, and the others still are', async (_what, keys) => {
    const scene = await startScene();
    const { send } = await scene.rawDevice();
    const bad = { ...GEAR, id: 'bad', keys };
    send({ type: 'tiles', tiles: [bad, GEAR] });
    send(pressOf(bad, 1));
    send(pressOf(GEAR, 2));
    await soon(() => expect(scene.desktop.sent).toEqual(['+n', '-n']));
  });

  it('a repeated frame presses nothing again, and the hold is let go', async () => {
    const scene = await startScene();
    const { line, channel, ended } = await scene.rawDevice();
    const frame = channel.seal(pressOf(BRAKE));
    line.send(frame);
    line.send(frame);
    await ended;
    expect(scene.desktop.sent).toEqual(['+x', '-x']);
  });

  it('a flood ends it', async () => {
    const scene = await startScene();
    const { send, ended } = await scene.rawDevice();
    for (let count = 0; count < 3000; count++) send({ type: 'release-all' });
    await ended;
    expect(scene.lines.join()).toContain('too much at once');
  });
});

it('presses nothing for a recording of a whole connection', async () => {
  const scene = await startScene();
  const recorded = [];
  const openSocket = (url) => {
    const socket = nodePlatform.openSocket(url);
    const send = socket.send.bind(socket);
    socket.send = (frame) => recorded.push(frame) && send(frame);
    return socket;
  };
  (await scene.rawDevice({ ...nodePlatform, openSocket })).send(pressOf(GEAR));
  await soon(() => expect(scene.desktop.sent).toEqual(['+n', '-n']));

  for (const frames of [recorded, recorded.slice(1), [JSON.stringify(pressOf(GEAR))]]) {
    const socket = await scene.rawSocket();
    for (const frame of frames) socket.send(frame);
    await once(socket, 'close');
  }
  expect(scene.desktop.sent).toEqual(['+n', '-n']);
  expect(scene.lines.join()).not.toContain('disconnected');
});

// Each bad frame costs its connection, so these skip TCP and the limit on new sockets.
it(
  'presses nothing for 10,000 random frames, and keeps working',
  { timeout: 120_000 },
  async () => {
    const scene = await startScene();
    const hex = (bytes) =>
      fc
        .uint8Array({ minLength: bytes, maxLength: bytes })
        .map((made) => Buffer.from(made).toString('hex'));
    const nearGreeting = fc.record({
      type: fc.constantFrom('pair', 'prove', 'connect', 'press'),
      version: fc.constantFrom(1, 1, 1, 0, 2.5, null),
      session: hex(16),
      share: hex(32),
      tag: hex(32),
      device: hex(8),
      noise: hex(48),
    });
    const frame = fc.oneof(
      { weight: 8, arbitrary: fc.uint8Array({ maxLength: 300, size: 'medium' }) },
      { weight: 5, arbitrary: fc.string({ unit: 'binary' }) },
      { weight: 5, arbitrary: fc.json({ maxDepth: 2 }) },
      { weight: 1, arbitrary: nearGreeting.map((greeting) => JSON.stringify(greeting)) },
    );
    const frames = fc.sample(frame, { seed: 11, numRuns: 10_000 });
    for (const bad of frames.slice(100)) {
      const door = scene.bridge.accept({ send() {}, close() {} }, scene.host);
      door.receive(bad);
      door.closed();
    }

    const openSocket = () =>
      new FakeSocket(
        () => 'up',
        (far) => scene.bridge.accept(far, scene.host),
      );
    for (const bad of frames.slice(0, 100)) {
      const device = await scene.rawDevice({ ...nodePlatform, openSocket });
      device.send({ ...pressOf(GEAR), keys: [bad, bad] });
      device.line.send(bad);
      await device.ended;
      scene.devices.remove(scene.devices.all.map(({ id }) => id));
    }
    expect(scene.desktop.sent).toEqual([]);
    await expectStillWorking(scene);
  },
);

describe('who may connect', () => {
  function arrivals(addresses) {
    const turnedAway = vi.fn();
    const guard = socketGuard(turnedAway);
    const sockets = addresses.map((remoteAddress) => ({
      remoteAddress,
      destroy: vi.fn(),
      once() {},
    }));
    sockets.forEach(guard);
    return { turnedAway, kept: sockets.filter(({ destroy }) => destroy.mock.calls.length === 0) };
  }

  it('only the local network', () => {
    const { kept, turnedAway } = arrivals([
      '203.0.113.9',
      undefined,
      '192.168.1.7',
      'fe80::1%eth0',
    ]);
    expect(kept.map(({ remoteAddress }) => remoteAddress)).toEqual(['192.168.1.7', 'fe80::1%eth0']);
    expect(turnedAway.mock.calls).toEqual([['203.0.113.9', 'not-local']]);
  });

  it('one address cannot use up the sockets', () => {
    expect(arrivals([...Array(50).fill('192.168.1.7'), '192.168.1.8']).kept).toHaveLength(17);
  });

  it('no website', async () => {
    const local = [undefined, 'http://localhost:8081', 'http://192.168.1.20:47821', 'http://[::1]'];
    expect([...local, 'https://example.com', 'null'].filter(isLocalOrigin)).toEqual(local);
    const scene = await startScene();
    await expect(scene.rawSocket({ origin: 'https://example.com' })).rejects.toThrow();
  });
});
