import type { Cargo } from './loader';

/** Less than any real difference in profit, so it only ever breaks a tie. */
const FRESH_BONUS = 1e-3;
const ROUNDING = 1e-5;

export interface Progress {
  profit: number;
  /** Counted only when the ranking is per hour. */
  minutes: number;
  fresh: boolean;
}

export interface Plan {
  cargoes: Cargo[];
  score: number;
}

/** The best plan for each first leg so far, and the score that the next has to beat. */
export class Shortlist {
  readonly plans: Plan[] = [];
  /** The last listed score, or this first leg's best if that is higher. */
  floor = 0;
  /** The share by which a branch must promise to beat the floor. At 0 the search is exact. */
  slack = 0;
  private pending: Plan | null = null;

  constructor(
    private readonly size: number,
    readonly perHour: boolean,
  ) {}

  /** What a minute has to earn. Beating a rate is the same as a profit after this charge. */
  get rate(): number {
    return this.perHour ? this.floor * (1 + this.slack) : 0;
  }

  /** What the rest of a route must be worth for the whole to beat the floor. */
  barFor(profit: number, minutes: number, fresh: boolean): number {
    const target = this.floor * (1 + this.slack) * (this.perHour ? minutes : 1);
    return target - profit - (fresh ? FRESH_BONUS : 0) + ROUNDING;
  }

  scoreOf({ profit, minutes, fresh }: Progress): number {
    return (profit + (fresh ? FRESH_BONUS : 0)) / (this.perHour ? minutes : 1);
  }

  improve(plan: Plan): void {
    this.pending = plan;
    this.floor = plan.score;
  }

  closeFirstLeg(): void {
    const { plans, pending } = this;
    if (pending) {
      let at = plans.length;
      while (at > 0 && plans[at - 1]!.score < pending.score) at--;
      plans.splice(at, 0, pending);
      if (plans.length > this.size) plans.pop();
    }
    this.pending = null;
    this.floor = plans[this.size - 1]?.score ?? 0;
  }
}
