import { expect, test } from 'vitest';
import { createTravelModel, INSIDE_ORBIT_GM } from '.';

/** A place is named after its system and orbit: a1 is in orbit a1 of system a. */
const place = (id, site = 'space') => ({
  id,
  kind: 'station',
  name: id,
  parentId: id[0],
  systemId: id[0],
  orbitId: id.slice(0, 2),
  site,
});
const terminal = (id, parentId) => ({ ...place(parentId), id, parentId, kind: 'terminal' });
const link = ([fromOrbitId, toOrbitId, gm]) => ({ fromOrbitId, toOrbitId, gm });

const travel = createTravelModel(
  [
    ...['a1', 'a2', 'a3', 'b1', 'b2', 'c1', 'c2', 'd1'].map((id) => place(id)),
    place('a1-mine', 'outpost'),
    terminal('shop', 'a1'),
    terminal('admin', 'a1'),
  ],
  {
    distances: [
      ['a1', 'a2', 30],
      ['a2', 'a3', 15],
      ['a1', 'a3', 0],
      ['b1', 'b2', 60],
      ['c1', 'c2', 45],
    ].map(link),
    gateways: [
      ['a2', 'b1'],
      ['c1', 'b2'],
    ].map(link),
    refuelTerminalIds: [],
  },
);

test.each([
  ['shop', 'admin', { gm: 0, jumps: 0, minutes: 0, guessed: false }],
  ['shop', 'a1-mine', { gm: INSIDE_ORBIT_GM, minutes: 6.01, guessed: false }],
  ['shop', 'a2', { gm: 30, minutes: 6, guessed: false }],
  ['a1', 'a3', { gm: 45, guessed: true }],
  ['shop', 'c2', { gm: 135, jumps: 2, minutes: 23, guessed: false }],
  ['a2', 'b1', { gm: 0, jumps: 1, minutes: 9 }],
  ['a1', 'd1', { gm: 80, jumps: 1, guessed: true }],
  ['a1', 'somewhere new', { gm: 30, guessed: true }],
])('%s to %s and back is %j', (from, to, { minutes, ...trip }) => {
  const expected = minutes === undefined ? trip : { ...trip, minutes: expect.closeTo(minutes) };
  expect(travel.between(from, to)).toMatchObject(expected);
  expect(travel.between(to, from)).toMatchObject(expected);
});

test('a path between systems runs through the gateways', () => {
  expect(travel.path('shop', 'c2').map((step) => [step.fromId, step.kind, step.toId])).toEqual([
    ['shop', 'flight', 'a2'],
    ['a2', 'jump', 'b1'],
    ['b1', 'flight', 'b2'],
    ['b2', 'jump', 'c1'],
    ['c1', 'flight', 'c2'],
  ]);
});

test('the nearest places come quickest first', () => {
  const nearest = travel.nearest('shop', ['c2', 'b1', 'admin', 'a2']);
  expect(nearest.map(({ id }) => id)).toEqual(['admin', 'a2', 'b1', 'c2']);
});

test('an avoided system can be left, but not entered or crossed', () => {
  const wary = travel.avoiding(['b', 'shop']);
  const fromA = ['a2', 'b1', 'c1', 'd1'];
  expect(fromA.map((id) => wary.joins('a1', id))).toEqual([true, false, false, true]);
  expect(wary.nearest('a1', fromA).map(({ id }) => id)).toEqual(['a2', 'd1']);
  expect(wary.joins('b1', 'c2')).toBe(true);
  expect(wary.between('b1', 'c2')).toEqual(travel.between('b1', 'c2'));
  expect(travel.avoiding(['shop'])).toBe(travel);
});

test('the quick table of minutes agrees with each trip', () => {
  const ids = ['shop', 'admin', 'a1-mine', 'a2', 'a3', 'b1', 'b2', 'c2', 'd1', 'nowhere'];
  const minutes = travel.minutesAmong(ids);
  expect(ids.map((_, from) => ids.map((_, to) => minutes(from, to)))).toEqual(
    ids.map((from) => ids.map((to) => expect.closeTo(travel.between(from, to).minutes, 9))),
  );
});
