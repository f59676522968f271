import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { nodePlatform, pairedClient, reaches, testTile } from '../testing/node-client';

const TILES = [
  testTile('eject', ['y', 'ralt']),
  testTile('pad', ['np_8']),
  testTile('arrow', ['up']),
  testTile('power', ['u']),
  testTile('brake', ['x'], 'hold'),
  testTile('view', ['f4', 'np_8']),
  { ...testTile('twice', ['ralt', 'x']), doubleTap: true },
];
const EJECT_ON_KEYPAD = `<ActionMaps><actionmap name="seat_general">
  <action name="v_eject"><rebind input="kb1_ralt+np_9"/></action>
</actionmap></ActionMaps>`;

/**
 * What every real key sender must do. `setUp` gives a bridge, the game's window and another
 * program's with the same title; `names` is how those windows name the keys.
 */
export function itSendsRealKeys(setUp, names) {
  const scene = {};
  const shows = (...keys) =>
    vi.waitFor(() => expect(scene.game.keys).toEqual(keys), { timeout: 10_000, interval: 5 });
  const tap = (key) => [`down ${names[key]}`, `up ${names[key]}`];
  const press = async (id) => expect(await scene.client.press(id)).toMatchObject({ ok: true });

  beforeAll(async () => {
    Object.assign(scene, await setUp());
    const profile = join(scene.bridge.folder, 'user/client/0/Profiles/default');
    mkdirSync(profile, { recursive: true });
    writeFileSync(join(profile, 'actionmaps.xml'), EJECT_ON_KEYPAD);
    const openSocket = (url) => (scene.socket = nodePlatform.openSocket(url));
    Object.assign(scene, await pairedClient(scene.bridge, [], { openSocket }));
  }, 240_000);

  beforeEach(async () => {
    await scene.game.toFront();
    await reaches(scene.client, 'connected');
    scene.client.setTiles(TILES);
    scene.game.keys.length = 0;
  });

  afterAll(async () => {
    scene.client?.disconnect();
    scene.game?.close();
    scene.other?.close();
    await scene.bridge?.stop();
  });

  it('sends Right Alt + Y in order, and tells the number pad from the arrows', async () => {
    for (const id of ['eject', 'pad']) await press(id);
    const eject = [`down ${names.ralt}`, ...tap('y'), `up ${names.ralt}`];
    await shows(...eject, ...tap('np_8'));
    await press('arrow');
    await shows(...eject, ...tap('np_8'), ...tap('up'));
  });

  it('sends a double tap under one modifier', async () => {
    await press('twice');
    await shows(`down ${names.ralt}`, ...tap('x'), ...tap('x'), `up ${names.ralt}`);
  });

  it('holds F4 around a keypad key, to the end even if the connection is cut', async () => {
    await press('view');
    scene.client.connect(scene.pairing);
    await shows(`down ${names.f4}`, ...tap('np_8'), `up ${names.f4}`);
  });

  it('keeps a hold down across a tap, until the finger lifts', async () => {
    await press('brake');
    await press('pad');
    await shows(`down ${names.x}`, ...tap('np_8'));
    scene.client.release('brake');
    await shows(`down ${names.x}`, ...tap('np_8'), `up ${names.x}`);
  });

  it.each([
    ['cut', (socket) => socket.terminate()],
    ['silent', (socket) => (socket.send = () => undefined)],
  ])('releases a hold when the connection is %s', async (_how, sever) => {
    await press('brake');
    await shows(`down ${names.x}`);
    sever(scene.socket);
    await shows(...tap('x'));
    scene.client.connect(scene.pairing);
  });

  it('lets go, and sends nothing, once another program is in front', async () => {
    const ended = new Promise((resolve) =>
      scene.client.onHoldEnded((_id, cause) => resolve(cause)),
    );
    await press('brake');
    await scene.other.toFront();
    expect(await ended).toBe('game-not-in-front');
    expect((await scene.client.press('pad')).refusal).toEqual({ cause: 'game-not-in-front' });
    await vi.waitFor(() => expect(scene.other.keys).toEqual([`up ${names.x}`]), 10_000);
  });

  it('refuses the power key while the player holds boost', async () => {
    await scene.game.byHand('down', 'lshift');
    // Wine answers from a copy of the key state that may be 50 ms old.
    await sleep(100);
    const { refusal } = await scene.client.press('power');
    await scene.game.byHand('up', 'lshift');
    expect(refusal).toEqual({ cause: 'dangerous', held: ['lshift'], effect: 'leave the seat' });
    await shows(...tap('lshift'));
  });

  it.each(['on', 'off'])('sees a held keypad key with NumLock %s', async () => {
    await scene.game.toggleNumLock();
    await scene.game.byHand('down', 'np_9');
    await sleep(100);
    const { refusal } = await scene.client.press('twice');
    await scene.game.byHand('up', 'np_9');
    expect(refusal).toEqual({ cause: 'dangerous', held: ['np_9'], effect: 'eject' });
    await shows(...tap('np_9'));
  });

  it("lets its own key up when it is ended by force, and not the player's", async () => {
    await scene.game.byHand('down', 'lshift');
    await press('brake');
    await scene.bridge.kill('SIGKILL');
    await shows(`down ${names.lshift}`, ...tap('x'));
    // To a new bridge, this is a key that the last one may have left down.
    await scene.bridge.restart();
    await shows(`down ${names.lshift}`, ...tap('x'), `up ${names.lshift}`);
    // Under Wine the dead link may stay open, and look alive until its heartbeats run out.
    scene.client.connect(scene.pairing);
  });

  return { scene, shows, press };
}
