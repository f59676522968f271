import { ANYWHERE, Bounds } from './bounds';
import type { SearchSpace } from './search-space';
import type { Pacer, Task } from './task';

/** Bounds made for one rate hold for every higher one, and are worth remaking this far above. */
const RATE_STEP = 1.2;
/** Caps memory on a large market: the bounds kept, times the market's moves. */
const MOVES_KEPT = 2_500_000;

/** The bounds that one search has made, for each loop's home and each rate of profit. */
export class BoundsShelf {
  private readonly kept: Bounds[] = [];
  private readonly moveCount: number;
  private lastMadeAt = 0;

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly mostCash: Float64Array[],
    /** For any ending and no cost of time. These hold for every search. */
    readonly loosest: Bounds,
  ) {
    this.moveCount = space.moves.first[space.index.terminals.length]!;
  }

  /** The tightest bounds at hand, or null when it is time to `make` better ones. */
  find(home: number, rate: number): Bounds | null {
    let best = home === ANYWHERE ? this.loosest : null;
    for (let at = 0; at < this.kept.length; at++) {
      const bounds = this.kept[at]!;
      if (bounds.home !== home || bounds.rate > rate) continue;
      if (!best || bounds.rate > best.rate) best = bounds;
    }
    if (!best || rate <= best.rate * RATE_STEP) return best;
    // Loose bounds are put up with until they have cost about as much as new ones would.
    return this.pacer.steps - this.lastMadeAt > this.moveCount * 2 ? null : best;
  }

  *make(home: number, rate: number): Task<Bounds> {
    if (this.kept.length >= Math.min(24, Math.max(2, MOVES_KEPT / this.moveCount))) {
      this.kept.shift();
    }
    const bounds = yield* new Bounds(this.space, this.pacer, this.mostCash, home, rate).prepare();
    this.kept.push(bounds);
    this.lastMadeAt = this.pacer.steps;
    return bounds;
  }
}
