import { expect, test } from 'vitest';
import { dangerOf, guardStep, withBuiltIns, withGuards } from '.';
import { STANDARD, binding, ownTile, standard } from './test/tiles';

const guardedIds = (tiles, bindings = []) =>
  withGuards(tiles, bindings).flatMap((tile) => (tile.guarded ? tile.id : []));

test.each([
  [null, 5000, 'arm'],
  [{ tileId: 'eject', at: 5000 }, 5399, 'wait'],
  [{ tileId: 'eject', at: 5000 }, 5400, 'fire'],
  [{ tileId: 'eject', at: 5000 }, 8999, 'fire'],
  [{ tileId: 'eject', at: 5000 }, 9000, 'arm'],
  [{ tileId: 'jettison', at: 5000 }, 6000, 'arm'],
])('armed %j, a touch on Eject at %i does: %s', (armed, now, step) => {
  expect(guardStep(armed, 'eject', now)).toBe(step);
});

test('no ordinary built-in tile presses dangerous keys', () => {
  expect(guardedIds(STANDARD)).toEqual(['jettison', 'eject', 'self-destruct']);
});

test('a tile of one’s own with dangerous keys is guarded, with extra modifiers too', () => {
  const own = [['y', 'ralt'], ['lshift', 'u'], ['lctrl', 'backspace'], ['y']].map((keys, at) =>
    ownTile(at, { keys }),
  );
  expect(guardedIds([...STANDARD, ...own]).slice(3)).toEqual(['own-0', 'own-1', 'own-2']);
});

test('a key that the player has moved Eject to is guarded before the tiles are updated', () => {
  expect(guardedIds(STANDARD, [binding('seat_general/v_eject', ['l'])])).toContain('lights');
});

test('the Eject tile’s own keys count as dangerous, even with its guard switched off', () => {
  const tiles = withBuiltIns([{ ...standard('eject'), keys: ['f9'], guarded: false }]);
  expect(dangerOf(tiles, [])(['f9'])).toBe('eject');
  expect(guardedIds(tiles)).toContain('eject');
});

test('an action with no key makes nothing dangerous', () => {
  const tiles = withBuiltIns([{ ...standard('eject'), keys: [] }]);
  expect(dangerOf(tiles, [binding('seat_general/v_eject', [])])(['ralt', 'y'])).toBeNull();
});
