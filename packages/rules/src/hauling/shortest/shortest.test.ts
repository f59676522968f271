import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_EXACT_STOPS, shortestOrder } from '.';
import { runToEnd } from '../../trade/task';
import { orderStops } from '../order-stops';
import { haulOfLoads, isReady, lineSetting, loadAfter, shortestByTrying } from '../test/twin';
import { lengthOf } from '../visits';
import { problemOf } from './problem';
import { improvedRoute } from './ruin-and-recreate';

const doneOf = (stops) => new Set(stops.filter((stop) => stop.done));
const left = (stops) => stops.length - doneOf(stops).size;

/** Neither symmetric nor free of short cuts, as the provider's table is not. */
const setUp = fc.record({
  table: fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 37, maxLength: 37 }),
  spare: fc.constantFrom(0, 1, 8, 100),
  start: fc.constantFrom(null, '7', '2'),
});

function solved(stops, { table, spare, start }) {
  const lowest = orderStops(stops, lineSetting(0)).exceedsBy ?? 0;
  const distance = (from, to) => table[(from * 32 + Number(to)) % table.length];
  const setting = { ...lineSetting(lowest + spare, start), distance };
  const greedy = orderStops(stops, setting).steps.map(({ stop }) => stop);
  return { setting, greedy, order: runToEnd(shortestOrder(stops, greedy, setting)) };
}

function expectFlyable(stops, order, { holdScu }) {
  const made = doneOf(stops);
  expect(order).toHaveLength(left(stops));
  for (const stop of order) {
    expect(isReady(stops, made, stop)).toBe(true);
    expect(loadAfter(stops, made.add(stop))).toBeLessThanOrEqual(holdScu);
  }
  expect(made.size).toBe(stops.length);
}

const hauls = (least, most) =>
  haulOfLoads(1, 8).filter((stops) => left(stops) >= least && left(stops) <= most);

describe('shortestOrder', { timeout: 120_000 }, () => {
  it.each([
    [0, 8, 300],
    [MAX_EXACT_STOPS, MAX_EXACT_STOPS, 3],
  ])('is as short as trying every order of %i to %i stops', (least, most, numRuns) => {
    fc.assert(
      fc.property(hauls(least, most), setUp, (stops, given) => {
        const { setting, order } = solved(stops, given);
        expectFlyable(stops, order, setting);
        expect(lengthOf(order, setting)).toBe(shortestByTrying(stops, doneOf(stops), setting));
      }),
      { seed: 16, numRuns },
    );
  });

  it('is flyable and never longer than greedy with more stops', () => {
    fc.assert(
      fc.property(haulOfLoads(10, 20), setUp, (stops, given) => {
        const { setting, greedy, order } = solved(stops, given);
        expectFlyable(stops, order, setting);
        expect(lengthOf(order, setting)).toBeLessThanOrEqual(lengthOf(greedy, setting));
      }),
      { seed: 16, numRuns: 25 },
    );
  });

  it('comes within 1% of the exact order by the search for longer hauls', () => {
    let [exact, found] = [0, 0];
    for (const [stops, given] of fc.sample(fc.tuple(hauls(10, 12), setUp), {
      seed: 16,
      numRuns: 25,
    })) {
      const { setting, greedy, order } = solved(stops, given);
      const route = runToEnd(improvedRoute(runToEnd(problemOf(stops, greedy, setting))));
      exact += lengthOf(order, setting);
      found += lengthOf(
        route.map(({ stop }) => stop),
        setting,
      );
    }
    expect(found / exact).toBeLessThan(1.01);
  });

  it('takes no place that is off the map for a short cut', () => {
    const stops = ['0', '30', 'depot?'].map((place) => ({
      load: place,
      place,
      kind: 'drop',
      scu: 1,
    }));
    expect(runToEnd(shortestOrder(stops, stops, lineSetting(9, '0')))).toEqual(stops);
  });
});
