import { expect, test } from 'vitest';
import { courseOf, earningsOf, kioskStep, sumUpEvening } from '.';
import { withLeg } from '../ledger';
import { Desk, quote } from '../ledger/test/desk';

const TWO_HOPS = [
  { scu: 30 },
  { id: 'tin', good: 'tin', order: 1, scu: 10 },
  { id: 'back', good: 'iron', order: 2, from: 'B', to: 'C' },
];
const stepOf = (desk, ...quotes) => kioskStep(desk.run(), () => quotes);

test('the course’s next stop is always where the next action is', () => {
  const desk = new Desk().start(TWO_HOPS);
  const flown = [];
  for (let step = stepOf(desk); step; step = stepOf(desk.confirm())) {
    const { stopIds, reached } = courseOf(desk.run());
    expect([stopIds.join(''), stopIds[reached]]).toEqual(['AABBBC', step.terminalId]);
    flown.push(step.kind);
  }
  expect(flown).toEqual(['buy', 'buy', 'sell', 'sell', 'buy', 'sell']);
});

test('the course follows a sale made elsewhere and a detour, and drops a deferred leg', () => {
  const detour = { terminalId: 'D', scu: 10, price: 140, observedAt: 1, turn: 1, soldBefore: 30 };
  const desk = new Desk()
    .start([{}, TWO_HOPS[2]])
    .confirm()
    .log('sell', 30, 4500, { at: 'X' })
    .do((books) => withLeg(books, 'leg', { detours: [detour] }));
  expect(courseOf(desk.run())).toEqual({ stopIds: [...'AXDBC'], reached: 2 });
  expect(courseOf(desk.set('deferred', 'back').run()).stopIds).toEqual([...'AXD']);
});

test('a purchase gives boxes that the buyer takes, and stops paying at the buyer’s price', () => {
  const buyer = quote('B', { sell: 140, boxSizes: [8, 16], observedAt: 2000 });
  const step = stepOf(new Desk().start(), quote('A', { buy: 100, boxSizes: [8, 16, 32] }), buyer);
  expect(step).toMatchObject({ kind: 'buy', price: 100, breakEven: 140, onlyScu: null });
  expect(step.boxes[0].boxes).toEqual([
    { sizeScu: 16, count: 2 },
    { sizeScu: 8, count: 1 },
  ]);
});

test('a sale stops paying at what the cargo really cost', () => {
  const desk = new Desk().start().log('buy', 40, 4400);
  expect(stepOf(desk)).toMatchObject({ kind: 'sell', price: 150, breakEven: 110, boxes: [] });
});

test('only a report since the plan can say that a kiosk has too little', () => {
  const onlyScu = (stockScu, observedAt) =>
    stepOf(new Desk().start(), quote('A', { buy: 100, stockScu, observedAt })).onlyScu;
  expect([onlyScu(0, 2000), onlyScu(12, 2000)]).toEqual([0, 12]);
  expect([onlyScu(40, 2000), onlyScu(null, 2000), onlyScu(0, 1000)]).toEqual([null, null, null]);
});

test('the evening agrees with the books, a write-off included', () => {
  const desk = new Desk().start([{}, TWO_HOPS[2]]).confirm().log('sell', 40, 6400).confirm();
  desk.takeOff('writeOff');
  expect(sumUpEvening(earningsOf(desk.run()), desk.now)).toMatchObject({
    profit: 2400 - 4000,
    planned: 4000,
  });
  expect(desk.profit()).toBe(2400 - 4000);
});
