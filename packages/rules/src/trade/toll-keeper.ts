import type { Bounds } from './bounds';
import type { Scout, Stage } from './candidates';
import { listProspects } from './prospects';
import { Quotas } from './quotas';
import type { SearchSpace } from './search-space';
import type { Shortlist } from './shortlist';
import type { Pacer, Task } from './task';
import { TollSetter } from './toll-setter';
import type { Tolls } from './tolls';

/** Most searches end in fewer steps than this, and tolls would only slow them. */
const QUIET_STEPS = 2_000_000;
/** A branch works this many times as long as the last tolls at its depth took to set. */
const WAIT_PER_SETTING = 2;
const FIRST_WAIT = 50_000;
/** Setting tolls may read every trade on every leg, so both waits grow with a market past this size. */
const USUAL_TRADES = 20_000;
/** It takes three legs to make one trade twice. */
const FEWEST_LEGS = 3;

/** Gives the scout new tolls in a branch that runs long. They hold only inside that branch. */
export class TollKeeper {
  /** By legs left. */
  private readonly waits: number[];
  private readonly quietSteps: number;
  private quotas: Quotas | undefined;
  private latest: Tolls | null = null;

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly scout: Scout,
    private readonly shortlist: Shortlist,
    /** Multiplies every wait: 0 sets tolls at each chance, and Infinity never does. */
    private readonly delay: number,
  ) {
    const size = Math.max(1, space.index.trades.to.length / USUAL_TRADES);
    this.quietSteps = size * QUIET_STEPS;
    this.waits = new Array<number>(space.maxLegs + 1).fill(size * FIRST_WAIT);
  }

  /** The step at which a branch that is entered now, or was just given tolls, has run long. */
  dueAt(legs: number): number {
    if (legs < FEWEST_LEGS) return Infinity;
    return Math.max(
      this.delay * this.quietSteps,
      this.pacer.steps + this.delay * this.waits[legs]!,
    );
  }

  /** For routes that go on from any of the `origins`. Returns the step when new ones are due. */
  *renew(bounds: Bounds, now: Stage, origins: readonly number[]): Task<number> {
    const { space, pacer, scout } = this;
    const before = pacer.steps;
    const quotas = (this.quotas ??= new Quotas(space));
    const prospects = yield* listProspects(space, pacer, scout, bounds, now, origins);
    const bar = this.shortlist.barFor(now.profit, now.minutes, now.fresh);
    const setter = new TollSetter(space, pacer, quotas, prospects, origins);
    this.latest = scout.tolls = yield* setter.set(scout.tolls ?? this.latest, bar);
    this.waits[now.legs] = WAIT_PER_SETTING * (pacer.steps - before);
    return this.dueAt(now.legs);
  }
}
