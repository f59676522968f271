import { cargoMinutes } from '../../travel';
import type { Plan } from './plan';
import type { SearchSpace } from './search-space';

/** Scores this close are equal. It is under any real difference, and over any rounding. */
export const TIE = 1e-4;

interface Listed {
  plan: Plan;
  score: number;
}

/** The best plan for each of the best first legs so far. */
export class Shortlist {
  private listed: Listed[] = [];
  private readonly byFirstLeg = new Map<number, Listed>();
  readonly perMinute: boolean;

  constructor(
    private readonly space: SearchSpace,
    readonly size: number,
  ) {
    this.perMinute = space.options.rankBy === 'profitPerHour';
  }

  get plans(): Plan[] {
    return this.listed.map(({ plan }) => plan);
  }

  /** The score that a plan with this first leg needs, to be among the first `places`. */
  scoreToBeat(firstLeg: number, places: number): number {
    const last = places > this.listed.length ? 0 : this.listed[places - 1]!.score;
    const rival = this.byFirstLeg.get(firstLeg);
    return rival && rival.score > last ? rival.score : last;
  }

  consider(plan: Plan, places: number): void {
    const score = this.perMinute ? plan.value / plan.minutes : plan.value;
    if (score < this.scoreToBeat(plan.firstLeg, places) - TIE) return;
    const entry = { plan, score };
    const rival = this.byFirstLeg.get(plan.firstLeg);
    if (rival && !this.beats(entry, rival)) return;
    const { listed } = this;
    let at = rival && listed.includes(rival) ? listed.indexOf(rival) : listed.length;
    for (; at > 0 && this.beats(entry, listed[at - 1]!); at--) listed[at] = listed[at - 1]!;
    listed[at] = entry;
    if (listed.length > this.size) listed.pop();
    this.byFirstLeg.set(plan.firstLeg, entry);
  }

  /** By score, then fresh before stale, then the quicker. */
  private beats(a: Listed, b: Listed): boolean {
    if (Math.abs(a.score - b.score) > TIE) return a.score > b.score;
    const [ours, theirs] = [this.tieBreak(a.plan), this.tieBreak(b.plan)];
    return ours.stale === theirs.stale ? ours.minutes < theirs.minutes : theirs.stale;
  }

  private tieBreak(plan: Plan) {
    const { flightMinutes, staleBefore } = this.space;
    let stale = false;
    let minutes = plan.start.emptyHopMinutes ?? 0;
    for (let { before, hop } = plan; before && hop; { before, hop } = before) {
      minutes += flightMinutes(before.terminal, hop.to) + cargoMinutes(hop.scu);
      stale ||= hop.loads.some(
        ({ offer, bid }) => Math.min(offer.observedAt, bid.observedAt) < staleBefore,
      );
    }
    return { stale, minutes };
  }
}
