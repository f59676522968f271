import { BoundTable } from './bound-table';
import type { Plan } from './plan';
import type { SearchSpace } from './search-space';

/** The best few plans that have reached each terminal on one leg, each with its own first leg. */
export class Beam {
  /** Minus the worth that a plan must beat at each terminal, so that a scan skips the others. */
  readonly bars: BoundTable;
  /** By terminal, best first. */
  private readonly kept: Plan[][];

  constructor(
    space: SearchSpace,
    /** By terminal. */
    readonly widths: readonly number[],
    /** The charge for each minute. */
    readonly rate: number,
  ) {
    this.bars = new BoundTable(space, new Array(widths.length).fill(Infinity));
    this.kept = widths.map(() => []);
  }

  get plans(): Plan[] {
    return this.kept.flat();
  }

  worthOf({ value, minutes }: Plan): number {
    return value - this.rate * minutes;
  }

  add(plan: Plan): void {
    const { terminal, firstLeg } = plan;
    const kept = this.kept[terminal]!;
    const worth = this.worthOf(plan);
    let at = 0;
    while (at < kept.length && kept[at]!.firstLeg !== firstLeg) at++;
    if (at < kept.length && this.worthOf(kept[at]!) >= worth) return;
    for (; at > 0 && this.worthOf(kept[at - 1]!) < worth; at--) kept[at] = kept[at - 1]!;
    kept[at] = plan;
    const width = this.widths[terminal]!;
    if (kept.length > width) kept.pop();
    if (kept.length === width) this.bars.richest[terminal] = -this.worthOf(kept[width - 1]!);
  }
}
