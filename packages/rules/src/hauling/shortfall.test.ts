import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planHaul, scuOf, totalScu, withLoadsSplit, withStops } from '.';
import { draftLoad, saved } from './test/contracts';
import { boxText, hullOf, map, ticked } from './test/haul';

const plan = (contracts, holdScu, leftOut = []) =>
  planHaul({ contracts, leftOut, hulls: [hullOf(holdScu)], start: null }, map);
const rowsOf = ({ visits }) => visits.flatMap(({ stops }) => stops);
const haul = (id, scu, pickups = ['A'], more = {}) =>
  saved(id, [draftLoad(scu, pickups, 'B')], more);

function split(contracts, holdScu) {
  const offer = plan(contracts, holdScu).shortfall.split;
  let count = 0;
  return contracts.map((contract) => {
    const loads = offer.contracts.find(({ id }) => id === contract.id)?.loads ?? [];
    const stops = withLoadsSplit(contract, loads, offer.holdScu, () => `part${count++}`);
    return withStops(contract, stops, 0);
  });
}

describe('a shortfall', () => {
  const [big, small] = [haul('big', 80), haul('small', 70, ['C'])];

  it('names the contract that is too big, and lists its stops after those that can be flown', () => {
    const short = plan([big, small], 72);
    expect(short.shortfall).toMatchObject({
      exceedsBy: 8,
      cause: big,
      reason: 'tooBig',
      canLeaveOut: true,
    });
    expect(rowsOf(short).map(({ stop }) => stop.id)).toEqual(['small0', 'small1', 'big0', 'big1']);
  });

  it('still lists ticks that overfill the hold, so that they can be undone', () => {
    const short = plan(ticked([big, small], 'big0', 'small0'), 96);
    expect(short.shortfall).toMatchObject({
      exceedsBy: 54,
      reason: 'aboard',
      canLeaveOut: false,
      split: null,
    });
    expect(short.visits.map(({ name }) => name)).toEqual(['A', 'C', 'B']);
  });

  it('blames cargo that was left aboard, not the load that it crowds out', () => {
    const [loaded] = ticked([big], 'big0');
    expect(plan([small], 96, [loaded]).shortfall).toMatchObject({
      cause: loaded,
      reason: 'leftOut',
      canLeaveOut: false,
      split: { holdScu: 16, contracts: [{ id: 'small' }] },
    });
  });

  it.each([
    ['one box is bigger than the hold', haul('c', 64, ['A'], { maxBoxScu: 32 }), 24],
    ['the trips would be too many', haul('c', 900), 2],
    ['the ship has no hold', haul('c', 9), 0],
  ])('offers no trips where %s', (_, contract, holdScu) => {
    expect(plan([contract], holdScu).shortfall).toMatchObject({ split: null, canLeaveOut: true });
  });
});

describe('splitting into trips', () => {
  it('cuts no box', () => {
    const rows = rowsOf(plan(split([haul('c', 120, ['A'], { maxBoxScu: 16 })], 46), 46));
    const loaded = rows.filter(({ stop }) => stop.kind === 'pickup');
    expect(loaded.map(({ boxes }) => boxText(boxes))).toEqual(['2x16 1x8', '2x16', '2x16', '1x16']);
  });

  it('keeps as much ticked as the hold took', () => {
    const [{ stops }] = split(ticked([haul('c', 120)], 'c0'), 96);
    expect(stops.map((stop) => [scuOf(stop), stop.done])).toEqual([
      [96, true],
      [96, false],
      [24, false],
      [24, false],
    ]);
  });

  it('makes any haul fit in one go, and delivers the same cargo', () => {
    const contract = fc.tuple(
      fc.integer({ min: 1, max: 1500 }),
      fc.subarray(['A', 'C', 'Depot'], { minLength: 1 }),
      fc.record({ maxBoxScu: fc.constantFrom(null, 4, 24, 32) }),
    );
    fc.assert(
      fc.property(
        fc.array(contract, { maxLength: 4 }),
        fc.integer({ min: 64, max: 700 }),
        (given, holdScu) => {
          const contracts = given.map((each, index) => haul(`c${index}.`, ...each));
          fc.pre(plan(contracts, holdScu).shortfall !== null);
          const parts = split(contracts, holdScu);
          const delivered = ({ stops }) => totalScu(stops.filter(({ kind }) => kind === 'drop'));
          expect(parts.map(delivered)).toEqual(contracts.map(delivered));
          const fitted = plan(parts, holdScu);
          expect(fitted.shortfall).toBeNull();
          expect(fitted.peakScu).toBeLessThanOrEqual(holdScu);
          expect(
            rowsOf(fitted).filter(({ stop }) => stop.boxes > 999 || stop.scuPerBox > 32),
          ).toEqual([]);
        },
      ),
      { seed: 16 },
    );
  });
});
