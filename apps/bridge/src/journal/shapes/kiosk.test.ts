import { describe, expect, test } from 'vitest';
import { eventId, withdrawnId } from '@companion/shared/journal';
import * as log from '../demo/lines';
import { eventsOf, logOf, parsed, textsOf } from '../test/parsing';

const dataOf = (...entries) => eventsOf(...entries).map(({ data }) => data);
const totalsOf = (...entries) => parsed(logOf(...entries)).totals;

/** A sale by a player who holds `held`, of boxes given as `[size, count]`. */
const sale = (commodity, held, mode, ...boxes) =>
  log
    .sell(commodity, held, 9_000)
    .replace('[Location]', `[${mode}]`)
    .replace(
      /\[boxSize.*?\]\]/,
      boxes.map(([size, count]) => `[boxSize[${size}] | unitAmount[${count}]]`).join(' '),
    );

describe('amounts', () => {
  test('a buy is in hundredths of an SCU, and a sell in whole ones', () => {
    expect(dataOf(log.buy('Gold', 2.5, 60_000), log.sell('Gold', 250, 7_000_000))).toEqual([
      { side: 'buy', commodity: 'Gold', scu: 2.5, total: 60_000, place: null },
      { side: 'sell', commodity: 'Gold', scu: 250, total: 7_000_000, place: null },
    ]);
  });

  test.each(['Location', 'CargoGrid', 'ResourceContainer'])(
    'a sale in mode %s is its boxes, or what is held if it lists none',
    (mode) => {
      const sales = [sale('Iron', 100, mode, [32, 2], [4, 1], [1, 3]), sale('Iron', 7, mode)];
      expect(dataOf(...sales).map(({ scu }) => scu)).toEqual([71, 7]);
    },
  );

  test('loose gems are income, and no cargo', () => {
    const gems = sale('Aphorite', 31, 'Entities');
    expect(eventsOf(gems)).toMatchObject([
      { kind: 'purchase', text: 'Sold 31 × Aphorite for 9,000 aUEC' },
    ]);
    expect(dataOf(gems)).toEqual([{ side: 'sell', total: 9_000 }]);
    expect(totalsOf(gems, log.refuse('Selling', 'CargoRemovalFailed')).earned).toBe(0);
  });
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

describe('a trade that hangs', () => {
  const [tin, gold] = [log.sell('Tin', 4, 100), log.sell('Gold', 16, 5_000)];
  const blocked = (request, side = 'Selling') => [
    50_000,
    request,
    log.refuse(side, 'WaitingForPendingResult'),
  ];

  function counted(...entries) {
    const events = eventsOf(...entries);
    const withdrawn = new Set(events.map(withdrawnId));
    const totals = events.flatMap((e) => (withdrawn.has(eventId(e)) ? [] : (e.data?.total ?? [])));
    const { earned, spent } = totalsOf(...entries);
    expect(earned + spent).toBe(totals.reduce((sum, total) => sum + total, 0));
    return totals;
  }

  test('is counted once when it is made again, and takes no earlier trade with it', () => {
    const again = [12 * 60_000, log.sell('Gold', 16, 4_990)];
    const before = [tin, 20_000, tin, 20_000];
    expect(counted(...before, gold, ...blocked(gold), ...blocked(gold), ...again)).toEqual([
      100, 100, 4_990,
    ]);
  });

  test('is withdrawn as soon as a request for any goods is blocked', () => {
    expect(counted(gold, ...blocked(log.buy('Tin', 1, 5), 'Buying'))).toEqual([]);
    expect(counted(log.buy('Gold', 1, 5), ...blocked(tin))).toEqual([]);
  });

  test('is not inferred from a double tap, unless the block lasts', () => {
    const doubleTap = [gold, ...blocked(gold).slice(1)];
    expect(counted(...doubleTap)).toEqual([5_000]);
    expect(counted(...doubleTap, ...blocked(gold))).toEqual([]);
  });

  test('is not one that the log shows to have gone through', () => {
    const answered = [10_000, tin, log.refuse('Selling', 'CargoRemovalFailed')];
    expect(counted(gold, ...answered, ...blocked(tin))).toEqual([5_000]);
    expect(counted(log.buy('Gold', 16, 4_000), ...blocked(gold))).toEqual([4_000]);
    expect(counted(gold, 20 * 60_000, ...blocked(tin))).toEqual([5_000]);
  });
});

describe('the place', () => {
  const [checkmate, tin] = [log.arriveAt('RR_P2_L4'), log.sell('Tin', 1, 5)];

  test('is not one that the player has flown away from', () => {
    const away = [log.setRoute('MISC_Hull_A', 'pyro3'), log.endQuantum('MISC_Hull_A')];
    expect(textsOf(checkmate, ...away, tin).at(-1)).toBe('Sold 1 SCU Tin for 5 aUEC');
    expect(textsOf(checkmate, ...away, checkmate).at(-1)).toBe('At Checkmate');
  });

  test('is unknown at another shop, until the log names one', () => {
    const elsewhere = tin.replace(/shopId\[\d+/, 'shopId[7');
    const trades = dataOf(checkmate, tin, elsewhere, checkmate, elsewhere).filter(({ scu }) => scu);
    expect(trades.map(({ place }) => place?.name)).toEqual(['Checkmate', undefined, 'Checkmate']);
  });
});

describe('a request that cannot be read', () => {
  const sound = log.sell('Gold', 100, 250_000);

  test.each([
    ['damaged digits', sound.replace('250000', '25\u00000000')],
    ['a renamed field', sound.replace('amount[', 'proceeds[')],
    ['boxes listed in a new way', sound.replace('boxSize', 'crate')],
    ['a renamed tag', sound.replace('SendCommoditySellRequest', 'SubmitCommodityOrder')],
  ])('for %s is reported, and gives no figure', (_, line) => {
    expect(eventsOf(line)).toMatchObject([{ text: expect.stringContaining('could not be read') }]);
    expect(dataOf(line)).toEqual([undefined]);
    expect(totalsOf(line)).toMatchObject({ earned: 0, kioskUnreadable: true });
    expect(totalsOf(line, sound).kioskUnreadable).toBeUndefined();
  });
});
