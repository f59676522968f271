import { NO_TOTALS } from '@companion/shared/journal';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createBridgeClient } from './client';
import { FakeBridge } from './fake-bridge';
import { FakeSocket } from './fake-socket';

const ADDRESS = { host: '127.0.0.1', port: 47821 };
const GEAR = { id: 'gear', label: 'Gear', keys: ['n'], mode: 'tap', pressMs: 60 };
const BRAKE = { id: 'brake', label: 'Brake', keys: ['x'], mode: 'hold', pressMs: 60 };
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

let bridge, client;

const clientOn = (openSocket, options) =>
  createBridgeClient({
    ...options,
    openSocket,
    randomBytes: bridge.randomBytes,
    now: bridge.now,
    deviceName: 'Tablet',
  });

beforeEach(() => {
  vi.useFakeTimers();
  bridge = new FakeBridge();
  client = clientOn(bridge.openSocket);
  client.setTiles([GEAR, BRAKE, { ...GEAR, id: 'doors', keys: [] }]);
});
afterEach(() => vi.useRealTimers());

/** A client whose other end answers each greeting with `answer(greeting)`. */
const clientOfStranger = (answer) =>
  clientOn(
    () =>
      new FakeSocket(
        () => 'up',
        (socket) => ({
          receive: (frame) => socket.send(JSON.stringify(answer(JSON.parse(frame)))),
          closed() {},
        }),
      ),
  );

describe('pairing', () => {
  const failureWith = async (code) => (await client.pair(ADDRESS, code)).failure;

  it('trades the code for a secret that connects, and closes behind it', async () => {
    const { pairing } = await client.pair(ADDRESS, bridge.code);
    client.connect(pairing);
    expect(client.getState().status).toBe('connecting');
    await pass(0);
    expect(client.getState()).toMatchObject({ status: 'connected', pcName: 'Test PC' });
    expect(await failureWith(bridge.code)).toEqual({ cause: 'pairing-closed' });
  });

  it('locks for 60 s after three wrong codes, even against the right one', async () => {
    expect(await failureWith('000001')).toEqual({ cause: 'wrong-code', triesLeft: 2 });
    expect(await failureWith('000002')).toEqual({ cause: 'wrong-code', triesLeft: 1 });
    expect(await failureWith('000003')).toEqual({ cause: 'locked', secondsLeft: 60 });
    await pass(45_000);
    bridge.openPairing();
    expect(await failureWith(bridge.code)).toEqual({ cause: 'locked', secondsLeft: 15 });
    await pass(15_000);
    expect((await client.pair(ADDRESS, bridge.code)).ok).toBe(true);
  });

  it('closes by itself after ten minutes', async () => {
    await pass(600_000);
    expect(await failureWith(bridge.code)).toEqual({ cause: 'pairing-closed' });
  });

  it('tells a stopped bridge from a firewall', async () => {
    bridge.network = 'refusing';
    expect(await failureWith(bridge.code)).toEqual({ cause: 'unreachable' });
    bridge.network = 'silent';
    const failure = failureWith(bridge.code);
    await pass(6000);
    expect(await failure).toEqual({ cause: 'timeout' });
  });

  describe('while iOS asks about the local network', () => {
    beforeEach(() => {
      client = clientOn(bridge.openSocket, { asksForLocalNetwork: true });
    });

    it.each(['refusing', 'silent'])('rides out a network that is %s', async (network) => {
      bridge.network = network;
      const result = client.pair(ADDRESS, bridge.code);
      await pass(12_000);
      bridge.network = 'up';
      await pass(7000);
      expect((await result).ok).toBe(true);
    });

    it('gives up after 20 s, and never guesses twice', async () => {
      expect(await failureWith('000001')).toEqual({ cause: 'wrong-code', triesLeft: 2 });
      bridge.network = 'refusing';
      const failure = failureWith(bridge.code);
      await pass(20_000);
      expect(await failure).toEqual({ cause: 'unreachable' });
    });
  });

  it('opens no socket to an address outside the local network', async () => {
    const outside = { host: '203.0.113.9', port: 47821 };
    expect((await client.pair(outside, bridge.code)).failure).toEqual({ cause: 'not-local' });
    client.connect({ ...bridge.paired(), ...outside });
    await pass(60_000);
    expect(client.getState().failure).toEqual({ cause: 'not-local' });
    expect(bridge.urls).toEqual([]);
  });

  it('does not pair with something that only mirrors its messages', async () => {
    const mirror = clientOfStranger((sent) => ({
      ...sent,
      type: sent.type === 'pair' ? 'share' : 'paired',
    }));
    expect((await mirror.pair(ADDRESS, '123456')).failure).toEqual({ cause: 'not-the-bridge' });
  });

  it('passes on the version of a bridge that it cannot speak to', async () => {
    const rejection = { cause: 'version', bridgeVersion: 2 };
    const newer = clientOfStranger(() => ({ type: 'reject', rejection }));
    expect((await newer.pair(ADDRESS, '123456')).failure).toEqual(rejection);
  });
});

describe('a connection', () => {
  let ended;

  beforeEach(async () => {
    ended = [];
    client.onHoldEnded((...end) => ended.push(end));
    client.connect(bridge.paired());
    await pass(0);
  });

  it('sends only tiles that have keys, and presses them', async () => {
    expect(bridge.tiles).toEqual([GEAR, BRAKE]);
    expect((await client.press('gear')).ok).toBe(true);
    expect((await client.press('doors')).refusal).toEqual({ cause: 'unknown-tile' });
    expect(bridge.presses).toMatchObject([{ tileId: 'gear', keys: ['n'], mode: 'tap' }]);
  });

  it('passes on a refusal', async () => {
    bridge.refusal = { cause: 'game-not-in-front' };
    expect(await client.press('gear')).toEqual({ ok: false, refusal: bridge.refusal });
  });

  it('skips what only a newer bridge knows, and goes on', async () => {
    const line = { session: 'abcdef012345', offset: 0, ts: 1, text: 'Something' };
    const events = ['weather', 'zone'].map((kind) => ({ ...line, kind, colour: 'red' }));
    const status = { state: 'following', channel: null };
    const listener = vi.fn();
    client.followJournal(listener);
    bridge.broadcast({ type: 'ship-state', gear: 'down' });
    bridge.emitJournal({ events, more: false, cursor: null, status, totals: NO_TOTALS, sentAt: 1 });
    bridge.refusal = { cause: 'in-a-menu' };
    expect((await client.press('gear')).refusal).toEqual({ cause: 'other' });
    expect(listener.mock.calls[0][0].events).toEqual([{ ...line, kind: 'zone' }]);
    expect([client.getState().status, bridge.urls.length]).toEqual(['connected', 1]);
  });

  it('follows the finger, even when it lifts before the answer', async () => {
    await client.press('brake');
    expect(bridge.held).toHaveLength(1);
    client.releaseAll();
    void client.press('brake');
    client.release('brake');
    await pass(0);
    expect([bridge.presses.length, bridge.held, ended]).toEqual([2, [], []]);
  });

  it('tells of a hold that the PC or a drop ended', async () => {
    await client.press('brake');
    bridge.endHolds('game-not-in-front');
    await client.press('gear');
    await client.press('brake');
    bridge.drop();
    await pass(0);
    expect(ended).toEqual([
      ['brake', 'game-not-in-front'],
      ['brake', 'offline'],
    ]);
  });

  it('queues nothing while offline, and is back within a second of the bridge', async () => {
    bridge.network = 'refusing';
    bridge.drop();
    await pass(30_000);
    expect((await client.press('gear')).refusal).toEqual({ cause: 'offline' });
    bridge.network = 'up';
    await pass(1000);
    expect(client.getState().status).toBe('connected');
    expect(bridge.presses).toEqual([]);
  });

  it('gives up on a press after 1 s and on a silent bridge soon after', async () => {
    bridge.network = 'silent';
    const press = client.press('gear');
    await pass(1000);
    expect((await press).refusal).toEqual({ cause: 'no-answer' });
    await pass(2000);
    expect(client.getState()).toEqual({ status: 'offline', failure: { cause: 'lost' } });
  });

  it('tells listeners only of changes', async () => {
    const listener = vi.fn();
    client.subscribe(listener);
    await pass(5000);
    expect(listener).not.toHaveBeenCalled();
    bridge.gameInFront = false;
    await pass(1000);
    expect(listener).toHaveBeenCalledOnce();
    expect(client.getState().gameInFront).toBe(false);
  });

  it('moves to a new address with the same secret', async () => {
    client.connect({ ...bridge.paired(), host: '127.0.0.2' });
    await pass(0);
    expect(bridge.urls).toEqual(['ws://127.0.0.1:47821', 'ws://127.0.0.2:47821']);
    expect(client.getState().status).toBe('connected');
  });

  it('resumes the journal from the last update after a drop', async () => {
    const cursor = { session: 'abcdef012345', through: 90, undecided: [] };
    const status = { state: 'following', channel: 'LIVE' };
    const update = { events: [], more: false, cursor, status, totals: NO_TOTALS, sentAt: 1 };
    const listener = vi.fn();
    client.followJournal(listener);
    bridge.emitJournal(update);
    await pass(0);
    bridge.drop();
    await pass(100);
    expect(listener.mock.calls).toEqual([[update]]);
    const asked = bridge.received.filter(({ type }) => type === 'follow-journal');
    expect(asked.map((message) => message.cursor)).toEqual([null, cursor]);
  });

  it('is forgotten after unpairing, and leaves no timer behind', async () => {
    const pairing = bridge.paired();
    client.unpair();
    await pass(0);
    expect([client.getState(), vi.getTimerCount()]).toEqual([{ status: 'idle' }, 0]);
    client.connect(pairing);
    await pass(0);
    expect(client.getState().failure).toEqual({ cause: 'forgotten' });
  });
});
