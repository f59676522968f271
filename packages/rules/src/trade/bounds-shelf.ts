import { ANYWHERE, type Bounds, type BoundsSource } from './bounds';
import { LevelBounds } from './level-bounds';
import { mostCash } from './reach';
import type { SearchSpace } from './search-space';
import type { Shortlist } from './shortlist';
import { Pacer, type Task } from './task';

/** Bounds made for one rate hold for every higher one, and are worth remaking this far above. */
const RATE_STEP = 1.2;
/** Caps memory on a large market: the bounds kept, times the market's moves. */
const MOVES_KEPT = 2_500_000;

/** The bounds that one search has made, for each loop's home and each rate of profit. */
export class BoundsShelf implements BoundsSource {
  private readonly kept: LevelBounds[] = [];
  private readonly moveCount: number;
  private lastMadeAt = 0;

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly mostCash: Float64Array[],
    readonly loosest: LevelBounds,
  ) {
    this.moveCount = space.moves.count;
  }

  static *open(space: SearchSpace, pacer: Pacer): Task<BoundsShelf> {
    const origins = space.maxLegs === 1 ? space.starts : [...space.index.terminals.keys()];
    // Listing is not searching, so it does not count toward the search's patience.
    yield* space.moves.listAll(origins, new Pacer());
    const cash = yield* mostCash(space, pacer);
    const loosest = yield* new LevelBounds(space, pacer, cash, ANYWHERE, 0).prepare();
    return new BoundsShelf(space, pacer, cash, loosest);
  }

  find(home: number, { rate }: Shortlist): Bounds | null {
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

  *make(home: number, { rate }: Shortlist): Task<Bounds> {
    if (this.kept.length >= Math.min(24, Math.max(2, MOVES_KEPT / this.moveCount))) {
      this.kept.shift();
    }
    const bounds = yield* new LevelBounds(
      this.space,
      this.pacer,
      this.mostCash,
      home,
      rate,
    ).prepare();
    this.kept.push(bounds);
    this.lastMadeAt = this.pacer.steps;
    return bounds;
  }
}
