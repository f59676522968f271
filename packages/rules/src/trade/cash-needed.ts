import type { Exchange } from './exchanges';
import type { Pacer, Task } from './task';

/** Errs on the low side of any rounding, which keeps the bounds true. */
const SHORT = 1 - 1e-14;

/**
 * The least cash that ends a route on a given sum, by legs left and terminal. `ending` is that sum
 * at each terminal, and infinite where a route may not end. What the route takes is ignored.
 * `onCredit`, a load needs no cash, so the result is the sum less the most that can be earned.
 */
export function* cashNeeded(
  exchanges: readonly Exchange[],
  ending: Float64Array,
  maxLegs: number,
  onCredit: boolean,
  pacer: Pacer,
): Task<Float64Array[]> {
  const rows = [ending];
  const buyers = new BestBuyers(onCredit);
  for (let legs = 1; legs <= maxLegs; legs++) {
    const after = rows[legs - 1]!;
    const row = after.slice();
    for (let at = 0; at < exchanges.length; at++) {
      const exchange = exchanges[at]!;
      if (pacer.due(buyers.choose(exchange, after) + buyers.lower(row, exchange))) yield;
    }
    rows.push(row);
  }
  return rows;
}

/** The few bids for a good that no other beats at once on price, demand and the cash needed next. */
class BestBuyers {
  /** Highest price first. */
  private readonly bid: number[] = [];
  private readonly goal: number[] = [];
  private count = 0;
  private leastGoal = Infinity;

  constructor(private readonly onCredit: boolean) {}

  /** Returns the steps that it took. */
  choose({ bids, largestOffer }: Exchange, after: Float64Array): number {
    const { terminal, units: demands } = bids;
    const { bid: chosen, goal: goals } = this;
    let count = 0;
    let leastGoal = Infinity;
    let leastForAnyLoad = Infinity;
    for (let bid = 0, end = demands.length; bid < end; bid++) {
      const goal = after[terminal[bid]!]!;
      if (goal >= leastForAnyLoad) continue;
      const demand = demands[bid]!;
      if (demand === largestOffer) leastForAnyLoad = goal;
      let rival = count - 1;
      while (rival >= 0 && (goals[rival]! > goal || demands[chosen[rival]!]! < demand)) rival--;
      if (rival >= 0) continue;
      chosen[count] = bid;
      goals[count++] = goal;
      if (goal < leastGoal) leastGoal = goal;
    }
    this.count = count;
    this.leastGoal = leastGoal;
    return demands.length;
  }

  /** Lowers the cash needed at each seller by a sale to these buyers, and returns the steps. */
  lower(row: Float64Array, { offers, bids }: Exchange): number {
    const { bid: chosen, goal: goals, count, onCredit } = this;
    if (count === 0) return 0;
    const { terminal, price, units: stocks } = offers;
    const rounding = onCredit ? 1 : SHORT;
    const leastGoal = this.leastGoal * rounding;
    const leastUnits = onCredit ? -Infinity : leastGoal / bids.price[chosen[0]!]!;
    let steps = 2 * stocks.length;
    for (let offer = 0, end = stocks.length; offer < end; offer++) {
      const buy = price[offer]!;
      const from = terminal[offer]!;
      let least = row[from]!;
      if (leastUnits * buy >= least) continue;
      const stock = stocks[offer]!;
      for (let at = 0; at < count; at++, steps += 2) {
        const sell = bids.price[chosen[at]!]!;
        if (sell <= buy || leastGoal - stock * (sell - buy) >= least) break;
        const demand = bids.units[chosen[at]!]!;
        const units = stock < demand ? stock : demand;
        const goal = goals[at]! * rounding;
        let needed = goal - units * (sell - buy);
        if (needed >= least) continue;
        if (!onCredit && goal < (units + 1) * sell) {
          if (goal * buy >= least * sell) continue;
          needed = neededOnShortCash(goal, buy, sell, units);
        }
        if (needed < least) row[from] = least = needed;
      }
    }
    return steps;
  }
}

/** Cash buys whole units: either just too few, with the rest of the goal in hand, or one more. */
function neededOnShortCash(goal: number, buy: number, sell: number, units: number): number {
  const margin = sell - buy;
  const fewer = Math.floor(goal / sell);
  const withFewer = goal - Math.min(fewer, units) * margin;
  const withMore = Math.max((fewer + 1) * buy * SHORT, goal - Math.min(fewer + 1, units) * margin);
  return Math.max(buy * SHORT, Math.min(withFewer, withMore));
}
