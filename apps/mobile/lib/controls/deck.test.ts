import { createBridgeClient } from '@companion/link/client';
import { FakeBridge } from '@companion/link/fake-bridge';
import { isPressable, withBuiltIns } from '@companion/rules/controls';
import fc from 'fast-check';
import { createDeck } from './deck';

const TILES = withBuiltIns([]);
const tile = (id) => TILES.find((each) => each.id === id);
const pass = (ms = 5) => jest.advanceTimersByTimeAsync(ms);

let bridge, client, deck, felt, close;
const signalOf = (id) => deck.store.getState().signals[id];
const notice = () => deck.store.getState().notice;
const pressed = () => bridge.presses.map(({ tileId }) => tileId);

async function tap(id, thenWait) {
  deck.touchDown(tile(id));
  deck.touchUp(id);
  await pass(thenWait);
}

beforeEach(async () => {
  jest.useFakeTimers();
  bridge = new FakeBridge(() => Date.now());
  const { openSocket, randomBytes, now } = bridge;
  client = createBridgeClient({ openSocket, randomBytes, now, deviceName: 'Tablet' });
  client.setTiles(TILES.filter(isPressable));
  client.connect(bridge.paired());
  await pass(50);
  felt = [];
  deck = createDeck({ client, now, feel: (event) => felt.push(event) });
  close = deck.open();
});

afterEach(() => {
  close();
  client.disconnect();
  jest.useRealTimers();
});

test('a tile says “sent” only once the bridge has answered, and then rests', async () => {
  deck.touchDown(tile('lights'));
  expect([signalOf('lights'), notice(), felt]).toEqual(['pressing', null, ['touch']]);
  await pass();
  expect([signalOf('lights'), notice().title]).toEqual(['sent', 'Lights sent']);
  await pass(5000);
  expect([signalOf('lights'), notice()]).toEqual([undefined, null]);
});

test('a refusal is felt and explained, and leaves no hold behind', async () => {
  bridge.refusal = { cause: 'game-not-in-front' };
  deck.touchDown(tile('boost'));
  await pass();
  expect([signalOf('boost'), felt]).toEqual(['refused', ['touch', 'refused']]);
  expect(notice().title).toBe('Boost not sent');
  expect(notice().detail).toMatch('not the window in front');

  bridge.refusal = null;
  deck.activate(tile('boost'));
  await pass();
  expect(signalOf('boost')).toBe('held');
});

test('a tile says so itself when the game runs as administrator', async () => {
  bridge.refusal = { cause: 'elevated' };
  await tap('lights');
  expect(signalOf('lights')).toBe('elevated');
  expect(notice().detail).toMatch('Run the bridge as administrator');
});

test('a double tap is not sent to a bridge that would press it once', async () => {
  const twice = { ...tile('lights'), doubleTap: true };
  client.setTiles([twice]);
  deck.touchDown(twice);
  await pass();
  expect(notice().detail).toMatch('L twice');

  bridge.understands = [];
  bridge.drop();
  await pass(200);
  deck.touchDown(twice);
  await pass();
  expect([signalOf('lights'), pressed()]).toEqual(['outdated', ['lights']]);
  expect(notice().detail).toMatch('update the bridge');
});

test('a tap that the PC cuts short no longer says “sent”', async () => {
  await tap('auto-land');
  bridge.broadcast({ type: 'hold-ended', id: bridge.presses[0].id, cause: 'game-not-in-front' });
  await pass();
  expect(signalOf('auto-land')).toBe('refused');
  expect(notice().detail).toMatch('no longer in front');
});

test('a press with no answer does not claim that it was not sent', async () => {
  bridge.network = 'silent';
  await tap('lights', 1100);
  expect(notice().title).toBe('Lights not confirmed');
});

test('a hold that the PC ends says why', async () => {
  deck.touchDown(tile('space-brake'));
  await pass();
  bridge.endHolds('too-long');
  await pass();
  expect(signalOf('space-brake')).toBe('refused');
  expect(notice().detail).toBe('Released, because it was held for two minutes.');
});

test('a finger lifted before the answer does not leave the tile held', async () => {
  await tap('boost');
  expect([signalOf('boost'), bridge.held]).toEqual(['sent', []]);
});

describe('a guarded tile', () => {
  test('ignores a bounce, fires on a deliberate second touch, and closes again', async () => {
    await tap('eject', 100);
    await tap('eject', 500);
    expect([signalOf('eject'), pressed()]).toEqual(['armed', []]);
    await tap('eject', 500);
    await tap('eject');
    expect([signalOf('eject'), pressed()]).toEqual(['armed', ['eject']]);
  });

  test.each([
    ['time', () => pass(4000)],
    ['another guarded tile', () => tap('jettison')],
    ['a tile with no key', () => tap('doors')],
    ['letting go', () => deck.letGo()],
  ])('is disarmed by %s', async (_, interrupt) => {
    await tap('eject', 500);
    await interrupt();
    expect(signalOf('eject')).toBeUndefined();
    await tap('eject');
    expect(pressed()).toEqual([]);
  });
});

test('after any touches and faults, lifting every finger leaves nothing held or lit', async () => {
  const ids = ['boost', 'space-brake', 'radar-ping', 'lights', 'eject'];
  const steps = [
    ...ids.flatMap((id) => [() => deck.touchDown(tile(id)), () => deck.touchUp(id)]),
    () => deck.activate(tile('boost')),
    () => pass(1),
    () => pass(450),
    () => bridge.endHolds('silence'),
    () => deck.letGo(),
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(steps.length - 1), { size: 'medium' }), async (picks) => {
      for (const pick of picks) await steps[pick]();
      ids.forEach(deck.touchUp);
      await pass(4100);
      expect(bridge.held).toEqual([]);
      expect(ids.map(signalOf).filter(Boolean)).toEqual([]);
    }),
    { seed: 11, numRuns: 20 },
  );
});
