import type { Deal } from '@companion/shared/ledger';
import type { Books } from './books';
import { isTrade } from './sums';

/** How long a stay at one kiosk can last. */
export const VISIT_MS = 15 * 60_000;
/** How far from the fact a player may type a leg's figures. */
export const EVENING_MS = 6 * 3_600_000;

export interface Visit {
  commodityId: string;
  /** The terminals that it can have been at. Empty when that is unknown. */
  terminalIds: readonly string[];
  scu: number;
  at: number;
}

/**
 * The deals in one commodity that belong to one stay at a kiosk, nearest in time first. The clock
 * alone cannot tell, since a short loop is back within minutes: a trade elsewhere ends the stay.
 */
export function dealsOfVisit(books: Books, { commodityId, terminalIds, scu, at }: Visit): Deal[] {
  const elsewhere = (deal: Deal, here: readonly string[]) =>
    deal.terminalId !== null && here.length > 0 && !here.includes(deal.terminalId);
  const inTime = (deal: Deal) => {
    const tappedAhead = deal.scu === scu || (deal.kind === 'buy' && deal.source === 'planned');
    const typedApart =
      deal.eventId === null && deal.legId !== null && (deal.at > at || tappedAhead);
    return Math.abs(deal.at - at) <= (typedApart ? EVENING_MS : VISIT_MS);
  };
  const leftSince = (deal: Deal) => {
    const here = deal.terminalId === null ? terminalIds : [deal.terminalId, ...terminalIds];
    const turnedOver = (other: Deal) => other.lotId === deal.lotId && other.kind !== deal.kind;
    return books.deals.some(
      (other) =>
        isTrade(other) &&
        other.shipId === deal.shipId &&
        other.at > Math.min(at, deal.at) &&
        other.at < Math.max(at, deal.at) &&
        (elsewhere(other, here) || turnedOver(other)),
    );
  };
  return books.deals
    .filter((deal) => deal.commodityId === commodityId && !elsewhere(deal, terminalIds))
    .filter((deal) => inTime(deal) && !leftSince(deal))
    .sort((a, b) => Math.abs(a.at - at) - Math.abs(b.at - at));
}
