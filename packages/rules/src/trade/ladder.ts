import type { Bounds } from './bounds';
import { mostOnLastLeg } from './reach';
import type { SearchSpace } from './search-space';

export interface Rung {
  /** The cash that a route ends on. */
  target: number;
  /** The least that gets there, by legs left and terminal. */
  needed: Float64Array[];
}

/**
 * Bounds on profit from rungs. Less cash never earns more, so whoever holds less than a rung needs
 * earns less than the gap from there to its target. No cash is rounded on the way.
 */
export class Ladder implements Bounds {
  /** How many rungs the cash of the latest `peek` reaches. */
  private reached = 0;

  constructor(
    private readonly space: SearchSpace,
    readonly rich: Float64Array[],
    /** Lowest target first. */
    private readonly rungs: readonly Rung[] = [],
  ) {}

  get worth(): Float64Array {
    return this.space.moves.gain;
  }

  with(rung: Rung): Ladder {
    const rungs = [...this.rungs, rung].sort((a, b) => a.target - b.target);
    return new Ladder(this.space, this.rich, rungs);
  }

  hasRungBetween(low: number, high: number): boolean {
    return this.rungs.some(({ target }) => target >= low && target <= high);
  }

  peek(from: number, legs: number, cash: number): number {
    const { rungs } = this;
    let reached = 0;
    let bound = this.rich[legs]![from]!;
    for (let high = rungs.length; reached < high;) {
      const middle = (reached + high) >> 1;
      const rung = rungs[middle]!;
      const needed = rung.needed[legs]![from]!;
      if (needed <= cash) reached = middle + 1;
      else {
        high = middle;
        if (rung.target - needed < bound) bound = rung.target - needed;
      }
    }
    this.reached = reached;
    return bound;
  }

  refine(from: number, legs: number, cash: number, bar: number): number {
    const bound = this.peek(from, legs, cash);
    if (legs > 1 || bound <= bar) return bound;
    return Math.min(bound, mostOnLastLeg(this.space, from, cash));
  }

  /** A straight line through the rungs on either side, or through no cash and the nearest. */
  guess(from: number, legs: number, cash: number, bound: number): number {
    const { rungs, reached } = this;
    let lowCash = 0;
    let lowGain = 0;
    if (reached > 0) {
      const below = rungs[reached - 1]!;
      lowCash = below.needed[legs]![from]!;
      lowGain = below.target - lowCash;
    }
    let likely = bound;
    if (reached < rungs.length) {
      const highCash = rungs[reached]!.needed[legs]![from]!;
      likely = lowGain + ((bound - lowGain) * (cash - lowCash)) / (highCash - lowCash);
    } else if (reached > 0) likely = (lowGain * cash) / lowCash;
    return likely < bound ? likely : bound;
  }
}
