import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { nodePlatform, pairedClient, reaches, testTile } from '../testing/node-client';

const TILES = [
  testTile('eject', ['y', 'ralt']),
  testTile('pad', ['np_8']),
  testTile('arrow', ['up']),
  testTile('power', ['u']),
  testTile('brake', ['x'], 'hold'),
];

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
  ])('releases a hold within 1 s when the connection is %s', async (_how, sever) => {
    await press('brake');
    await shows(`down ${names.x}`);
    const severedAt = performance.now();
    sever(scene.socket);
    await once(scene.game.seen, `up ${names.x}`);
    expect(performance.now() - severedAt).toBeLessThan(1000);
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

  return { scene, shows, press };
}
