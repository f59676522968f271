import { ANYWHERE, promiseOf, type Bounds, type BoundsSource } from './bounds';
import { cashNeeded } from './cash-needed';
import { listExchanges, type Exchange } from './exchanges';
import { Ladder } from './ladder';
import type { SearchSpace } from './search-space';
import type { Shortlist } from './shortlist';
import type { Pacer, Task } from './task';

/** The search works this many times as long as a rung took before it is given another. */
const WAIT_PER_RUNG = 2;
/** A rung within this share of the floor rules out nearly all that a new one would. */
const NEAR_ENOUGH = 0.002;
/** Puts a rung under the routes that tie with the floor, so that it serves to find them. */
const UNDER_TIES = 0.01;
/** Rungs made ahead of a search from many starts, to tell which of them suit the budget. */
const SOUNDINGS = 3;

/** Bounds for a search by profit with one good on each leg. Adds rungs at the floor as it rises. */
export class LadderMaker implements BoundsSource {
  loosest: Ladder;
  private home = ANYWHERE;
  private ladder: Ladder;
  private nextRungAt = 0;

  private constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly exchanges: Exchange[],
  ) {
    this.loosest = this.ladder = new Ladder(space, []);
  }

  static *open(space: SearchSpace, pacer: Pacer): Task<LadderMaker> {
    const maker = new LadderMaker(space, pacer, yield* listExchanges(space, pacer));
    maker.loosest = yield* maker.startOver(ANYWHERE);
    if (space.starts.length > 1 && space.budget < Infinity) yield* maker.sound();
    return maker;
  }

  find(home: number, { floor }: Shortlist): Bounds | null {
    if (home !== this.home) return null;
    const target = this.space.budget + floor;
    if (this.pacer.steps < this.nextRungAt || floor === 0 || target === Infinity)
      return this.ladder;
    const lowest = target - UNDER_TIES - floor * NEAR_ENOUGH;
    return this.ladder.hasRungBetween(lowest, target) ? this.ladder : null;
  }

  *make(home: number, { floor }: Shortlist): Task<Bounds> {
    if (home !== this.home) return yield* this.startOver(home);
    return yield* this.addRung(this.space.budget + floor - UNDER_TIES);
  }

  /** Aims each rung at what the best start seems to earn. */
  private *sound(): Task<void> {
    const { starts, budget } = this.space;
    for (let made = 0; made < SOUNDINGS; made++) {
      const most = Math.max(...starts.map((start) => promiseOf(this.ladder, this.space, start)));
      if (most > 0) yield* this.addRung(budget + most);
    }
  }

  private *addRung(target: number): Task<Ladder> {
    this.ladder = this.ladder.with({ target, needed: yield* this.neededFor(target, false) });
    if (this.home === ANYWHERE) this.loosest = this.ladder;
    return this.ladder;
  }

  private *startOver(home: number): Task<Ladder> {
    this.home = home;
    const rich = yield* this.neededFor(0, true);
    for (const row of rich) for (let at = 0; at < row.length; at++) row[at] = -row[at]!;
    return (this.ladder = new Ladder(this.space, rich));
  }

  private *neededFor(target: number, onCredit: boolean): Task<Float64Array[]> {
    const { space, pacer, home } = this;
    const ending = new Float64Array(space.index.terminals.length).fill(target);
    if (home !== ANYWHERE) ending.fill(Infinity)[home] = target;
    const before = pacer.steps;
    // The row for a whole route serves only to choose between starts.
    const legs = space.maxLegs - (space.starts.length > 1 && home === ANYWHERE ? 0 : 1);
    const rows = yield* cashNeeded(this.exchanges, ending, legs, onCredit, pacer);
    this.nextRungAt = pacer.steps + WAIT_PER_RUNG * (pacer.steps - before);
    return rows;
  }
}
