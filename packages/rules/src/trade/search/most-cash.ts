import type { Task } from '../task';
import { BoundTable } from './bound-table';
import type { HopFinder, Outlook } from './hop-finder';
import type { SearchSpace } from './search-space';

export const UNREACHED = -1;
/** The cash found so far rules out more of the hops to come, so its table is made anew at these. */
const RENEWAL_RANKS = [16, 64, 256];

export interface MostCash {
  /** By legs left and terminal: the most that any route arrives with. */
  arriving: number[][];
  /** More than this buys nothing more. */
  useful: number;
}

function dearestCargo({ graph, hold, supply, options }: SearchSpace): number {
  let dearest = 0;
  for (const offers of graph.offersAt) {
    let [all, highestPrice] = [0, 0];
    for (const { offer } of offers) {
      const cost = Math.ceil(Math.min(hold.scu, supply[offer.at]!)) * offer.price;
      all += cost;
      highestPrice = Math.max(highestPrice, offer.price);
      dearest = Math.max(
        dearest,
        options.fill ? Math.min(all, (hold.scu + 1) * highestPrice) : cost,
      );
    }
  }
  return dearest;
}

export function* mostCash(hops: HopFinder): Task<MostCash> {
  const { index, starts, budget, maxLegs } = hops.space;
  const useful = dearestCargo(hops.space);
  const arriving: number[][] = [];
  let row = (arriving[maxLegs] = index.terminals.map((): number => UNREACHED));
  for (const { terminal } of starts) row[terminal] = budget;
  for (let legs = maxLegs - 1; legs > 0; legs--) {
    const rich = Math.max(...row) >= useful;
    arriving[legs] = row = rich ? row.map(() => Infinity) : yield* afterOneHop(hops, row);
  }
  return { arriving, useful };
}

/** A hop matters if it arrives richer than any before it, so its "rest" is minus that cash. */
function* afterOneHop(hops: HopFinder, before: readonly number[]): Task<number[]> {
  const { space, pacer } = hops;
  const minusCash = before.map(() => -UNREACHED);
  const richestFirst = [...before.keys()]
    .filter((terminal) => before[terminal] !== UNREACHED)
    .sort((a, b) => before[b]! - before[a]!);
  let outlook: Outlook | undefined;
  for (const [rank, terminal] of richestFirst.entries()) {
    if (!outlook || RENEWAL_RANKS.includes(rank)) {
      outlook = {
        supply: space.supply,
        forecast: null,
        rate: 0,
        partLoads: true,
        rest: new BoundTable(space, minusCash),
      };
      pacer.steps += space.graph.bidCount;
    }
    const cash = before[terminal]!;
    hops.scan({ terminal, cash, minutesLeft: space.maxMinutes }, outlook, -cash, (hop) => {
      minusCash[hop.to] = -(cash + hop.profit);
      return -cash;
    });
    if (pacer.due()) yield;
  }
  return minusCash.map((cash) => -cash);
}
