import { sampleId, sampleLocations } from '@companion/market/sample/map';
import { eventId } from '@companion/shared/journal';
import { leg as anyLeg, run as anyRun } from '../../runs/test/records';
import { placeFinder, review, timeOf } from '../index';

export const NOW = 1_800_000_000_000;
export const MINUTE = 60_000;
export const terminal = (name) => sampleId('terminal', name);
const findPlace = placeFinder(sampleLocations());

export const leg = (given = {}) =>
  anyLeg({
    fromTerminalId: terminal('Baijini Point'),
    toTerminalId: terminal('Everus Harbor'),
    ...given,
  });

export const run = (legs, given = {}) => anyRun(legs, { createdAt: NOW - 60 * MINUTE, ...given });

export const note = (scu, updatedAt = NOW - MINUTE) => ({
  id: 'note',
  commodityId: 'gold',
  commodityName: 'Gold',
  scu,
  updatedAt,
});

export const situation = (given = {}) => ({
  runs: [],
  notes: [],
  openContracts: [],
  ships: [],
  activeShipId: null,
  tradeStartId: null,
  commodities: [{ id: 'gold', name: 'Gold', illegal: false }],
  findPlace,
  answered: new Map(),
  clockSkew: 0,
  ...given,
});

let offset = 0;
export const event = (kind, data, ts = NOW) => ({
  session: 'abcdef012345',
  offset: ++offset,
  ts: ts + offset,
  text: kind,
  kind,
  data,
});

export const place = (name, system = 'Stanton') => name && { name, system };

const trade =
  (side, usual) =>
  (scu, total, { at = usual, commodity = 'Gold', ts = NOW } = {}) =>
    event('trade', { side, commodity, scu, total, place: place(at) }, ts);
export const buy = trade('buy', 'Baijini Point');
export const sell = trade('sell', 'Everus Harbor');

export const changeOf = (one, given) => review([one], situation(given)).suggestion?.change ?? null;

/** Accepts every suggestion about legs and notes, as the app would, and gives what results. */
export function followed(events, before) {
  const { suggestion, passed } = review(events, before);
  const answered = new Map(before.answered);
  for (const each of passed) answered.set(eventId(each), timeOf(each, before));
  if (!suggestion) return { ...before, answered };
  const { change, eventIds, at } = suggestion;
  for (const id of eventIds) answered.set(id, at);
  const held = (before.notes[0]?.scu ?? 0) + (change.changeScu ?? 0);
  const notes = change.kind !== 'cargo' ? before.notes : held > 0 ? [note(held, at)] : [];
  const runs = before.runs.map((each) => ({
    ...each,
    legs: each.legs.map((old) => (old.id === change.after?.id ? change.after : old)),
  }));
  return followed(events, { ...before, answered, notes, runs });
}
