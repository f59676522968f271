import { topQuota, wholeQuota, type Quotas } from './quotas';
import type { SearchSpace } from './search-space';

/**
 * A bound that knows stock and demand run out (a Lagrangian relaxation). Each SCU of a quota that
 * a route uses pays a toll, and the toll on all that is left of the quota is refunded. No route can
 * use more than that, so any tolls give a true bound, and good ones make a repeat of the best
 * trade worth no more than the next best.
 */
export class Tolls {
  /** The most that can be earned after tolls, by legs left and terminal. */
  readonly earned: Float64Array[];

  constructor(
    private readonly space: SearchSpace,
    private readonly quotas: Quotas,
    /** By quota. */
    readonly perScu: Float64Array,
    /** The quotas that have a toll. */
    readonly charged: readonly number[],
  ) {
    this.earned = [new Float64Array(space.index.terminals.length)];
  }

  refund(): number {
    const { perScu, charged, quotas } = this;
    let sum = 0;
    for (let at = 0; at < charged.length; at++) {
      sum += perScu[charged[at]!]! * quotas.left(charged[at]!);
    }
    return sum;
  }

  /** The most that a move earns after tolls, with `most` SCU or fewer. */
  gainOf(move: number, most: number): number {
    const { moves, index } = this.space;
    const offer = index.trades.offer[moves.trade[move]!]!;
    const bid = index.trades.bid[moves.trade[move]!]!;
    const scu = this.bestLoad(move, most);
    return scu * moves.margin[move]! - this.paidAt(offer, scu) - this.paidAt(bid, scu);
  }

  /** The load that earns it. It stops where the tolls on one more SCU outweigh the margin. */
  bestLoad(move: number, most: number): number {
    const { perScu } = this;
    const { exempt } = this.quotas;
    const { moves, index } = this.space;
    const offer = index.trades.offer[moves.trade[move]!]!;
    const bid = index.trades.bid[moves.trade[move]!]!;
    const margin = moves.margin[move]! - perScu[wholeQuota(offer)]! - perScu[wholeQuota(bid)]!;
    if (margin <= 0) return 0;
    const buying = topQuota(offer);
    const selling = topQuota(bid);
    if (margin > perScu[buying]! + perScu[selling]!) return most;
    let scu = Math.min(most, Math.max(exempt[buying]!, exempt[selling]!));
    if (margin <= perScu[buying]!) scu = Math.min(scu, exempt[buying]!);
    if (margin <= perScu[selling]!) scu = Math.min(scu, exempt[selling]!);
    return scu;
  }

  private paidAt(side: number, scu: number): number {
    const top = topQuota(side);
    return scu * this.perScu[wholeQuota(side)]! + this.quotas.usedBy(top, scu) * this.perScu[top]!;
  }
}
