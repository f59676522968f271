import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { quote, SEEDED } from '../ledger/test/desk';
import { bestBuyer, quotesByCommodity, topBuyers } from '.';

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
        expect(bestBuyer(gold(quotes), scu)?.value).toBe(most || undefined);
      }),
      SEEDED,
    );
  });
});
