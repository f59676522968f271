import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  payoutTotals,
  planHaul,
  shortestHaul,
  statusFromStops,
  withStops,
  withStopTicked,
  withTicksForeseen,
  withTicksRestored,
} from '.';
import { runToEnd } from '../trade';
import { cargoMinutes } from '../travel';
import { draftLoad, saved } from './test/contracts';
import { hullOf, map, ticked, travel } from './test/haul';

const tripsOf = (plan) => plan.visits.map(({ name, trip }) => [name, trip?.gm ?? null]);

describe('planHaul', { timeout: 60_000 }, () => {
  const contracts = [
    saved('a', [draftLoad(80, ['A'], 'B')]),
    saved('c', [draftLoad(70, ['C'], 'B')]),
  ];

  it('carries 150 SCU in a hold of 96, from the place of a start terminal', () => {
    const start = { locationId: 'terminal:1', locationName: 'Admin' };
    const plan = planHaul({ contracts, hulls: [hullOf(96)], start }, map);
    expect(tripsOf(plan)).toEqual([
      ['C', null],
      ['B', 5],
      ['A', 10],
      ['B', 10],
    ]);
    expect(plan).toMatchObject({ peakScu: 80, gm: 25, reserves: false });
  });

  it.each(['greedy', 'shortest'])('keeps the %s order while its visits are ticked', (kind) => {
    const place = fc.constantFrom('A', 'B', 'C', 'Depot', 'Camp');
    const pickups = fc.array(place, { minLength: 1, maxLength: 3 });
    const load = fc.tuple(fc.integer({ min: 1, max: 20 }), pickups, place);
    const rows = (plan) =>
      plan.visits.map(({ name, trip, stops }) => [
        name,
        trip,
        stops.map((row) => [row.stop.id, row.aboardScu, row.destinations, row.stowed]),
      ]);
    fc.assert(
      fc.property(fc.array(load, { minLength: 1, maxLength: 5 }), (loads) => {
        let contracts = loads.map((each, index) => saved(`c${index}.`, [draftLoad(...each)]));
        const request = () => ({ contracts, hulls: [hullOf(15), hullOf(10)], start: null });
        const shortest = kind === 'shortest' ? runToEnd(shortestHaul(request(), map)) : null;
        const plan = () => planHaul(request(), map, { shortest });
        const first = plan();
        let last = first;
        for (const { stop } of first.visits.flatMap(({ stops }) => stops)) {
          const { next, stopsLeft, gm, minutes } = withTicksForeseen(last, [stop]);
          contracts = ticked(contracts, stop.id);
          last = plan();
          expect(rows(last)).toEqual(rows(first));
          expect(last).toMatchObject({ next, stopsLeft, gm, minutes });
        }
        expect(plan()).toMatchObject({ stopsLeft: 0, gm: 0, isShortest: kind === 'shortest' });
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  it('gives up a stored order once the haul changes or the player leaves it', () => {
    const aboard = [saved('a', [draftLoad(1, [], 'A')]), saved('b', [draftLoad(1, ['C'], 'B')])];
    const start = { locationId: null, locationName: 'B' };
    const request = { contracts: aboard, hulls: [hullOf(9)], start };
    const shortest = runToEnd(shortestHaul(request, map));
    const follows = (change) => planHaul({ ...request, ...change }, map, { shortest }).isShortest;
    expect(follows({ contracts: ticked(aboard, 'b0') })).toBe(true);
    expect(follows({ contracts: ticked(aboard, 'a0') })).toBe(false);
    expect(follows({ contracts: [...aboard, contracts[1]] })).toBe(false);
    expect(follows({ hulls: [hullOf(1)] })).toBe(false);
    expect(follows({ start: null })).toBe(false);
  });

  it('measures a depot at the body that any contract names, and counts the legs it cannot', () => {
    const plan = (some) => planHaul({ contracts: some, hulls: [], start: null }, map);
    const [there, on] = [
      saved('t', [draftLoad(1, ['A'], 'Depot')]),
      saved('o', [draftLoad(1, ['Depot'], 'Camp')]),
    ];
    const placed = ({ stops: [pickup, drop], ...contract }) => ({
      ...contract,
      stops: [pickup, { ...drop, bodyName: 'B' }],
    });
    expect(plan([there, on])).toMatchObject({ gm: 0, unmeasured: 2, payoutPerHour: null });
    expect(plan([placed(there), on])).toMatchObject({ gm: 10, unmeasured: 1 });
    expect(tripsOf(plan([placed(there), placed(on)]))).toEqual([
      ['A', null],
      ['Depot', 10],
      ['Camp', 0.15],
    ]);
  });

  it('times the flights and the handling, for a payout per hour', () => {
    const plan = planHaul({ contracts: [contracts[0]], hulls: [], start: null }, map);
    const minutes = travel.between('station:A', 'station:B').minutes + cargoMinutes(80);
    expect(plan.minutes).toBeCloseTo(minutes);
    expect(plan.payoutPerHour).toBeCloseTo((50_250 * 60) / minutes);
  });

  it('keeps room for what was loaded for a contract that is left out', () => {
    const [first, second] = contracts;
    const loaded = { ...first, stops: withStopTicked(first.stops, 'a0', true, 0) };
    const plan = (leftOut, holdScu) =>
      planHaul({ contracts: [second], leftOut, hulls: [hullOf(holdScu)], start: null }, map);
    expect(plan([first], 96)).toMatchObject({ peakScu: 70, stopsLeft: 2 });
    expect(plan([loaded], 96).shortfall.exceedsBy).toBe(54);
    expect(plan([loaded], 150)).toMatchObject({ peakScu: 150, aboardAtStartScu: 80 });
  });

  it('forgets the cargo of an abandoned contract', () => {
    const [loaded, other] = ticked(contracts, 'a0');
    const all = [{ ...loaded, status: 'abandoned' }, other];
    expect(planHaul({ contracts: all, hulls: [hullOf(70)], start: null }, map).peakScu).toBe(70);
  });

  it('treats two spellings of a typed place as one visit', () => {
    const typed = saved('t', [draftLoad(1, ['Ed’s Depot'], 'B'), draftLoad(1, ['eds depot'], 'B')]);
    const plan = planHaul({ contracts: [typed], hulls: [hullOf(2)], start: null }, map);
    expect(plan.visits.map(({ locationId, stops }) => [locationId, stops.length])).toEqual([
      [null, 2],
      ['station:B', 2],
    ]);
  });
});

describe('progress', () => {
  const { stops } = saved('c', [draftLoad(9, ['A', 'B'], 'C'), draftLoad(9, ['A'], 'C')]);
  const ticks = (some) => some.map(({ done }) => (done ? 'x' : '-')).join('');

  it('never leaves a drop done without its pickups', () => {
    const delivered = withStopTicked(stops, 'c2', true, 0);
    expect(ticks(withStopTicked(stops, 'c0', true, 0))).toBe('x----');
    expect(ticks(delivered)).toBe('xxx--');
    expect(ticks(withStopTicked(delivered, 'c2', false, 0))).toBe('xx---');
    expect(ticks(withStopTicked(delivered, 'c0', false, 0))).toBe('-x---');
  });

  it('moves a contract from accepted to done', () => {
    const half = withStopTicked(stops, 'c2', true, 0);
    expect([stops, half, withStopTicked(half, 'c4', true, 0)].map(statusFromStops)).toEqual([
      'accepted',
      'inProgress',
      'done',
    ]);
  });

  it('has a status that agrees with the ticks, and the time of the last one', () => {
    const contract = saved('c', [draftLoad(9, ['A'], 'B')]);
    const done = withStops(contract, withStopTicked(contract.stops, 'c1', true, 0), 500, true);
    expect(done).toMatchObject({ status: 'done', finishedAt: 500 });
    expect(withStops(done, done.stops, 900).finishedAt).toBe(500);
    expect(withStops(done, contract.stops, 900)).toMatchObject({
      status: 'accepted',
      finishedAt: null,
    });
    expect(withStops(contract, contract.stops, 900, true).status).toBe('abandoned');
  });

  it('undoes a tick without touching later ones, unless they depend on it', () => {
    const later = ['c3', 'c0', 'c4'].reduce(
      (all, id, turn) => withStopTicked(all, id, true, turn),
      stops,
    );
    expect(ticks(withTicksRestored(later, [stops[3]]))).toBe('x----');
    const unticked = withStopTicked(later, 'c3', false, 0);
    expect(withTicksRestored(unticked, later.slice(3))).toEqual(later);
  });

  it('totals what is earned and what is pending', () => {
    const all = ['accepted', 'inProgress', 'done', 'abandoned'].map((status, index) => ({
      status,
      payout: 10 ** index,
    }));
    expect(payoutTotals(all)).toEqual({ earned: 100, pending: 11 });
  });
});
