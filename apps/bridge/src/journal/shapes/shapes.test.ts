import { expect, test, vi } from 'vitest';
import { lossIn } from '@companion/shared/journal';
import * as log from '../demo/lines';
import { EXAMPLES, STRANGER } from '../test/examples';
import { eventsOf, logOf, parsed } from '../test/parsing';
import { SHAPES } from './index';

const ARENA = log.tagged(
  'Context Establisher Done',
  'establisher="CReplicationModel" a gamerules="EA_Duel"',
);

test.each(EXAMPLES)('%s', (_, entries, ...expected) => {
  const events = eventsOf(...entries);
  expect(events.map(({ kind, text }) => `${kind}: ${text}`)).toEqual(expected);
  const told = JSON.stringify(events.map(({ text, data }) => [text, data]));
  expect(told).not.toMatch(new RegExp(`${log.PILOT}|${STRANGER}|\\d{9}|198\\.51`));
});

test('every row of the table has an example', () => {
  const reads = SHAPES.map((shape) => vi.spyOn(shape, 'read'));
  for (const [, entries] of EXAMPLES) eventsOf(...entries);
  expect(SHAPES.filter((_, row) => reads[row].mock.calls.length === 0)).toEqual([]);
  vi.restoreAllMocks();
});

test("only the player's own ship in the universe is offered to the app", () => {
  const entries = [
    log.board('Drake Corsair', STRANGER),
    log.board('C.O. Nomad'),
    ARENA,
    log.board('Aegis Gladius'),
  ];
  expect(eventsOf(...entries).map(({ data }) => data?.hull)).toEqual([
    undefined,
    'Nomad',
    undefined,
    undefined,
  ]);
  expect(parsed(logOf(...entries)).totals.ship).toBe('C.O. Nomad');
});

test('a quantum route and its end name their place, where the code does', () => {
  const flight = (point) => [log.setRoute('DRAK_Clipper', point), log.endQuantum('DRAK_Clipper')];
  const place = { name: 'Orison', system: 'Stanton' };
  const events = eventsOf(...flight('Orison_LOC'), ...flight('NavPoint_Dynamic_7'));
  expect(events.map(({ data }) => data)).toEqual([
    { step: 'target', place },
    { step: 'arrival', place },
    { step: 'target', place: null },
    { step: 'arrival', place: null },
  ]);
});

test("the player's own death and ship are losses, except in Arena Commander", () => {
  const shotDown = [log.loseShip('DRAK_Cutlass_Black'), log.die()];
  expect(eventsOf(...shotDown).map(lossIn)).toEqual([
    { of: 'ship', hull: 'Cutlass Black' },
    { of: 'life' },
  ]);
  expect(eventsOf(ARENA, ...shotDown).map(lossIn)).toEqual([null, null, null]);
});
