import { describe, expect, test } from 'vitest';
import { MAX_DELIVERIES, MAX_UPDATE_BYTES } from '@companion/shared/journal';
import * as log from '../demo/lines';
import { eventsOf, textsOf } from '../test/parsing';

const dataOf = (...entries) => eventsOf(...entries).map(({ data }) => data);
const objective = (text) => log.notice(`New Objective: ${text}`, log.missionId(1));

describe('a haul', () => {
  const accepted = [
    ...[log.markStop(1, 'dropoff', 1), log.markStop(1, 'dropoff'), log.markStop(1, 'pickup')],
    log.acceptContract('Small Haul', 1),
  ];
  const untold = { commodity: 'Stims', destination: null, amount: null, unit: 'scu' };
  const told = { ...untold, destination: "Jackson's Swap", amount: 1_200 };
  const line = log.deliver(1, "0/1,200 SCU of Stims to Jackson's Swap");

  test('comes with its markers, and whole again with each Deliver line', () => {
    const boxes = log.deliver(1, '0/9 Cargo Boxes to Lorville', 1);
    expect(dataOf(...accepted, line, boxes).map(({ haul }) => haul)).toEqual([
      { pickups: 1, deliveries: [untold, untold] },
      { pickups: 1, deliveries: [told, untold] },
      {
        pickups: 1,
        deliveries: [told, { ...untold, destination: 'Lorville', amount: 9, unit: 'boxes' }],
      },
    ]);
  });

  test('is not a supply contract or a bounty', () => {
    const supply = [log.acceptContract('Gems', 1), log.deliver(1, '0/25 Hadanite to Levski')];
    expect(dataOf(...supply).map(({ haul }) => haul)).toEqual([undefined, undefined]);
  });

  test('reports each stop once, with its delivery and the place', () => {
    const done = log.deliver(1, '6/6 SCU of Stims to Lorville\n', 1, 'Objective Complete');
    const [pickup, drop] = [log.finishStop(1, 'pickup'), log.finishStop(1, 'dropoff', 1)];
    const place = { name: 'Checkmate', system: 'Pyro' };
    const flown = [...accepted, line, log.arriveAt('RR_P2_L4'), pickup, pickup];
    for (const reports of [
      [drop, done],
      [done, drop],
    ]) {
      expect(dataOf(...flown, ...reports).flatMap(({ stop }) => stop ?? [])).toEqual([
        { ...told, kind: 'pickup', place },
        { ...untold, destination: 'Lorville', amount: 6, kind: 'drop', place },
      ]);
    }
  });

  test('has one key in every game session, which is not its id', () => {
    const keys = dataOf(...accepted, line, log.finishStop(1, 'pickup')).map(({ key }) => key);
    const [nextDay, other] = dataOf(log.endContract(1), log.endContract(2)).map(({ key }) => key);
    expect(keys).toEqual([nextDay, nextDay, nextDay]);
    expect(other).not.toBe(nextDay);
    expect(log.missionId(1).replaceAll('-', '')).not.toContain(nextDay);
  });

  test('is named by the award that follows its completion', () => {
    const award = log.notice('Awarded 500 aUEC');
    const endings = [log.endContract(1), log.endContract(2), log.endContract(3, 'Fail')];
    const [prompt, late] = dataOf(...accepted, ...endings, award, 5_000, award).slice(-2);
    expect(prompt.contracts.map(({ title }) => title)).toEqual(['Small Haul', null]);
    expect(late).toEqual({ amount: 500 });
  });

  test('fits an update however many lines it has', () => {
    const long = `0/1 SCU of ${'字'.repeat(120)} to ${'字'.repeat(200)}`;
    const last = eventsOf(...Array.from({ length: 40 }, (_, leg) => log.deliver(1, long, leg))).at(
      -1,
    );
    expect(last.data.haul.deliveries).toHaveLength(MAX_DELIVERIES);
    expect(Buffer.byteLength(JSON.stringify(last))).toBeLessThan(MAX_UPDATE_BYTES * 0.75);
  });
});

describe('handles', () => {
  const shown = (...entries) =>
    textsOf(...entries)
      .at(-1)
      .replace(/^.*?: /, '');

  test.each([
    ['Apprehend Suspect: Dravik', 'Apprehend Suspect: the target'],
    [
      'Escapee Bounty Assignment: Dravik <EM4>[75 Rep]</EM4>',
      'Escapee Bounty Assignment: the target',
    ],
    ['Bounty Assignment: <EM4>x-9</EM4> [Solo]', 'Bounty Assignment: the target [Solo]'],
  ])('are masked in the title %s', (title, text) => {
    expect(shown(log.acceptContract(title, 1))).toBe(text);
  });

  test.each(['Neutralize', 'Rescue', 'Treat', 'Protect', 'Pick up', 'Go to'])(
    'are masked after %s',
    (verb) => {
      expect(shown(objective(`${verb} Dravik <EM4>[5 Rep]</EM4>`))).toBe(`${verb} the target`);
    },
  );

  test("stay masked through the rest of their contract's wording", () => {
    const bounty = log.acceptContract('Apprehend Suspect: Dravik', 1);
    expect(shown(bounty, objective("Search Dravik's hideout"))).toBe("Search the target's hideout");
  });

  test.each([
    'Rookie Rank - Direct Small Cargo Haul',
    'Deliver 0/8 SCU of Gold to Orison',
    'Go to Orison',
    'Pick up Cargo',
    'Rescue Hostages',
    'Search for Small Debris',
    'Bounty Hunter License: Rookie',
  ])('that are also ordinary words are left alone in %s', (text) => {
    const met = ['Rookie', 'Cargo', 'Small', 'Gold', 'Orison'].map((handle) =>
      log.notice(`${handle} has joined the party.`),
    );
    expect(shown(...met, objective(text))).toBe(text);
  });
});
