import { sampleId, sampleLocations, sampleTravel } from '@companion/market/sample/map';
import { describe, expect, test } from 'vitest';
import { isOffPlan, locator, mishapSince, quantumTarget, rangeWarning, sumUpEvening } from '.';
import { fuelStopsIn, shortestDrive } from '../nav';
import { createTravelModel } from '../travel';

const [locations, table] = [sampleLocations(), sampleTravel()];
const byId = (id) => locations.find((location) => location.id === id);
const locate = locator(locations);
const at = (name) => locate({ name, system: null });
const terminal = (name) => sampleId('terminal', name);
const around = (here, rangeGm = 500) => ({
  byId,
  travel: createTravelModel(locations, table),
  fuelStops: fuelStopsIn(byId, table.refuelTerminalIds),
  drive: rangeGm && { tankScu: rangeGm, scuPerGm: 1 },
  hereId: here && at(here),
});
const course = (reached, ...names) => ({ stopIds: names.map(terminal), reached });

describe('reading the log', () => {
  const place = (name) => ({ name, system: 'Stanton' });
  const set = (name) => ({ kind: 'travel', data: { step: 'target', place: name && place(name) } });
  const arrival = { kind: 'travel', data: { step: 'arrival', place: null } };
  const death = { kind: 'health', data: { died: true } };
  const wreck = (hull) => ({ kind: 'combat', data: { lostShip: hull } });
  const log = (...events) =>
    events
      .map((event, index) => ({ session: 'a', offset: index, ts: index + 1, ...event }))
      .reverse();

  test('a logged name is a station, a planet or a moon', () => {
    expect(['ARC-L1', 'ArcCorp', 'Wala', 'a party member'].map(at)).toEqual([
      'station:arc-l1-wide-forest-station',
      'planet:arccorp',
      'moon:wala',
      null,
    ]);
  });

  test('a target stands until the ship arrives, is seen, is lost or is routed elsewhere', () => {
    expect(quantumTarget(log(set('Wala'), { kind: 'travel' }))).toEqual(place('Wala'));
    const enders = [
      arrival,
      { kind: 'location' },
      death,
      set(null),
      { kind: 'zone', session: 'b' },
    ];
    for (const ender of enders) expect(quantumTarget(log(set('Wala'), ender))).toBeNull();
  });

  test('a mishap counts if it came after the last deal, and was not another hull’s', () => {
    const lost = (events, since) => mishapSince(events, since, 'C2 Hercules Starlifter')?.of;
    expect(lost(log(death), 0)).toBe('life');
    expect(lost(log(death), 1)).toBeUndefined();
    expect(lost(log(wreck('C2 Hercules')), 0)).toBe('ship');
    expect(lost(log(wreck(null)), 0)).toBe('ship');
    expect(lost(log(wreck('Cyclone')), 0)).toBeUndefined();
  });
});

describe('a quantum target', () => {
  const plan = course(1, 'Baijini Point', 'HDMS-Bezdek', 'Port Tressler');
  test.each([
    ['HDMS-Bezdek', 'the stop'],
    ['Arial', 'its moon'],
    ['Hurston', 'its planet'],
    ['Everus Harbor', 'a station above it'],
    ['ARC-L1', 'a station along the way'],
    ['Port Tressler', 'a later stop'],
  ])('at %s, %s, gets no warning', (name) => {
    expect(isOffPlan(at(name), plan, around('Baijini Point'))).toBe(false);
  });

  test.each(['Crusader', 'Seraphim Station', 'HDMS-Lathan', 'Lyria', 'Ruin Station'])(
    'at %s is off the plan, whether or not the ship’s place is known',
    (name) => {
      expect(isOffPlan(at(name), plan, around('Baijini Point'))).toBe(true);
      expect(isOffPlan(at(name), plan, around(null))).toBe(true);
    },
  );

  test('is on the way at the right gateway only, and unjudged if unknown or past the last stop', () => {
    const abroad = course(1, 'Baijini Point', 'Ruin Station');
    const off = (id, asked = abroad) => isOffPlan(id, asked, around('Baijini Point'));
    expect(off(at('Pyro Gateway (Stanton)'))).toBe(false);
    expect(off(at('Nyx Gateway (Stanton)'))).toBe(true);
    expect(off('station:unheard-of')).toBe(false);
    expect(off(at('Crusader'), { ...abroad, reached: 2 })).toBe(false);
  });
});

describe('the tank’s range', () => {
  const toId = terminal('Port Tressler');
  // 59 Gm, with Hurston 23 from one end and 38 from the other.
  const plan = course(0, 'Baijini Point', 'Port Tressler');
  test.each([
    [100, null],
    [62, { kind: 'low', toId }],
    [40, { kind: 'refuel', toId, stopIds: [at('Everus Harbor')] }],
    [20, { kind: 'beyond', toId }],
    [null, null],
  ])('of %s Gm is judged before the ship leaves', (rangeGm, warning) => {
    expect(rangeWarning(plan, around('Baijini Point', rangeGm))).toEqual(warning);
    expect(rangeWarning(plan, around(null, rangeGm))).toEqual(warning);
  });

  test('is no worry from the refuel stop on, and that stop is on the plan', () => {
    expect(rangeWarning({ ...plan, reached: 1 }, around('Everus Harbor', 45))).toBeNull();
    const far = course(1, 'Port Tressler', 'Nyx Gateway (Stanton)');
    const [stopId] = rangeWarning(far, around('Port Tressler', 60)).stopIds;
    expect(isOffPlan(stopId, far, around('Port Tressler', 60))).toBe(false);
    expect(isOffPlan(stopId, far, around('Port Tressler', 500))).toBe(true);
  });

  describe('along a course', () => {
    // An outpost sells no fuel. Each way is 23 Gm, and a sale and a purchase share each end.
    const ends = ['HDMS-Bezdek', 'ArcCorp Mining Area 045'];
    const stops = [0, 1, 1, 0, 0, 1, 1, 0].map((end) => ends[end]);
    const warned = (reached, here, rangeGm = 60) =>
      rangeWarning(course(reached, ...stops), { ...around(null, rangeGm), hereId: here ?? null });
    const refuel = (place, to) => ({ kind: 'refuel', toId: terminal(to), stopIds: [at(place)] });

    test('is not filled by landing, so the third hop needs the pump nearest its start', () => {
      const third = refuel('Everus Harbor', ends[1]);
      expect([1, 3, 5].map((reached) => warned(reached))).toEqual([null, null, third]);
      expect([1, 3, 5, 7].map((reached) => warned(reached, null, 120))).toEqual(
        Array(4).fill(null),
      );
    });

    test('is judged on arrival, and stands through the sale and the purchase there', () => {
      for (const reached of [3, 4, 5]) {
        expect(warned(reached, terminal(ends[0]))).toEqual(refuel('Everus Harbor', ends[1]));
      }
    });

    test('is full again from the refuel stop that was named', () => {
      expect(warned(5, at('Everus Harbor'))).toBeNull();
      expect(warned(7)).toBeNull();
    });

    test('counts a flight off the course', () => {
      expect(warned(1, at('Port Tressler'), 200)).toBeNull();
      expect(warned(1, at('Port Tressler'), 90)).toEqual(refuel('Port Tressler', ends[1]));
    });

    test('keeps enough to leave a stop that has no pump near it', () => {
      const fuelStops = () => [at('Baijini Point'), at('Everus Harbor')];
      const there = { ...around('Baijini Point', 80), fuelStops };
      const andBack = course(1, 'Baijini Point', 'Port Tressler', 'Baijini Point');
      expect(rangeWarning(andBack, there)).toEqual(refuel('Everus Harbor', 'Port Tressler'));
      expect(rangeWarning(course(1, 'Baijini Point', 'Port Tressler'), there)).toBeNull();
    });
  });

  test('of a fleet is that of its shortest-ranged ship whose figures are known', () => {
    const ship = (id, fuelQuantumCapacity, fuelPerGm) => ({ id, fuelQuantumCapacity, fuelPerGm });
    const fleet = [ship('a', 2, 0.01), ship('b', null, 1), ship('c', 3, 0.03)];
    const hulls = fleet.map(({ id }) => ({ shipId: id }));
    expect(shortestDrive({ hulls }, fleet)).toEqual({ tankScu: 3, scuPerGm: 0.03 });
    expect(shortestDrive({ shipId: 'a' }, fleet)).toEqual({ tankScu: 2, scuPerGm: 0.01 });
  });
});

describe('the evening’s sum', () => {
  const hours = (count) => count * 3_600_000;
  const did = (hour, profit = 0, planned = 0) => ({ at: hours(hour), profit, planned });
  const earnings = [
    did(21.5, -10_000, 20_000),
    did(9, 999, 999),
    did(20),
    did(21, 100_000, 90_000),
  ];

  test('runs from the first thing done after a long break to the last', () => {
    expect(sumUpEvening(earnings, hours(22))).toEqual({
      profit: 90_000,
      planned: 110_000,
      minutes: 90,
      perHour: 60_000,
    });
  });

  test('is gone by the morning, and absent before anything is sold', () => {
    expect(sumUpEvening(earnings, hours(30))).toBeNull();
    expect(sumUpEvening([did(20), did(21)], hours(22))).toBeNull();
  });

  test('has no hourly rate for deals entered all at once', () => {
    expect(sumUpEvening([did(20), did(20, 5, 5)], hours(20))).toMatchObject({ perHour: null });
  });
});
