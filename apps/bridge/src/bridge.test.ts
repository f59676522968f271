import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { startPairing } from '@companion/link/crypto/keys';
import { NO_TOTALS } from '@companion/shared/journal';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Devices } from './devices';
import { Guest } from './guest';
import { BRAKE, GEAR, paired, pressOf, soon, startScene } from './test/scene';
import { nodeClient, nodePlatform, reaches, testTile } from './testing/node-client';

describe('presses', () => {
  it.each([
    ['an undefined tile', { tileId: 'eject' }, 'unknown-tile'],
    ['other keys', { keys: ['ralt', 'y'] }, 'unknown-tile'],
    ['an added key', { keys: ['lalt', 'n'] }, 'unknown-tile'],
    ['another mode', { mode: 'hold' }, 'unknown-tile'],
    ['a time in the future', { at: 1e12 }, 'late'],
  ])('refuses %s', async (_what, change, cause) => {
    const scene = await startScene();
    const device = await scene.rawDevice();
    device.send({ ...pressOf(GEAR), ...change });
    await soon(() =>
      expect(device.replies).toEqual([{ type: 'refused', id: 1, refusal: { cause } }]),
    );
    expect(scene.desktop.sent).toEqual([]);
  });

  it('lets go in a stall, and drops the press that arrives after it', async () => {
    const scene = await startScene();
    let socket;
    const openSocket = (url) => (socket = nodePlatform.openSocket(url));
    const { client } = await paired(scene, [GEAR, BRAKE], { openSocket });
    await client.press('brake');
    const stalled = [];
    socket.send = (frame) => stalled.push(frame);
    void client.press('gear');
    await soon(() => expect(scene.desktop.sent).toEqual(['+x', '-x']));
    delete socket.send;
    for (const frame of stalled) socket.send(frame);
    await soon(() =>
      expect(scene.lines.at(-1)).toMatch(/^Refused N \(gear\). The network stalled/),
    );
    expect(scene.desktop.sent).toEqual(['+x', '-x']);
  });

  it('keeps a hold down for as long as heartbeats come', async () => {
    const scene = await startScene();
    const { client } = await paired(scene, [BRAKE]);
    await client.press('brake');
    const heardFrom = vi.spyOn(Guest.prototype, 'receive');
    onTestFinished(() => heardFrom.mockRestore());
    await soon(() => expect(heardFrom.mock.calls.length).toBeGreaterThanOrEqual(4));
    expect(scene.desktop.sent).toEqual(['+x']);
  });

  it.each([
    ['the app goes to the background', (client) => client.releaseAll()],
    ['its tile is removed', (client) => client.setTiles([GEAR])],
    ['the app disconnects', (client) => client.disconnect()],
  ])('ends a hold when %s', async (_when, act) => {
    const scene = await startScene();
    const { client } = await paired(scene, [GEAR, BRAKE]);
    await client.press('brake');
    act(client);
    await soon(() => expect(scene.desktop.sent).toEqual(['+x', '-x']));
    expect(scene.lines.join()).not.toContain('stalled');
  });

  it("keeps two devices' chords apart", async () => {
    const scene = await startScene();
    const first = await paired(scene, [BRAKE]);
    const code = scene.newCode();
    const second = await paired({ ...scene, code }, [testTile('land', ['lalt', 'n'])]);
    await first.client.press('brake');
    expect((await second.client.press('land')).refusal).toEqual({ cause: 'busy', label: 'brake' });
  });
});

describe('pairing', () => {
  it('gives exchanges that run side by side three guesses between them', async () => {
    const scene = await startScene();
    const exchange = async (socket, greeting) => {
      socket.send(JSON.stringify(greeting));
      return JSON.parse((await once(socket, 'message'))[0]);
    };
    const begin = async (code) => {
      const socket = await scene.rawSocket();
      const session = randomBytes(16).toString('hex');
      const { share, finish } = startPairing('app', code, session, randomBytes);
      const reply = await exchange(socket, { type: 'pair', version: 1, session, share });
      return () => exchange(socket, { type: 'prove', tag: finish(reply.share).appTag });
    };
    const wrong = await Promise.all([...'abcdef'].map(begin));
    const [right, rightButOld] = await Promise.all([scene.code, scene.code].map(begin));

    const replies = await Promise.all(wrong.map((prove) => prove()));
    const causes = replies.map(({ rejection }) => rejection.cause).sort();
    expect(causes).toEqual(['locked', 'locked', 'locked', 'locked', 'wrong-code', 'wrong-code']);
    expect((await right()).rejection.cause).toBe('locked');

    const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 60_000);
    onTestFinished(() => clock.mockRestore());
    expect(scene.bridge.pairing.code()).toMatch(new RegExp(`^(?!${scene.code})\\d{6}$`));
    expect((await rightButOld()).rejection.cause).toBe('wrong-code');
    expect(scene.devices.all).toEqual([]);
  });

  it('names its version to an app of another', async () => {
    const socket = await (await startScene()).rawSocket();
    socket.send(JSON.stringify({ type: 'something-new', version: 2 }));
    const [reply] = await once(socket, 'message');
    expect(JSON.parse(reply).rejection).toEqual({ cause: 'version', bridgeVersion: 1 });
  });

  it('cuts off a device that another process forgot, and does not let it return', async () => {
    const scene = await startScene();
    const { client } = await paired(scene, [BRAKE]);
    await client.press('brake');
    new Devices(scene.paths.config).remove([scene.devices.all[0].id]);
    await soon(() => expect(client.getState().failure).toEqual({ cause: 'forgotten' }));
    expect(scene.desktop.sent).toEqual(['+x', '-x']);
    expect((await client.pair(scene, scene.code)).failure).toEqual({ cause: 'pairing-closed' });
  });

  it('forgets a device that unpairs', async () => {
    const scene = await startScene();
    (await paired(scene)).client.unpair();
    await soon(() => expect(new Devices(scene.paths.config).all).toEqual([]));
  });

  it('says so when it cannot save a pairing', async () => {
    const scene = await startScene();
    writeFileSync(scene.paths.config, '{');
    expect((await nodeClient().pair(scene, scene.code)).failure).toEqual({ cause: 'not-saved' });
  });
});

it('reports the bindings that the app asked about, and each change to them', async () => {
  const scene = await startScene();
  const action = 'seat_general/v_eject';
  const { client } = await paired(scene, [], { actions: [action] });
  await soon(() => expect(client.getState().bindings).toEqual({ status: 'not-found' }));
  writeFileSync(
    scene.paths.actionmaps,
    `<ActionMaps><actionmap name="seat_general">
      <action name="v_eject"><rebind input="kb1_np_9"/></action>
      <action name="v_other"><rebind input="kb1_q"/></action>
    </actionmap></ActionMaps>`,
  );
  const bindings = [{ action, keys: ['np_9'], problem: null, activation: null }];
  await soon(() => expect(client.getState().bindings).toEqual({ status: 'read', bindings }));
});

it('puts no key name, code, secret or journal text on the wire', async () => {
  const event = {
    session: 'abcdef012345',
    offset: 0,
    ts: 1,
    kind: 'zone',
    text: 'Entered armistice',
  };
  const status = { state: 'following', channel: 'LIVE' };
  const update = {
    events: [event],
    more: false,
    cursor: null,
    status,
    totals: NO_TOTALS,
    sentAt: 1,
  };
  const scene = await startScene({ subscribe: (_cursor, send) => void send(update) });
  const frames = [];
  const openSocket = (url) => {
    const socket = nodePlatform.openSocket(url);
    const send = socket.send.bind(socket);
    socket.send = (frame) => frames.push(frame) && send(frame);
    socket.addEventListener('message', ({ data }) => frames.push(data));
    return socket;
  };
  const tiles = [testTile('self-destruct', ['backspace'])];
  const { client, pairing } = await paired(scene, tiles, { openSocket });
  await reaches(client, 'connected');
  expect(await new Promise((resolve) => client.followJournal(resolve))).toEqual(update);
  expect((await client.press('self-destruct')).ok).toBe(true);

  const wire = Buffer.concat(frames.map((frame) => Buffer.from(frame)));
  const secrets = [
    'backspace',
    'self-destruct',
    'armistice',
    'Test tablet',
    scene.code,
    pairing.sharedSecret,
  ];
  expect(secrets.filter((secret) => wire.includes(secret))).toEqual([]);
  const sealedSizes = frames
    .filter((frame) => typeof frame !== 'string')
    .map((frame) => frame.byteLength % 256);
  expect(new Set(sealedSizes)).toEqual(new Set([16]));
});
