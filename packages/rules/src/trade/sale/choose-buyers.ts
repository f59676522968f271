import type { Side } from '../market/market-index';

/** One buyer's wish for one good. */
export interface Demand {
  bid: Side;
  /** How much of an amount it has room for. */
  takes(scu: number): number;
}

interface Sale {
  demand: Demand;
  scu: number;
}

interface Takings {
  sales: Sale[];
  total: number;
}

/** SCU by commodity id. */
type Aboard = ReadonlyMap<string, number>;

/** Demands looked at, after which the best choice so far stands. Only a very mixed hold gets there. */
const LIMIT_OF_EFFORT = 60_000;

/** Each good goes to the highest price first, as far as its room allows. */
function sell(demands: readonly Demand[], aboard: Aboard): Takings {
  const left = new Map(aboard);
  const sales: Sale[] = [];
  let total = 0;
  for (const demand of [...demands].sort((a, b) => b.bid.price - a.bid.price)) {
    const { commodityId } = demand.bid.quote;
    const scu = demand.takes(left.get(commodityId)!);
    if (scu === 0) continue;
    left.set(commodityId, left.get(commodityId)! - scu);
    sales.push({ demand, scu });
    total += scu * demand.bid.price;
  }
  return { sales, total };
}

/**
 * The sales to the best set of at most `maxStops` buyers. At an equal total fewer stops win, then
 * the buyers listed first. A buyer adds less the more others are chosen, so a branch is left when
 * what its buyers would each add now is not enough.
 */
export function chooseBuyers(
  buyers: readonly Demand[][],
  aboard: Aboard,
  maxStops: number,
): Takings {
  let best = { sales: [] as Sale[], total: 0, stopsLeft: maxStops };
  let steps = 0;
  const beatsBest = (total: number, stopsLeft: number) =>
    total > best.total || (total === best.total && stopsLeft > best.stopsLeft);

  function extend(chosen: Demand[], soFar: number, others: readonly Demand[][], stops: number) {
    const ranked = others
      .map((buyer) => {
        steps += chosen.length + buyer.length;
        return { buyer, ...sell([...chosen, ...buyer], aboard) };
      })
      .filter(({ total }) => total > soFar)
      .sort((a, b) => b.total - a.total);
    for (const [at, { buyer, sales, total }] of ranked.entries()) {
      if (beatsBest(total, stops - 1)) best = { sales, total, stopsLeft: stops - 1 };
      if (stops === 1 || (at > 0 && steps > LIMIT_OF_EFFORT)) return;
      const hope = ranked
        .slice(at, at + stops)
        .reduce((sum, next) => sum + next.total - soFar, soFar);
      const rest = ranked.slice(at + 1).map((next) => next.buyer);
      const everyone = [...chosen, ...buyer, ...rest.flat()];
      steps += everyone.length;
      if (!beatsBest(Math.min(hope, sell(everyone, aboard).total), stops - 2)) return;
      extend([...chosen, ...buyer], total, rest, stops - 1);
    }
  }
  if (maxStops >= 1) extend([], 0, buyers, maxStops);
  return best;
}
