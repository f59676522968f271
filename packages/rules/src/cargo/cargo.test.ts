import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { quote, SEEDED } from '../runs/test/records';
import { adjustedScu, betterBuyers, cargoValue, quotesByCommodity, topBuyers } from '.';

const markets = fc
  .array(
    fc.record({
      commodityId: fc.constantFrom('gold', 'tin'),
      sell: fc.option(fc.integer({ min: 1, max: 50 })),
      demandScu: fc.option(fc.nat(120)),
    }),
    { maxLength: 24, size: 'max' },
  )
  .map((rows) => rows.map((row, index) => quote(`T${index}`, row)));
const amounts = fc.integer({ min: 1, max: 100 });
const gold = (quotes) => quotesByCommodity(quotes).get('gold') ?? [];
const goldBids = (quotes) => quotes.filter((q) => q.commodityId === 'gold' && q.sell !== null);
const pays = (bid, scu) => bid.sell * Math.min(scu, bid.demandScu ?? Infinity);

describe('cargo', () => {
  it('lists the five highest sell prices', () => {
    fc.assert(
      fc.property(markets, amounts, (quotes, scu) => {
        const prices = goldBids(quotes).map((bid) => bid.sell);
        const buyers = topBuyers(gold(quotes), scu);
        expect(buyers.map(({ price }) => price)).toEqual(prices.sort((a, b) => b - a).slice(0, 5));
        for (const buyer of buyers) expect(buyer.value).toBe(pays(buyer.quote, scu));
      }),
      SEEDED,
    );
  });

  it('is worth the most that one buyer pays, demand allowed for', () => {
    fc.assert(
      fc.property(markets, amounts, (quotes, scu) => {
        const most = Math.max(0, ...goldBids(quotes).map((bid) => pays(bid, scu)));
        expect(cargoValue(gold(quotes), scu)).toBe(most || null);
      }),
      SEEDED,
    );
  });

  it('offers only buyers that pay more for the whole load', () => {
    const quotes = gold([
      quote('bound for', { sell: 100 }),
      quote('dear but full', { sell: 300, demandScu: 10 }),
      quote('better', { sell: 110 }),
      quote('best', { sell: 200, demandScu: 60 }),
      quote('seller', { buy: 50 }),
    ]);
    const names = (from) => betterBuyers(quotes, 96, from).map((buyer) => buyer.quote.terminalId);
    expect(names('bound for')).toEqual(['best', 'better']);
    expect(names('closed')).toEqual(['best', 'better', 'bound for', 'dear but full']);
  });

  it('adds and takes fractions cleanly, and never goes below nothing', () => {
    expect(adjustedScu(0.1, 0.2)).toBe(0.3);
    expect(adjustedScu(0.3, -0.1 - 0.2)).toBe(0);
    expect(adjustedScu(5, -8)).toBe(0);
  });
});
