import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUILT_INS, WATCHED_ACTIONS, bindingChanges, changeKey, pressText, withBuiltIns } from '.';
import { STANDARD, binding, ownTile, standard } from './test/tiles';

const GEAR = 'spaceship_movement/v_toggle_landing_system';

test('a player on the default keys is offered nothing', () => {
  expect(bindingChanges([...STANDARD, ownTile(0)], [])).toEqual([]);
  expect(bindingChanges(STANDARD, [binding('seat_general/v_eject', ['y', 'ralt'])])).toEqual([]);
});

test('a rebound action changes its keys and nothing else of the tile', () => {
  const mine = { ...standard('landing-gear'), label: 'Legs', hidden: true, order: 4 };
  expect(bindingChanges(withBuiltIns([mine]), [binding(GEAR, ['lctrl', 'g'])])).toEqual([
    { before: mine, after: { ...mine, keys: ['lctrl', 'g'] }, problem: null },
  ]);
});

test.each(['unbound', 'unsendable'])(
  'an %s action does not fall back to its default',
  (problem) => {
    expect(bindingChanges(STANDARD, [binding(GEAR, [], { problem })])).toMatchObject([
      { after: { keys: [] }, problem },
    ]);
  },
);

test('binding an action that has no default brings its tile to life, with the press it needs', () => {
  const quantum = binding('spaceship_quantum/v_toggle_qdrive_engagement', ['np_0']);
  expect(bindingChanges(STANDARD, [quantum])[0].after).toMatchObject({
    keys: ['np_0'],
    pressMs: 400,
  });
});

test('a changed way of pressing is a change, and a different one to decline', () => {
  const held = binding(GEAR, ['n'], { activation: { mode: 'hold', pressMs: 60 } });
  const long = binding(GEAR, ['n'], { activation: { mode: 'tap', pressMs: 1650 } });
  const [[first], [second]] = [held, long].map((each) => bindingChanges(STANDARD, [each]));
  expect([first.after.mode, second.after.pressMs]).toEqual(['hold', 1650]);
  expect(changeKey(first)).not.toBe(changeKey(second));
});

test('a double tap and a held key are taken over, and keep the way of pressing that the action needs', () => {
  const changes = bindingChanges(STANDARD, [
    binding(GEAR, ['n'], { doubleTap: true }),
    binding('spaceship_movement/v_afterburner', ['w'], { doubleTap: true }),
    binding('lights_controller/v_lights', ['f4', 'l']),
  ]);
  expect(changes.map(({ after }) => pressText(after))).toEqual([
    'Hold W twice',
    'N twice',
    'F4 + L',
  ]);
  expect(changes.slice(1).map(changeKey)).toEqual([
    'landing-gear n tap 60 twice',
    'lights f4+l tap 60',
  ]);
});

test('the same action name in another map is another action', () => {
  expect(bindingChanges(STANDARD, [binding('vehicle_general/v_flightready', ['z'])])).toEqual([]);
});

test('the emergency exit is watched although it has no tile', () => {
  expect(WATCHED_ACTIONS).toContain('seat_general/v_emergency_exit');
});

test('applied changes leave nothing to offer, and undoing the rebinds restores the defaults', () => {
  const rebinds = fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(...BUILT_INS), fc.constantFrom([], ['z'], ['rctrl', 'f9']))
      .map(([{ action }, keys]) => binding(action, keys)),
    { selector: ({ action }) => action },
  );
  fc.assert(
    fc.property(rebinds, (bindings) => {
      const tiles = withBuiltIns(bindingChanges(STANDARD, bindings).map(({ after }) => after));
      expect(bindingChanges(tiles, bindings)).toEqual([]);
      const restored = withBuiltIns(bindingChanges(tiles, []).map(({ after }) => after));
      for (const tile of restored) expect(tile).toEqual(standard(tile.id));
    }),
    { seed: 8, numRuns: 50 },
  );
});
