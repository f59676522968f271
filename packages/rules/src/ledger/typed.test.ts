import { LEG_STATUSES } from '@companion/shared/ledger';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  entered,
  fitted,
  freeHold,
  nextAction,
  overloadOf,
  reassigned,
  recounted,
  usesShip,
  withoutRun,
  writtenOff,
} from '.';
import { Desk, quote, SEEDED, SHIPS } from './test/desk';

const leg = { leg: 'leg' };
const bought = () => new Desk().start().type('buy', 40, 4000, leg);
const CUTLASS = { shipId: 'cutlass', cargoScu: 46 };
const SHARES = [
  { shipId: 'c2', scu: 696 },
  { shipId: 'cutlass', scu: 46 },
];
const fleetRun = () => new Desk().start([{ scu: 742, shares: SHARES }], { shipId: null });

describe('a leg', () => {
  test('counts both parts of a sale', () => {
    const desk = new Desk().start().type('buy', 40, 80_000, leg);
    desk.type('sell', 30, 252_000, leg).type('sell', 10, 65_000, { ...leg, at: 'C' });
    expect(desk.figures()).toMatchObject({ real: 237_000, cash: 257_000 });
    expect(desk.holds()).toEqual({});
  });

  test('keeps its sale when the purchase is corrected', () => {
    const desk = bought().type('sell', 40, 6000, leg);
    const [purchase, sale] = desk.books.deals;
    desk.correct(purchase, { scu: 30, total: 3000 });
    expect(desk.books.deals[1]).toBe(sale);
    expect(desk.leg().real).toMatchObject({ soldScu: 40, leftScu: -10, profit: 1500 });
    expect(desk.figures().cash).toBe(23_000);
  });

  test('bought just what it sold, when no purchase was recorded', () => {
    const desk = new Desk().start().type('sell', 30, 4500, leg);
    expect(desk.leg()).toMatchObject({ status: 'sold', real: { leftScu: 0, profit: 1500 } });
  });

  const steps = fc.array(
    fc.oneof(
      fc.constantFrom(...LEG_STATUSES).map((status) => (desk) => desk.set(status)),
      fc.constantFrom('unload', 'writeOff').map((kind) => (desk) => desk.takeOff(kind)),
      fc.tuple(fc.constantFrom('buy', 'sell'), fc.integer({ min: 1, max: 60 })).map(
        ([kind, scu]) =>
          (desk) =>
            desk.type(kind, scu, scu * 120, leg),
      ),
    ),
    { maxLength: 6 },
  );
  const flown = steps.map(
    (all) => () => all.reduce((desk, step) => step(desk), new Desk().start()),
  );

  test('takes any status after any other, and Undo brings back every deal', () => {
    const check = (fly, status) => {
      const desk = fly();
      const before = desk.leg();
      expect(desk.set(status).leg().status).toBe(status);
      expect(desk.run().status).toBe(nextAction(desk.run()) ? 'active' : 'done');
      expect(desk.undo().leg()).toEqual(before);
    };
    fc.assert(fc.property(flown, fc.constantFrom(...LEG_STATUSES), check), SEEDED);
  });

  test('earns nothing while deferred, keeps its cash, and resumes where it was left', () => {
    const check = (fly) => {
      const desk = fly();
      fc.pre(desk.leg().status !== 'deferred');
      const [before, { cash }] = [desk.leg(), desk.figures()];
      expect(desk.set('deferred').figures()).toMatchObject({ real: 0, planned: 0, cash });
      expect(desk.resume().leg()).toEqual(before);
    };
    fc.assert(fc.property(flown, check), SEEDED);
  });

  test('whose note was deleted has no note again after Resume and Undo', () => {
    const desk = bought().set('deferred').takeOff('unload').resume();
    expect([desk.leg().status, desk.holds()]).toEqual(['bought', { 'cutlass gold': 40 }]);
    expect([desk.undo().leg().status, desk.holds()]).toEqual(['deferred', {}]);
  });
});

describe('a run', () => {
  test('compares real profit with the plan, and leaves a deferred leg out of both', () => {
    const desk = new Desk().start([{ scu: 96 }, { id: 'held' }, { id: 'last', scu: 20 }]);
    desk.type('buy', 90, 9900, leg).type('sell', 90, 14_400, leg);
    desk.type('buy', 10, 1000, { leg: 'held' }).set('deferred', 'held');
    expect(desk.figures()).toEqual({ planned: 5800, real: 4500, aheadOfPlan: -300, cash: 23_500 });
  });

  test('buys all the goods of a hop before selling any', () => {
    const desk = new Desk().start([{}, { id: 'filler', order: 1, good: 'tin' }, { id: 'next' }]);
    expect(nextAction(desk.confirm().run())).toMatchObject({ kind: 'buy', leg: { id: 'filler' } });
    expect(nextAction(desk.confirm().run())).toMatchObject({ kind: 'sell', leg: { id: 'leg' } });
  });

  test('that is deleted leaves its cargo aboard, at its cost', () => {
    const desk = bought().do((books) => withoutRun(books, 'run'));
    expect(desk.cargo()).toMatchObject([{ scu: 40, cost: 4000 }]);
    expect(desk.undo().leg().status).toBe('bought');
    expect(
      desk
        .confirm()
        .do((books) => withoutRun(books, 'run'))
        .list(),
    ).toEqual([]);
  });

  test('of the whole fleet loads and empties each hull, and uses each ship', () => {
    const desk = fleetRun().confirm();
    expect(desk.holds()).toEqual({ 'c2 gold': 696, 'cutlass gold': 46 });
    expect(['c2', 'cutlass', 'new'].map((id) => usesShip(desk.run(), id))).toEqual([
      true,
      true,
      false,
    ]);
    expect([desk.confirm().holds(), desk.figures().real]).toEqual([{}, 37_100]);
  });
});

describe('cargo', () => {
  test.each([
    ['a part sale', (desk) => desk.type('sell', 34, 5100, leg), 40],
    ['deferring its leg', (desk) => desk.set('deferred'), 6],
    ['a note with no ship', (desk) => desk.type('note', 5, null, { ship: null }), 6],
    ['unloading', (desk) => desk.takeOff('unload'), 46],
  ])('takes the right room in plans after %s', (_, step, free) => {
    expect(freeHold(CUTLASS, step(bought()).cargo()).cargoScu).toBe(free);
  });

  test.each([
    [[], 40],
    [[16, 32], 32],
  ])('that is left over cuts the next load to the boxes that still fit: %j', (boxSizes, scu) => {
    const desk = new Desk().start([{}, { id: 'next', from: 'B', good: 'tin', scu: 46 }]).confirm();
    const run = () => fitted(desk.run(), desk.cargo(), () => [quote('B', { boxSizes })]);
    expect(run().legs[1].loads).toMatchObject([{ scu: 46 }]);
    desk.type('sell', 34, 5100, leg);
    expect(nextAction(run())).toMatchObject({ kind: 'buy', scu });
  });

  test('is bought only up to the stock that was seen since the plan', () => {
    const desk = new Desk().start([{}]);
    const { fromTerminalId, buyObservedAt } = desk.run().legs[0];
    const toBuy = (observedAt) => {
      const offer = quote(fromTerminalId, { stockScu: 19, boxSizes: [8], observedAt });
      return nextAction(fitted(desk.run(), [], () => [offer])).scu;
    };
    expect([toBuy(buyObservedAt), toBuy(buyObservedAt + 1)]).toEqual([40, 16]);
  });

  test.each([
    ['the plan’s profit', 6000, 40],
    ['a smaller one', 4500, 30],
    ['a loss of nearly all', 100, 0],
  ])('is bought only up to the cash, after %s', (_, income, scu) => {
    const desk = new Desk().start([{}, { id: 'tin', good: 'tin', buyPrice: 150 }], {
      budget: 4000,
    });
    const planned = () => fitted(desk.run(), desk.cargo(), () => []).legs[1].loads[0].scu;
    desk.type('buy', 40, 4000, { leg: 'leg' });
    expect(planned()).toBe(40);
    desk.type('sell', 40, income, { leg: 'leg' });
    expect(planned()).toBe(scu);
  });

  test('of one hop shares the cash, at the prices seen since the plan', () => {
    const desk = new Desk().start([{}, { id: 'tin', good: 'tin', order: 1, scu: 6 }], {
      budget: 4600,
    });
    const dearer = (id) => (id === 'gold' ? [quote('A', { buy: 110, observedAt: 2000 })] : []);
    expect(fitted(desk.run(), [], dearer).legs.map(({ loads }) => loads[0].scu)).toEqual([40, 2]);
  });

  test('takes room in its own hull of a fleet', () => {
    const hulls = [{ shipId: 'c2', cargoScu: 696 }, CUTLASS];
    expect(freeHold({ shipId: null, cargoScu: 742, hulls }, bought().cargo())).toMatchObject({
      cargoScu: 702,
      hulls: [{ cargoScu: 696 }, { cargoScu: 6 }],
    });
  });

  test.each([
    ['buy', 460, 500],
    ['buy', 7, 47],
    ['buy', 6, undefined],
    ['sell', 460, 460],
    ['sell', 40, undefined],
  ])('raises a question only past the hold: %s %d', (kind, scu, aboardScu) => {
    const desk = bought();
    const after = entered(desk.books, desk.entry(kind, scu, 1, leg), desk.newId);
    expect(overloadOf(desk.books, after, SHIPS)?.aboardScu).toBe(aboardScu);
  });

  test('of unknown cost sells as income, and of known cost as profit', () => {
    expect(new Desk().type('note', 10, null).type('sell', 10, 900).profit()).toBe(0);
    expect(new Desk().type('note', 10, 500).type('sell', 4, 400).profit()).toBe(200);
  });

  test('that is written off ends its leg at a loss, moves no cash and spares other ships', () => {
    const desk = bought().type('note', 9, null, { ship: 'c2' });
    desk.do((books, now, newId) => writtenOff(books, 'cutlass', now, newId));
    expect(desk.figures()).toMatchObject({ real: -4000, cash: 16_000 });
    expect([desk.run().status, desk.holds()]).toEqual(['done', { 'c2 gold': 9 }]);
  });

  test('that was never recorded is sold without eating into later purchases', () => {
    const desk = new Desk().type('sell', 30, 900).start().type('buy', 40, 4000, leg);
    expect(desk.holds()).toEqual({ 'cutlass gold': 40 });
  });

  test('is recounted with no cash, and a leg under way is the last to lose any', () => {
    const recount = (desk, scu) =>
      desk.do((books, now, newId) => recounted(books, desk.cargo()[0], scu, now, newId));
    expect(recount(new Desk().type('note', 10, 500), 4).list()).toEqual([['note', 4, 200]]);
    const desk = recount(bought().type('note', 6, null), 42);
    expect([desk.holds(), desk.leg().real.leftScu]).toEqual([{ 'cutlass gold': 42 }, 40]);
    expect(recount(desk, 45).figures().cash).toBe(16_000);
  });

  test('that is partly sold moves to another ship as what is left', () => {
    const desk = bought().type('sell', 30, 4500, leg);
    desk.do((books) => reassigned(books, desk.cargo()[0], 'c2'));
    expect([desk.holds(), desk.figures().real]).toEqual([{ 'c2 gold': 10 }, 1500]);
  });

  test('follows a deal that is moved to another ship or leg', () => {
    const desk = bought().start([{ id: 'other' }], { id: 'second', shipId: 'c2' });
    desk.correct(desk.books.deals[0], { shipId: 'c2', legId: 'other' });
    expect([desk.leg().status, desk.leg('other').status]).toEqual(['planned', 'bought']);
    expect(desk.holds()).toEqual({ 'c2 gold': 40 });
    expect([desk.figures().cash, desk.figures('second').cash]).toEqual([20_000, 16_000]);
  });
});
