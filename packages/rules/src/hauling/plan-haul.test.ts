import { describe, expect, it } from 'vitest';
import { haulMap, payoutTotals, planHaul, statusFromStops, withStopTicked } from '.';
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

describe('planHaul', () => {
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
    expect(planHaul({ contracts, holdScu: 72, start: null }, map)).toEqual({
      fits: false,
      exceedsBy: 8,
      cause: contracts[0],
    });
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
    const delivered = withStopTicked(stops, 'c2', true);
    expect(ticks(withStopTicked(stops, 'c0', true))).toBe('x----');
    expect(ticks(delivered)).toBe('xxx--');
    expect(ticks(withStopTicked(delivered, 'c2', false))).toBe('xx---');
    expect(ticks(withStopTicked(delivered, 'c0', false))).toBe('-x---');
  });

  it('moves a contract from accepted to done', () => {
    const half = withStopTicked(stops, 'c2', true);
    expect([stops, half, withStopTicked(half, 'c4', true)].map(statusFromStops)).toEqual([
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
