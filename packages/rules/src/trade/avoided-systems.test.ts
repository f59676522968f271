import { describe, expect, test } from 'vitest';
import { createTravelModel } from '../travel';
import { explainNoRoutes, findNearbyStarts, runToEnd, searchRoutes } from '.';
import { bid, indexOf, location, LOCATIONS, offer, queryOf, TRAVEL_TABLE } from './test/markets';

const QUOTES = [
  offer('A', 'ore', 10),
  bid('E', 'ore', 30),
  offer('E', 'tea', 1),
  bid('A', 'tea', 2),
];
const AVOIDING = { avoidLocationIds: ['far'] };
const oneLeg = (options, more = {}) => queryOf({ maxLegs: 1, options, ...more });

describe('when the only way leads through an avoided system', () => {
  const index = indexOf(QUOTES);

  test.each([{}, { fill: true }, { rankBy: 'profitPerHour' }])('%j takes no leg', (options) => {
    expect(runToEnd(searchRoutes(index, oneLeg(options))).routes).toMatchObject([{ jumps: 2 }]);
    expect(runToEnd(searchRoutes(index, oneLeg({ ...options, ...AVOIDING }))).routes).toEqual([]);
  });

  test('the filter is named as the cause', () => {
    const reason = runToEnd(explainNoRoutes(index, oneLeg(AVOIDING)));
    expect(reason).toEqual({ kind: 'filters', filters: ['avoidLocationIds'] });
  });

  test('a start beyond it is not offered', () => {
    const local = indexOf([offer('A', 'ore', 10), bid('C', 'ore', 30)]);
    const startsFor = (options) =>
      runToEnd(findNearbyStarts(local, oneLeg(options, { startId: 'E' })));
    expect(startsFor({})).toMatchObject([{ terminalId: 'A' }]);
    expect(startsFor(AVOIDING)).toEqual([]);
  });
});

test('a leg takes the longer way round an avoided system, and is ranked by that time', () => {
  const locations = [...LOCATIONS, location('back door', 'station', 'home', 'home', 'o6')];
  const travel = createTravelModel(locations, {
    ...TRAVEL_TABLE,
    distances: [...TRAVEL_TABLE.distances, { fromOrbitId: 'o1', toOrbitId: 'o6', gm: 900 }],
    gateways: [...TRAVEL_TABLE.gateways, { fromOrbitId: 'o6', toOrbitId: 'o5' }],
  });
  const index = indexOf([...QUOTES, bid('C', 'ore', 17)], { locations, travel });
  const tripsFor = (options) =>
    runToEnd(searchRoutes(index, oneLeg({ ...options, rankBy: 'profitPerHour' }))).routes.map(
      ({ legs, jumps, gm }) => [legs[0].toTerminalId, jumps, gm],
    );
  const [direct, through, round] = [
    ['C', 0, 30],
    ['E', 2, 90],
    ['E', 1, 900],
  ];
  expect(tripsFor({})).toEqual([through, direct]);
  expect(tripsFor(AVOIDING)).toEqual([direct, round]);
  expect(tripsFor({})).toEqual([through, direct]);
});
