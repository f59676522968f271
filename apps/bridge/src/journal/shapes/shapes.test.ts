import { describe, expect, test, vi } from 'vitest';
import * as log from '../demo/lines';
import { DEMO_SCRIPT } from '../demo/script';
import { destinationOf, placeOf } from '../names/places';
import { EXAMPLES, STRANGER } from '../test/examples';
import { eventsOf, logOf, parsed, textsOf } from '../test/parsing';
import { SHAPES } from './index';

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

describe('trades', () => {
  const dataOf = (...entries) => eventsOf(...entries).map(({ data }) => data);

  test('a buy is in hundredths of an SCU, and a sell in whole ones', () => {
    expect(dataOf(log.buy('Gold', 2.5, 60_000), log.sell('Gold', 250, 7_000_000))).toEqual([
      { side: 'buy', commodity: 'Gold', scu: 2.5, total: 60_000, place: null },
      { side: 'sell', commodity: 'Gold', scu: 250, total: 7_000_000, place: null },
    ]);
  });

  test('a refusal cancels the latest request of its side, and only in time', () => {
    const refusal = log.refuse('Buying', 'InsuffientStock');
    const [tin, iron] = [log.buy('Tin', 1, 10), log.buy('Iron', 2, 20)];
    const goods = (...entries) => dataOf(...entries).map((data) => data?.commodity);
    expect(goods(tin, iron, refusal)).toEqual(['Tin', undefined]);
    expect(goods(tin, log.sell('Iron', 2, 20), refusal)).toEqual([undefined, 'Iron']);
    expect(goods(tin, 2_800, refusal)).toEqual([undefined]);
    expect(goods(tin, 3_000, refusal)).toEqual(['Tin']);
  });

  test('damaged digits give no trade rather than a smaller one', () => {
    expect(eventsOf(log.buy('Gold', 100, 250_000).replace('250000', '25\u00000000'))).toEqual([]);
  });

  test('a place that the player has flown away from is not named', () => {
    const away = [log.setRoute('MISC_Hull_A', 'pyro3'), log.endQuantum('MISC_Hull_A')];
    const texts = textsOf(log.arriveAt('RR_P2_L4'), ...away, log.sell('Tin', 1, 5));
    expect(texts.at(-1)).toBe('Sold 1 SCU Tin for 5 aUEC');
    expect(textsOf(log.arriveAt('RR_P2_L4'), ...away, log.arriveAt('RR_P2_L4')).at(-1)).toBe(
      'At Checkmate',
    );
  });
});

test("only the player's own ship in the universe is offered to the app", () => {
  const arena = log.tagged(
    'Context Establisher Done',
    'establisher="CReplicationModel" a gamerules="EA_Duel"',
  );
  const entries = [
    log.board('Drake Corsair', STRANGER),
    log.board('C.O. Nomad'),
    arena,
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

test('the demo is totalled without its refused buy', () => {
  const entries = DEMO_SCRIPT.flatMap(([seconds, ...written]) => [seconds * 1000, ...written]);
  expect(parsed(logOf(...entries)).totals).toEqual({
    place: { name: 'Area 18', system: 'Stanton' },
    ship: 'RSI Constellation Andromeda',
    earned: 38_250 + 730_400,
    spent: 435_200 + 163_200 + 19_175,
  });
});

test.each([
  ['RR_MIC_LEO', 'Port Tressler', 'Stanton'],
  ['RR_P6_L4', 'Dudley & Daughters', 'Pyro'],
  ['RR_JP_StantonPyro', 'Pyro Gateway', 'Stanton'],
  ['RR_JP_NyxPyro', 'Pyro Gateway', 'Nyx'],
  ['Stanton4_NewBabbage', 'New Babbage', 'Stanton'],
  ['Nyx_Levski', 'Levski', 'Nyx'],
  ['Stanton1_HurdynMining_HDMSEdmond', 'HDMS-Edmond', 'Stanton'],
  ['Stanton4_Shubin_SM0_18', 'Shubin Mining Facility SM0-18', 'Stanton'],
  ['Stanton2b_ShubinMining_SCD1', 'Shubin Mining Facility SCD-1', 'Stanton'],
  ['Stanton4a_RayariHydro_Anvik', 'Rayari Anvik Research Outpost', 'Stanton'],
  ['Stanton2c_DrugLab_Jumptown', 'Jumptown', 'Stanton'],
  ['Pyro5d_Outpost_col_xs_dpt_otlw_001', 'an outpost on Fairo', 'Pyro'],
  ['constructor', 'an unnamed place', null],
])('the place %s', (code, name, system) => expect(placeOf(code)).toEqual({ name, system }));

test.each([
  ['rs_ext_cru-leo1', 'Seraphim Station'],
  ['LOC_RR_S2_L1', 'CRU-L1'],
  ['OOC_Stanton_2b_Daymar', 'Daymar'],
  ['PartyMemberMarker_200000000777', 'a party member'],
  ['MISSION_QT_Beacon_12', undefined],
])('the destination %s', (point, name) => expect(destinationOf(point)?.name).toBe(name));
