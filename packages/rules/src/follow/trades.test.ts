import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SEEDED } from '../runs/test/records';
import { review, wordingOf } from './index';
import {
  buy,
  changeOf,
  followed,
  leg,
  MINUTE,
  note,
  NOW,
  run,
  sell,
  situation,
  terminal,
} from './test/situation';

const planned = { runs: [run([leg()])] };
const legAfter = (events, given = planned) =>
  events.reduce((before, each) => followed([each], before), situation(given)).runs[0].legs[0];

describe('a trade that matches a leg', () => {
  test('takes it to bought, then sold, with the logged figures', () => {
    expect(legAfter([buy(80, 8_800)])).toMatchObject({ status: 'bought', scu: 80, buyPrice: 110 });
    expect(legAfter([buy(80, 8_800), sell(80, 12_800)])).toMatchObject({
      status: 'sold',
      soldScu: 80,
      buyPrice: 110,
      sellPrice: 160,
    });
  });

  test('adds up, whether answered one by one or all at once', () => {
    const deals = fc.array(fc.tuple(fc.integer({ min: 1, max: 200 }), fc.nat(1e6)), {
      minLength: 1,
      maxLength: 6,
    });
    fc.assert(
      fc.property(deals, (parts) => {
        const events = [
          ...parts.map(([scu, total]) => buy(scu, total)),
          ...parts.map(([scu, total]) => sell(scu, 2 * total)),
        ];
        const sum = (index) => parts.reduce((total, part) => total + part[index], 0);
        const together = followed(events, situation(planned));
        for (const flown of [legAfter(events), together.runs[0].legs[0]]) {
          expect([flown.scu, flown.soldScu]).toEqual([sum(0), sum(0)]);
          expect(flown.scu * flown.buyPrice).toBeCloseTo(sum(1), 3);
          expect(flown.soldScu * flown.sellPrice).toBeCloseTo(2 * sum(1), 3);
        }
        expect(together.notes).toEqual([]);
        expect(review(events, together)).toEqual({ suggestion: null, passed: [] });
      }),
      SEEDED,
    );
  });

  test('waiting purchases are one suggestion', () => {
    const { suggestion } = review(
      [buy(64, 6_400), buy(16, 2_400), sell(80, 1)],
      situation(planned),
    );
    expect(suggestion.eventIds).toHaveLength(2);
    expect(wordingOf(suggestion.change)).toMatchObject({
      headline: 'Bought 80 SCU Gold at 110 each',
      question: 'Mark leg 1 bought?',
    });
  });

  test('replaces figures that were typed for the same purchase or sale, and then adds up', () => {
    const bought = { runs: [run([leg({ status: 'bought', boughtAt: NOW - MINUTE })])] };
    expect(legAfter([buy(64, 6_400), buy(16, 1_600)], bought).scu).toBe(80);
    const sold = leg({ status: 'sold', boughtAt: 1, soldAt: NOW + MINUTE, soldScu: 96 });
    expect(legAfter([sell(64, 64), sell(32, 32)], { runs: [run([sold])] })).toMatchObject({
      scu: 96,
      soldScu: 96,
      sellPrice: 1,
    });
  });

  test('goes by the goods alone where the log cannot name the place', () => {
    for (const at of [null, 'an outpost on Fairo']) {
      expect(changeOf(buy(5, 500, { at }), planned).kind).toBe('leg');
    }
  });

  test("prefers the active ship's run, and the earlier of two like legs", () => {
    const other = run([leg({ id: 'other' })], { shipId: 'other' });
    const own = run([leg({ id: 'first' }), leg({ id: 'third', order: 3 })]);
    expect(changeOf(buy(5, 500), { runs: [other, own], activeShipId: 'ship' }).before.id).toBe(
      'first',
    );
  });

  test('is numbered as Run detail numbers it, where goods share a hop', () => {
    const runs = [run([leg({ id: 'tin', commodityName: 'Tin' }), leg()])];
    expect(wordingOf(changeOf(buy(5, 500), { runs })).question).toBe('Mark leg 2 bought?');
  });

  test('records another buyer than the planned one', () => {
    expect(legAfter([buy(5, 500), sell(5, 900, { at: 'Port Tressler' })])).toMatchObject({
      status: 'sold',
      toTerminalId: terminal('Port Tressler'),
      toName: 'Port Tressler',
    });
  });
});

describe('a trade that matches no leg', () => {
  const added = { kind: 'cargo', commodityId: 'gold', commodityName: 'Gold', changeScu: 5 };

  test('is one at another place, or for a deferred leg', () => {
    expect(changeOf(buy(5, 500, { at: 'Lorville' }), planned)).toEqual(added);
    expect(changeOf(buy(5, 500), { runs: [run([leg({ status: 'deferred' })])] })).toEqual(added);
  });

  test("is one from before the run was made, by this device's clock", () => {
    const later = { runs: [run([leg()], { createdAt: NOW + MINUTE })] };
    expect(changeOf(buy(5, 500), later)).toEqual(added);
    expect(changeOf(buy(5, 500), { ...later, clockSkew: 2 * MINUTE }).kind).toBe('leg');
  });

  test('adds to Cargo Notes, and takes no more than is noted', () => {
    expect(followed([buy(5, 500), buy(7, 700), sell(4, 800)], situation()).notes[0].scu).toBe(8);
    expect(changeOf(sell(50, 1), { notes: [note(20)] }).changeScu).toBe(-20);
    expect(changeOf(sell(50, 1))).toBeNull();
  });

  test('leaves alone what the player has typed since', () => {
    expect(changeOf(buy(5, 500), { notes: [note(5, NOW + MINUTE)] })).toBeNull();
    const flown = leg({
      status: 'sold',
      boughtAt: NOW + MINUTE,
      soldAt: NOW + 9 * MINUTE,
      soldScu: 96,
    });
    expect(changeOf(buy(5, 500), { runs: [run([flown])] })).toBeNull();
  });

  test('changes nothing for goods that have no name', () => {
    expect(changeOf(buy(5, 500, { commodity: null }), planned)).toBeNull();
  });
});
