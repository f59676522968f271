import { FakeSocket } from '@companion/link/fake-socket';
import { afterEach, expect, it, vi } from 'vitest';
import { BRAKE, paired, startScene } from './test/scene';
import { testTile } from './testing/node-client';

const AUTO_LAND = { ...testTile('auto-land', ['n']), pressMs: 400 };
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

afterEach(() => vi.useRealTimers());

/** The real client and bridge on a made-up clock, over a network that can hold every frame back. */
async function onWifi() {
  const scene = await startScene();
  vi.useFakeTimers();
  let heldBack = null;
  const carry = (deliver) => (frame) =>
    heldBack ? heldBack.push(() => deliver(frame)) : deliver(frame);
  const openSocket = () =>
    new FakeSocket(
      () => 'up',
      (far) => {
        const door = scene.bridge.accept({ ...far, send: carry(far.send) }, scene.host);
        return { receive: carry((frame) => door.receive(frame)), closed: () => door.closed() };
      },
    );
  async function stall(ms) {
    heldBack = [];
    await pass(ms);
    while (heldBack.length > 0) heldBack.shift()();
    heldBack = null;
  }
  return { ...scene, ...(await paired(scene, [BRAKE, AUTO_LAND], { openSocket })), stall };
}

it('keeps a hold through stalls of 500 ms, wherever between two heartbeats they begin', async () => {
  const { client, desktop, stall } = await onWifi();
  await client.press('brake');
  for (let gap = 1; gap < 300; gap += 7) {
    await pass(gap);
    await stall(500);
  }
  expect([desktop.sent, client.getState().status]).toEqual([['+x'], 'connected']);
  await stall(850);
  expect(desktop.sent).toEqual(['+x', '-x']);
});

it.each([
  ['the page is turned', (client) => client.releaseAll()],
  ['the tiles change', (client) => client.setTiles([])],
  ['the app disconnects', (client) => client.disconnect()],
])('gives Auto land its 400 ms when %s', async (_when, act) => {
  const { client, desktop } = await onWifi();
  await client.press('auto-land');
  await pass(184);
  act(client);
  await pass(215);
  expect(desktop.sent).toEqual(['+n']);
  await pass(1);
  expect(desktop.sent).toEqual(['+n', '-n']);
});

it('tells the app of a tap that the game did not get whole', async () => {
  const { client, desktop } = await onWifi();
  const ended = vi.fn();
  client.onHoldEnded(ended);
  await client.press('auto-land');
  await pass(1000);
  await client.press('auto-land');
  desktop.inFront = false;
  await pass(1000);
  expect(ended.mock.calls).toEqual([['auto-land', 'game-not-in-front']]);
});
