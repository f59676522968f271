import * as ledger from '..';

export const SEEDED = { seed: 20270109, numRuns: 300 };
export const MINUTE = 60_000;
export const SHIPS = [
  { id: 'cutlass', cargoScu: 46 },
  { id: 'c2', cargoScu: 696 },
];
const NAMES = { gold: 'Gold', tin: 'Tin', iron: 'Iron' };

export const goods = (commodityId = 'gold') => ({ commodityId, commodityName: NAMES[commodityId] });

export const legRecord = ({ from = 'A', to = 'B', good = 'gold', ...given } = {}) => ({
  id: 'leg',
  runId: 'run',
  order: 1,
  fromTerminalId: from,
  fromName: `Terminal ${from}`,
  toTerminalId: to,
  toName: `Terminal ${to}`,
  ...goods(good),
  illegal: false,
  scu: 40,
  buyPrice: 100,
  sellPrice: 150,
  buyObservedAt: 1000,
  sellObservedAt: 1000,
  shares: [],
  detours: [],
  deferred: false,
  ...given,
});

export const runRecord = (given = {}) => ({
  id: 'run',
  shipId: 'cutlass',
  shipName: 'Cutlass',
  cargoScu: 46,
  maxBoxScu: null,
  needsLoadingDock: false,
  budget: 20_000,
  routeKey: 'route',
  createdAt: 2000,
  ...given,
});

export const quote = (terminalId, given = {}) => ({
  terminalId,
  commodityId: 'gold',
  buy: null,
  sell: null,
  stockScu: null,
  demandScu: null,
  demandEstimated: false,
  boxSizes: [],
  observedAt: 1000,
  ...given,
});

/** A player's books, changed by the rules as the app changes them. Each step takes a minute. */
export class Desk {
  books = ledger.EMPTY_BOOKS;
  now = 10 * MINUTE;
  ships = SHIPS;
  activeShipId = 'cutlass';
  changes = [];
  ids = 0;
  newId = () => `id${++this.ids}`;

  /** Goes through `applied`, as storage does, so that what is kept is the change alone. */
  do(rule) {
    this.now += MINUTE;
    const change = ledger.changeBetween(this.books, rule(this.books, this.now, this.newId));
    this.changes.push(change);
    this.books = ledger.applied(this.books, change);
    return this;
  }

  undo(change = this.changes.pop()) {
    this.books = ledger.applied(this.books, ledger.reversed(change));
    return this;
  }

  start(legs = [{}], given = {}) {
    const run = runRecord({ createdAt: this.now, ...given });
    const added = legs.map((leg, at) => legRecord({ runId: run.id, order: at + 1, ...leg }));
    return this.do((books) => ({
      ...books,
      runs: [...books.runs, run],
      legs: [...books.legs, ...added],
    }));
  }

  entry(kind, scu, total, { at: terminalId, good, leg: legId = null, ship = 'cutlass' } = {}) {
    terminalId ??= { buy: 'A', sell: 'B' }[kind] ?? null;
    const terminalName = terminalId && `Terminal ${terminalId}`;
    const figures = { kind, ...goods(good), scu, total, terminalId, terminalName };
    return { ...figures, legId, shipId: ship, at: this.now, source: 'typed', eventId: null };
  }

  type(...entry) {
    return this.do((books) => ledger.typedIn(books, this.entry(...entry), this.newId));
  }

  confirm(runId = 'run') {
    const action = ledger.nextAction(this.run(runId));
    return this.do((books, now, newId) => ledger.confirmed(books, action, now, newId));
  }

  /** A trade as the game logs it now. `at` is its terminal, or null where the log cannot tell. */
  trade(side, scu, total, { at = side === 'buy' ? 'A' : 'B', good, ship = null } = {}) {
    this.now += MINUTE;
    const terminals = at ? [{ id: at, name: `Terminal ${at}` }] : [];
    return {
      eventId: this.newId(),
      side,
      ...goods(good),
      scu,
      total,
      at: this.now,
      terminals,
      shipId: ship,
    };
  }

  accept(trade, given = {}) {
    const { activeShipId, newId } = this;
    return this.do((books, now) => {
      this.placed = ledger.placeTrade(books, trade, {
        ships: this.ships,
        activeShipId,
        now,
        newId,
        ...given,
      });
      return this.placed?.books ?? books;
    });
  }

  log(...trade) {
    return this.accept(this.trade(...trade));
  }

  set(status, legId = 'leg') {
    return this.do((books, now, newId) => ledger.withStatus(books, legId, status, now, newId));
  }

  resume(legId = 'leg') {
    return this.do((books, now, newId) => ledger.resumed(books, legId, now, newId));
  }

  correct(deal, correction) {
    return this.do((books) => ledger.corrected(books, deal.id, correction, this.newId));
  }

  takeOff(kind, chosen = () => true) {
    return this.do((books, now, newId) => ledger.takenOff(books, kind, chosen, now, newId));
  }

  run = (id = 'run') => ledger.findRun(this.books, id);
  leg = (id = 'leg') => ledger.findLeg(this.books, id).leg;
  figures = (id = 'run') => ledger.runFigures(this.run(id));
  cargo = () => ledger.cargoOf(this.books.deals);
  /** SCU by "ship commodity". */
  holds = () => Object.fromEntries(this.cargo().map(({ key, scu }) => [key, scu]));
  profit = () => ledger.sum(ledger.profitsOf(this.books.deals), ({ profit }) => profit);
  list = () => this.books.deals.map(({ kind, scu, total }) => [kind, scu, total]);
}
