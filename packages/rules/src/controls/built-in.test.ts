import { DANGEROUS_ACTIONS, actionIdSchema } from '@companion/shared/controls';
import { expect, test } from 'vitest';
import { BUILT_INS, inGroups, isPressable, pressText, tileSchema, withBuiltIns } from '.';
import { STANDARD, ownTile, standard } from './test/tiles';

test('every built-in tile is valid, with its own id, label, icon and action', () => {
  for (const { action, tile } of BUILT_INS) {
    expect(tileSchema.parse(tile)).toEqual(tile);
    actionIdSchema.parse(action);
  }
  for (const field of ['id', 'label', 'icon']) {
    expect(new Set(STANDARD.map((tile) => tile[field])).size).toBe(36);
  }
  expect(new Set(BUILT_INS.map(({ action }) => action)).size).toBe(36);
});

test('there are six groups of six', () => {
  expect(inGroups(STANDARD).map(({ group, tiles }) => `${group} ${tiles.length}`)).toEqual([
    'power 6',
    'flight 6',
    'landing 6',
    'targeting 6',
    'defence 6',
    'systems 6',
  ]);
});

test('exactly the dangerous actions are guarded, with the keys that the bridge watches for', () => {
  const guarded = BUILT_INS.filter(({ tile }) => tile.guarded);
  expect(guarded.map(({ tile }) => tile.id)).toEqual(['jettison', 'eject', 'self-destruct']);
  for (const { action, tile } of guarded) {
    expect(DANGEROUS_ACTIONS.find((each) => each.action === action).keys).toEqual(tile.keys);
  }
});

test('press lengths fall on the right side of the game’s thresholds', () => {
  expect(standard('landing-gear').keys).toEqual(standard('auto-land').keys);
  expect(standard('landing-gear').pressMs).toBeLessThan(150);
  expect(standard('auto-land').pressMs).toBeGreaterThanOrEqual(250 + 150);
  expect(standard('master-mode').pressMs).toBeGreaterThanOrEqual(250 + 150);
  expect(standard('self-destruct').pressMs).toBeGreaterThanOrEqual(500 + 150);
});

test('actions with no keyboard default cannot be pressed', () => {
  const idle = STANDARD.filter((tile) => !isPressable(tile));
  expect(idle.map(({ id }) => id)).toEqual(['quantum', 'doors']);
});

test('a stored tile replaces its built-in, and others are added', () => {
  const tiles = withBuiltIns([{ ...standard('lights'), hidden: true }, ownTile(0)]);
  expect(tiles).toHaveLength(37);
  expect(tiles.filter(({ id }) => id === 'lights')).toMatchObject([{ hidden: true }]);
});

test.each([
  ['flight-ready', 'Right Alt + R'],
  ['auto-land', 'N, 0.4 s'],
  ['boost', 'Hold Left Shift'],
  ['doors', 'Bind this in the game first'],
])('%s reads “%s”', (id, text) => {
  expect(pressText(standard(id))).toBe(text);
});
