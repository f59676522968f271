import { describe, expect, test } from 'vitest';
import { bestRoutePerShip, explainNoRoutes, findNearbyStarts, runInSlices, runToEnd } from '.';
import {
  bid,
  HOUR,
  indexOf,
  LOCATIONS,
  NOW,
  offer,
  queryOf,
  routesOf,
  ship,
  terminal,
} from './test/markets';

const ORE = [offer('A', 'ore', 10), bid('C', 'ore', 30)];
const LOOSE = { options: { wholeBoxes: false } };

describe('a route', () => {
  test.each([
    ['hold', 96, 1000, null, null],
    ['stock', 40, 40, null, null],
    ['demand', 12, 40, 12, null],
    ['cash', 9, 40, 12, 99],
  ])('is limited by %s', (limitedBy, scu, stock, demand, budget) => {
    const quotes = [offer('A', 'ore', 10, stock), bid('C', 'ore', 30, demand)];
    expect(routesOf(quotes, { budget })[0].legs).toMatchObject([{ limitedBy, scu }]);
  });

  test('carries its cash forward and reports its totals', () => {
    const old = { observedAt: NOW - 8 * HOUR };
    const quotes = [...ORE, offer('C', 'drug', 50), bid('D', 'drug', 60, null, old)];
    expect(routesOf(quotes, { budget: 105 })).toMatchObject([
      {
        legs: [
          { order: 0, scu: 10, stale: false, illegal: false },
          { order: 1, scu: 6, stale: true, illegal: true },
        ],
        profit: 260,
        profitPerScu: 16.25,
        investment: 100,
        stale: true,
        illegal: true,
        gm: 60,
        jumps: 1,
        minutes: expect.closeTo(29.8),
      },
    ]);
  });

  test('leaves no crumb of a leg behind a fractional hold', () => {
    const quotes = [offer('A', 'ore', 10, 1.6), bid('C', 'ore', 30)];
    const back = [offer('C', 'tea', 10), bid('A', 'tea', 11)];
    const [route] = routesOf([...quotes, ...back], { ship: ship(0.8), maxLegs: 8, ...LOOSE });
    expect(route.legs.map(({ scu }) => scu)).toEqual([0.8, 0.8, 0.8, 0.8]);
  });

  test('rounds a load down to whole boxes, or flags it with that switched off', () => {
    const quotes = [offer('A', 'ore', 10, 53, { boxSizes: [8, 16, 32] }), bid('C', 'ore', 30)];
    const small = { ship: ship(96, { maxBoxScu: 16 }) };
    const boxes = [{ sizeScu: 16, count: 3 }];
    expect(routesOf(quotes, { ...small, ...LOOSE })[0].legs).toMatchObject([
      { scu: 53, boxPlan: { boxes, looseScu: 5 } },
    ]);
    expect(routesOf(quotes, small)[0].legs).toMatchObject([
      { scu: 48, boxPlan: { boxes, looseScu: 0 } },
    ]);
  });

  test('offers to fill spare hold, and fills it', () => {
    const quotes = [...ORE, offer('A', 'gold', 100, 40), bid('C', 'gold', 200)];
    expect(routesOf(quotes, {})[0]).toMatchObject({ profit: 4000, couldFill: true });
    expect(routesOf(ORE, {})[0].couldFill).toBe(false);
    expect(routesOf(quotes, { options: { fill: true } })[0].legs).toMatchObject([
      { order: 0, commodityId: 'gold', scu: 40, limitedBy: 'stock' },
      { order: 0, commodityId: 'ore', scu: 56, limitedBy: 'hold' },
    ]);
  });
});

const taken = { terminalId: 'A', commodityId: 'ore', side: 'buy', scu: 1000, takenAt: NOW };

test.each([
  [{ ship: ship(0) }, { kind: 'noHold' }],
  [{ startId: 'nowhere' }, { kind: 'noTerminal' }],
  [{ startId: 'C' }, { kind: 'nothingProfitable' }],
  [{ ship: ship(96, { needsLoadingDock: true }) }, { kind: 'loadingDock' }],
  [{ ledger: [taken] }, { kind: 'ledger' }],
  [{ budget: 0 }, { kind: 'budget', needed: 10 }],
  [{ options: { stationsOnly: true, legalOnly: true } }, { filters: ['stationsOnly'] }],
  [{ options: { stationsOnly: true, loop: true } }, { filters: ['stationsOnly', 'loop'] }],
])('%j finds nothing, because of %j', (more, reason) => {
  expect(routesOf(ORE, more)).toEqual([]);
  expect(runToEnd(explainNoRoutes(indexOf(ORE), queryOf(more)))).toMatchObject(reason);
});

test('a terminal that sells nothing is offered the nearest that do', () => {
  const index = indexOf([offer('D', 'ore', 5), ...ORE]);
  expect(runToEnd(findNearbyStarts(index, queryOf({ startId: 'B' })))).toMatchObject([
    { terminalId: 'A', samePlace: true, best: { profit: 1920 } },
    { terminalId: 'D', samePlace: false, trip: { jumps: 1 } },
  ]);
});

test('terminals with nothing that the budget buys do not hide a start beyond them', () => {
  const dear = Array.from({ length: 30 }, (_, at) =>
    terminal(`T${at}`, 'port', 'home', 'o1', true),
  );
  const quotes = [
    ...dear.map(({ id }) => offer(id, 'gold', 900)),
    offer('D', 'tea', 10),
    bid('B', 'gold', 1000),
    bid('B', 'tea', 20),
  ];
  const index = indexOf(quotes, { locations: [...LOCATIONS, ...dear] });
  const starts = runToEnd(findNearbyStarts(index, queryOf({ startId: 'B', budget: 100 })));
  expect(starts).toMatchObject([{ terminalId: 'D', best: { profit: 100 } }]);
});

test('each ship gets its own best route', () => {
  const ships = [ship(4), ship(0), ship(96), ship(4)];
  const best = runToEnd(bestRoutePerShip(indexOf(ORE), queryOf(), ships));
  expect(best.map((route) => route?.profit)).toEqual([80, undefined, 1920, 80]);
});

test('a sliced task pauses, and does no more once it is cancelled', async () => {
  const signal = { aborted: false };
  let steps = 0;
  function* endless() {
    for (; ; steps++) yield;
  }
  const pause = async () => void (signal.aborted = true);
  const running = runInSlices(endless(), { clock: () => steps, pause, signal, sliceMs: 5 });
  await expect(running).rejects.toMatchObject({ name: 'AbortError' });
  expect(steps).toBe(5);
});
