import { contractFormSchema } from '@companion/shared/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  blankContract,
  boxesFor,
  formFromContract,
  formFromDraft,
  GAME_BOX_SIZES,
  imbalanceOf,
  isEstimate,
  repeatsAny,
  sameContractAmong,
  standingDoubt,
  stopsFromEntry,
  totalScu,
  typedCount,
  withProposedShares,
} from '.';
import { draft, draftLoad, entryOf, read, saved } from './test/contracts';

const stopsOf = (scu, pickups) =>
  formFromDraft(draft([draftLoad(scu, pickups, 'X')])).loads[0].stops;
const problemsOf = (form) =>
  contractFormSchema.safeParse(form).error?.issues.map(({ path }) => path.join('.')) ?? [];

describe('boxes', () => {
  it('are 1 SCU each up to 999, then as small as the game has them', () => {
    const sizes = (scu) => boxesFor(scu).map(({ boxes, scuPerBox }) => `${boxes} x ${scuPerBox}`);
    expect([999, 1000, 4000, 1487].map(sizes)).toEqual([
      ['999 x 1'],
      ['500 x 2'],
      ['500 x 8'],
      ['46 x 32', '15 x 1'],
    ]);
  });

  it('keep every amount exact and valid', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 99_999 }), fc.integer({ min: 1, max: 4 }), (scu, n) => {
        const form = formFromDraft(draft([draftLoad(scu, [...'ABCD'.slice(0, n)], 'X')]));
        const { stops } = form.loads[0];
        for (const kind of ['pickup', 'drop']) {
          expect(totalScu(stops.filter((stop) => stop.kind === kind).map(typedCount))).toBe(scu);
        }
        for (const { scuPerBox } of stops) expect(GAME_BOX_SIZES).toContain(Number(scuPerBox));
        expect(problemsOf(form)).toEqual([]);
      }),
      { seed: 6 },
    );
  });
});

describe('the review form', () => {
  it('proposes an even split of at least 1 each, as an estimate', () => {
    const shown = (stops) => stops.map((stop) => (isEstimate(stop, stops) ? '~' : '') + stop.boxes);
    expect(shown(stopsOf(10, ['A', 'B', 'C']))).toEqual(['~4', '~3', '~3', '10']);
    expect(shown(stopsOf(2, ['A', 'B', 'C']))).toEqual(['~1', '~1', '~1', '2']);
    expect(shown(stopsOf(10, ['A']))).toEqual(['10', '10']);
  });

  it('leaves what was not read blank, and doubts a field until it is changed', () => {
    const load = { ...draftLoad(null, ['A'], 'X'), scu: read(null, 'Not read.') };
    const form = formFromDraft({ ...draft([load]), payout: read(90_251, 'Odd.') });
    expect(form.loads[0].stops.map(({ boxes }) => boxes)).toEqual(['', '']);
    expect(standingDoubt(form.loads[0].stops[1].boxesDoubt, '')).toBe('Not read.');
    expect(standingDoubt(form.payoutDoubt, form.payout)).toBe('Odd.');
    expect(standingDoubt(form.payoutDoubt, '90250')).toBeUndefined();
  });

  it('needs a payout, and a location and boxes for each stop', () => {
    expect(problemsOf(blankContract())).toEqual([
      'payout',
      ...[0, 1].flatMap((at) => [`loads.0.stops.${at}.locationName`, `loads.0.stops.${at}.boxes`]),
    ]);
  });

  it.each([
    ['payout', ['0', ' 1.250.000 ', '90k'], ['-1', '1.5', 'lots']],
    ['boxes', ['1', '999'], ['0', '1000', '2.5']],
  ])('holds %s to whole numbers in range', (field, good, bad) => {
    const isValid = (text) => {
      const form = formFromDraft(draft([draftLoad(5, ['A'], 'X')]));
      (field === 'payout' ? form : form.loads[0].stops[0])[field] = text;
      return problemsOf(form).length === 0;
    };
    expect([...good, ...bad].filter(isValid)).toEqual(good);
  });

  it('saves an unchanged contract as it was, ticks included', () => {
    const contract = saved('c', [draftLoad(1500, ['A', 'B'], 'X'), draftLoad(7, ['A'], 'Y')]);
    contract.stops[0].done = true;
    const entry = contractFormSchema.parse(formFromContract(contract));
    expect(stopsFromEntry(entry, 'c', contract.stops, () => 'new')).toEqual(contract.stops);
  });
});

describe('balance', () => {
  it('flags known amounts that differ, but never a proposed split', () => {
    const [pickup, drop] = stopsOf(10, ['A']);
    expect(imbalanceOf([pickup, drop])).toBeNull();
    expect(imbalanceOf([{ ...pickup, boxes: '5', scuPerBox: '2' }, drop])).toBeNull();
    expect(imbalanceOf([{ ...pickup, boxes: '' }, drop])).toBeNull();
    expect(imbalanceOf([{ ...pickup, boxes: '8' }, drop])).toMatch(/8 SCU but delivers 10 SCU/);
    expect(imbalanceOf([drop])).toMatch(/no pickup/);
    expect(imbalanceOf([pickup])).toMatch(/no drop/);

    const [first, ...rest] = stopsOf(2, ['A', 'B', 'C']);
    expect(imbalanceOf([first, ...rest])).toBeNull();
    expect(imbalanceOf([{ ...first, boxes: '3', proposed: false }, ...rest])).toMatch(/3 SCU/);
  });

  it('shares a corrected delivery between the pickups again', () => {
    const [a, b, drop] = stopsOf(10, ['A', 'B']);
    expect(withProposedShares([a, b, { ...drop, boxes: '21' }])).toEqual(stopsOf(21, ['A', 'B']));
    expect(withProposedShares([a, b, { ...drop, boxes: '' }]).slice(0, 2)).toEqual([a, b]);
  });

  it('takes a pickup in two box sizes for one exact pickup', () => {
    const stops = stopsOf(1487, ['A']);
    expect(stops.filter((stop) => isEstimate(stop, stops))).toEqual([]);
    expect(withProposedShares(stops)).toEqual(stops);
    const small = stopsOf(40, ['A']);
    expect(withProposedShares([stops[0], stops[1], small[1]])).toEqual(small);
    expect(withProposedShares([small[0], stops[2], stops[3]])).toEqual(stops);
  });

  it('lets a saved lone pickup follow its corrected drop', () => {
    const [pickup, drop] = formFromContract(saved('c', [draftLoad(70, ['A'], 'X')])).loads[0].stops;
    expect(withProposedShares([pickup, { ...drop, boxes: '55' }])[0].boxes).toBe('55');
  });

  it('gives the last pickup exactly what a typed one leaves', () => {
    const [a, b, drop] = stopsOf(10, ['A', 'B']);
    const stops = withProposedShares([{ ...a, boxes: '3', proposed: false }, b, drop]);
    expect(stops.map(({ boxes }) => boxes)).toEqual(['3', '7', '10']);
    expect(isEstimate(stops[1], stops)).toBe(false);
  });
});

describe('a contract that is already saved', () => {
  const loads = [draftLoad(10, ['Port Tressler', 'B'], 'X'), draftLoad(7, ['A'], 'Y')];

  it('is known by its payout and stops, in any order and spelling', () => {
    const again = [loads[1], draftLoad(10, ['b', 'port  tressler'], 'x')];
    const all = [saved('old', loads, { status: 'done' }), saved('open', loads, { title: 'Other' })];
    expect(sameContractAmong(entryOf(again), all).id).toBe('open');
  });

  it('is known once a load has been split into trips', () => {
    const trips = [loads[0], draftLoad(4, ['A'], 'Y'), draftLoad(3, ['A'], 'Y')];
    expect(sameContractAmong(entryOf(loads), [saved('c', trips)]).id).toBe('c');
  });

  it('makes a later scan a repeat, as an earlier scan does', () => {
    expect(repeatsAny(draft(loads), [], [saved('c', loads)])).toBe(true);
    expect(repeatsAny(draft(loads), [draft(loads)], [])).toBe(true);
    expect(repeatsAny(draft(loads), [draft(loads, 60_000), draft([loads[0]])], [])).toBe(false);
  });

  it('is not one that only shares its title and payout', () => {
    const other = [loads[0], draftLoad(8, ['A'], 'Y')];
    expect(sameContractAmong(entryOf(other), [saved('c', loads)])).toBeNull();
    expect(sameContractAmong(entryOf(loads, 60_000), [saved('c', loads)])).toBeNull();
  });
});
