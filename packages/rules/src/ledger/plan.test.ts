import { LEG_STATUSES } from '@companion/shared/ledger';
import { withSightings } from '@companion/shared/sightings';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bestOffer,
  chained,
  chainPoint,
  chainQuery,
  fitted,
  nextAction,
  withPlan,
  withRun,
} from '.';
import { bestRoute, DEFAULT_ROUTE_OPTIONS, indexMarket, runToEnd } from '../trade';
import { createTravelModel } from '../travel';
import { Desk, quote, SEEDED } from './test/desk';

const locations = ['A', 'B', 'C', 'D'].map((id) => ({
  id,
  kind: 'terminal',
  name: id,
  parentId: null,
  systemId: 'system',
  orbitId: null,
  terminal: { shortName: id, service: 'commodity', maxBoxScu: null, hasLoadingDock: false },
}));
const travel = createTravelModel(locations);
const commodities = ['gold', 'tin', 'iron'].map((id) => ({ id, name: id, illegal: false }));
const SHIP = {
  shipId: 'cutlass',
  name: 'Cutlass',
  cargoScu: 96,
  maxBoxScu: null,
  needsLoadingDock: false,
};

/** A pilot on a small market: gold from A to B, tin back, and two small buyers of gold. */
class Pilot extends Desk {
  sightings = [];
  goldReportedAt = 1000;
  hold = SHIP;
  ships = [{ id: 'cutlass', cargoScu: 96 }];
  names = {
    newId: this.newId,
    terminalName: (id) => `Terminal ${id}`,
    commodityName: (id) => id.toUpperCase(),
  };

  conditions() {
    const quotes = [
      quote('A', { buy: 100, stockScu: 130, observedAt: this.goldReportedAt }),
      quote('B', { sell: 150 }),
      quote('C', { sell: 140, demandScu: 6 }),
      quote('D', { sell: 120, demandScu: 20 }),
      quote('A', { commodityId: 'iron', buy: 10, stockScu: 900 }),
      quote('C', { commodityId: 'iron', sell: 30 }),
      quote('B', { commodityId: 'tin', buy: 500, stockScu: 900 }),
      quote('A', { commodityId: 'tin', sell: 600 }),
    ];
    const prices = withSightings({ commodities, quotes }, this.sightings, this.now);
    const market = { locations, prices, travel };
    const quotesOf = (id) => prices.quotes.filter(({ commodityId }) => commodityId === id);
    const { hold, now } = this;
    const index = runToEnd(indexMarket(market));
    return {
      market,
      index,
      quotesOf,
      hold,
      cargo: this.cargo(),
      options: DEFAULT_ROUTE_OPTIONS,
      now,
      staleHours: 6,
    };
  }

  route(query = {}) {
    const { index, now } = this.conditions();
    const usual = { startId: 'A', ship: this.hold, budget: 20_000, maxLegs: 1, now, staleHours: 6 };
    return runToEnd(bestRoute(index, { ...usual, ...query }));
  }

  open(query = {}) {
    const { budget = 20_000 } = query;
    return this.do((books, now) => {
      this.opened = withRun(books, this.route(query), { hold: this.hold, budget, now }, this.names);
      return this.opened.books;
    });
  }

  flown = () => fitted(this.run(this.opened.runId), this.cargo(), this.conditions().quotesOf);
  next = () => nextAction(this.flown());
  go = () => this.confirm(this.opened.runId);
  offer = () => runToEnd(bestOffer(this.flown(), this.conditions()));
  take = () => this.do((books) => withPlan(books, this.opened.runId, this.offer(), this.names));

  see(terminalId, side, figures) {
    this.sightings.push({
      terminalId,
      commodityId: 'gold',
      side,
      price: null,
      scu: null,
      seenAt: this.now + 1,
      ...figures,
    });
    return this;
  }
}

describe('a new run', () => {
  it('promises the route’s profit, and reads without the market', () => {
    const pilot = new Pilot().open();
    expect(pilot.figures(pilot.opened.runId)).toMatchObject({
      planned: pilot.route().profit,
      real: 0,
      cash: 20_000,
    });
    expect(pilot.flown().legs).toMatchObject([
      { order: 1, fromName: 'Terminal A', toName: 'Terminal B', commodityName: 'GOLD', scu: 96 },
    ]);
  });

  it('is reused until something is recorded on it', () => {
    const pilot = new Pilot().open().open();
    expect([pilot.books.runs.length, pilot.books.legs.length]).toEqual([1, 1]);
    expect(pilot.go().open().books.runs).toHaveLength(2);
  });

  it('of a fleet says what goes on which hull', () => {
    const pilot = new Pilot();
    const hulls = [SHIP, { ...SHIP, shipId: 'c2', cargoScu: 30 }];
    pilot.hold = { ...SHIP, shipId: null, cargoScu: 126, hulls };
    expect(pilot.open().go().holds()).toEqual({ 'cutlass gold': 96, 'c2 gold': 30 });
  });
});

describe('Chain', () => {
  const onward = (pilot, startId) =>
    pilot.route({ ...chainQuery(pilot.flown(), SHIP, pilot.cargo()), startId });

  it.each([
    [20_000, 27_000 / 500],
    [null, 86],
  ])('has the real cash and the free hold, on a budget of %s', (budget, scu) => {
    const pilot = new Pilot().open({ budget }).log('buy', 90, 9000).log('sell', 80, 16_000);
    expect(onward(pilot, 'B').legs).toMatchObject([{ commodityId: 'tin', scu }]);
  });

  it.each([
    ['the same report', 1000, 34],
    ['a report from before the purchase', 2500, 34],
    ['a report from after it', 1e9, 96],
  ])('allows for stock already bought, given %s', (_, reportedAt, scu) => {
    const pilot = new Pilot().open().go().go();
    pilot.goldReportedAt = reportedAt;
    const query = chainQuery(pilot.flown(), SHIP, []);
    expect(pilot.route({ ...query, options: { avoidCommodityIds: ['iron'] } }).scu).toBe(scu);
  });

  it('starts at the latest sale, until the next load is bought', () => {
    const pilot = new Pilot().open({ maxLegs: 2 });
    expect(chainPoint(pilot.go().flown())).toBeNull();
    expect(chainPoint(pilot.go().flown()).number).toBe(1);
    expect(chainPoint(pilot.go().flown())).toBeNull();
  });

  it('replaces only the planned legs after the sold one', () => {
    const route = new Pilot().route();
    const check = (statuses, pick) => {
      const afterOrder = (pick % statuses.length) + 1;
      const pilot = new Pilot().start(statuses.map((_, at) => ({ id: `leg${at}` })));
      statuses.with(afterOrder - 1, 'sold').forEach((status, at) => pilot.set(status, `leg${at}`));
      const kept = pilot
        .run()
        .legs.filter((leg) => leg.status !== 'planned' || leg.order <= afterOrder);
      const { cash } = pilot.figures();
      const { legs, status } = pilot
        .do((books) => chained(books, 'run', { route, afterOrder, hold: SHIP }, pilot.names))
        .run();
      expect(legs.slice(0, -1).map(({ id }) => id)).toEqual(kept.map(({ id }) => id));
      expect([status, pilot.figures().cash]).toEqual(['active', cash]);
    };
    const statuses = fc.array(fc.constantFrom(...LEG_STATUSES), { minLength: 1, maxLength: 6 });
    fc.assert(fc.property(statuses, fc.nat(), check), { ...SEEDED, numRuns: 100 });
  });
});

describe('the best plan from where the ship is', () => {
  it('is not offered while nothing has changed, even on a route that is not the best', () => {
    const pilot = new Pilot().open({ maxLegs: 2 });
    for (let step = 0; step < 4; step++, pilot.go()) expect(pilot.offer()).toBeNull();
    expect(new Pilot().open({ options: { avoidCommodityIds: ['gold'] } }).offer()).toBeNull();
  });

  it('replaces a good that is sold out, and says what it gains', () => {
    const pilot = new Pilot().open().see('A', 'buy', { scu: 0 });
    expect(pilot.offer()).toMatchObject({ kind: 'route', gain: 96 * 20 });
    expect(pilot.take().flown().legs).toMatchObject([{ commodityId: 'iron', toTerminalId: 'C' }]);
    expect(pilot.offer()).toBeNull();
    expect(pilot.undo().flown().legs).toMatchObject([{ commodityId: 'gold' }]);
  });

  it('weighs later legs on the cash that they would really have', () => {
    const pilot = new Pilot().open({ maxLegs: 2, budget: 9600 }).see('A', 'buy', { scu: 0 });
    const tinOnTheBudget = Math.floor(9600 / 500) * 100;
    const ironFromHere = 96 * 20;
    expect(pilot.offer().gain).toBe(ironFromHere - tinOnTheBudget);
  });

  it('finds other buyers when the planned one will not buy', () => {
    const pilot = new Pilot().open().go().see('B', 'sell', { scu: 0 });
    expect(pilot.offer()).toMatchObject({ kind: 'sale', gain: 6 * 40 + 20 * 20 });
  });

  it('counts the flying that selling a leftover adds on the way to the next purchase', () => {
    const hop = travel.between('B', 'C').minutes;
    const leftOver = (maxLegs) => new Pilot().open({ maxLegs }).go().log('sell', 86, 12_900);
    expect(leftOver(1).offer().detourMinutes).toBeCloseTo(2 * hop);
    // The second leg loads where the ship already is, so it has to come back.
    expect(leftOver(2).offer().detourMinutes).toBeCloseTo(3 * hop);
    const refused = new Pilot().open().go().see('B', 'sell', { scu: 0 });
    expect(refused.offer().detourMinutes).toBeCloseTo(hop);
  });

  it('sells the rest after a part sale, stop by stop, within each buyer’s room', () => {
    const pilot = new Pilot().open().go().log('sell', 86, 12_900).take();
    const stops = [pilot.next(), pilot.go().next()].map(({ terminalId, scu }) => [terminalId, scu]);
    expect(stops.sort()).toEqual([
      ['C', 6],
      ['D', 4],
    ]);
    expect([pilot.go().next(), pilot.holds(), pilot.profit()]).toEqual([null, {}, 4300 + 240 + 80]);
  });
});
