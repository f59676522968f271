import { isInside } from '../market/market-index';
import type { Hop, HopFinder } from './hop-finder';
import type { SearchSpace } from './search-space';

/** Each further stock, and each further part, multiplies the bounds that may be needed. */
const FOLLOWED_STOCKS = 4;
const PARTS = 6;
/** On a shorter route, following them costs more than it saves. */
const LEAST_LEGS = 5;

/** How many parts of its total each followed stock has earned, as one digit each. */
export type Earned = number;

export const NOTHING_EARNED: Earned = 0;

function offersInReach({ graph, index: { terminals }, starts, options }: SearchSpace) {
  if (!options.sameSystem) return graph.offersAt.flat();
  const starting = new Set(starts.map(({ terminal }) => terminals[terminal]!.systemId));
  const ends = terminals.filter(
    (end) => starting.has(end.systemId) && isInside(end, options.endId),
  );
  const systemIds = new Set(ends.map(({ systemId }) => systemId));
  return graph.offersAt.filter((_, at) => systemIds.has(terminals[at]!.systemId)).flat();
}

/** The most that each offer can earn: with one load, and in total however it is split up. */
function earningsOf({ space, hold }: HopFinder) {
  const { supply } = space;
  return offersInReach(space).map(({ offer, buyers }) => {
    let [left, load, total] = [supply[offer.at]!, 0, 0];
    const oneLoad = Math.min(left, hold.scu);
    for (const { at, price } of buyers.bids) {
      if (!(left > 0 && price > offer.price)) break;
      const sold = Math.min(left, supply[at]!);
      load = Math.max(load, Math.min(oneLoad, supply[at]!) * (price - offer.price));
      total += sold * (price - offer.price);
      left -= sold;
    }
    return { offer, load, total };
  });
}

/**
 * The best-paying stocks that a route could use up. Bounds that did not follow what these have
 * earned would come back for them on every other leg.
 */
export class ScarceStocks {
  /** By the offer's position. */
  private readonly followed = new Map<number, { part: number; digit: number }>();

  constructor(hops: HopFinder) {
    const { options, maxLegs } = hops.space;
    // Elsewhere a hop is not worth just one stock's profit, or it is time that loosens the bounds.
    if (options.fill || options.rankBy !== 'profit' || options.maxMinutes !== null) return;
    if (maxLegs < LEAST_LEGS) return;
    earningsOf(hops)
      .filter(({ load, total }) => total < load * Math.ceil(maxLegs / 2))
      .sort((a, b) => b.load - a.load)
      .slice(0, FOLLOWED_STOCKS)
      .forEach(({ offer, total }, at) =>
        this.followed.set(offer.at, { part: total / PARTS, digit: (PARTS + 1) ** at }),
      );
  }

  get any(): boolean {
    return this.followed.size > 0;
  }

  /** The most that a hop's stock can still earn. */
  left(earned: Earned, { loads }: Hop): number {
    const stock = this.followed.get(loads[0]!.offer.at);
    return stock ? partsLeft(earned, stock.digit) * stock.part : Infinity;
  }

  /** Rounds a profit down to whole parts, so that what is left is never too little. */
  after(earned: Earned, { loads }: Hop, profit: number): Earned {
    const stock = this.followed.get(loads[0]!.offer.at);
    if (!stock) return earned;
    const parts = Math.min(Math.floor(profit / stock.part), partsLeft(earned, stock.digit));
    return earned + parts * stock.digit;
  }
}

const partsLeft = (earned: Earned, digit: number) =>
  PARTS - (Math.floor(earned / digit) % (PARTS + 1));
