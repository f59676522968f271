import { groupBy } from '@companion/shared/groups';
import type { Deal } from '@companion/shared/ledger';
import { withLeg, withoutDeals, type Books, type NewId } from './books';
import { aboardScu, cargoOf } from './cargo';
import { entered, looseLotFor, type Entry } from './entries';
import type { Pilot } from './homes';
import type { Action } from './next-action';
import { roundScu, scuOf } from './sums';
import { dealsOfVisit } from './visit';

/** An action done with the figures on show. Its ship is the run's, or each hull of a fleet. */
export function asPlanned(action: Action, at = 0): Entry {
  const { kind, leg, terminalId, terminalName, price } = action;
  // A full hold leaves nothing to buy, but a form still needs an amount to start from.
  const scu = action.scu || leg.scu;
  const { commodityId, commodityName } = leg;
  return {
    kind,
    commodityId,
    commodityName,
    terminalId,
    terminalName,
    scu,
    at,
    total: scu * price,
    shipId: null,
    legId: leg.id,
    source: 'planned',
    eventId: null,
  };
}

/** The logged deals that a typed entry would repeat: one trade, or all of one stay at the kiosk. */
export function loggedTwin(books: Books, entry: Entry): Deal[] {
  const terminalIds = entry.terminalId === null ? [] : [entry.terminalId];
  const logged = dealsOfVisit(books, { ...entry, terminalIds }).filter(
    (deal) =>
      deal.eventId !== null &&
      deal.kind === (entry.kind === 'note' ? 'buy' : entry.kind) &&
      (entry.shipId === null || deal.shipId === entry.shipId),
  );
  const trades = groupBy(logged, ({ eventId }) => eventId).values();
  // A sale can have taken its cargo from any leg.
  const onItsLeg = ({ kind, legId }: Deal) =>
    kind === 'sell' || !legId || !entry.legId || legId === entry.legId;
  return (
    [...trades, logged].find((deals) => scuOf(deals) === entry.scu && deals.some(onItsLeg)) ?? []
  );
}

export type Correction = Partial<Omit<Deal, 'id' | 'kind' | 'lotId' | 'eventId' | 'at'>>;

/** Changes one deal's figures, or moves it to another leg or ship. No other deal changes. */
export function corrected(books: Books, id: string, correction: Correction, newId: NewId): Books {
  const before = books.deals.find((deal) => deal.id === id);
  if (!before) return books;
  const deal = { ...before, ...correction };
  const moved = (['legId', 'shipId', 'commodityId'] as const).some(
    (key) => deal[key] !== before[key],
  );
  const others = withoutDeals(books, (each) => each === before);
  if (moved) deal.lotId = deal.legId ?? looseLotFor(others, deal, newId);
  const after = { ...books, deals: books.deals.map((each) => (each === before ? deal : each)) };
  return deal.legId && deal.legId !== before.legId
    ? withLeg(after, deal.legId, { deferred: false })
    : after;
}

export const withoutDeal = (books: Books, id: string): Books =>
  withoutDeals(books, (deal) => deal.id === id);

/**
 * Records what the player typed, unless the log has recorded it already. The logged figures then
 * stand, and join the entry's leg if they had none.
 */
export function typedIn(books: Books, entry: Entry, newId: NewId): Books {
  const twin = loggedTwin(books, entry);
  if (twin.length === 0) return entered(books, entry, newId);
  return twin
    .filter(({ legId }) => legId === null && entry.legId !== null)
    .reduce((now, { id }) => corrected(now, id, { legId: entry.legId }, newId), books);
}

/** Records an action with the figures on show. Each hull of a fleet buys its own load. */
export function confirmed(books: Books, action: Action, at: number, newId: NewId): Books {
  const entry = asPlanned(action, at);
  if (action.kind === 'sell') return entered(books, entry, newId);
  return action.leg.loads.reduce(
    (now, { shipId, scu }) =>
      typedIn(now, { ...entry, shipId, scu, total: scu * action.price }, newId),
    books,
  );
}

export interface Overload {
  shipId: string;
  aboardScu: number;
  cargoScu: number;
}

/** A ship that a change fills past its hold, which is more often a slip than the truth. */
export function overloadOf(before: Books, after: Books, ships: Pilot['ships']): Overload | null {
  const [was, is] = [cargoOf(before.deals), cargoOf(after.deals)];
  for (const { id, cargoScu } of ships) {
    const scu = aboardScu(is, id);
    if (scu > roundScu(cargoScu) && scu > aboardScu(was, id)) {
      return { shipId: id, aboardScu: scu, cargoScu };
    }
    // A sale of more than the hold takes is as much of a slip, and leaves nothing aboard to show it.
    const isNew = (deal: Deal) =>
      !before.deals.some((old) => old.id === deal.id && old.scu === deal.scu);
    const large = after.deals.find(
      (deal) => deal.shipId === id && deal.kind === 'sell' && deal.scu > cargoScu && isNew(deal),
    );
    if (large && large.scu > aboardScu(was, id))
      return { shipId: id, aboardScu: large.scu, cargoScu };
  }
  return null;
}
