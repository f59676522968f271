import type { Side } from './market-index';
import { Pacer, type Task } from './task';

/**
 * Every offer paired with every bid that pays more for the same good at another terminal.
 * A terminal's trades lie together; within those, each destination's, widest margin first.
 */
export interface Trades {
  /** Terminal `t` starts the trades from `first[t]` up to `first[t + 1]`. */
  first: Int32Array;
  offer: Int32Array;
  bid: Int32Array;
  to: Int32Array;
  /** Each destination's trades again, in order of return on cost, best first. */
  byReturn: Int32Array;
}

interface Pair {
  offer: number;
  bid: number;
  to: number;
  margin: number;
  returnOnCost: number;
  trade: number;
}

const byDestinationThenMargin = (a: Pair, b: Pair) => a.to - b.to || b.margin - a.margin;
const byDestinationThenReturn = (a: Pair, b: Pair) =>
  a.to - b.to || b.returnOnCost - a.returnOnCost;

export function* pairTrades(sides: readonly Side[], terminalCount: number): Task<Trades> {
  const pacer = new Pacer();
  const offersAt = Array.from({ length: terminalCount }, (): number[] => []);
  const bidsFor = new Map<string, number[]>();
  for (let at = 0; at < sides.length; at++) {
    const { isOffer, terminal, scu, quote } = sides[at]!;
    if (pacer.due(3)) yield;
    if (!(scu > 0)) continue;
    if (!bidsFor.has(quote.commodityId)) bidsFor.set(quote.commodityId, []);
    (isOffer ? offersAt[terminal]! : bidsFor.get(quote.commodityId)!).push(at);
  }

  const first = new Int32Array(terminalCount + 1);
  let room = 0;
  for (const offer of offersAt.flat()) room += bidsFor.get(sides[offer]!.quote.commodityId)!.length;
  const offer = new Int32Array(room);
  const bid = new Int32Array(room);
  const to = new Int32Array(room);
  const byReturn = new Int32Array(room);

  let count = 0;
  for (let from = 0; from < terminalCount; from++) {
    const pairs = pairsOf(offersAt[from]!, bidsFor, sides);
    for (const pair of pairs.sort(byDestinationThenMargin)) {
      pair.trade = count++;
      offer[pair.trade] = pair.offer;
      bid[pair.trade] = pair.bid;
      to[pair.trade] = pair.to;
    }
    let at = first[from]!;
    for (const { trade } of pairs.sort(byDestinationThenReturn)) byReturn[at++] = trade;
    first[from + 1] = count;
    if (pacer.due(20 * pairs.length)) yield;
  }
  return { first, offer, bid, to: to.subarray(0, count), byReturn };
}

function pairsOf(offers: number[], bidsFor: Map<string, number[]>, sides: readonly Side[]) {
  const pairs: Pair[] = [];
  for (const offer of offers) {
    const seller = sides[offer]!;
    for (const bid of bidsFor.get(seller.quote.commodityId)!) {
      const { price, terminal: to } = sides[bid]!;
      const margin = price - seller.price;
      if (margin <= 0 || to === seller.terminal) continue;
      pairs.push({ offer, bid, to, margin, returnOnCost: margin / seller.price, trade: 0 });
    }
  }
  return pairs;
}
