import { uexAdapter } from '@companion/market/uex/adapter';
import { openReply } from '@companion/market/uex/reply';
import { lackingRecordings, recording } from '@companion/testing/needs';
import { answer } from '@companion/testing/provider-files';
import { recordedFiles } from '@companion/testing/provider-recordings';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  clockSkewOf,
  couldChangeRecords,
  eventsMatching,
  placeFinder,
  review,
  shiftFor,
  withArrivals,
} from './index';
import {
  buy,
  changeOf,
  kept,
  MINUTE,
  NOW,
  place,
  sell,
  situation,
  terminal,
} from './test/situation';

const arrival = (name, system) => kept('location', place(name, system));
const changeAt = (name, system, given) =>
  changeOf(arrival(name, system), { present: { place: name }, ...given });

describe('a place', () => {
  test.each([
    ['Area 18', 'Stanton', 'TDD Area 18'],
    ['ARC-L1', 'Stanton', 'ARC-L1'],
    ['Grim HEX', 'Stanton', 'GrimHEX'],
    ['Pyro Gateway', 'Nyx', 'Pyro Gateway (Nyx)'],
  ])('%s in %s offers its terminal as the start', (name, system, expected) => {
    expect(changeAt(name, system).locationId).toBe(terminal(expected));
  });

  test('that is unknown, ambiguous or already the start offers nothing', () => {
    expect(changeAt('an asteroid base')).toBeNull();
    expect(changeAt('Pyro Gateway', null)).toBeNull();
    expect(changeAt('Orison', 'Stanton', { tradeStartId: terminal('TDD Orison') })).toBeNull();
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
      'Terra Mills HydroFarm',
      'Nyx Gateway',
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
      'Sunset Mesa',
      "Jackson's Swap",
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
    changeOf(kept('ship', { hull }), { ships, activeShipId, present: { ship: `RSI ${hull}` } });
  expect(boarding('Aurora CL Mk I', '0')).toMatchObject({ kind: 'ship', shipId: '1' });
  expect(boarding('Aurora Mk I CL', '2')).toBeNull();
  expect(boarding('Cutter', '1')).toBeNull();
});

test('trades are offered oldest first, and a place only while the player is there', () => {
  const [old, bought, sold, here] = [
    arrival('Levski', 'Nyx'),
    buy(1, 1),
    sell(1, 1),
    arrival('Levski', 'Nyx'),
  ];
  const outcome = (present) => {
    const { suggestions, passed } = review([old, bought, sold, here], situation({ present }));
    return [suggestions.flatMap(({ events }) => events), passed];
  };
  expect(outcome({ place: 'Levski' })).toEqual([[bought, here], [old]]);
  expect(outcome({ place: 'Orison' })).toEqual([[bought], [old, here]]);
  expect(outcome(null)).toEqual([[bought], []]);
});

test('a refusal, an acceptance and a stray award change no record', () => {
  const events = [
    kept('trade'),
    kept('contract', { state: 'accepted' }),
    kept('payout', { amount: 5 }),
  ];
  expect(events.filter(({ event }) => couldChangeRecords(event))).toEqual([]);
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
              batch.map((offset) => ({ session: 's', offset, ts: offset >> 3 })),
            ),
          [],
        );
        const expected = [...new Set(offsets.flat())].sort((a, b) => b - a).slice(0, 500);
        expect(held.map(({ offset }) => offset)).toEqual(expected);
      }),
      { seed: 5, numRuns: 40 },
    );
  });

  test('puts a new game session on top', () => {
    const [old, fresh] = [
      { session: 'a', offset: 900 },
      { session: 'b', offset: 1 },
    ];
    expect(withArrivals([old], [fresh])).toEqual([fresh, old]);
  });

  test('puts what follows a cut in the log on top, even at an offset that it holds', () => {
    const at = (offset, ts) => ({ session: 'a', offset, ts });
    expect(withArrivals([at(9, 2), at(5, 1)], [at(5, 3)])).toEqual([at(5, 3), at(9, 2), at(5, 1)]);
  });

  test.each([-60, 0, 60])('times events by their age, with clocks %i minutes apart', (minutes) => {
    const sentAt = NOW + minutes * MINUTE;
    const timeOf = (ts, live) => ts + shiftFor({ events: [{ ts }], sentAt }, NOW, live);
    expect(timeOf(sentAt - 3_000, true)).toBe(NOW - 3_000);
    expect(timeOf(sentAt - 90 * MINUTE, false)).toBe(NOW - 90 * MINUTE);
    expect(timeOf(sentAt - 90 * MINUTE, true)).toBeGreaterThan(NOW - 5_000);
    expect(timeOf(sentAt + 90 * MINUTE, false)).toBe(NOW);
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
    expect([300, -90_000].map(clockSkewOf)).toEqual([0, -90_000]);
  });
});
