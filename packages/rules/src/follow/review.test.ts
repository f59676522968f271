import { uexAdapter } from '@companion/market/uex/adapter';
import { openReply } from '@companion/market/uex/reply';
import { eventId, NO_TOTALS } from '@companion/shared/journal';
import { lackingRecordings, recording } from '@companion/testing/needs';
import { answer } from '@companion/testing/provider-files';
import { recordedFiles } from '@companion/testing/provider-recordings';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SEEDED } from '../runs/test/records';
import {
  actionable,
  clockSkewOf,
  eventsMatching,
  needsChoice,
  placeFinder,
  review,
  withArrivals,
} from './index';
import {
  buy,
  changeOf,
  event,
  MINUTE,
  NOW,
  place,
  sell,
  situation,
  terminal,
} from './test/situation';

const arrival = (name, system) => event('location', place(name, system));

describe('a place', () => {
  test.each([
    ['Area 18', 'Stanton', 'TDD Area 18'],
    ['ARC-L1', 'Stanton', 'ARC-L1'],
    ['Grim HEX', 'Stanton', 'GrimHEX'],
    ['Pyro Gateway', 'Nyx', 'Pyro Gateway (Nyx)'],
  ])('%s in %s offers its terminal as the start', (name, system, expected) => {
    expect(changeOf(arrival(name, system)).locationId).toBe(terminal(expected));
  });

  test('that is unknown, ambiguous or already the start offers nothing', () => {
    expect(changeOf(arrival('an asteroid base'))).toBeNull();
    expect(changeOf(arrival('Pyro Gateway', null))).toBeNull();
    expect(changeOf(arrival('Orison'), { tradeStartId: terminal('TDD Orison') })).toBeNull();
  });

  test.skipIf(lackingRecordings())('is found among the real locations', async () => {
    const files = recordedFiles(recording('market'));
    const market = uexAdapter(async (resource, params) =>
      openReply(resource, 200, answer(files, resource, params)),
    );
    const find = placeFinder((await market.locations()).list);
    const stanton = [
      'Area 18',
      'Lorville',
      'New Babbage',
      'Orison',
      'Grim HEX',
      'HUR-L2',
      'Everus Harbor',
      'Seraphim Station',
      'Pyro Gateway',
      'HDMS-Edmond',
      'Hickes Research',
      'Shubin Mining Facility SM0-18',
      'ArcCorp Mining Area 045',
    ];
    const pyro = [
      'Checkmate',
      'Starlight',
      "Rod's Fuel",
      "Rat's Nest",
      'Dudley & Daughters',
      'Megumi',
      'Stanton Gateway',
    ];
    const logged = [
      ...stanton.map((name) => place(name)),
      ...pyro.map((name) => place(name, 'Pyro')),
    ];
    expect(logged.filter((each) => !find(each)?.terminals.length)).toEqual([]);
  });
});

test('boarding offers the very hull, unless one of its kind is active', () => {
  const ships = ['Cutter Scout', 'Aurora Mk I CL', 'Aurora Mk I CL'].map((name, id) => ({
    id: `${id}`,
    name,
    hull: { name },
  }));
  const boarding = (hull, activeShipId) =>
    changeOf(event('ship', { hull }), { ships, activeShipId });
  expect(boarding('Aurora CL Mk I', '0')).toMatchObject({ kind: 'ship', shipId: '1' });
  expect(boarding('Aurora Mk I CL', '2')).toBeNull();
  expect(boarding('Cutter', '1')).toBeNull();
});

test('an ended contract finds saved ones by title, and asks when there are several', () => {
  const saved = (title, createdAt = NOW - MINUTE) => ({ id: title, title, createdAt });
  const ending = (state, title, ...openContracts) =>
    changeOf(event('contract', { state, title }), { openContracts });
  const one = ending(
    'completed',
    'Small Haul [Solo]',
    saved('small  haul'),
    saved('Extra Small Haul'),
  );
  expect([one.status, one.choices.length, needsChoice(one)]).toEqual(['done', 1, false]);
  const two = ending('failed', 'Small Haul', saved('Small Haul'), saved('SMALL HAUL'));
  expect([two.status, needsChoice(two)]).toEqual(['abandoned', true]);
  expect(ending('completed', 'Small Haul', saved('Small Haul', NOW + MINUTE))).toBeNull();
  expect(ending('completed', null, saved(''))).toBeNull();
});

test('trades are offered oldest first, and a place only while the player is there', () => {
  const [old, bought, refused, sold, here] = [
    arrival('Orison'),
    buy(1, 1),
    event('trade'),
    sell(1, 1),
    arrival('Levski'),
  ];
  const events = [here, sold, refused, event('contract', { state: 'accepted' }), bought, old];
  expect(actionable(events, { ...NO_TOTALS, place: here.data })).toEqual([bought, sold, here]);
  expect(actionable(events, NO_TOTALS)).toEqual([bought, sold]);
});

test('a sale is not passed over while the purchase before it waits for an answer', () => {
  const [bought, sold, nowhere] = [buy(1, 1), sell(1, 1), arrival('Nowhere')];
  expect(review([bought, sold, nowhere], situation())).toMatchObject({
    suggestion: { eventIds: [eventId(bought)] },
    passed: [nowhere],
  });
});

describe('the feed', () => {
  test('holds the newest 500 once each, however they arrive', () => {
    const batches = fc.array(fc.array(fc.nat(900), { maxLength: 50, size: 'max' }), {
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(batches, (offsets) => {
        const held = offsets.reduce(
          (events, batch) =>
            withArrivals(
              events,
              batch.map((offset) => ({ session: 's', offset })),
            ),
          [],
        );
        const expected = [...new Set(offsets.flat())].sort((a, b) => b - a).slice(0, 500);
        expect(held.map(({ offset }) => offset)).toEqual(expected);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  test('puts a new game session on top', () => {
    const [old, fresh] = [
      { session: 'a', offset: 900 },
      { session: 'b', offset: 1 },
    ];
    expect(withArrivals([old], [fresh])).toEqual([fresh, old]);
  });

  test('filters and searches without reordering', () => {
    const events = [
      ['trade', 'Sold 5 SCU Gold'],
      ['contract', 'Gold haul'],
      ['trade', 'Bought Tin'],
    ].map(([kind, text]) => ({ kind, text }));
    expect(eventsMatching(events, null, 'GOLD ')).toEqual([events[0], events[1]]);
    expect(eventsMatching(events, 'Money', '')).toEqual([events[0], events[2]]);
  });

  test('takes a slow message for a slow message, and a wrong clock for a wrong clock', () => {
    expect([300, Infinity, -90_000].map(clockSkewOf)).toEqual([0, 0, -90_000]);
  });
});
