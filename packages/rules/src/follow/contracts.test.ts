import { describe, expect, test } from 'vitest';
import { review, wordingOf } from './index';
import { kept, MINUTE, NOW, place, situation, suggested } from './test/situation';

const stop = (load, kind, locationName, commodityName) => ({
  ...{ load, kind, locationName, commodityName },
  ...{ boxes: 4, scuPerBox: 1, done: false },
});

const saved = (id, { goods = 'Tin', ...given } = {}) => ({
  ...{ id, title: 'Small Haul', payout: 40_000, status: 'accepted', mission: null },
  createdAt: NOW - MINUTE,
  stops: ['Lorville', 'Orison'].flatMap((to, load) => [
    stop(load, 'pickup', 'Everus Harbor', goods),
    stop(load, 'drop', to, goods),
  ]),
  ...given,
});

const offer = (events, ...contracts) => suggested([events].flat(), { contracts });
const idsIn = ({ change }) => (change.edits ?? change.choices).map(({ contract }) => contract.id);

describe('an ending', () => {
  const ending = (state, title = 'Small Haul', key = 'k') =>
    kept('contract', { state, title, key });

  test('finds saved contracts by title, and asks when there are several', () => {
    const other = saved('b', { title: 'Extra Small Haul' });
    expect(offer(ending('completed', 'SMALL  haul [Solo]'), saved('a'), other)).toMatchObject({
      change: { edits: [{ contract: { id: 'a' }, status: 'done', key: 'k' }] },
      certain: true,
    });
    expect(offer(ending('failed'), saved('a'), saved('b'))).toMatchObject({
      change: { choices: [{ status: 'abandoned' }, { status: 'abandoned' }] },
      certain: false,
    });
  });

  test('goes by the key before any title', () => {
    const all = [saved('a'), saved('b', { mission: 'k', title: '' }), saved('c', { mission: 'x' })];
    expect(idsIn(offer(ending('completed'), ...all))).toEqual(['b']);
  });

  test('from a bridge that sends no key still goes by the title', () => {
    const keyless = kept('contract', { state: 'completed', title: 'Small Haul' });
    expect(idsIn(offer(keyless, saved('a', { mission: 'x' })))).toEqual(['a']);
  });

  test('of a bounty, or from before the contract was saved, offers nothing', () => {
    expect(offer(ending('completed', 'Bounty'), saved('a'))).toBeNull();
    expect(offer(ending('completed', null), saved('a', { title: '' }))).toBeNull();
    expect(offer(ending('completed'), saved('a', { createdAt: NOW + MINUTE }))).toBeNull();
  });

  test('is not lost on a clock that was put back', () => {
    const ahead = saved('a', { createdAt: NOW + 120 * MINUTE });
    expect(idsIn(offer(ending('completed'), ahead))).toEqual(['a']);
  });

  test('is a guess when a like contract has just been finished by hand', () => {
    const guess = offer(ending('completed'), saved('a', { status: 'done' }), saved('b'));
    expect([idsIn(guess), guess.certain]).toEqual([['b'], false]);
  });
});

describe('a stop', () => {
  const made = (kind, key, commodity, at = null) =>
    kept('contract', {
      ...{ state: 'objective', title: 'Small Haul', key },
      stop: { kind, commodity, destination: null, amount: null, unit: 'scu', place: place(at) },
    });
  const both = [saved('a'), saved('b', { goods: 'Iron' })];

  test('joins the others of its visit, across contracts told apart by their goods', () => {
    const pickups = ['Tin', 'Tin', 'Iron', 'Iron'].map((goods) => made('pickup', goods, goods));
    const visit = offer([...pickups, made('drop', 'Tin', 'Tin', 'Orison')], ...both);
    expect([visit.events, visit.certain]).toEqual([pickups, true]);
    expect(wordingOf(visit, [], []).question).toBe('Tick off 4 pickups at Everus Harbor?');
  });

  test('of a draft waits for its review, and holds up no other', () => {
    const [early, other] = [made('pickup', 'draft', 'Gold'), made('pickup', 'k', 'Tin')];
    const reviewed = (drafted) => review([early, other], situation({ contracts: both, drafted }));
    expect(reviewed(['draft'])).toMatchObject({ suggestions: [{ events: [other] }], passed: [] });
    expect(reviewed([]).passed).toEqual([early]);
  });

  test('is the one where the player is, and none if that is unknown', () => {
    const { change } = offer(made('drop', 'k', 'Tin', 'Orison'), ...both);
    expect(change.edits[0].stops).toEqual([both[0].stops[3]]);
    expect(offer(made('drop', 'k', 'Tin'), ...both)).toBeNull();
  });
});

test('an award corrects a payout that differs, and is a guess when two contracts ended', () => {
  const award = (amount, ...keys) =>
    kept('payout', { amount, contracts: keys.map((key) => ({ key, title: null })) });
  const done = [saved('a', { mission: 'a' }), saved('b', { mission: 'b', payout: 90_000 })];
  expect(offer(award(30_000, 'a'), ...done)).toMatchObject({
    change: { edits: [{ payout: 30_000 }] },
    certain: true,
  });
  expect(offer(award(90_000, 'a', 'b'), ...done)).toBeNull();
  const guess = offer(award(85_000, 'a', 'b'), ...done);
  expect([idsIn(guess), guess.certain]).toEqual([['b'], false]);
});
