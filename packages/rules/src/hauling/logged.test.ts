import { expect, test } from 'vitest';
import { contractsAwarded, contractsMeant, stopsMeant } from '.';
import { draftLoad, saved } from './test/contracts';
import { ticked } from './test/haul';

const TITLE = 'Small Cargo Haul';
const UNSAID = { commodity: null, destination: null, amount: null, unit: 'scu', place: null };
const at = (name) => ({ place: { name, system: null } });
const ids = (some) => some.map(({ id }) => id);
const meant = (contracts, kind, stop = {}, title = TITLE) =>
  stopsMeant(contracts, { key: 'k', title, stop: { ...UNSAID, kind, ...stop } }).map(({ stops }) =>
    ids(stops),
  );

const multiDrop = saved('c', [
  draftLoad(10, ['Everus Harbor'], 'Port Tressler', 'Tin'),
  draftLoad(20, ['Everus Harbor'], 'HUR-L1 Green Glade Station', 'Tin'),
  draftLoad(30, ['Everus Harbor'], 'Port Tressler', 'Iron'),
]);

test('a key names its contract, and a title only those that have no other key', () => {
  const all = ['k', 'other', null].map((mission) => ({ id: mission, mission, title: TITLE }));
  expect(ids(contractsMeant(all, { key: 'k', title: 'Renamed' }))).toEqual(['k']);
  expect(ids(contractsMeant(all, { key: 'new', title: TITLE.toUpperCase() }))).toEqual([null]);
  expect(contractsMeant(all, { key: 'new', title: 'A bounty' })).toEqual([]);
  expect(contractsMeant(all, { title: TITLE })).toHaveLength(3);
});

test('a Deliver line names its stops, wherever the player was last seen', () => {
  const line = {
    commodity: 'Tin',
    destination: 'Green Glade Station',
    amount: 20,
    ...at('Lorville'),
  };
  expect(meant([multiDrop], 'pickup', line)).toEqual([['c2']]);
  expect(meant([multiDrop], 'drop', line, 'Rookie | Small Haul')).toEqual([['c3']]);
  expect(meant(ticked([multiDrop], 'c3'), 'drop', line)).toEqual([]);
});

test('without one, the place tells, and each line ticks one more load there', () => {
  expect(meant([multiDrop], 'drop')).toEqual([]);
  expect(meant([multiDrop], 'drop', at('Port Tressler'))).toEqual([['c1']]);
  expect(meant(ticked([multiDrop], 'c1'), 'drop', at('Port Tressler'))).toEqual([['c5']]);
  expect(meant([multiDrop], 'pickup', {}, 'Another contract')).toEqual([]);
});

test('a line covers every trip of a split load, and one of two loads that differ in amount', () => {
  const parts = saved('c', [draftLoad(96, ['A'], 'B'), draftLoad(24, ['A'], 'B')]);
  expect(meant([parts], 'drop', { amount: 120 })).toEqual([['c1', 'c3']]);
  expect(meant([parts], 'drop', { amount: 24 })).toEqual([['c3']]);
});

test('an award corrects the nearest payout among the contracts just completed', () => {
  const all = [50_000, 90_000, 91_000].map((payout, id) => ({
    id,
    mission: `k${id}`,
    title: '',
    payout,
  }));
  const contracts = ['k0', 'k1'].map((key) => ({ key, title: null }));
  expect(ids(contractsAwarded(all, { amount: 91_000, contracts }))).toEqual([1, 0]);
  expect(contractsAwarded(all, { amount: 50_000, contracts })).toEqual([]);
  expect(contractsAwarded(all, { amount: 7 })).toEqual([]);
});
