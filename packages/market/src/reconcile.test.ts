import { expect, test } from 'vitest';
import { DOUBT_MS, reconcile } from './reconcile';
import { sampleShop } from './sample/shop';

const reply = (rows) => ({ list: { commodities: [], quotes: Array(rows).fill({}) }, skipped: 0 });

/** The rows kept after replies of [rows, time], over 2,597 stored ones. */
const rowsAfter = (...replies) =>
  [[2597, 0], ...replies].reduce(
    (kept, [rows, at]) => reconcile('prices', kept, reply(rows), at),
    undefined,
  ).list.quotes.length;

test.each([
  ['half of the rows are taken', [[1299, 1]], 1299],
  ['3 rows are not', [[3, 1]], 2597],
  [
    'nor again within half an hour',
    [
      [3, 1],
      [3, DOUBT_MS],
    ],
    2597,
  ],
  [
    'but they are after it, however often asked',
    [
      [3, 1],
      [3, DOUBT_MS],
      [4, DOUBT_MS + 1],
    ],
    4,
  ],
  [
    'unless the later reply disagrees',
    [
      [3, 1],
      [900, DOUBT_MS + 1],
    ],
    2597,
  ],
  [
    'or a full one came between',
    [
      [3, 1],
      [2500, 2],
      [3, DOUBT_MS + 1],
    ],
    2500,
  ],
  [
    'a clock set back starts the wait again',
    [
      [3, 1e12],
      [3, 1],
      [3, DOUBT_MS + 1],
    ],
    3,
  ],
])('%s', (_, replies, rows) => {
  expect(rowsAfter(...replies)).toBe(rows);
});

test('a list that stays keeps its own age', () => {
  const kept = reconcile('prices', undefined, reply(100), 5);
  expect(reconcile('prices', kept, reply(3), 9)).toMatchObject({
    fetchedAt: 5,
    doubts: { all: { rows: 3 } },
  });
});

test.each([
  ['stock', (items) => items],
  ['items', (items) => items.filter(({ category }) => category !== 'Gun')],
])('a shop category that comes back with no %s stays, and the rest is refreshed', (_, change) => {
  const [before, after] = [sampleShop(1e9), sampleShop(2e9)];
  const guns = before.items.filter(({ category }) => category === 'Gun').map(({ id }) => id);
  const isGun = ({ itemId }) => guns.includes(itemId);
  const others = after.stock.filter((row) => !isGun(row));
  const fetched = { list: { items: change(after.items), stock: others }, skipped: 0 };
  const { list } = reconcile('shopStock', { list: before, skipped: 0 }, fetched, 2e9);
  expect(new Set(list.stock)).toEqual(new Set([...others, ...before.stock.filter(isGun)]));
  expect(new Set(list.items)).toEqual(new Set(before.items));
});
