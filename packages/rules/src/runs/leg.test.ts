import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LEG_STATUSES } from '@companion/shared/runs';
import * as rules from './leg';
import { deals, flownLegs, leg, SEEDED } from './test/records';

describe('a leg', () => {
  it('takes any status after any other, and keeps its plan', () => {
    fc.assert(
      fc.property(flownLegs, fc.constantFrom(...LEG_STATUSES), (before, status) => {
        const after = rules.withStatus(before, status, 9000);
        expect(after.status).toBe(status);
        expect(rules.plannedProfit(after)).toBe(rules.plannedProfit(before));
        expect(after.soldScu > 0).toBe(status === 'sold');
        expect(after.soldScu + after.notedScu).toBeLessThanOrEqual(after.scu);
      }),
      SEEDED,
    );
  });

  it('forgets every real figure when it is planned again', () => {
    fc.assert(
      fc.property(flownLegs, (flown) => {
        const { plannedScu: scu, plannedBuyPrice: buyPrice, plannedSellPrice: sellPrice } = flown;
        expect(rules.withStatus(flown, 'planned', 9000)).toEqual(leg({ scu, buyPrice, sellPrice }));
      }),
      SEEDED,
    );
  });

  it('adds several purchases up to their total cost', () => {
    fc.assert(
      fc.property(fc.array(deals, { minLength: 1, maxLength: 6 }), (all) => {
        const bought = all.reduce((before, deal) => rules.addPurchase(before, deal, 9000), leg());
        expect(bought.scu).toBe(all.reduce((sum, deal) => sum + deal.scu, 0));
        const cost = all.reduce((sum, deal) => sum + deal.scu * deal.price, 0);
        expect(bought.scu * bought.buyPrice).toBeCloseTo(cost, 4);
      }),
      SEEDED,
    );
  });

  it('adds several sales up, and keeps the rest aboard', () => {
    const bought = rules.withPurchase(leg(), { scu: 90, price: 110 }, 3000);
    const first = rules.addSale(bought, { scu: 32, price: 160 }, 4000);
    const second = rules.addSale(first, { scu: 32, price: 140 }, 4100);
    expect(second).toMatchObject({ scu: 90, soldScu: 64, sellPrice: 150 });
    expect(rules.realProfit(second)).toBe(2560);
    expect(rules.aboardScu(second)).toBe(26);
    expect(rules.aboardScu(rules.withCargoNoted(second))).toBe(0);
  });

  it('bought just what it sold, when no purchase was recorded', () => {
    const sold = rules.withSale(leg(), { scu: 80, price: 150 }, 4000);
    expect(rules.aboardScu(sold)).toBe(0);
    expect(rules.realProfit(sold)).toBe(4000);
  });

  it('keeps its sale when the purchase is corrected', () => {
    const sold = rules.withSale(leg(), { scu: 80, price: 150 }, 4000);
    const corrected = rules.withCorrectedPurchase(sold, { scu: 80, price: 120 });
    expect(corrected.status).toBe('sold');
    expect(rules.realProfit(corrected)).toBe(2400);
  });

  it('earns nothing while deferred, and resumes where it was left', () => {
    fc.assert(
      fc.property(flownLegs, (before) => {
        const deferred = rules.withStatus(before, 'deferred', 9000);
        expect(Math.abs(rules.realProfit(deferred))).toBe(0);
        const resumed = rules.resumed(deferred, 9500);
        expect(resumed.status).toBe(before.boughtAt === null ? 'planned' : 'bought');
        expect([resumed.scu, resumed.buyPrice]).toEqual([before.scu, before.buyPrice]);
      }),
      SEEDED,
    );
  });
});
