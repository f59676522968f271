import { withdrawnId, type LoggedTrade } from '@companion/shared/journal';
import { plainWords } from '@companion/shared/search';
import type { LoggedDeal, Placement } from '../ledger';
import { ownedShip } from './ships';
import type { KeptEvent, Situation, Suggestion } from './types';

/**
 * The log's place can be out of date, so one that does not deal in the goods gives no terminal. A sale
 * is the exception, since the market may lack a buyer, unless the place is where the goods come from.
 */
function terminalsOf({ side, place }: LoggedTrade, commodityId: string, situation: Situation) {
  const all = situation.findPlace(place)?.terminals ?? [];
  const quotes = situation.prices.quotes.filter((quote) => quote.commodityId === commodityId);
  const dealing = (on: LoggedTrade['side']) =>
    all.filter(({ id }) => quotes.some((quote) => quote.terminalId === id && quote[on] !== null));
  const isUnlisted = dealing('buy').length + dealing('sell').length === 0;
  const terminals = side === 'sell' && isUnlisted ? all : dealing(side);
  return terminals.map(({ id, terminal }) => ({ id, name: terminal!.shortName }));
}

/** Null for any other event, and for a trade in goods that the bridge could not name. */
function dealOf({ id, event, at, hull }: KeptEvent, situation: Situation): LoggedDeal | null {
  if (event.kind !== 'trade' || !event.data?.commodity) return null;
  const { side, commodity, scu, total } = event.data;
  const words = plainWords(commodity);
  const listed = situation.prices.commodities.find(({ name }) => plainWords(name) === words);
  const commodityId = listed?.id ?? commodity;
  return {
    ...{ eventId: id, side, scu, total, at, commodityId },
    commodityName: listed?.name ?? commodity,
    terminals: terminalsOf(event.data, commodityId, situation),
    shipId: (hull && ownedShip(hull, situation)?.id) ?? null,
  };
}

const visitOf = ({ side, commodityId, shipId, terminals }: LoggedDeal) =>
  [side, commodityId, shipId, terminals[0]?.id].join();

/** For the first of `queue`. A kiosk deals in one box size at a time, so like trades join it. */
export function suggestForTrade(
  queue: readonly KeptEvent[],
  situation: Situation,
): Suggestion | null {
  const first = queue[0]!;
  const { event } = first;
  if (event.kind === 'trade' && event.withdraws) {
    const tradeId = withdrawnId(event)!;
    const change = { kind: 'withdrawal', tradeId, side: event.withdraws.side } as const;
    return situation.recorded.has(tradeId) ? { change, events: [first], certain: true } : null;
  }
  const trades: LoggedDeal[] = [];
  for (const kept of queue) {
    const deal = dealOf(kept, situation);
    if (!deal || visitOf(deal) !== visitOf(trades[0] ?? deal)) break;
    trades.push(deal);
  }
  return trades.length > 0
    ? { change: { kind: 'trade', trades }, events: queue.slice(0, trades.length), certain: true }
    : { change: { kind: 'whichGoods' }, events: [first], certain: false };
}

/** How many of the trades go where the first does, and so can be offered in one sentence. */
export function placedAlike(placements: readonly (Placement | null)[]): number {
  const homes = placements.map((placed) => placed && `${placed.shipId} ${placed.leg?.id}`);
  const other = homes.findIndex((home) => home !== homes[0]);
  return other < 0 ? homes.length : other;
}
