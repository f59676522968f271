import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { recordingDesktop } from '../test/recording-desktop';
import { testTile } from '../testing/node-client';
import { dangerousChords } from './chords';
import { Keyboard } from './keyboard';

const GEAR = testTile('Gear', ['n']);
const LANDING = testTile('Landing', ['n', 'lalt']);
const POWER = testTile('Power', ['u']);
const READY = testTile('Ready', ['ralt', 'r']);
const BRAKE = testTile('Brake', ['x'], 'hold');
const BOOST = testTile('Boost', ['lshift'], 'hold');
const SPRINT = testTile('Sprint', ['lshift', 'x']);
const PING = testTile('Ping', ['tab'], 'hold');
const MODE = { ...testTile('Mode', ['b']), pressMs: 400 };
const SLOW = { ...testTile('Slow', ['k']), pressMs: 1650 };
const VIEW = testTile('View', ['f4', 'np_1']);
const TWICE = { ...testTile('Twice', ['ralt', 'l']), doubleTap: true };
const DASH = { ...testTile('Dash', ['w'], 'hold'), doubleTap: true };
const STAGED = [VIEW, TWICE, DASH];
const LAYOUT = [GEAR, LANDING, POWER, READY, BRAKE, BOOST, SPRINT, PING, MODE, SLOW, ...STAGED];

let desktop, keyboard, bindings;
const pass = (ms) => vi.advanceTimersByTime(ms);

function setUp() {
  desktop = recordingDesktop();
  bindings = [];
  keyboard = new Keyboard({ desktop, now: Date.now, dangerous: () => dangerousChords(bindings) });
}

function press(tile) {
  const made = { tile, layout: LAYOUT, deadline: Date.now() + 750 };
  made.answered = vi.fn((refusal) => (made.answer = refusal ?? 'pressed'));
  made.ended = (cause) => (made.end = cause);
  keyboard.press(made);
  return made;
}

beforeEach(() => {
  vi.useFakeTimers();
  setUp();
});
afterEach(() => vi.useRealTimers());

describe('taps', () => {
  it.each([GEAR, MODE])('answers $label at key-down and times it', (tile) => {
    expect(press(tile).answer).toBe('pressed');
    pass(tile.pressMs - 1);
    expect([...desktop.down]).toEqual(tile.keys);
    pass(1);
    expect([...desktop.down]).toEqual([]);
  });

  it('runs to its end after the finger is gone, but not after the game is', () => {
    const [mode, slow] = [press(MODE), press(SLOW)];
    keyboard.lift(mode);
    pass(399);
    expect([...desktop.down]).toEqual(['b', 'k']);
    pass(1);
    desktop.inFront = false;
    pass(15);
    expect([mode.end, slow.end, desktop.down.size]).toEqual([null, 'game-not-in-front', 0]);
  });

  it('waits out a tap whose modifier would alter it', () => {
    press(LANDING);
    const power = press(POWER);
    expect(power.answer).toBeUndefined();
    pass(200);
    expect(desktop.sent).toEqual(['+lalt', '+n', '-n', '-lalt', '+u', '-u']);
  });

  it('leaves a gap between two taps of one key', () => {
    press(GEAR);
    press(GEAR);
    pass(79);
    expect(desktop.sent).toEqual(['+n', '-n']);
    pass(1);
    expect(desktop.sent).toEqual(['+n', '-n', '+n']);
  });

  it('refuses rather than waits past the deadline', () => {
    press(SLOW);
    expect(press(LANDING).answer).toEqual({ cause: 'busy', label: 'Slow' });
  });
});

describe('a press of several stages', () => {
  /** Each change of the keys that are down over the next second, by its time. */
  function timeline() {
    const changes = {};
    for (let ms = 0, last = ''; ms < 1000; ms++, pass(1)) {
      const down = [...desktop.down].join('+');
      if (down !== last) changes[ms] = last = down;
    }
    return changes;
  }

  it.each([
    [TWICE, { 0: 'ralt+l', 60: 'ralt', 120: 'ralt+l', 180: '' }],
    [VIEW, { 0: 'f4', 300: 'f4+np_1', 360: '' }],
    [DASH, { 0: 'w', 60: '', 120: 'w' }],
  ])('times $label', (tile, expected) => {
    press(tile);
    expect(timeline()).toEqual(expected);
  });

  it('is never left as a single tap by a finger that lifts early', () => {
    const dash = press(DASH);
    keyboard.lift(dash);
    keyboard.lift(dash);
    expect([timeline(), dash.end]).toEqual([{ 0: 'w', 60: '', 120: 'w', 180: '' }, null]);
  });

  it('keeps other keys out from under a held one', () => {
    press(VIEW);
    press(GEAR);
    expect(timeline()).toMatchObject({ 360: '', 380: 'n' });
  });

  it.each([
    ['game-not-in-front', () => (desktop.inFront = false)],
    ['dangerous', () => (desktop.byHand = ['y'])],
  ])('stops before its next key, as %s', (cause, change) => {
    const twice = press(TWICE);
    pass(119);
    change();
    pass(1000);
    expect([twice.end, desktop.sent]).toEqual([cause, ['+ralt', '+l', '-l', '-ralt']]);
  });
});

describe('holds', () => {
  it('overlap with plain keys, and refuse modifiers', () => {
    press(BRAKE);
    expect(press(GEAR).answer).toBe('pressed');
    expect(press(READY).answer).toEqual({ cause: 'busy', label: 'Brake' });
  });

  it('let boost overlap, except into the keys of another tile or the emergency exit', () => {
    press(BOOST);
    expect(press(GEAR).answer).toBe('pressed');
    expect(press(BRAKE).answer).toEqual({ cause: 'busy', label: 'Boost' });
    expect(press(POWER).answer).toMatchObject({ cause: 'dangerous', effect: 'leave the seat' });
  });

  it('never start once the finger has lifted', () => {
    press(LANDING);
    keyboard.release(press(BRAKE));
    pass(1000);
    expect(desktop.sent).not.toContain('+x');
  });

  it('end after two minutes', () => {
    const brake = press(BRAKE);
    pass(120_000);
    expect([brake.end, desktop.sent]).toEqual(['too-long', ['+x', '-x']]);
  });

  it('are let go again and again until the system takes the key-up', () => {
    const brake = press(BRAKE);
    desktop.locked = true;
    keyboard.release(brake);
    pass(5000);
    expect(press(GEAR).answer).toEqual({ cause: 'not-sent' });
    desktop.locked = false;
    pass(100);
    expect([desktop.sent, vi.getTimerCount()]).toEqual([['+x', '-x'], 0]);
  });
});

describe("keys under the player's hands", () => {
  it.each([
    ['y', READY, 'eject'],
    ['j', LANDING, 'jettison cargo'],
    ['lalt', PING, 'switch to another window'],
    ['f4', LANDING, 'close the game'],
  ])('with %s held, refuses a tile that completes a dangerous chord', (key, tile, effect) => {
    desktop.byHand = [key];
    expect(press(tile).answer).toEqual({ cause: 'dangerous', held: [key], effect });
    expect(desktop.sent).toEqual([]);
  });

  it("goes by the player's own binding too", () => {
    bindings = [{ action: 'seat_general/v_eject', keys: ['rctrl', 'n'] }];
    desktop.byHand = ['rctrl'];
    expect(press(GEAR).answer).toMatchObject({ effect: 'eject' });
  });

  it('allows flying keys, and a dangerous tile that is pressed on purpose', () => {
    desktop.byHand = ['w', 'lshift'];
    expect(press(testTile('Eject', ['ralt', 'y'])).answer).toBe('pressed');
  });

  it('ends a hold that a later key makes dangerous', () => {
    const ping = press(PING);
    desktop.byHand = ['lalt'];
    pass(15);
    expect(ping.end).toBe('dangerous');
  });
});

it('in any order of events, mixes no chords, answers each press once and leaves no key down', () => {
  const step = fc.record({
    tile: fc.constantFrom(...LAYOUT),
    wait: fc.nat(120),
    lift: fc.nat(30),
    inFront: fc.nat(9).map(Boolean),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      setUp();
      const presses = [];
      for (const { tile, wait, lift, inFront } of steps) {
        desktop.inFront = inFront;
        presses.push(press(tile));
        if (presses[lift]) keyboard[wait % 2 ? 'lift' : 'release'](presses[lift]);
        pass(wait);
        const down = presses.filter((p) => p.answer === 'pressed' && p.end === undefined);
        const keys = down.flatMap((p) => p.tile.keys);
        const mayBeUp = down.flatMap((p) => (STAGED.includes(p.tile) ? p.tile.keys.at(-1) : []));
        expect([...new Set([...desktop.down, ...mayBeUp])].sort()).toEqual(keys.sort());
        if (down.some((p) => p.tile.keys.length > 1)) {
          expect(down).toHaveLength(1);
        }
      }
      keyboard.releaseAll();
      pass(100);
      expect([desktop.down.size, vi.getTimerCount()]).toEqual([0, 0]);
      for (const { answered } of presses) expect(answered).toHaveBeenCalledOnce();
    }),
    { seed: 4, numRuns: 150 },
  );
});
