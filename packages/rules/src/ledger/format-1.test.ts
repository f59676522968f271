import { LEG_STATUSES } from '@companion/shared/ledger';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromFormat1, sum } from '.';
import { Desk, goods, legRecord, runRecord, SEEDED } from './test/desk';

const price = fc.integer({ min: 0, max: 3_000_000 }).map((cents) => cents / 100);

/** Any leg that the first release could store. */
const oldLeg = fc
  .record({
    status: fc.constantFrom(...LEG_STATUSES),
    scu: fc.integer({ min: 2, max: 700 }),
    buyPrice: price,
    sellPrice: price,
    part: fc.boolean(),
    noted: fc.boolean(),
    loaded: fc.boolean(),
  })
  .map(({ part, noted, loaded, ...leg }) => {
    const { status, scu } = leg;
    const bought = status === 'deferred' ? loaded : status !== 'planned';
    const soldScu = status === 'sold' ? (part ? scu >> 1 : scu) : 0;
    return {
      ...legRecord(leg),
      plannedScu: 40,
      plannedBuyPrice: 100,
      plannedSellPrice: 150,
      soldScu,
      notedScu: bought && noted && status !== 'bought' ? scu - soldScu : 0,
      boughtAt: bought ? 3000 : null,
      soldAt: status === 'sold' ? 4000 : null,
    };
  });

function upgraded(given) {
  const legs = given.map((leg, at) => ({ ...leg, id: `leg${at}`, order: at + 1 }));
  const open = legs.some(({ status }) => status === 'planned' || status === 'bought');
  const runs = [runRecord({ status: open ? 'active' : 'done' })];
  const cargoNotes = [
    { id: 'note', ...goods(), scu: 5 + sum(legs, (leg) => leg.notedScu), updatedAt: 5000 },
  ];
  return new Desk().do(() => ({ runs, ...fromFormat1({ runs, legs, cargoNotes }) }));
}

test('every run, leg and note of format 1 opens with the same figures', () => {
  const check = (legs) => {
    const desk = upgraded(legs);
    const bought = legs.filter(({ boughtAt }) => boughtAt !== null);
    const { status } = desk.books.runs[0];
    expect(desk.run()).toMatchObject({ status, legs: legs.map((leg) => ({ status: leg.status })) });

    const { real, cash } = desk.figures();
    expect(real).toBeCloseTo(
      sum(legs, (leg) => leg.soldScu * (leg.sellPrice - leg.buyPrice)),
      4,
    );
    const flow = sum(bought, (leg) => leg.soldScu * leg.sellPrice - leg.scu * leg.buyPrice);
    expect(Math.abs(cash - 20_000 - flow)).toBeLessThan(0.51);

    const left = status === 'done' ? 0 : sum(bought, (leg) => leg.scu - leg.soldScu - leg.notedScu);
    expect(desk.holds()).toEqual({
      'null gold': 5 + sum(legs, (leg) => leg.notedScu),
      'cutlass gold': left || undefined,
    });
  };
  fc.assert(fc.property(fc.array(oldLeg, { minLength: 1, maxLength: 4 }), check), SEEDED);
});

test('resuming a leg takes its cargo back out of the note', () => {
  const [leg] = fc.sample(
    oldLeg.filter(({ status, notedScu }) => status === 'deferred' && notedScu > 0),
    { ...SEEDED, numRuns: 1 },
  );
  expect(upgraded([leg]).resume('leg0').holds()).toEqual({
    'null gold': 5,
    'cutlass gold': leg.scu,
  });
});
