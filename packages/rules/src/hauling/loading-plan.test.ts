import { describe, expect, it } from 'vitest';
import { fuelPlanner, markLetter, planHaul } from '.';
import { draftLoad, saved } from './test/contracts';
import { boxText, hullOf, map, ticked, travel } from './test/haul';

const plan = (contracts, hulls = [hullOf(96)], memory = {}) =>
  planHaul({ contracts, hulls, start: null }, map, memory);
const letters = ({ destinations }) => destinations.map(({ mark }) => markLetter(mark)).join();
const twoDrops = saved('c', [draftLoad(15, ['A'], 'B'), draftLoad(8, ['A'], 'C')], {
  maxBoxScu: 4,
});

describe('the loading plan', () => {
  it('loads what comes off last first, in the boxes that the contract names', () => {
    const rows = ({ visits }) =>
      visits.map(({ stops }) => stops.map((row) => `${letters(row)} ${boxText(row.boxes)}`));
    const expected = [['B 2x4', 'A 3x4 1x2 1x1'], ['A 3x4 1x2 1x1'], ['B 2x4']];
    expect(rows(plan([twoDrops]))).toEqual(expected);
    expect(rows(plan(ticked([twoDrops], 'c0')))).toEqual(expected);
  });

  it('unloads the boxes that were loaded, not those of the total', () => {
    const { visits } = plan([saved('c', [draftLoad(10, ['A', 'C'], 'B')], { maxBoxScu: 8 })]);
    expect(boxText(visits[2].stops[0].boxes)).toBe('2x4 2x1');
  });

  it('keeps a destination’s letter when others come and go', () => {
    const { marks } = plan([twoDrops]);
    expect(plan([twoDrops], [], { marks }).marks).toBe(marks);
    const later = saved('d', [draftLoad(1, [], 'C'), draftLoad(1, [], 'Depot')]);
    const { visits } = plan([later], [], { marks });
    expect(visits.map(({ name, stops }) => name + letters(stops[0]))).toEqual(['CB', 'DepotA']);
    expect([25, 26, 27, 701, 702].map(markLetter)).toEqual(['Z', 'AA', 'AB', 'ZZ', 'AAA']);
  });

  it('shares a load between the hulls that take its boxes', () => {
    const contract = saved('c', [draftLoad(124, ['A'], 'B')], { maxBoxScu: 16 });
    const { visits, holdScu } = plan([contract], [hullOf(8, 4), hullOf(96), hullOf(46, 16)]);
    expect(holdScu).toBe(142);
    for (const { stops } of visits) {
      expect(stops[0].stowed.map(({ hull, boxes }) => [hull.name, boxText(boxes)])).toEqual([
        ['Hull 8', '1x4'],
        ['Hull 96', '6x16'],
        ['Hull 46', '1x16 1x8'],
      ]);
    }
  });

  it('counts no room for a box across two hulls, and says when no hull takes a box', () => {
    const contract = saved('c', [draftLoad(96, ['A'], 'B')], { maxBoxScu: 32 });
    expect(plan([contract], [hullOf(48), hullOf(48)]).shortfall.exceedsBy).toBe(16);
    expect(plan([contract], [hullOf(96, 16)]).oversizeBoxScu).toBe(32);
    expect(plan([contract]).oversizeBoxScu).toBeNull();
  });
});

describe('refuelling', () => {
  const planner = (tankScu) => fuelPlanner(travel, () => ['station:B'], { tankScu, scuPerGm: 1 });
  const stops = (tankScu, route) =>
    planner(tankScu)([...route].map((name) => (name === '?' ? null : `station:${name}`))).map(
      (refuelling) => refuelling?.stopIds ?? null,
    );

  it('carries the tank from leg to leg, and fills it while a pump is still in reach', () => {
    expect(stops(100, 'ABABC')).toEqual([null, null, null, null]);
    expect(stops(30, 'ABABC')).toEqual([null, ['station:B'], null, ['station:B']]);
  });

  it('stops on the way of a leg beyond the tank, or says that nothing will do', () => {
    expect(stops(12, '?A?C')).toEqual([null, null, ['station:B']]);
    expect(stops(8, 'AC')).toEqual([[]]);
  });

  it('adds its stops to the time', () => {
    const request = { contracts: [saved('c', [draftLoad(1, ['A'], 'C')])], hulls: [], start: null };
    const { minutes, visits } = planHaul({ ...request, planFuel: planner(12) }, map);
    expect(visits[1].refuelling.minutes).toBeGreaterThan(2);
    expect(minutes).toBeCloseTo(planHaul(request, map).minutes + visits[1].refuelling.minutes);
  });
});
