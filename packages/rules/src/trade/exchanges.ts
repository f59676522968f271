import type { SearchSpace } from './search-space';
import type { Pacer, Task } from './task';

/** Offers or bids, as parallel lists. `scu` is the most of each that the ship can load. */
export interface Quotes {
  terminal: number[];
  price: number[];
  scu: number[];
}

/** One good within one zone: any of its offers can be carried to any of its bids. */
export interface Exchange {
  /** Lowest price first. */
  offers: Quotes;
  /** Highest price first. */
  bids: Quotes;
  largestOffer: number;
}

const noQuotes = (): Quotes => ({ terminal: [], price: [], scu: [] });

/** A query's market by good rather than by pair of terminals, so it is no larger than the quotes. */
export function* listExchanges(space: SearchSpace, pacer: Pacer): Task<Exchange[]> {
  const { index, loader, passage } = space;
  const { prices, terminalOf } = index;
  const { zoneOf } = passage;
  const exchanges: Exchange[] = [];
  const add = (quotes: Quotes, side: number, scu: number) => {
    quotes.terminal.push(terminalOf[side]!);
    quotes.price.push(prices[side]!);
    quotes.scu.push(scu);
  };
  for (const { offers, bids } of index.goods) {
    const byZone: (Exchange | undefined)[] = [];
    for (let at = 0; at < offers.length; at++) {
      const offer = offers[at]!;
      const scu = loader.mostOf(offer);
      if (scu === 0) continue;
      const zone = zoneOf[terminalOf[offer]!]!;
      const exchange = (byZone[zone] ??= { offers: noQuotes(), bids: noQuotes(), largestOffer: 0 });
      add(exchange.offers, offer, scu);
      if (scu > exchange.largestOffer) exchange.largestOffer = scu;
    }
    for (let at = 0; at < bids.length; at++) {
      const bid = bids[at]!;
      const exchange = byZone[zoneOf[terminalOf[bid]!]!];
      if (!exchange || prices[bid]! <= exchange.offers.price[0]!) continue;
      const scu = loader.mostOf(bid);
      if (scu === 0) continue;
      if (exchange.bids.scu.length === 0) exchanges.push(exchange);
      add(exchange.bids, bid, scu < exchange.largestOffer ? scu : exchange.largestOffer);
    }
    if (pacer.due(3 * (offers.length + bids.length))) yield;
  }
  return exchanges;
}
