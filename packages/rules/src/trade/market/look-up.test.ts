import { expect, test } from 'vitest';
import { bid, marketOf, NOW, offer } from '../test/markets';
import { lookUpCommodity, lookUpTerminal } from './look-up';

const market = marketOf([
  offer('C', 'tea', 5),
  offer('C', 'ore', 12, 40),
  offer('D', 'ore', 10, 0),
  bid('E', 'ore', 30),
  bid('B', 'ore', 30, 7),
  bid('C', 'gold', 99),
]);

test('a commodity lists its sellers and buyers, best price first and then nearest', () => {
  expect(lookUpCommodity(market, 'ore', 'A')).toMatchObject({
    sellers: [
      { price: 10, scu: 0, trip: { jumps: 1 } },
      { price: 12, scu: 40, observedAt: NOW, trip: { gm: 30 } },
    ],
    buyers: [
      { scu: 7, trip: { gm: 0 } },
      { scu: null, trip: { gm: 90 } },
    ],
  });
});

test('a terminal lists its goods by name, with its distance where there is a start', () => {
  expect(lookUpTerminal(market, 'C', 'A')).toMatchObject({
    sells: [{ price: 12 }, { price: 5 }],
    buys: [{ price: 99 }],
    trip: { gm: 30 },
  });
  expect(lookUpTerminal(market, 'nowhere', null)).toEqual({ sells: [], buys: [], trip: null });
});
