import { sampleId, sampleLocations, sampleTravel } from '@companion/market/sample/map';
import { adapterOver } from '@companion/market/uex/test/saved';
import { lackingRecordings } from '@companion/testing/needs';
import { recordedFiles } from '@companion/testing/provider-recordings';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createChart, MAX_STOPS, sketchRoute, STOP_RADIUS } from '.';
import { createTravelModel } from '../travel';
import { embed } from './embed';
import { contains, distance, ORIGIN, overlap, squareAround } from './geometry';

const [locations, table] = [sampleLocations(), sampleTravel()];
const sample = {
  chart: createChart(locations, table),
  travel: createTravelModel(locations, table),
};
const terminal = (name) => sampleId('terminal', name);
const PHONE = { width: 358, height: 260, reached: 0, hereId: null };
const sketchOf = (names, more = {}) =>
  sketchRoute({ ...sample, ...PHONE, stopIds: names.map(terminal), ...more });
const pairsOf = (items) => items.flatMap((a, at) => items.slice(at + 1).map((b) => [a, b]));

test('distances alone give back the shape that they were measured on', () => {
  const point = fc.record({ x: fc.integer({ min: -9, max: 9 }), y: fc.nat(18) });
  const points = fc.uniqueArray(point, { minLength: 2, selector: ({ x, y }) => `${x} ${y}` });
  fc.assert(
    fc.property(points, (truth) => {
      const ids = truth.map((_, at) => String(at));
      const found = embed(ids, (a, b) => distance(truth[a], truth[b]), new Map());
      for (const [a, b] of pairsOf(ids)) {
        const error = distance(found.get(a), found.get(b)) - distance(truth[a], truth[b]);
        expect(Math.abs(error)).toBeLessThan(1);
      }
    }),
    { seed: 15, numRuns: 100 },
  );
});

test('planets stand at their credited positions, and a station is fitted between them', () => {
  const orbitOf = (name) => sample.chart.placeOf(terminal(name)).orbit;
  expect(orbitOf('CBD Lorville')).toMatchObject({ name: 'Hurston', kind: 'planet', x: 12.85 });
  expect(orbitOf('Pyro Gateway (Nyx)')).toMatchObject({ name: 'Pyro Gateway', kind: 'gateway' });
  expect(distance(orbitOf('ARC-L1'), { x: 17, y: -20 })).toBeLessThan(1.5);
  expect(distance(orbitOf('Levski'), { x: 15, y: 0 })).toBeLessThan(1.5);
});

test('a route across systems goes through the gateways, a panel to each system', () => {
  const { panels, hops, stops } = sketchOf(['Everus Harbor', 'Ruin Station']);
  expect(panels.map(({ name }) => name)).toEqual(['Stanton', 'Pyro']);
  expect(hops.map(({ kind }) => kind)).toEqual(['flight', 'jump', 'flight']);
  expect(hops.slice(1).map(({ from }) => from)).toEqual(hops.slice(0, 2).map(({ to }) => to));
  stops.forEach((stop, at) => expect(contains(panels[at].frame, squareAround(stop, 1))).toBe(true));
});

test('a place that is called at twice shows its next turn, and what is flown is marked', () => {
  const loop = ['Everus Harbor', 'Port Tressler', 'Port Tressler', 'Everus Harbor'];
  const numbers = (sketch) => sketch.stops.map(({ number, reached }) => [number, reached]);
  expect(numbers(sketchOf(loop))).toEqual([
    [1, false],
    [2, false],
  ]);
  const halfWay = sketchOf(loop, { reached: 2, hereId: sampleId('station', 'Port Tressler') });
  expect(numbers(halfWay)).toEqual([
    [3, false],
    [2, true],
  ]);
  expect(halfWay.hops.map(({ flown }) => flown)).toEqual([true, false]);
  expect(halfWay.stops[1]).toMatchObject(halfWay.here);
});

test('with no route it shows the pilot’s system, or else the largest', () => {
  expect(sketchOf([]).panels).toMatchObject([{ name: 'Stanton' }]);
  expect(sketchOf([], { hereId: terminal('Levski') })).toMatchObject({
    panels: [{ name: 'Nyx' }],
    here: { name: 'Levski' },
  });
  const empty = { chart: createChart([], table), travel: createTravelModel([]) };
  expect(sketchOf(['Levski'], empty)).toMatchObject({ panels: [], stops: [], leftOut: 1 });
});

test('unknown places and a long tail are left out, and counted', () => {
  const withUnknown = sketchOf(['Everus Harbor', 'Nowhere', 'ARC-L1']);
  expect(withUnknown).toMatchObject({ leftOut: 1, stops: [{ number: 1 }, { number: 3 }] });
  const shuttle = Array.from({ length: 600 }, (_, at) => (at % 2 ? 'ARC-L1' : 'GrimHEX'));
  const { hops, stops, leftOut } = sketchOf(shuttle, { reached: 100 });
  expect(hops).toHaveLength(MAX_STOPS - 1);
  expect(stops.map(({ number }) => number)).toEqual([102, 101]);
  expect(leftOut).toBe(500 - (MAX_STOPS - 1));
});

test('on any route and screen, stops and labels are in view and cover no other', () => {
  const id = fc.constantFrom(...locations.map((location) => location.id));
  const request = fc.record({
    stopIds: fc.array(id, { maxLength: 16, size: 'max' }),
    hereId: fc.option(id),
    reached: fc.nat(16),
    width: fc.integer({ min: 280, max: 900 }),
    height: fc.integer({ min: 220, max: 700 }),
  });
  fc.assert(
    fc.property(request, (asked) => {
      const { stops, labels } = sketchRoute({ ...sample, ...asked });
      const discs = stops.map((stop) => squareAround(stop, STOP_RADIUS));
      const boxes = labels.map(({ box }) => box);
      expect([...discs, ...boxes].filter((box) => !contains({ ...ORIGIN, ...asked }, box))).toEqual(
        [],
      );
      expect(pairsOf(stops).filter(([a, b]) => distance(a, b) < 2 * STOP_RADIUS)).toEqual([]);
      expect(pairsOf(boxes).filter(([a, b]) => overlap(a, b))).toEqual([]);
      expect(boxes.filter((box) => discs.some((disc) => overlap(box, disc)))).toEqual([]);
    }),
    { seed: 15, numRuns: 200 },
  );
});

describe.skipIf(lackingRecordings())('on the recorded market', { timeout: 60_000 }, () => {
  test('every trade terminal is on the chart, about as far from the rest as reported', async () => {
    const market = adapterOver(recordedFiles());
    const all = (await market.locations()).list;
    const reported = (await market.travel({ locations: all })).list;
    const chart = createChart(all, reported);
    const places = all
      .filter((each) => each.terminal?.service === 'commodity')
      .map(({ id }) => chart.placeOf(id));
    expect(places).not.toContain(null);

    const orbits = new Map(places.map(({ orbit }) => [orbit.id, orbit]));
    const errors = reported.distances
      .filter((row) => orbits.has(row.fromOrbitId) && orbits.has(row.toOrbitId))
      .map((row) => distance(orbits.get(row.fromOrbitId), orbits.get(row.toOrbitId)) - row.gm)
      .map(Math.abs)
      .sort((a, b) => a - b);
    expect(errors[Math.floor(errors.length * 0.9)]).toBeLessThan(1);
    // Its distance from the star is known, and is not among what the chart is made from.
    const levski = places.find(({ name }) => name === 'Levski');
    expect(Math.abs(distance(levski.orbit, ORIGIN) - 15)).toBeLessThan(1.5);
  });
});
