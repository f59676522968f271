import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inGroups, lastPlaceIn, reordered } from '.';
import { STANDARD, ownTile } from './test/tiles';

const applied = (tiles, changed) =>
  tiles.map((tile) => changed.find(({ id }) => id === tile.id) ?? tile);
const ids = (tiles) => tiles.map(({ id }) => id);

test('moving a tile changes only the tiles that it passes', () => {
  expect(reordered(STANDARD, 'engines', 0)).toMatchObject([
    { id: 'engines', order: 0 },
    { id: 'flight-ready', order: 1 },
    { id: 'all-power', order: 2 },
  ]);
});

test('a move past either end, or of an unknown tile, changes nothing', () => {
  expect(reordered(STANDARD, 'flight-ready', -1)).toEqual([]);
  expect(reordered(STANDARD, 'reset-power', 6)).toEqual([]);
  expect(reordered(STANDARD, 'gone', 0)).toEqual([]);
});

test('a tile lands where it was dropped, whatever gaps and ties the orders had', () => {
  const orders = fc.array(fc.nat(12), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (list, pick, drop) => {
      const tiles = list.map((order, at) => ownTile(at, { order }));
      const before = ids(inGroups(tiles)[0].tiles);
      const [id, to] = [before[pick % list.length], drop % list.length];
      const after = ids(inGroups(applied(tiles, reordered(tiles, id, to)))[0].tiles);
      expect(after[to]).toBe(id);
      expect(after.filter((each) => each !== id)).toEqual(before.filter((each) => each !== id));
    }),
    { seed: 4 },
  );
});

test('a new tile goes after the last of its group', () => {
  expect(lastPlaceIn(STANDARD, 'custom')).toBe(0);
  expect(lastPlaceIn([...STANDARD, ownTile(9, { group: 'power' })], 'power')).toBe(10);
});
