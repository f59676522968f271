import { isInside } from '../market/market-index';
import type { Task } from '../task';
import { Bounds } from './bounds';
import type { HopFinder } from './hop-finder';
import type { MostCash } from './most-cash';
import { ScarceStocks } from './scarce-stocks';

/** Bounds made for one rate hold for every higher one, and are worth making anew this far above. */
const RATE_STEP = 1.1;

/** The bounds that a search has made, for each place that loops return to and each rate. */
export class BoundsCache {
  /** Highest rate first. */
  private readonly byHome = new Map<string | null, Bounds[]>();
  private nextMakingAt = 0;
  private scarce?: ScarceStocks;

  constructor(
    readonly hops: HopFinder,
    private readonly mostCash: MostCash,
    private readonly partLoads: boolean,
  ) {}

  *get(homeId: string | null, rate: number): Task<Bounds> {
    const { hops, mostCash, partLoads } = this;
    const { space, pacer } = hops;
    const made = this.byHome.get(homeId) ?? [];
    const kept = made.find((bounds) => bounds.basis.rate <= rate);
    if (kept && (rate <= kept.basis.rate * RATE_STEP || pacer.steps < this.nextMakingAt))
      return kept;

    const began = pacer.steps;
    const scarce = (this.scarce ??= new ScarceStocks(hops));
    const ends = space.index.terminals.map(
      (terminal) => isInside(terminal, homeId) && isInside(terminal, space.options.endId),
    );
    const bounds = yield* new Bounds({ hops, mostCash, scarce, ends, rate, partLoads }).prepare();
    this.byHome.set(
      homeId,
      [...made, bounds].sort((a, b) => b.basis.rate - a.basis.rate),
    );
    // Loose bounds are put up with until they have cost half as much as new ones would.
    this.nextMakingAt = pacer.steps + (pacer.steps - began) / 2;
    return bounds;
  }
}
