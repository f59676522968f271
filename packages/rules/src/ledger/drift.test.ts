import { describe, expect, it } from 'vitest';
import { actionOf, driftOf, expectedProfit, nextAction } from '.';
import { Desk, quote } from './test/desk';

const desk = () => new Desk().start([{ scu: 96 }]);
const leg = () => desk().leg();

const market = (offer = {}, bid = {}) => [
  quote('A', { buy: 100, stockScu: 500, observedAt: 2000, ...offer }),
  quote('B', { sell: 150, observedAt: 2000, ...bid }),
];
const bought = desk().confirm().leg();

describe('newer prices', () => {
  it.each([
    ['buyPrice', market({ buy: 110 }), 3840],
    ['stock', market({ stockScu: 48 }), 2400],
    ['sellPrice', market({}, { sell: 90 }), -960],
    ['demand', market({}, { demandScu: 0 }), 0],
    ['notSold', market().slice(1), 0],
    ['notBought', market().slice(0, 1), 0],
  ])('warn of %s', (cause, quotes, now) => {
    expect(driftOf(leg(), quotes)).toMatchObject({ was: 4800, now, causes: [cause] });
  });

  it.each([
    ['a small move', leg(), market({}, { sell: 147 })],
    ['a rise that the buyer makes up for', leg(), market({ buy: 120 }, { sell: 175 })],
    ['the report that the plan was made from', leg(), market({ stockScu: 5, observedAt: 1000 })],
    ['the seller, once the cargo is aboard', bought, market({ buy: 140, stockScu: 0 })],
    ['a leg that is sold', desk().set('sold').leg(), market({}, { sell: 90 })],
    ['a market that is not loaded', leg(), []],
  ])('say nothing of %s', (_, given, quotes) => {
    expect(driftOf(given, quotes)).toBeNull();
  });

  it('replace the planned price of the next action', () => {
    const quotes = market({ buy: 110, observedAt: 1000 }, { sell: 90 });
    const [buy, sell] = ['buy', 'sell'].map((kind) => actionOf(leg(), kind, () => quotes));
    expect(buy).toMatchObject({ price: 100, observedAt: 1000 });
    expect(sell).toMatchObject({ price: 90, observedAt: 2000 });
  });

  it('give a sale one price, wherever it shows', () => {
    const quotesOf = () => market({}, { sell: 90 });
    expect(nextAction(desk().confirm().run(), quotesOf).price).toBe(90);
    expect([expectedProfit(bought, quotesOf), driftOf(bought, quotesOf()).now]).toEqual([
      -960, -960,
    ]);
  });

  it('warn when cargo bought at a loss can no longer be sold', () => {
    const dear = desk()
      .type('buy', 96, 96 * 160, { leg: 'leg' })
      .leg();
    expect(driftOf(dear, market({}, { demandScu: 0 }))?.causes).toEqual(['demand']);
  });
});
