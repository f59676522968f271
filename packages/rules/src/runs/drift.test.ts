import { describe, expect, it } from 'vitest';
import { driftOf, latestPrice } from './drift';
import { withPurchase, withStatus } from './leg';
import { leg, quote } from './test/records';

const market = (offer = {}, bid = {}) => [
  quote('A', { buy: 100, stockScu: 500, observedAt: 2000, ...offer }),
  quote('B', { sell: 150, observedAt: 2000, ...bid }),
];
const bought = withPurchase(leg(), { scu: 96, price: 100 }, 1500);

describe('newer prices', () => {
  it.each([
    ['buyPrice', market({ buy: 110 }), 3840],
    ['stock', market({ stockScu: 48 }), 2400],
    ['sellPrice', market({}, { sell: 90 }), -960],
    ['demand', market({}, { demandScu: 0 }), 0],
    ['notSold', market().slice(1), 0],
    ['notBought', market().slice(0, 1), 0],
  ])('warn of %s', (cause, quotes, now) => {
    expect(driftOf(leg(), quotes)).toEqual({ was: 4800, now, causes: [cause] });
  });

  it.each([
    ['a small move', leg(), market({}, { sell: 147 })],
    ['a rise that the buyer makes up for', leg(), market({ buy: 120 }, { sell: 175 })],
    ['the report that the plan was made from', leg(), market({ stockScu: 5, observedAt: 1000 })],
    ['the seller, once the cargo is aboard', bought, market({ buy: 140, stockScu: 0 })],
    ['a leg that is sold', withStatus(leg(), 'sold', 1500), market({}, { sell: 90 })],
    ['a market that is not loaded', leg(), []],
  ])('say nothing of %s', (_, given, quotes) => {
    expect(driftOf(given, quotes)).toBeNull();
  });

  it('replace the planned price of the next action', () => {
    const quotes = market({ buy: 110, observedAt: 1000 }, { sell: 90 });
    const [buy, sell] = ['buy', 'sell'].map((kind) => latestPrice({ kind, leg: leg() }, quotes));
    expect(buy).toEqual({ price: 100, observedAt: 1000 });
    expect(sell).toEqual({ price: 90, observedAt: 2000 });
  });

  it('warn when cargo bought at a loss can no longer be sold', () => {
    const dear = withPurchase(leg(), { scu: 96, price: 160 }, 1500);
    expect(driftOf(dear, market({}, { demandScu: 0 }))?.causes).toEqual(['demand']);
  });
});
