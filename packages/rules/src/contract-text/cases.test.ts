import { describe, expect, it } from 'vitest';
import { doubtsIn, draftContract } from '.';
import { draftOf, KNOWN, summaryOf } from './test/screen';

const HEAD = ['Junior Rank - Small Cargo Haul', 'Reward', '176,750', 'PRIMARY OBJECTIVES'];
const fromText = (lines) => draftContract([...HEAD, ...lines].join('\n'), KNOWN);
const bothWays = (objectives) => [
  fromText(objectives),
  draftOf({ objectives, reward: '176,750', list: [] }),
];
const COLLECT = 'Collect Tin from Port Tressler.';

describe('a place that wraps', () => {
  it.each([
    ['HDPC-', 'Farnesway on Hurston.', 'HDPC-Farnesway'],
    ['HDMS-', 'Newtown on Hurston.', 'HDMS-Newtown'],
    ['Shubin Mining Facility SAL-', '5.', 'Shubin Mining Facility SAL-5'],
    ['HUR-', 'L5 High Course Station.', 'High Course Station'],
    ['Covalex Distribution Centre', 'SiDco6 on Hurston.', 'Covalex Distribution Center S1DC06'],
    ['Dudley', 'Daughters.', 'Dudley & Daughters'],
  ])('as "%s" and "%s" is %s', (start, rest, place) => {
    for (const draft of bothWays([COLLECT, `Deliver 0/44 SCU of Tin to ${start}`, rest])) {
      expect(summaryOf(draft)).toEqual([[44, 'Tin', place, 'Port Tressler']]);
    }
  });

  it.each([
    ['HDPC-Cassillo', ['on Hurston.'], 'HDPC-Cassillo'],
    ['Newtown Depot', ['on Hurston.'], 'Newtown Depot'],
    ['Newtown', ['Depot on Hurston.'], 'Newtown Depot'],
    ['Newtown Depot', [], 'Newtown Depot'],
    ['HDPC-', ['Cassillo.'], 'HDPC-Cassillo'],
    ['Beautiful Glen', [], 'Beautiful Glen Station'],
  ])('takes nothing from the letter between "%s" and %j', (start, rest, place) => {
    const draft = fromText([
      `Deliver 0/17 SCU of Tin to ${start}`,
      'Our Hurston crews have run out, and the',
      '- Freight elevator at Port Tressler',
      ...rest,
      'boss is waiting.',
      COLLECT,
    ]);
    expect(summaryOf(draft)).toEqual([[17, 'Tin', place, 'Port Tressler']]);
  });
});

it('doubts neither a depot, a large amount nor a reward without its sign', () => {
  for (const draft of bothWays([COLLECT, 'Deliver 0/1487 SCU of Tin to HDPC-Cassillo.'])) {
    expect([draft.payout.value, draft.loads[0].scu.value]).toEqual([176_750, 1487]);
    expect(doubtsIn(draft)).toEqual([]);
  }
});

describe('counts with no unit', () => {
  it.each(['18 Hadanite', '10 TH-01 Propulsor'])('make a supply contract, as in %s', (items) => {
    for (const draft of bothWays([`Deliver 0/${items} to Port Tressler.`])) {
      expect(draft.loads).toEqual([]);
      expect(doubtsIn(draft)).toEqual([expect.stringContaining('items that you supply')]);
    }
  });

  it('leave the amount blank where there is a pickup', () => {
    const draft = draftOf({ objectives: ['Deliver 0/18 Tin to Levski.', COLLECT] });
    expect(summaryOf(draft)).toEqual([[null, 'Tin', 'Levski', 'Port Tressler']]);
  });
});

it.each([
  [['They got cargo (4 SCU or', 'smaller) waiting.'], 4],
  [['At most the containers will be 16', 'SCU in size.'], 16],
  [['Bring 12 SCU'], null],
  [['No sizes here.'], null],
])('finds the largest box in %j', (letter, size) => {
  expect(draftOf({ letter }).maxBoxScu).toBe(size);
  expect(fromText([...letter, 'Deliver 0/8 SCU of Tin to Levski.', COLLECT]).maxBoxScu).toBe(size);
});
