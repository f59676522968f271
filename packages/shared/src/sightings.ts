import { millisecondsInHour } from 'date-fns/constants';
import { groupBy } from './groups';
import type { MarketSide, PriceList, PriceQuote } from './market';

/** What the player saw at a kiosk, typed or taken from a deal: a price, an amount or both. */
export interface Sighting {
  terminalId: string;
  commodityId: string;
  side: MarketSide;
  /** Per SCU and above 0. Null when it was not seen. */
  price: number | null;
  /** The stock or the room left: 0 is "sold out" or "won't buy". Null when it was not seen. */
  scu: number | null;
  seenAt: number;
}

/** Kiosks restock, so an amount is believed for only this long. */
export const AMOUNT_LASTS_HOURS = 3;

export const amountHasLapsed = ({ scu, seenAt }: Sighting, now: number): boolean =>
  scu !== null && now - seenAt > AMOUNT_LASTS_HOURS * millisecondsInHour;

/** Whether a sighting still changes the provider's `quote`. */
export const standsIn = (sighting: Sighting, quote: PriceQuote, now: number): boolean =>
  quote[sighting.side] !== null &&
  quote.observedAt <= sighting.seenAt &&
  (sighting.price !== null || (sighting.scu !== null && !amountHasLapsed(sighting, now)));

function corrected(reported: PriceQuote, oldestFirst: readonly Sighting[], now: number) {
  const seen: PriceQuote['seen'] = {};
  const quote = { ...reported, seen };
  for (const sighting of oldestFirst) {
    const { side, price, scu, seenAt } = sighting;
    const mark = (seen[side] ??= { priceAt: reported.observedAt, scuAt: reported.observedAt });
    if (price !== null) {
      quote[side] = price;
      mark.priceAt = seenAt;
    }
    if (scu !== null && !amountHasLapsed(sighting, now)) {
      quote[side === 'buy' ? 'stockScu' : 'demandScu'] = scu === Infinity ? null : scu;
      if (side === 'sell') quote.demandEstimated = false;
      mark.scuAt = seenAt;
    }
    if (quote.buy === null || quote.sell === null) quote.observedAt = seenAt;
  }
  return quote;
}

/**
 * The provider's prices with the player's sightings laid over them. One with no quote to correct is
 * skipped. The result depends on `now` only through `amountHasLapsed`.
 */
export function withSightings(
  prices: PriceList,
  sightings: readonly Sighting[],
  now: number,
): PriceList {
  if (sightings.length === 0) return prices;
  const inTurn = [...sightings].sort((a, b) => a.seenAt - b.seenAt);
  const byTerminal = groupBy(inTurn, ({ terminalId }) => terminalId);
  const quotes = prices.quotes.map((quote) => {
    const standing = byTerminal
      .get(quote.terminalId)
      ?.filter((each) => each.commodityId === quote.commodityId && standsIn(each, quote, now));
    return standing?.length ? corrected(quote, standing, now) : quote;
  });
  return { ...prices, quotes };
}
