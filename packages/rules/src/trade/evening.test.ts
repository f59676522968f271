import { withSightings } from '@companion/shared/sightings';
import { describe, expect, test } from 'vitest';
import {
  gainFromLifting,
  groupRoutes,
  NEW_INSTALL_ROUTE_OPTIONS,
  routeOptionsSchema,
  runToEnd,
} from '.';
import { bid, HOUR, indexOf, NOW, offer, queryOf, routesOf } from './test/markets';

const ORE = [offer('A', 'ore', 10), bid('C', 'ore', 30)];
const OLD = { observedAt: NOW - 900 * HOUR };
const stopsOf = ({ legs }) => legs[0].fromTerminalId + legs.map((leg) => leg.toTerminalId).join('');
const seeing = (quotes, ...sightings) => {
  const blank = { commodityId: 'ore', price: null, scu: null, seenAt: NOW };
  return withSightings(
    { commodities: [], quotes },
    sightings.map((each) => ({ ...blank, ...each })),
    NOW,
  ).quotes;
};

test('stored options gain the defaults of newer ones', () => {
  expect(routeOptionsSchema.parse({ fill: true })).toMatchObject({
    fill: true,
    wholeBoxes: true,
    legalOnly: false,
    rankBy: 'profit',
  });
});

describe('likely profit', () => {
  const likelyOf = (quotes) => routesOf(quotes)[0].likely;
  const aged = (hours, more = {}) =>
    ORE.map((quote) => ({ ...quote, ...more, observedAt: NOW - hours * HOUR }));

  test('is the whole profit on fresh reports, and falls as they age', () => {
    expect(likelyOf(aged(6, { sellAverage: 20 }))).toBe(1920);
    expect(likelyOf(aged(24))).toBeLessThan(1920);
    expect(likelyOf(aged(240))).toBeLessThan(likelyOf(aged(24)));
  });

  test('takes the worse of the last price and the average, and is never a loss', () => {
    expect(likelyOf(aged(240, { buyAverage: 5, sellAverage: 40 }))).toBe(likelyOf(aged(240)));
    expect(likelyOf(aged(240, { sellAverage: 20 }))).toBeLessThan(likelyOf(aged(240)));
    expect(likelyOf(aged(240, { buyAverage: 50 }))).toBe(0);
  });

  test('counts sightings in full', () => {
    const sightings = [
      { terminalId: 'A', side: 'buy', price: 10 },
      { terminalId: 'C', side: 'sell', price: 30 },
    ];
    expect(likelyOf(seeing(aged(240, { sellAverage: 20 }), ...sightings))).toBe(1920);
  });

  test('trusts a later leg less', () => {
    const onward = [offer('C', 'tea', 10, 1000, OLD), bid('B', 'tea', 30, null, OLD)];
    const [first, second] = routesOf([...aged(900), ...onward])[0].legs;
    expect(second.profit).toBe(first.profit);
    expect(second.likely).toBeLessThan(first.likely);
  });

  test('is searched for, so a first leg can go on another way than by profit', () => {
    const quotes = [
      ...ORE,
      offer('C', 'tea', 10),
      bid('B', 'tea', 40, null, OLD),
      bid('D', 'tea', 35),
    ];
    expect(routesOf(quotes).map(stopsOf)).toEqual(['ACB']);
    expect(routesOf(quotes, { options: { rankBy: 'likely' } }).map(stopsOf)).toEqual(['ACD']);
  });
});

test('a seen price leaves what the run took in force, and a seen amount replaces it', () => {
  const quotes = [offer('A', 'ore', 10, 50, OLD), ORE[1]];
  const at = { terminalId: 'A', commodityId: 'ore', side: 'buy' };
  const ledger = [{ ...at, scu: 30, takenAt: NOW - HOUR }];
  expect(routesOf(seeing(quotes, { ...at, price: 11 }), { ledger })[0].scu).toBe(20);
  expect(routesOf(seeing(quotes, { ...at, scu: 35 }), { ledger })[0].scu).toBe(35);
  expect(routesOf(seeing(quotes, { ...at, scu: 0 }))).toEqual([]);
});

describe('a hop', () => {
  test.each([
    ['C', false],
    ['D', true],
    ['E', true],
  ])('to %s, in or past the lawless system or not, is lawless: %s', (to, lawless) => {
    expect(routesOf([ORE[0], bid(to, 'ore', 30)])).toMatchObject([
      { lawless, hops: [{ lawless }] },
    ]);
  });

  test.each([
    [1199, true],
    [1200, false],
    [null, false],
  ])('that costs 960 of %s is a high stake: %s', (budget, highStake) => {
    expect(routesOf(ORE, { budget })[0].hops).toMatchObject([{ highStake }]);
  });

  test.each([
    ['C', 1],
    ['D', 2],
  ])('to %s pays %i loading services, outside its profit', (to, services) => {
    const loadingFee = services * (150 + 3 * 30 + 96 * 20);
    expect(routesOf([ORE[0], bid(to, 'ore', 30)])[0].legs).toMatchObject([
      { loadingFee, profit: 1920 },
    ]);
  });
});

test('at equal profit the fresh route comes first, and then the quicker', () => {
  const quotes = [ORE[0], bid('B', 'ore', 30, null, OLD), bid('E', 'ore', 30), ORE[1]];
  expect(routesOf(quotes).map(stopsOf)).toEqual(['AC', 'AE', 'AB']);
});

describe('an evening', () => {
  const quotes = [...ORE, offer('C', 'tea', 10), bid('E', 'tea', 90), bid('B', 'tea', 20)];

  test.each([
    [{}, 'ACE'],
    [{ maxMinutes: 40 }, 'ACB'],
    [{ maxMinutes: 16.8 }, 'AC'],
    [{ endId: 'home' }, 'ACB'],
    [{ endId: 'mine' }, 'AC'],
  ])('with %j goes %s', (options, stops) => {
    expect(routesOf(quotes, { options }).map(stopsOf)).toEqual([stops]);
  });

  test('may begin with an empty hop nearby, whose time counts', () => {
    const from = (startId, more = {}) =>
      routesOf(ORE, { startId, options: { emptyFirstHop: true, ...more } });
    expect(from('C')).toMatchObject([
      { emptyHop: { fromId: 'C', toTerminalId: 'A', trip: { minutes: 8 } }, gm: 60, minutes: 24.8 },
    ]);
    expect(from('C', { maxMinutes: 24 })).toEqual([]);
    expect(from('E')).toEqual([]);
    expect(from('A')[0].emptyHop).toBeNull();
  });
});

test('routes that share their main trade are grouped under the best of them', () => {
  const quotes = [...ORE, bid('B', 'ore', 29), offer('A', 'tea', 10), bid('D', 'tea', 29.5)];
  const groups = groupRoutes(routesOf(quotes));
  expect(groups.map(({ best, others }) => [best, ...others].map(stopsOf))).toEqual([
    ['AC', 'AB'],
    ['AD'],
  ]);
});

test.each([
  [[], null],
  [[bid('D', 'ore', 40)], { filters: ['sameSystem'], gain: 960 }],
  [
    [offer('A', 'drug', 10), bid('D', 'drug', 50)],
    { filters: ['legalOnly', 'sameSystem'], gain: 1920 },
  ],
])("lifting a new install's filters gains what the best hidden route adds (%#)", (hidden, gain) => {
  const quotes = [...ORE, ...hidden];
  const query = queryOf({ options: NEW_INSTALL_ROUTE_OPTIONS });
  const found = runToEnd(gainFromLifting(indexOf(quotes), query, routesOf(quotes, query)[0]));
  expect(found).toEqual(gain && expect.objectContaining(gain));
});
