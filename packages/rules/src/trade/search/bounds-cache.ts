import { isInside } from '../market/market-index';
import type { Task } from '../task';
import { Bounds } from './bounds';
import type { HopFinder } from './hop-finder';
import type { MostCash } from './most-cash';

/** Bounds made for one rate hold for every higher one, and are worth making anew this far above. */
const RATE_STEP = 1.1;

/** The bounds that a search has made, for each place that loops return to and each rate. */
export class BoundsCache {
  /** Highest rate first. */
  private readonly byHome = new Map<string | null, Bounds[]>();
  private nextMakingAt = 0;

  constructor(
    readonly hops: HopFinder,
    private readonly mostCash: MostCash,
    private readonly partLoads: boolean,
  ) {}

  *get(homeId: string | null, rate: number): Task<Bounds> {
    const { space, pacer } = this.hops;
    const made = this.byHome.get(homeId) ?? [];
    const kept = made.find((bounds) => bounds.rate <= rate);
    if (kept && (rate <= kept.rate * RATE_STEP || pacer.steps < this.nextMakingAt)) return kept;

    const began = pacer.steps;
    const ends = space.index.terminals.map(
      (terminal) => isInside(terminal, homeId) && isInside(terminal, space.options.endId),
    );
    const bounds = yield* new Bounds(
      this.hops,
      this.mostCash,
      ends,
      rate,
      this.partLoads,
    ).prepare();
    this.byHome.set(
      homeId,
      [...made, bounds].sort((a, b) => b.rate - a.rate),
    );
    // Loose bounds are put up with until they have cost half as much as new ones would.
    this.nextMakingAt = pacer.steps + (pacer.steps - began) / 2;
    return bounds;
  }
}
