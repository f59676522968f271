import type { SearchSpace } from './search-space';

/** Each side has two quotas, numbered from twice its position. */
export const wholeQuota = (side: number): number => 2 * side;
export const topQuota = (side: number): number => 2 * side + 1;

/**
 * Limits that every route keeps to, summed over its legs. A side's whole quota counts every SCU.
 * Its top quota counts only what a load takes above the side's odd part-load: 36 SCU in a hold of
 * 25 make a load and 11 more, so 14 count. That stops a bound from flying 1.44 full loads.
 */
export class Quotas {
  /** The SCU of each load that a quota does not count. */
  readonly exempt: Float64Array;

  constructor(private readonly space: SearchSpace) {
    const { supply, loader } = space;
    this.exempt = new Float64Array(2 * supply.length);
    supply.forEach((scu, side) => {
      if (scu > 0 && scu < Infinity) this.exempt[topQuota(side)] = scu % loader.hold;
    });
  }

  usedBy(quota: number, scu: number): number {
    const counted = scu - this.exempt[quota]!;
    return counted > 0 ? counted : 0;
  }

  /** The most that the rest of the route can use. */
  left(quota: number): number {
    const { hold, left } = this.space.loader;
    const scu = left[quota >> 1]!;
    if (scu === Infinity) return scu;
    const loads = Math.floor(scu / hold);
    return loads * this.usedBy(quota, hold) + this.usedBy(quota, scu - loads * hold);
  }

  of(move: number): number[] {
    const { moves, index } = this.space;
    const offer = index.trades.offer[moves.trade[move]!]!;
    const bid = index.trades.bid[moves.trade[move]!]!;
    return [wholeQuota(offer), topQuota(offer), wholeQuota(bid), topQuota(bid)];
  }
}
