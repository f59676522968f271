import type { Side } from './market-index';
import { Pacer, type Task } from './task';

/** The sides of one commodity that have stock or demand. */
export interface Good {
  /** Lowest price first. */
  offers: number[];
  /** Highest price first. */
  bids: number[];
}

export function* groupGoods(sides: readonly Side[], prices: Float64Array): Task<Good[]> {
  const pacer = new Pacer();
  const byId = new Map<string, Good>();
  for (let at = 0; at < sides.length; at++) {
    const { isOffer, scu, quote } = sides[at]!;
    if (pacer.due(3)) yield;
    if (!(scu > 0)) continue;
    let good = byId.get(quote.commodityId);
    if (!good) byId.set(quote.commodityId, (good = { offers: [], bids: [] }));
    (isOffer ? good.offers : good.bids).push(at);
  }
  const goods = [...byId.values()].filter(({ offers, bids }) => offers.length * bids.length > 0);
  for (const { offers, bids } of goods) {
    offers.sort((a, b) => prices[a]! - prices[b]!);
    bids.sort((a, b) => prices[b]! - prices[a]!);
    if (pacer.due(10 * (offers.length + bids.length))) yield;
  }
  return goods;
}
