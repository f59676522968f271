import type { Good } from './goods';
import { Pacer, type Task } from './task';

/** An offer, and the first `count` of its good's bids, which pay more than it asks. */
interface Outlet {
  offer: number;
  bids: number[];
  count: number;
}

/**
 * Every offer paired with every bid that pays more for the same good at another terminal.
 * A terminal's trades lie together; within those, each destination's, widest margin first.
 * They grow with the square of the market, so a terminal's are written when first asked for.
 */
export class Trades {
  /** Terminal `t` has room from `first[t]` up to `first[t + 1]`. */
  readonly first: Int32Array;
  readonly offer: Int32Array;
  readonly bid: Int32Array;
  readonly to: Int32Array;
  /** Each destination's trades again, in order of return on cost, best first. */
  readonly byReturn: Int32Array;
  private readonly ends: Int32Array;
  private readonly slots: Int32Array;

  constructor(
    readonly outletsAt: Outlet[][],
    private readonly prices: Float64Array,
    private readonly terminalOf: Int32Array,
  ) {
    this.first = new Int32Array(outletsAt.length + 1);
    let room = 0;
    outletsAt.forEach((outlets, from) => {
      for (const { count } of outlets) room += count;
      this.first[from + 1] = room;
    });
    this.offer = new Int32Array(room);
    this.bid = new Int32Array(room);
    this.to = new Int32Array(room);
    this.byReturn = new Int32Array(room);
    this.ends = new Int32Array(outletsAt.length).fill(-1);
    this.slots = new Int32Array(outletsAt.length);
  }

  /** Where a terminal's trades end. Ask before reading any of them. */
  endOf(from: number): number {
    if (this.ends[from]! < 0) {
      const end = (this.ends[from] = this.reserve(from));
      this.place(from);
      this.orderByReturn(this.first[from]!, end);
    }
    return this.ends[from]!;
  }

  /** A counting sort: writes `to`, and leaves in `slots` where each destination's trades start. */
  private reserve(from: number): number {
    const { slots, terminalOf, to } = this;
    slots.fill(0);
    for (const { bids, count } of this.outletsAt[from]!) {
      for (let at = 0; at < count; at++) slots[terminalOf[bids[at]!]!]!++;
    }
    slots[from] = 0;
    let end = this.first[from]!;
    for (let terminal = 0, terminals = slots.length; terminal < terminals; terminal++) {
      const count = slots[terminal]!;
      if (count === 0) continue;
      slots[terminal] = end;
      for (const last = end + count; end < last; end++) to[end] = terminal;
    }
    return end;
  }

  private place(from: number): void {
    const { slots, terminalOf, prices, offer, bid, to } = this;
    const first = this.first[from]!;
    for (const outlet of this.outletsAt[from]!) {
      for (let at = 0; at < outlet.count; at++) {
        const buyer = outlet.bids[at]!;
        const terminal = terminalOf[buyer]!;
        if (terminal === from) continue;
        const margin = prices[buyer]! - prices[outlet.offer]!;
        let trade = slots[terminal]!++;
        for (; trade > first && to[trade - 1] === terminal; trade--) {
          if (prices[bid[trade - 1]!]! - prices[offer[trade - 1]!]! >= margin) break;
          offer[trade] = offer[trade - 1]!;
          bid[trade] = bid[trade - 1]!;
        }
        offer[trade] = outlet.offer;
        bid[trade] = buyer;
      }
    }
  }

  private orderByReturn(first: number, end: number): void {
    const { prices, offer, bid, to, byReturn } = this;
    const returnOf = (trade: number) => prices[bid[trade]!]! / prices[offer[trade]!]!;
    for (let trade = first; trade < end; trade++) {
      let at = trade;
      for (; at > first && to[at - 1] === to[trade]; at--) {
        if (returnOf(byReturn[at - 1]!) >= returnOf(trade)) break;
        byReturn[at] = byReturn[at - 1]!;
      }
      byReturn[at] = trade;
    }
  }
}

export function* pairTrades(
  goods: readonly Good[],
  prices: Float64Array,
  terminalOf: Int32Array,
  terminalCount: number,
): Task<Trades> {
  const pacer = new Pacer();
  const outletsAt = Array.from({ length: terminalCount }, (): Outlet[] => []);
  for (const { offers, bids } of goods) {
    let count = bids.length;
    for (const offer of offers) {
      while (count > 0 && prices[bids[count - 1]!]! <= prices[offer]!) count--;
      outletsAt[terminalOf[offer]!]!.push({ offer, bids, count });
    }
    if (pacer.due(4 * offers.length + bids.length)) yield;
  }
  return new Trades(outletsAt, prices, terminalOf);
}
