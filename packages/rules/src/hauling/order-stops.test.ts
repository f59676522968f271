import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { orderStops } from './order-stops';
import { isReady, lineSetting, loadAfter, lowestPeakByTrying, smallHaul } from './test/twin';

const SEEDED = { seed: 6, numRuns: 600 };
const pickup = (load, place, scu, more = {}) => ({ load, place, kind: 'pickup', scu, ...more });
const drop = (load, place, scu, more = {}) => ({ load, place, kind: 'drop', scu, ...more });
const stepsOf = (order) => order.steps;
const placesOf = (order) => order.steps.map(({ stop }) => stop.place);
const doneOf = (stops) => new Set(stops.filter((stop) => stop.done));

describe('against trying every order', { timeout: 60_000 }, () => {
  it('gives the true shortfall of a hold that is too small', () => {
    fc.assert(
      fc.property(smallHaul, fc.integer({ min: 1, max: 9 }), (stops, short) => {
        const peak = lowestPeakByTrying(stops, doneOf(stops));
        fc.pre(peak >= short);
        expect(orderStops(stops, lineSetting(peak - short))).toMatchObject({ exceedsBy: short });
      }),
      SEEDED,
    );
  });

  it('finds a valid order whenever one exists, always by the nearest stop that can finish', () => {
    fc.assert(
      fc.property(smallHaul, fc.constantFrom(0, 0, 1, 3, 8), (stops, spare) => {
        const [made, known] = [doneOf(stops), new Map()];
        const hold = lowestPeakByTrying(stops, made, known) + spare;
        let here = 7;
        for (const { stop, aboardScu } of stepsOf(orderStops(stops, lineSetting(hold, '7')))) {
          const open = stops.filter(
            (next) =>
              !made.has(next) &&
              isReady(stops, made, next) &&
              lowestPeakByTrying(stops, new Set([...made, next]), known) <= hold,
          );
          const away = (next) => Math.abs(next.place - here);
          expect(open).toContain(stop);
          expect(away(stop)).toBe(Math.min(...open.map(away)));
          if (open.some((next) => next.place === stop.place && next.kind === 'drop')) {
            expect(stop.kind).toBe('drop');
          }
          made.add(stop);
          expect(aboardScu).toBe(loadAfter(stops, made));
          expect(aboardScu).toBeLessThanOrEqual(hold);
          here = Number(stop.place);
        }
        expect(made.size).toBe(stops.length);
      }),
      SEEDED,
    );
  });
});

describe('orderStops', () => {
  it('passes by a near pickup that would leave two loads half collected', () => {
    const stops = [
      ...[pickup('a', '0', 40), pickup('a', '10', 40), drop('a', '11', 80)],
      ...[pickup('b', '1', 40), pickup('b', '20', 40), drop('b', '21', 80)],
    ];
    const order = orderStops(stops, lineSetting(96, '0'));
    expect(placesOf(order)).toEqual(['0', '10', '11', '20', '1', '21']);
  });

  it('names the load that cannot fit', () => {
    const stops = [pickup('a', '0', 30), drop('a', '1', 30), pickup('b', '0', 120)];
    expect(orderStops([...stops, drop('b', '2', 120)], lineSetting(96))).toEqual({
      fits: false,
      exceedsBy: 24,
      load: 'b',
    });
  });

  it('returns to a place when the hold cannot take everything at once', () => {
    const stops = [pickup('a', '0', 80), drop('a', '1', 80), pickup('b', '0', 70)];
    const order = orderStops([...stops, drop('b', '2', 70)], lineSetting(96));
    expect(placesOf(order)).toEqual(['0', '1', '0', '2']);
  });

  it('reserves a whole delivery at the first of its estimated pickups', () => {
    const guess = (place) => pickup('a', place, 1, { estimated: true });
    const stops = [guess('0'), guess('1'), guess('2'), drop('a', '3', 2)];
    const steps = stepsOf(orderStops(stops, lineSetting(2, '0')));
    expect(steps.map((step) => step.aboardScu)).toEqual([2, 2, 2, 0]);
  });

  it('keeps the cargo of done stops aboard', () => {
    const stops = [pickup('a', '0', 60, { done: true }), drop('a', '9', 60), pickup('b', '1', 60)];
    const order = orderStops([...stops, drop('b', '2', 60)], lineSetting(96, '0'));
    expect(placesOf(order)).toEqual(['9', '1', '2']);
  });

  it('visits places that are not on the map last', () => {
    const stops = [pickup('a', 'depot?', 1), drop('a', '9', 1), pickup('b', '5', 1)];
    const order = orderStops([...stops, drop('b', '6', 1)], lineSetting(96, '0'));
    expect(placesOf(order)).toEqual(['5', '6', 'depot?', '9']);
  });

  it('delivers to a place once when no distance is known', () => {
    const stops = [drop('a', 'x?', 1), pickup('a', 'p?', 1), drop('b', 'x?', 1)];
    const order = orderStops([...stops, pickup('b', 'q?', 1)], lineSetting(96));
    expect(placesOf(order)).toEqual(['p?', 'q?', 'x?', 'x?']);
  });

  it('adds fractions of an SCU exactly', () => {
    const stops = [pickup('a', '0', 0.1), pickup('a', '1', 0.2), drop('a', '2', 0.3)];
    expect(orderStops(stops, lineSetting(0.3))).toMatchObject({ fits: true });
  });

  it('finishes even when a drop was ticked before its pickup', () => {
    const stops = [pickup('a', '0', 5), drop('a', '1', 5, { done: true })];
    expect(placesOf(orderStops(stops, lineSetting(5)))).toEqual(['0']);
  });
});
