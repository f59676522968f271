import type { Task } from '../task';
import { Bounds } from './bounds';
import type { HopFinder } from './hop-finder';
import type { MostCash } from './most-cash';
import { ScarceStocks } from './scarce-stocks';

/** Bounds made for one rate hold for every higher one, and are worth making anew this far above. */
const RATE_STEP = 1.1;
/** A loop's first legs reach few terminals, so their bounds wait until they are asked for. */
const UNPREPARED_LOOP_LEGS = 2;

/** The bounds that a search has made, for each place that loops return to and each rate. */
export class BoundsCache {
  /** Highest rate first. */
  private readonly byHome = new Map<string | null, Bounds[]>();
  private scarce?: ScarceStocks;

  constructor(
    readonly hops: HopFinder,
    private readonly mostCash: MostCash,
  ) {}

  *get(homeId: string | null, rate: number): Task<Bounds> {
    const kept = this.nearest(homeId, rate);
    if (kept && rate <= kept.basis.rate * RATE_STEP) return kept;

    const { hops, mostCash } = this;
    const { maxLegs, ends } = hops.space;
    const scarce = (this.scarce ??= new ScarceStocks(hops));
    const looser = kept ?? this.nearest(null, rate);
    const bounds = new Bounds({ hops, mostCash, scarce, ends: ends.within(homeId), rate }, looser);
    if (!kept) yield* bounds.prepare(looser ? maxLegs - UNPREPARED_LOOP_LEGS : maxLegs);
    const made = [...(this.byHome.get(homeId) ?? []), bounds];
    this.byHome.set(
      homeId,
      made.sort((a, b) => b.basis.rate - a.basis.rate),
    );
    return bounds;
  }

  private nearest(homeId: string | null, rate: number): Bounds | undefined {
    return this.byHome.get(homeId)?.find(({ basis }) => basis.rate <= rate);
  }
}
