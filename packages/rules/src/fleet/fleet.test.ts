import { sampleHulls } from '@companion/market/sample/hulls';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  activeShipIn,
  fleetTotals,
  holdOfFleet,
  ownedShip,
  ownedShips,
  shipForm,
  shipFormValues,
} from '.';

const hulls = sampleHulls();
const hull = (name) => hulls.find((each) => each.name === name);
const ship = (name, more = {}) =>
  ownedShip({
    id: name,
    hullId: hull(name).id,
    nickname: '',
    hull: hull(name),
    corrections: {},
    createdAt: 0,
    ...more,
  });

describe('a ship', () => {
  test("goes by its nickname, or else its hull's name", () => {
    expect(ship('RAFT').name).toBe('RAFT');
    expect(ship('RAFT', { nickname: 'Mule' }).name).toBe('Mule');
  });

  test('is told apart from another of its hull', () => {
    const fleet = [ship('RAFT'), ship('RAFT'), ship('Nomad', { nickname: 'RAFT 2' }), ship('RAFT')];
    expect(ownedShips(fleet).map(({ name }) => name)).toEqual([
      'RAFT',
      'RAFT 3',
      'RAFT 2',
      'RAFT 4',
    ]);
  });

  test('keeps its corrections when the hull changes, and follows the hull otherwise', () => {
    const patched = { ...hull('RAFT'), cargoScu: 96, hardpoints: 5 };
    expect(ship('RAFT', { hull: patched, corrections: { cargoScu: 180 } })).toMatchObject({
      cargoScu: 180,
      hardpoints: 5,
    });
  });
});

describe('the ship form', () => {
  const raft = ship('RAFT', { corrections: { fuelPerGm: 0.018, hardpoints: 3 } });
  const typed = (values) => shipForm(raft.hull).safeParse({ ...shipFormValues(raft), ...values });

  test('keeps typed figures, 0 among them, and drops blank ones', () => {
    expect(
      typed({ nickname: ' Mule ', cargoScu: '1,250 SCU', crewMin: '0', hardpoints: ' ' }).data,
    ).toEqual({
      nickname: 'Mule',
      corrections: { cargoScu: 1250, crewMin: 0, fuelPerGm: 0.018 },
    });
  });

  test.each([
    [{ crewMin: '3' }, 'crewMin'],
    [{ crewMin: '2', crewMax: '1' }, 'crewMax'],
    [{ cargoScu: '-1' }, 'cargoScu'],
    [{ fuelPerGm: '0' }, 'fuelPerGm'],
  ])('refuses %o beside %s', (values, field) => {
    expect(typed(values).error.issues.map(({ path }) => path)).toEqual([[field]]);
  });
});

test('a carrier takes over when the active ship is gone', () => {
  const ships = [ship('Gladius'), ship('Merchantman'), ship('Nomad')];
  expect(activeShipIn(ships, 'Gladius').id).toBe('Gladius');
  expect(activeShipIn(ships, 'deleted').id).toBe('Nomad');
  expect(activeShipIn(ships.slice(0, 1), null).id).toBe('Gladius');
  expect(activeShipIn([], 'deleted')).toBeNull();
});

test('totals count unknown figures apart, never as 0', () => {
  expect(fleetTotals([ship('Merchantman')]).hardpoints).toEqual({ sum: null, unknown: 1 });
  expect(fleetTotals([ship('Merchantman'), ship('Constellation Andromeda')])).toMatchObject({
    ships: 2,
    cargoScu: 2976,
    hardpoints: { sum: 8, unknown: 1 },
  });
});

describe('the whole fleet', () => {
  test('names the ships that it leaves out', () => {
    const names = ['Cutlass Black', 'RAFT', 'Hull C', 'Cyclone', 'Merchantman'];
    expect(holdOfFleet(names.map((name) => ship(name)))).toEqual({
      shipId: null,
      name: 'Whole fleet',
      cargoScu: 46 + 192,
      maxBoxScu: 32,
      needsLoadingDock: false,
      hulls: [
        { shipId: 'Cutlass Black', name: 'Cutlass Black', cargoScu: 46, maxBoxScu: 16 },
        { shipId: 'RAFT', name: 'RAFT', cargoScu: 192, maxBoxScu: 32 },
      ],
      leftOut: [
        { name: 'Hull C', reason: 'needs a loading dock' },
        { name: 'Cyclone', reason: 'ground vehicle' },
        { name: 'Merchantman', reason: 'concept' },
      ],
    });
  });

  test('accounts for every SCU of the total', () => {
    const fleets = fc.array(fc.constantFrom(...hulls.map(({ name }) => ship(name))));
    fc.assert(
      fc.property(fleets, (ships) => {
        const { cargoScu, leftOut } = holdOfFleet(ships);
        const unused = leftOut.reduce((sum, { name }) => sum + hull(name).cargoScu, 0);
        expect(cargoScu + unused).toBe(fleetTotals(ships).cargoScu);
      }),
      { seed: 1 },
    );
  });
});
