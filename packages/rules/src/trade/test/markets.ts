import type { Location, PriceQuote } from '@companion/shared/market';
import fc from 'fast-check';
import { createTravelModel } from '../../travel';
import { indexMarket, runToEnd, searchRoutes, type RouteQuery } from '..';

export const HOUR = 3_600_000;
export const NOW = 1000 * HOUR;
export const TERMINALS = ['A', 'B', 'C', 'D', 'E'];

export const location = (id, kind, parentId, systemId, orbitId, more = {}): Location => ({
  id,
  kind,
  name: id,
  parentId,
  systemId,
  orbitId,
  ...more,
});

export const terminal = (id, placeId, systemId, orbitId, hasLoadingDock, more = {}) =>
  location(id, 'terminal', placeId, systemId, orbitId, {
    terminal: { shortName: id, service: 'commodity', maxBoxScu: null, hasLoadingDock, ...more },
  });

const SERVED = { hasLoadingService: true, hasFreightElevator: true };

/** A and B share a station, C is on the ground, D is in a lawless system, and E lies beyond it. */
export const LOCATIONS = [
  location('home', 'system', null, 'home', null),
  location('far', 'system', null, 'far', null, { name: 'Pyro' }),
  location('rim', 'system', null, 'rim', null),
  location('port', 'station', 'home', 'home', 'o1', { site: 'space' }),
  location('mine', 'station', 'home', 'home', 'o2', { site: 'outpost' }),
  location('gate', 'station', 'far', 'far', 'o3', { site: 'space' }),
  location('exit', 'station', 'far', 'far', 'o4', { site: 'space' }),
  location('city', 'station', 'rim', 'rim', 'o5', { site: 'city' }),
  terminal('A', 'port', 'home', 'o1', true, SERVED),
  terminal('B', 'port', 'home', 'o1', true, { hasFreightElevator: false }),
  terminal('C', 'mine', 'home', 'o2', false),
  terminal('D', 'gate', 'far', 'o3', true, SERVED),
  terminal('E', 'city', 'rim', 'o5', true, SERVED),
];

export const TRAVEL_TABLE = {
  distances: [
    { fromOrbitId: 'o1', toOrbitId: 'o2', gm: 30 },
    { fromOrbitId: 'o3', toOrbitId: 'o4', gm: 90 },
  ],
  gateways: [
    { fromOrbitId: 'o1', toOrbitId: 'o3' },
    { fromOrbitId: 'o4', toOrbitId: 'o5' },
  ],
  refuelTerminalIds: [],
};

export const travel = createTravelModel(LOCATIONS, TRAVEL_TABLE);

const GOODS = ['ore', 'gold', 'tea', 'drug'];
const commodities = GOODS.map((id) => ({ id, name: id, illegal: id === 'drug' }));

export const marketOf = (quotes) => ({
  locations: LOCATIONS,
  prices: { commodities, quotes },
  travel,
});

export const indexOf = (quotes, more = {}) =>
  runToEnd(indexMarket({ ...marketOf(quotes), ...more }));

const BLANK = { buy: null, sell: null, stockScu: null, demandScu: null, demandEstimated: false };

const quote = (terminalId, commodityId, more): PriceQuote => ({
  ...BLANK,
  terminalId,
  commodityId,
  boxSizes: [],
  observedAt: NOW,
  ...more,
});

export const offer = (at, good, buy, stockScu = 1000, more = {}) =>
  quote(at, good, { buy, stockScu, ...more });

export const bid = (at, good, sell, demandScu = null, more = {}) =>
  quote(at, good, { sell, demandScu, ...more });

export const ship = (cargoScu, more = {}) => ({
  cargoScu,
  maxBoxScu: null,
  needsLoadingDock: false,
  ...more,
});

/** Takes each hull's SCU and largest box. */
export const fleet = (...holds) => {
  const hulls = holds.map(([cargoScu, maxBoxScu], at) => {
    return { shipId: `hull ${at}`, name: `Hull ${at}`, cargoScu, maxBoxScu };
  });
  return ship(
    holds.reduce((sum, [scu]) => sum + scu, 0),
    { hulls },
  );
};

export const queryOf = (more = {}): RouteQuery => ({
  startId: 'A',
  ship: ship(96),
  budget: null,
  maxLegs: 3,
  now: NOW,
  staleHours: 6,
  ...more,
});

export const routesOf = (quotes, more = {}) =>
  runToEnd(searchRoutes(indexOf(quotes), queryOf(more))).routes;

const oneOf = fc.constantFrom;
const seldom = oneOf(false, false, false, false, false, true);
const seldomOne = (...values) =>
  fc.tuple(seldom, oneOf(...values)).map(([on, id]) => (on ? [id] : []));

/** Few distinct prices and amounts, so that ties and exhausted quotes are common. */
export const anyQuotes = fc.tuple(
  ...TERMINALS.flatMap((at) =>
    GOODS.map((good) =>
      fc
        .record({
          sells: fc.boolean(),
          price: oneOf(10, 20, 30, 45, 100, 102.5),
          scu: oneOf(null, 0, 3, 10, 10, 25, 200),
          demandEstimated: seldom,
          buyAverage: oneOf(undefined, 15, 40),
          sellAverage: oneOf(undefined, 50, 150),
          boxSizes: oneOf([], [], [1, 2, 4, 8], [8, 16], [2], [16, 24]),
          observedAt: oneOf(NOW, NOW, NOW - 6 * HOUR, NOW - 7 * HOUR, NOW - 99 * HOUR),
        })
        .map(({ sells, price, scu, ...more }) =>
          sells ? offer(at, good, price, scu, more) : bid(at, good, price * 2, scu, more),
        ),
    ),
  ),
);

export const anyQuery = fc
  .record({
    startId: oneOf('A', 'B', 'C', 'D', 'port', 'home', null, null),
    ship: fc.record({
      cargoScu: oneOf(0.75, 4, 10, 12.5, 46, 300),
      maxBoxScu: oneOf(null, 4, 32),
      needsLoadingDock: seldom,
    }),
    budget: oneOf(null, 0, 25, 60, 200, 1000, 20_000),
    maxLegs: oneOf(1, 2, 3, 4, 5),
    options: fc.record({
      legalOnly: seldom,
      sameSystem: seldom,
      loop: oneOf(false, false, true),
      rankBy: oneOf('profit', 'likely', 'profitPerHour'),
      maxMinutes: oneOf(null, null, 15, 40, 70),
      endId: oneOf(null, null, null, null, 'port', 'far', 'C'),
      emptyFirstHop: oneOf(false, false, true),
      loadingServiceOnly: seldom,
      freightElevatorOnly: seldom,
      maxPriceAgeHours: oneOf(null, null, null, 7),
      avoidLocationIds: seldomOne('far', 'mine', 'B'),
      avoidCommodityIds: seldomOne(...GOODS),
      stationsOnly: seldom,
      reportedDemandOnly: seldom,
      wholeBoxes: fc.boolean(),
    }),
    ledger: fc.array(
      fc.record({
        terminalId: oneOf(...TERMINALS),
        commodityId: oneOf(...GOODS),
        side: oneOf('buy', 'sell'),
        scu: oneOf(2, 10, 500),
        takenAt: oneOf(NOW, NOW - HOUR),
      }),
      { maxLength: 3 },
    ),
  })
  .map(queryOf);
