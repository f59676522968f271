import { expect, test } from 'vitest';
import { searchOver } from './search';

const search = searchOver(
  [
    { name: 'Mercury Star Runner', also: 'Crusader Industries' },
    { name: 'C2 Hercules Starlifter', also: 'Crusader Industries' },
    { name: 'Hull C', also: 'MISC' },
    { name: 'ARC-L1', also: 'ArcCorp Stanton' },
    { name: 'Grey’s Market' },
    { name: 'Starfarer', also: 'MISC' },
    { name: "San'tok.yāi", also: 'Aopoa' },
  ],
  (row) => row,
);

test.each([
  ['c2', ['C2 Hercules Starlifter']],
  ['  HERC  crusader ', ['C2 Hercules Starlifter']],
  ['star', ['Starfarer', 'Mercury Star Runner', 'C2 Hercules Starlifter']],
  ['arcl1', ['ARC-L1']],
  ["grey's", ['Grey’s Market']],
  ['santokyai', ["San'tok.yāi"]],
  ['hercueles', ['C2 Hercules Starlifter']],
  ['mecrury', ['Mercury Star Runner']],
  ['hulls', ['Hull C']],
  ['runners crusader', ['Mercury Star Runner']],
  ['mercuries', ['Mercury Star Runner']],
  ['zzzz', []],
])('%j finds %j', (query, names) => {
  expect(search(query).map(({ name }) => name)).toEqual(names);
});

test('a query with no words keeps every row', () => {
  expect(search(' .* ')).toHaveLength(7);
});
