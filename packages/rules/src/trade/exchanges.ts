import { boxedLot } from './boxes';
import type { Good } from './goods';
import type { SearchSpace } from './search-space';
import type { Pacer, Task } from './task';

/** Offers or bids, as parallel lists. A unit is one SCU, or the step between two boxed loads. */
export interface Quotes {
  terminal: number[];
  price: number[];
  /** The most that the ship can load. */
  units: number[];
}

/** One good, in one zone and one set of box sizes: any of its offers can be carried to any of its bids. */
export interface Exchange {
  /** Lowest price first. */
  offers: Quotes;
  /** Highest price first. */
  bids: Quotes;
  largestOffer: number;
}

const noQuotes = (): Quotes => ({ terminal: [], price: [], units: [] });

/** A query's market by good rather than by pair of terminals, so it is no larger than the quotes. */
export function* listExchanges(space: SearchSpace, pacer: Pacer): Task<Exchange[]> {
  const exchanges: Exchange[] = [];
  for (const good of space.index.goods) {
    for (const boxSet of space.loader.boxSetsOf(good)) {
      exchanges.push(...exchangesOf(space, good, boxSet));
      if (pacer.due(3 * (good.offers.length + good.bids.length))) yield;
    }
  }
  return exchanges;
}

function exchangesOf(space: SearchSpace, { offers, bids }: Good, boxSet: number): Exchange[] {
  const { index, loader, passage } = space;
  const { prices, terminalOf } = index;
  const { zoneOf } = passage;
  const lot = space.options.wholeBoxes ? boxedLot(boxSet) : 1;
  const add = (quotes: Quotes, side: number, units: number) => {
    quotes.terminal.push(terminalOf[side]!);
    quotes.price.push(prices[side]! * lot);
    quotes.units.push(units);
  };
  const byZone: (Exchange | undefined)[] = [];
  for (let at = 0; at < offers.length; at++) {
    const offer = offers[at]!;
    const units = loader.mostOf(offer, boxSet) / lot;
    if (units === 0) continue;
    const zone = zoneOf[terminalOf[offer]!]!;
    const exchange = (byZone[zone] ??= { offers: noQuotes(), bids: noQuotes(), largestOffer: 0 });
    add(exchange.offers, offer, units);
    if (units > exchange.largestOffer) exchange.largestOffer = units;
  }
  const withBuyers: Exchange[] = [];
  for (let at = 0; at < bids.length; at++) {
    const bid = bids[at]!;
    const exchange = byZone[zoneOf[terminalOf[bid]!]!];
    if (!exchange || prices[bid]! * lot <= exchange.offers.price[0]!) continue;
    const units = loader.mostOf(bid, boxSet) / lot;
    if (units === 0) continue;
    if (exchange.bids.units.length === 0) withBuyers.push(exchange);
    add(exchange.bids, bid, units < exchange.largestOffer ? units : exchange.largestOffer);
  }
  return withBuyers;
}
