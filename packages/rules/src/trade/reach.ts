import type { SearchSpace } from './search-space';
import type { Pacer, Task } from './task';

export const UNREACHED = -1;

/** The most that a move can earn with less cash than its full load costs. */
export function gainOnShortCash(space: SearchSpace, move: number, cash: number): number {
  const { price, margin } = space.moves;
  // The units are fewer than a hold, so `| 0` floors them, without a call in the hottest loop.
  const each = price[move]!;
  return each > 0 ? ((cash / each) | 0) * margin[move]! : mixedGain(space, move, cash);
}

function mixedGain({ moves, index, supply, loader }: SearchSpace, move: number, cash: number) {
  const { trades, prices } = index;
  const first = moves.trade[move]!;
  const end = moves.endTrade[move]!;
  let gain = 0;
  for (let at = first, left = cash; at < end && left > 0; at++) {
    const offer = trades.offer[trades.byReturn[at]!]!;
    const bid = trades.bid[trades.byReturn[at]!]!;
    const price = prices[offer]!;
    const affordable = Math.min(left / price, Math.floor(cash / price));
    const units = Math.min(loader.hold, supply[offer]!, supply[bid]!, affordable);
    if (units <= 0) continue;
    gain += units * (prices[bid]! - price);
    left -= units * price;
  }
  return Math.min(gain, moves.gain[move]!);
}

/** The most that one good can earn on a last leg. It looks at a few bids, and lists no moves. */
export function mostOnLastLeg({ index, loader }: SearchSpace, from: number, cash: number): number {
  const { prices } = index;
  const outlets = index.trades.outletsAt[from]!;
  let best = 0;
  for (let at = 0; at < outlets.length; at++) {
    const { offer, bids, count } = outlets[at]!;
    const price = prices[offer]!;
    const units = Math.min(loader.mostOf(offer), Math.floor(cash / price));
    for (let next = 0; next < count; next++) {
      const margin = prices[bids[next]!]! - price;
      if (units * margin <= best) break;
      best = Math.max(best, Math.min(units, loader.mostOf(bids[next]!)) * margin);
    }
  }
  return best;
}

/** The most cash that a route could hold at each terminal, by the number of legs left. */
export function* mostCash(space: SearchSpace, pacer: Pacer): Task<Float64Array[]> {
  const terminals = space.index.terminals.length;
  const rows: Float64Array[] = [];
  let row = new Float64Array(terminals).fill(UNREACHED);
  for (const start of space.starts) row[start] = space.budget;
  rows[space.maxLegs] = row;
  for (let legs = space.maxLegs - 1; legs > 0; legs--) {
    const next = new Float64Array(terminals).fill(UNREACHED);
    for (let from = 0; from < terminals; from++) {
      if (row[from] !== UNREACHED && pacer.due(spread(space, from, row[from]!, next))) yield;
    }
    rows[legs] = row = next;
  }
  return rows;
}

/** Raises `next` by each move from one terminal, and returns the work done. */
function spread(space: SearchSpace, from: number, cash: number, next: Float64Array): number {
  const { first, to, gain, cost } = space.moves;
  const end = space.moves.end[from]!;
  for (let move = first[from]!; move < end; move++) {
    const most = next[to[move]!]!;
    let after = cash + gain[move]!;
    if (after <= most) continue;
    if (cash < cost[move]!) after = cash + gainOnShortCash(space, move, cash);
    if (after > most) next[to[move]!] = after;
  }
  return end - first[from]!;
}
