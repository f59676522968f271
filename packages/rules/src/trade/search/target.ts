import type { Plan } from './plan';
import { TIE, type Shortlist } from './shortlist';

/** The first so many places of a shortlist. A search looks only for plans that would take one. */
export class Target {
  constructor(
    readonly shortlist: Shortlist,
    readonly places: number,
  ) {}

  consider(plan: Plan): void {
    this.shortlist.consider(plan, this.places);
  }

  /** What the rest of a route must be worth for the whole to tie with the score to beat. */
  thresholdAfter({ firstLeg, value, minutes }: Plan): number {
    const score = this.shortlist.scoreToBeat(firstLeg, this.places);
    return (this.shortlist.perMinute ? score * minutes : score) - value - TIE;
  }

  /** Beating a profit per minute is the same as making a profit after paying that for each. */
  rateFor({ firstLeg }: Plan): number {
    return this.shortlist.perMinute ? this.shortlist.scoreToBeat(firstLeg, this.places) : 0;
  }
}
