import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { indexMarket, runToEnd, searchRoutes } from '../trade';
import { createTravelModel } from '../travel';
import { runFigures } from './figures';
import { withPurchase, withSale, withStatus } from './leg';
import { chained, chainQuery, isUntouchedRunOf, runFromRoute } from './plan';
import { flownRuns, quote, run, SEEDED } from './test/records';

const locations = ['A', 'B'].map((id) => ({
  id,
  kind: 'terminal',
  name: id,
  parentId: null,
  systemId: 'system',
  orbitId: null,
  terminal: { shortName: id, service: 'commodity', maxBoxScu: null, hasLoadingDock: false },
}));
const commodities = ['gold', 'tin'].map((id) => ({ id, name: id, illegal: false }));
const ship = { cargoScu: 96, maxBoxScu: null, needsLoadingDock: false };

function bestRoute(query, goldObservedAt = 1000) {
  const quotes = [
    quote('A', { buy: 100, stockScu: 130, observedAt: goldObservedAt }),
    quote('B', { sell: 150 }),
    quote('B', { commodityId: 'tin', buy: 500, stockScu: 900 }),
    quote('A', { commodityId: 'tin', sell: 600 }),
  ];
  const travel = createTravelModel(locations);
  const index = runToEnd(indexMarket({ locations, prices: { commodities, quotes }, travel }));
  const base = { startId: 'A', ship, budget: 20_000, maxLegs: 1, now: 9000, staleHours: 6 };
  return runToEnd(searchRoutes(index, { ...base, ...query })).routes[0];
}

let ids = 0;
const planning = {
  newId: () => `new ${ids++}`,
  terminalName: (id) => `Terminal ${id}`,
  commodityName: (id) => id.toUpperCase(),
};
const route = bestRoute({});
const fresh = runFromRoute(route, run([]), planning);

describe('planning', () => {
  it('makes a run that promises the route’s profit, and reads without the market', () => {
    expect(runFigures(fresh)).toMatchObject({ planned: route.profit, real: 0, cash: 20_000 });
    expect(fresh.legs).toMatchObject([
      { order: 1, fromName: 'Terminal A', toName: 'Terminal B', commodityName: 'GOLD', scu: 96 },
    ]);
    expect(isUntouchedRunOf(route, fresh)).toBe(true);
    expect(isUntouchedRunOf(route, run([withStatus(fresh.legs[0], 'bought', 3000)]))).toBe(false);
  });

  it('chains from the buyer with the real cash and the free hold', () => {
    const bought = withPurchase(fresh.legs[0], { scu: 90, price: 100 }, 3000);
    const sold = withSale(bought, { scu: 80, price: 200 }, 4000);
    expect(bestRoute(chainQuery(run([sold]), sold, 10)).legs).toMatchObject([
      { fromTerminalId: 'B', commodityId: 'tin', scu: 27_000 / 500, limitedBy: 'cash' },
    ]);
    const rich = run([sold], { budget: null });
    expect(bestRoute(chainQuery(rich, sold, 10)).scu).toBe(86);
  });

  it.each([
    ['the same report', 1000, 34],
    ['a report from before the purchase', 2500, 34],
    ['a report from after it', 3500, 96],
  ])('allows for stock already bought, given %s', (_, observedAt, scu) => {
    const sold = withStatus(withStatus(fresh.legs[0], 'bought', 3000), 'sold', 4000);
    const query = { ...chainQuery(run([sold]), sold, 0), startId: 'A' };
    expect(bestRoute(query, observedAt).scu).toBe(scu);
  });

  it('replaces only the planned legs after the sold one', () => {
    fc.assert(
      fc.property(flownRuns, fc.nat(), (flown, pick) => {
        const at = pick % flown.legs.length;
        const legs = flown.legs.with(at, withStatus(flown.legs[at], 'sold', 6000));
        const after = chained(run(legs), legs[at], route, planning);
        const kept = legs.filter((leg) => leg.status !== 'planned' || leg.order <= legs[at].order);
        expect(after.legs.slice(0, -1)).toEqual(kept);
        expect(after.legs.at(-1).order).toBeGreaterThan(kept.at(-1).order);
        expect(after.status).toBe('active');
        expect(runFigures(after).cash).toBe(runFigures(run(legs)).cash);
      }),
      SEEDED,
    );
  });
});
