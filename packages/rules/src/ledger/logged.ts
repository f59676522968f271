import { groupBy } from '@companion/shared/groups';
import type { Deal, Goods, Side } from '@companion/shared/ledger';
import { changeBetween, withAmount, withoutDeals, type Books, type NewId } from './books';
import { entered } from './entries';
import { homeOfPurchase, homeOfSale, type Pilot, type Home } from './homes';
import { actionOf } from './next-action';
import { findLeg, type Leg } from './run';
import { roundScu, scuOf } from './sums';
import { dealsOfVisit } from './visit';

/** One trade from the game's log, in the market's terms. */
export interface LoggedDeal extends Goods {
  eventId: string;
  side: Side;
  scu: number;
  total: number;
  /** On this device's clock. */
  at: number;
  /** The terminals that it can have been at, likeliest first. Empty when the place is unknown. */
  terminals: readonly { id: string; name: string }[];
  /** The owned ship that the log last had the player aboard, if any. */
  shipId: string | null;
}

export interface Placement {
  books: Books;
  /** The trade as it is recorded. A sale that empties several lots is one deal for each. */
  deals: Deal[];
  /** Whether it is the first such deal of its cargo, a further one, or replaces typed figures. */
  how: 'first' | 'further' | 'correction';
  /** Its leg, with the trade in it. Null for cargo that is in Cargo Notes alone. */
  leg: Leg | null;
  shipId: string | null;
  /** The terminal's name, when a leg was sold elsewhere than it was bound for. */
  newBuyer: string | null;
  /** How much of a sale the books had not had aboard. */
  unknownScu: number;
}

/** The deals of the same stay at the kiosk that can be this ship's, on the nearest one's lot. */
function companionsOf(books: Books, trade: LoggedDeal): Deal[] {
  const terminalIds = trade.terminals.map(({ id }) => id);
  const alike = (deal: Deal) =>
    deal.kind === 'note'
      ? trade.side === 'buy' &&
        (deal.at >= trade.at ? deal.scu >= trade.scu : deal.scu === trade.scu)
      : deal.kind === trade.side;
  const visit = dealsOfVisit(books, { ...trade, terminalIds }).filter(alike);
  const own = visit.filter(({ shipId }) => !shipId || !trade.shipId || shipId === trade.shipId);
  // A kiosk trades for any stored ship, so the very same figures outweigh the ship last boarded.
  const same = visit.filter(
    ({ eventId, scu, total }) => !eventId && scu === trade.scu && total === trade.total,
  );
  const deals = own.length > 0 ? own : same;
  const typed = deals.filter(({ eventId, at }) => eventId === null && at === deals[0]!.at);
  return deals.filter((deal) => deal.lotId === deals[0]!.lotId || typed.includes(deal));
}

/** What the player typed for this same trade: one entry, which may have become several deals. */
function typedTwin(companions: readonly Deal[], trade: LoggedDeal): Deal[] {
  const typed = companions.filter(({ eventId }) => eventId === null);
  const entries = [...groupBy(typed, ({ at, shipId }) => `${at} ${shipId}`).values()];
  return entries.find((deals) => scuOf(deals) === trade.scu) ?? entries[0] ?? [];
}

/** A typed trade gives way whole. A note may count other cargo too, and keeps that. */
function withoutTwin(books: Books, twin: readonly Deal[], trade: LoggedDeal): Books {
  const note = twin.find(({ kind, scu }) => kind === 'note' && scu > trade.scu);
  if (!note) return withoutDeals(books, (deal) => twin.includes(deal));
  return withAmount(books, note, roundScu(note.scu - trade.scu));
}

/**
 * The one rule that places a logged trade: its ship, its leg or other cargo, and whether the player
 * has typed it already. Null when the books already hold that event. With `separate`, the player
 * has said that it is not a deal that they typed.
 */
export function placeTrade(
  books: Books,
  trade: LoggedDeal,
  context: Pilot & { newId: NewId; separate?: boolean },
): Placement | null {
  const { eventId, side, commodityId, commodityName, scu, total, terminals } = trade;
  const at = Math.round(trade.at);
  if (books.deals.some((deal) => deal.eventId === eventId)) return null;
  const companions = companionsOf(books, trade);
  const twin = context.separate ? [] : typedTwin(companions, trade);
  const cleared = withoutTwin(books, twin, trade);
  const homeOf = side === 'buy' ? homeOfPurchase : homeOfSale;
  const home: Home = twin[0] ?? homeOf(cleared, trade, companions, context);

  const before = findLeg(cleared, home.legId)?.leg;
  const expected = before && actionOf(before, side).terminalId;
  const known = [twin[0]?.terminalId, expected].flatMap(
    (id) => terminals.find((t) => t.id === id) ?? [],
  );
  const terminal = known[0] ?? terminals[0];
  const entry = {
    kind: side,
    commodityId,
    commodityName,
    scu,
    total,
    at,
    eventId,
    shipId: home.shipId ?? trade.shipId,
    legId: home.legId,
    terminalId: terminal?.id ?? twin[0]?.terminalId ?? null,
    terminalName: terminal?.name ?? twin[0]?.terminalName ?? null,
    source: 'logged' as const,
  };
  const after = entered(cleared, entry, context.newId, home.lotId);

  const deals = changeBetween(books, after).after.deals.filter((deal) => deal.eventId === eventId);
  const { lotId, legId, shipId } = deals[0]!;
  const lot = after.deals.filter((deal) => deal.lotId === lotId);
  const amount = (...kinds: Deal['kind'][]) =>
    scuOf(lot.filter((deal) => kinds.includes(deal.kind)));
  const further = amount(side) > scuOf(deals.filter((deal) => deal.lotId === lotId));
  const overdrawn = side === 'sell' ? roundScu(amount('sell') - amount('buy', 'note')) : 0;
  return {
    books: after,
    deals,
    how: twin[0] ? 'correction' : further ? 'further' : 'first',
    leg: findLeg(after, legId)?.leg ?? null,
    shipId,
    newBuyer:
      side === 'sell' && expected && terminal && terminal.id !== expected ? terminal.name : null,
    unknownScu: Math.min(scu, Math.max(0, overdrawn)),
  };
}
