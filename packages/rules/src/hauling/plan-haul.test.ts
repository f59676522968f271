import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { haulMap, payoutTotals, planHaul, statusFromStops, statusWith, withStopTicked } from '.';
import { createTravelModel } from '../travel';
import { draftLoad, saved } from './test/contracts';

const station = (name) => ({
  id: `station:${name}`,
  kind: 'station',
  name,
  parentId: 'system:1',
  systemId: 'system:1',
  orbitId: name,
});
const locations = [
  ...['A', 'B', 'C'].map(station),
  { ...station('C'), id: 'terminal:1', kind: 'terminal', name: 'Admin', parentId: 'station:C' },
];
const distances = [
  { fromOrbitId: 'A', toOrbitId: 'B', gm: 10 },
  { fromOrbitId: 'B', toOrbitId: 'C', gm: 5 },
  { fromOrbitId: 'A', toOrbitId: 'C', gm: 14 },
];
const travel = createTravelModel(locations, { distances, gateways: [], refuelTerminalIds: [] });
const map = haulMap(
  locations,
  travel,
  (name) => locations.find((l) => l.name === name)?.id ?? null,
);
const tripsOf = (plan) => plan.visits.map(({ name, trip }) => [name, trip?.gm ?? null]);

describe('planHaul', { timeout: 60_000 }, () => {
  const contracts = [
    saved('a', [draftLoad(80, ['A'], 'B')]),
    saved('c', [draftLoad(70, ['C'], 'B')]),
  ];

  it('carries 150 SCU in a hold of 96, from the place of a start terminal', () => {
    const start = { locationId: 'terminal:1', locationName: 'Admin' };
    const plan = planHaul({ contracts, holdScu: 96, start }, map);
    expect(tripsOf(plan)).toEqual([
      ['C', null],
      ['B', 5],
      ['A', 10],
      ['B', 10],
    ]);
    expect(plan).toMatchObject({ peakScu: 80, gm: 25, reserves: false });
  });

  it('names the contract that is too big', () => {
    expect(planHaul({ contracts, holdScu: 72, start: null }, map)).toMatchObject({
      visits: [],
      shortfall: { exceedsBy: 8, cause: contracts[0] },
    });
  });

  it('stays as it is while its stops are ticked in order', () => {
    const place = fc.constantFrom('A', 'B', 'C', 'Depot', 'Camp');
    const pickups = fc.array(place, { minLength: 1, maxLength: 3 });
    const load = fc.tuple(fc.integer({ min: 1, max: 20 }), pickups, place);
    const rows = (plan) =>
      plan.visits.map(({ name, trip, stops }) => [
        name,
        trip,
        stops.map(({ stop, aboardScu }) => [stop.id, aboardScu]),
      ]);
    fc.assert(
      fc.property(fc.array(load, { minLength: 1, maxLength: 5 }), (loads) => {
        let contracts = loads.map((each, index) => saved(`c${index}.`, [draftLoad(...each)]));
        const plan = () => planHaul({ contracts, holdScu: 25, start: null }, map);
        const first = plan();
        for (const [turn, { stop }] of first.visits.flatMap(({ stops }) => stops).entries()) {
          contracts = contracts.map((contract) => {
            const stops = withStopTicked(contract.stops, stop.id, true, turn);
            return { ...contract, stops, status: statusWith(contract, stops) };
          });
          expect(rows(plan())).toEqual(rows(first));
        }
        expect(plan()).toMatchObject({ stopsLeft: 0, gm: 0 });
      }),
      { seed: 6 },
    );
  });

  it('still lists ticks that overfill the hold, so that they can be undone', () => {
    const ticked = contracts.map((contract, turn) => ({
      ...contract,
      stops: withStopTicked(contract.stops, contract.stops[0].id, true, turn),
    }));
    const plan = planHaul({ contracts: ticked, holdScu: 96, start: null }, map);
    expect(plan.shortfall.exceedsBy).toBe(54);
    expect(plan.visits.map(({ name }) => name)).toEqual(['A', 'C']);
  });

  it('keeps room for what was loaded for a contract that is left out', () => {
    const [first, second] = contracts;
    const loaded = { ...first, stops: withStopTicked(first.stops, 'a0', true, 0) };
    const plan = (leftOut, holdScu) =>
      planHaul({ contracts: [second], leftOut, holdScu, start: null }, map);
    expect(plan([first], 96)).toMatchObject({ peakScu: 70, stopsLeft: 2 });
    expect(plan([loaded], 96).shortfall.exceedsBy).toBe(54);
    expect(plan([loaded], 150)).toMatchObject({ peakScu: 150, aboardAtStartScu: 80 });
  });

  it('forgets the cargo of a contract that was closed by hand', () => {
    const stops = withStopTicked(contracts[0].stops, 'a0', true, 0);
    for (const status of ['done', 'abandoned']) {
      const all = [{ ...contracts[0], stops, status }, contracts[1]];
      expect(planHaul({ contracts: all, holdScu: 70, start: null }, map).peakScu).toBe(70);
    }
  });

  it('treats two spellings of a typed place as one visit', () => {
    const typed = saved('t', [draftLoad(1, ['Ed’s Depot'], 'B'), draftLoad(1, ['eds depot'], 'B')]);
    const plan = planHaul({ contracts: [typed], holdScu: 2, start: null }, map);
    expect(plan.visits.map(({ onMap, stops }) => [onMap, stops.length])).toEqual([
      [false, 2],
      [true, 2],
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

  it('totals what is earned and what is pending', () => {
    const all = ['accepted', 'inProgress', 'done', 'abandoned'].map((status, index) => ({
      status,
      payout: 10 ** index,
    }));
    expect(payoutTotals(all)).toEqual({ earned: 100, pending: 11 });
  });
});
