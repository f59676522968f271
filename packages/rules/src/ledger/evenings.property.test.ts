import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runFigures, runsOf, sum, withoutDeal, writtenOff } from '.';
import { Desk, MINUTE, SHIPS } from './test/desk';

const EVENINGS = 2000;
const TERMINALS = ['A', 'B', 'C'];
const BUDGET = 20_000;

/** How one real trade reaches the books. */
const TYPED = {
  typed: ({ type }) => type(),
  'mistyped, then corrected': ({ desk, type, scu, total, kind }) => {
    if (kind === 'sell') return type(scu + 3, 7).undo() && type();
    return type(scu + 3, 7).correct(desk.books.deals.at(-1), { scu, total });
  },
  'typed, removed and brought back': ({ desk, type }) =>
    type()
      .do((books) => withoutDeal(books, desk.books.deals.at(-1).id))
      .undo(),
};
const LOGGED = {
  logged: ({ log }) => log(),
  'logged, undone and taken up again': ({ log }) => log().undo() && log(),
  'typed, then logged': ({ type, log }) => type() && log(),
  'typed roughly, then logged': ({ type, log, scu }) => type(Math.ceil(scu / 2), 7) && log(),
  'logged, then typed': ({ type, log }) => log() && type(),
};

const part = fc.record({
  share: fc.integer({ min: 1, max: 10 }),
  price: fc.integer({ min: 50, max: 400 }),
  way: fc.nat(),
});
const parts = fc.array(part, { minLength: 1, maxLength: 2 });
const hop = fc.record({
  ship: fc.constantFrom(...SHIPS),
  good: fc.constantFrom('gold', 'tin'),
  onward: fc.integer({ min: 1, max: 2 }),
  purchases: parts,
  sales: parts,
  extra: fc.option(fc.tuple(part, part), { freq: 2 }),
  logOn: fc.tuple(fc.boolean(), fc.boolean()),
  minutes: fc.constantFrom(0, 8, 40),
  restart: fc.boolean(),
});
const evening = fc.record({
  hops: fc.array(hop, { minLength: 2, maxLength: 5 }),
  /** At one cost for a good, the plain list knows the profit without knowing which box was sold. */
  oneCost: fc.boolean(),
});

function play({ hops, oneCost }) {
  const desk = new Desk();
  /** The plain list: what really happened in the game. */
  const plain = [];
  const events = [];
  const signed = (of) => (deal) => (deal.kind === 'buy' ? of(deal) : -of(deal));
  const held = (ship, good) =>
    sum(
      plain.filter((deal) => deal.ship === ship && (!good || deal.good === good)),
      signed(({ scu }) => scu),
    );
  const cash = (deals) =>
    -sum(
      deals,
      signed(({ total }) => total ?? 0),
    );

  const place = { cutlass: 0, c2: 0 };
  const legs = hops.map(({ ship, good, onward }, index) => {
    const from = TERMINALS[place[ship.id] % 3];
    return { id: `leg${index}`, good, from, to: TERMINALS[(place[ship.id] += onward) % 3] };
  });
  for (const { id } of SHIPS) {
    const own = legs.filter((_, index) => hops[index].ship.id === id);
    desk.start(own, { id, shipId: id, budget: BUDGET });
  }

  function trade(kind, ship, { share, price, way }, where, logOn) {
    const most = kind === 'buy' ? ship.cargoScu - held(ship.id) : held(ship.id, where.good);
    const scu = Math.ceil((most * share) / (kind === 'buy' ? 60 : 10));
    if (scu === 0) return;
    const total = scu * (kind === 'buy' && oneCost ? 100 : price);
    const given = { ...where, ship: ship.id };
    plain.push({ kind, scu, total, ...given });
    const event = desk.trade(kind, scu, total, given);
    if (logOn) events.push(event);
    const type = (typedScu = scu, typedTotal = total) =>
      desk.type(kind, typedScu, typedTotal, given);
    const ways = Object.values(logOn ? LOGGED : TYPED);
    ways[way % ways.length]({ desk, kind, scu, total, type, log: () => desk.accept(event) });
  }

  function expectPlainHolds() {
    const holds = plain.map(({ ship, good }) => [`${ship} ${good}`, held(ship, good)]);
    expect(desk.holds()).toEqual(Object.fromEntries(holds.filter(([, scu]) => scu > 0)));
  }

  hops.forEach(({ ship, good, purchases, sales, extra, logOn, minutes, restart }, index) => {
    const { id: leg, from, to } = legs[index];
    for (const each of purchases) trade('buy', ship, each, { good, leg, at: from }, logOn[0]);
    if (extra) trade('buy', ship, extra[0], { good: 'iron', at: from }, logOn[0]);
    desk.now += minutes * MINUTE;
    if (restart) {
      desk.books = structuredClone(desk.books);
      for (const event of events) desk.accept(event);
    }
    for (const each of sales) trade('sell', ship, each, { good, leg, at: to }, logOn[1]);
    if (extra) trade('sell', ship, extra[1], { good: 'iron', at: to }, logOn[1]);
    expectPlainHolds();
  });

  const { deals } = desk.books;
  for (const kind of ['buy', 'sell']) {
    const moved = (list) => sum(list, (deal) => (deal.kind === kind ? deal.scu : 0));
    expect(moved(deals)).toBe(moved(plain));
  }
  expect(cash(deals)).toBeCloseTo(cash(plain), 4);
  expect(new Set(deals.flatMap(({ eventId }) => eventId ?? [])).size).toBe(events.length);
  for (const run of runsOf(desk.books)) {
    const own = plain.filter(({ ship, leg }) => ship === run.id && leg);
    expect(runFigures(run).cash).toBeCloseTo(BUDGET + cash(own));
    const spentOn = ({ id }) => -cash(own.filter(({ leg, kind }) => leg === id && kind === 'buy'));
    expect(run.legs.map(({ real }) => real.spent)).toEqual(run.legs.map(spentOn));
  }
  if (oneCost) {
    expect(desk.profit()).toBeCloseTo(cash(plain) + 100 * sum(SHIPS, ({ id }) => held(id)), 4);
  }
  for (const { id } of SHIPS) desk.do((books, now, newId) => writtenOff(books, id, now, newId));
  expect(desk.profit()).toBeCloseTo(cash(plain), 4);
}

test('after any evening, the books equal a plain list of its trades', { timeout: 120_000 }, () => {
  fc.assert(fc.property(evening, play), { seed: 20270109, numRuns: EVENINGS });
});
