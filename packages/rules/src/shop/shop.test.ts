import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalogueOf, catalogueSearch, rarityOf } from '.';

const part = (id, size = 1) => ({ id, kind: 'component', name: id, category: 'Cooler', size });
const offer = (itemId, terminalId, price) => ({ itemId, itemKind: 'component', terminalId, price });

const catalogue = catalogueOf({
  items: [part('Bracer'), part('Glacier', 2), part('Polar'), { ...part('Nomad'), kind: 'ship' }],
  stock: [
    offer('Bracer', 'a', 300),
    offer('Bracer', 'b', 100),
    offer('Bracer', 'c', 200),
    offer('Glacier', 'd', 900),
  ],
});

test('rarity counts the terminals that sell the kind, and is unknown where there are none', () => {
  expect(catalogue.map(({ rarity }) => rarity.index)).toEqual([25, 75, 100, null]);
  expect(catalogue[0].offers.map(({ terminalId }) => terminalId)).toEqual(['b', 'c', 'a']);
});

test('a search takes the category and the size', () => {
  expect(catalogueSearch(catalogue)('S2 cooler')).toEqual([catalogue[1]]);
});

test.each([
  ['guns', ['Gunship', 'Slayer', 'Badger']],
  ['s1', ['Badger', 'Klein-S1']],
  ['size 1 guns', ['Badger']],
  ['Size10', ['Slayer']],
  ['s1 s12 gun', ['Badger']],
  ['klein-s1', ['Klein-S1']],
  ['coolers s12', ['Mark 1']],
])('%j finds %j', (query, names) => {
  const items = [
    { ...part('Slayer', 10), category: 'Gun' },
    { ...part('Badger', 1), category: 'Gun' },
    { ...part('Gunship', null), category: 'Ship' },
    part('Klein-S1', null),
    part('Mark 1', 12),
  ];
  const found = catalogueSearch(catalogueOf({ items, stock: [] }))(query);
  expect(found.map(({ item }) => item.name)).toEqual(names);
});

test('rarity follows the formula, and is 100 only when nothing is stocked', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.nat(), (known, pick) => {
      const stocking = pick % (known + 1);
      const { index } = rarityOf(stocking, known);
      expect(Math.abs(index - 100 * (1 - stocking / known))).toBeLessThan(1);
      expect(index === 100).toBe(stocking === 0);
      expect(rarityOf(Math.min(known, stocking + 1), known).index).toBeLessThanOrEqual(index);
    }),
    { seed: 7, numRuns: 500 },
  );
  expect(rarityOf(1, 460).index).toBe(99);
});
