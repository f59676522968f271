import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  completeDraft,
  doubtsIn,
  draftFromContract,
  draftFromLog,
  pairWithScans,
  supersedes,
} from '.';
import { draftLoad, saved } from '../hauling/test/contracts';
import { anyLoads, draftOf, KNOWN, summaryOf, summaryOfLoads, wrappedLines } from './test/screen';

const TITLE = 'Rookie Rank - Small Cargo Haul';
const delivery = (commodity, amount = null, destination = null, unit = 'scu') => ({
  commodity,
  amount,
  destination,
  unit,
});
const logged = (deliveries, { title = TITLE, pickups = 1 } = {}) =>
  draftFromLog(title, { pickups, deliveries }, KNOWN);
const lines = (goods, scu, place) => [
  `Deliver 0/${scu} SCU of ${goods} to ${place}.`,
  `Collect ${goods} from Checkmate.`,
];
const scan = (...load) => draftOf({ objectives: lines(...load) });

/** For each logged draft, the index of its scan, or -1. */
function pairing(logs, scans) {
  const [lefts, rights] = [logs, scans].map((drafts) => drafts.map((draft) => ({ draft })));
  const pairs = pairWithScans(lefts, rights);
  return lefts.map((left) => rights.indexOf(pairs.get(left)));
}

describe('a draft from the log', () => {
  it('has what the Deliver lines say, and doubts only what is missing', () => {
    const draft = logged([delivery('Tin', 158, 'Teasa Spaceport'), delivery('Kelp', 4, 'Newtown')]);
    expect(summaryOf(draft)).toEqual([
      [158, 'Tin', 'Teasa Spaceport', null],
      [4, 'Kelp', 'Newtown', null],
    ]);
    expect(draft.loads[0].drop.id).toBe('Lorville');
    expect(doubtsIn(draft).map((doubt) => doubt.split(':')[0])).toEqual([
      'Payout',
      'Load 1 pickup',
      'Load 2 pickup',
    ]);
  });

  it('has a blank for each marker', () => {
    expect(summaryOf(logged([delivery('Tin')], { pickups: 2 }))).toEqual([
      [null, 'Tin', null, null, null],
    ]);
    expect(summaryOf(logged([], { pickups: 0 }))).toEqual([[null, null, null, null]]);
  });

  it.each([
    ['Member | Small Haul | from Port Tressler', [null, 'Port Tressler']],
    ['Junior | DIRECT Medium Haul | Checkmate > Levski', ['Levski', 'Checkmate']],
  ])('takes the places from the title "%s"', (title, places) => {
    expect(summaryOf(logged([delivery('Tin')], { title }))[0].slice(2)).toEqual(places);
  });

  it('doubts an amount in boxes', () => {
    expect(logged([delivery(null, 9, 'Levski', 'boxes')]).loads[0].scu.doubt).toMatch(/boxes/);
  });
});

describe('a scan', () => {
  it('finds its own among drafts of one title', () => {
    const logs = [[delivery('Iron')], [delivery('Tin')], [delivery('Tin', 7, 'Levski')]];
    const scans = [
      scan('Tin', 7, 'Levski'),
      scan('Hydrogen', 1, 'Levski'),
      scan('Tin', 5, 'Levski'),
    ];
    expect(
      pairing(
        logs.map((one) => logged(one)),
        scans,
      ),
    ).toEqual([-1, 2, 0]);
  });

  it('is not of a draft with another title, destination or more deliveries', () => {
    const logs = [
      logged([delivery('Tin')], { title: 'Rookie Rank - Extra Small Cargo Haul' }),
      logged([delivery('Tin', 7, 'Lorville')]),
      logged([delivery('Tin'), delivery('Tin')]),
    ];
    expect(pairing(logs, [scan('Tin', 7, 'Levski')])).toEqual([-1, -1, -1]);
  });

  it('completes the draft, whatever part of it was logged', () => {
    fc.assert(
      fc.property(anyLoads, fc.infiniteStream(fc.boolean()), (loads, told) => {
        const log = logged(
          loads
            .map(({ goods, scu, drop }) =>
              told.next().value ? delivery(goods, scu, drop[0]) : delivery(goods),
            )
            .reverse(),
        );
        const read = draftOf({ objectives: wrappedLines(loads, 55) });
        expect(pairing([log], [read])).toEqual([0]);
        const draft = completeDraft(log, read);
        expect([summaryOf(draft), doubtsIn(draft)]).toEqual([summaryOfLoads(loads), []]);
      }),
      { seed: 16 },
    );
  });

  it('of the offer gives way to the accepted amount', () => {
    const draft = completeDraft(logged([delivery('Tin', 55, 'Levski')]), scan('Tin', 70, 'Levski'));
    expect(summaryOf(draft)).toEqual([[55, 'Tin', 'Levski', 'Checkmate']]);
  });

  const early = draftOf({ objectives: [...lines('Tin', 7, 'Levski'), 'Deliver 0/3 SCU of Iro'] });

  it('that is cut off gains the deliveries that the log has', () => {
    const log = logged([
      delivery('Tin', 7, 'Levski'),
      delivery('Iron', 3, 'Lorville'),
      delivery('Hydrogen', 2, 'Levski'),
    ]);
    expect(pairing([log], [early])).toEqual([0]);
    expect(summaryOf(completeDraft(log, early)).slice(1)).toEqual([
      [3, 'Iron', 'Lorville', null],
      [2, 'Hydrogen', 'Levski', null],
    ]);
  });

  it('supersedes one that caught the same contract too early, and no other', () => {
    const whole = (scu) =>
      draftOf({ objectives: [...lines('Tin', 7, 'Levski'), ...lines('Iron', scu, 'Lorville')] });
    expect(supersedes(whole(3), early)).toBe(true);
    expect(supersedes(whole(4), early)).toBe(false);
    expect(supersedes(whole(3), scan('Tin', 7, 'Levski'))).toBe(false);
  });
});

it('knows a contract that was saved before the log told of it', () => {
  const contract = saved('c', [draftLoad(7, ['Checkmate'], 'Levski', 'Tin')], { title: TITLE });
  const logs = [logged([delivery('Iron')]), logged([delivery('Tin')]), logged([delivery('Tin')])];
  expect(pairing(logs, [draftFromContract(contract)])).toEqual([-1, 0, -1]);
});
