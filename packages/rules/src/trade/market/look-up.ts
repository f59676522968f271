import { sideOf, type MarketSide, type PriceQuote, type QuoteSide } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import type { Trip } from '../../travel';
import type { TradeMarket } from '../types';

export interface Listing extends QuoteSide {
  /** From the start to its terminal; null without a start. */
  trip: Trip | null;
}

type Market = Pick<TradeMarket, 'prices' | 'travel'>;

const tripTo = ({ travel }: Market, startId: string | null, terminalId: string) =>
  startId === null ? null : travel.between(startId, terminalId);

const listings = (market: Market, quotes: PriceQuote[], side: MarketSide, startId: string | null) =>
  quotes.flatMap((quote): Listing[] => {
    const quoted = sideOf(quote, side);
    return quoted ? [{ ...quoted, trip: tripTo(market, startId, quote.terminalId) }] : [];
  });

const nearerFirst = (a: Listing, b: Listing) => (a.trip?.minutes ?? 0) - (b.trip?.minutes ?? 0);

/** Who sells a good and who buys it, best price first. */
export function lookUpCommodity(market: Market, commodityId: string, startId: string | null) {
  const quotes = market.prices.quotes.filter((quote) => quote.commodityId === commodityId);
  const on = (side: MarketSide) => listings(market, quotes, side, startId);
  return {
    sellers: on('buy').sort((a, b) => a.price - b.price || nearerFirst(a, b)),
    buyers: on('sell').sort((a, b) => b.price - a.price || nearerFirst(a, b)),
  };
}

/** What a terminal sells and what it buys, in order of name. */
export function lookUpTerminal(market: Market, terminalId: string, startId: string | null) {
  const names = new Map(market.prices.commodities.map(({ id, name }) => [id, name]));
  const nameOf = ({ commodityId }: PriceQuote) => names.get(commodityId) ?? '';
  const here = market.prices.quotes.filter((quote) => quote.terminalId === terminalId);
  const quotes = sortedByName(here, nameOf);
  return {
    sells: listings(market, quotes, 'buy', startId),
    buys: listings(market, quotes, 'sell', startId),
    trip: tripTo(market, startId, terminalId),
  };
}
