import { BOTH_KIOSKS_MINUTES } from '../../travel';
import { putBack, take, type Supply } from '../market/supply';
import type { Task } from '../task';
import { Beam } from './beam';
import { BoundTable } from './bound-table';
import type { HopFinder, Outlook } from './hop-finder';
import { hopsOf, planAfter, planAt, positionOf, type Plan } from './plan';
import type { SearchSpace } from './search-space';
import type { Target } from './target';

/** Good routes share most of their stops, so this many first legs may pass each stop of a listed one. */
const LISTED_STOP_WIDTH = 15;
const STEPS = { plan: 60, hop: 20 };

/**
 * Works forward a leg at a time, and goes on only with the best plan at each terminal. It proves
 * nothing, but needs no bounds, so it finds good routes where those are loose or slow to make.
 */
export class BeamSearch {
  private readonly space: SearchSpace;
  /** What the plan in hand has left of the market. */
  private readonly supply: Supply;
  private readonly anyEnd: BoundTable;

  constructor(
    private readonly hops: HopFinder,
    private readonly target: Target,
  ) {
    this.space = hops.space;
    this.supply = this.space.supply.slice();
    this.anyEnd = new BoundTable(this.space, this.space.ends.within(null));
  }

  /** Where time counts, each minute is charged at `haste` times the best rate of the plans so far. */
  *pass(haste: number): Task<void> {
    const { space, supply } = this;
    let plans = space.starts.map((start) => planAt(space, start));
    for (let legs = space.maxLegs; legs > 0; legs--) {
      const rates = plans.map(({ value, minutes }) => (minutes > 0 ? value / minutes : 0));
      const beam = new Beam(space, this.widthsAfter(legs), haste * Math.max(0, ...rates));
      const forecast = space.rankedForecast(legs);
      const outlook = { supply, forecast, rate: beam.rate, partLoads: false, rest: beam.bars };
      for (const plan of plans.sort((a, b) => beam.worthOf(b) - beam.worthOf(a))) {
        const loads = hopsOf(plan).flatMap((hop) => hop.loads);
        take(supply, loads);
        this.finish(plan, outlook);
        if (legs > 1) this.extend(plan, outlook, beam);
        putBack(supply, loads);
        if (this.hops.pacer.due(STEPS.plan)) yield;
      }
      plans = beam.plans;
    }
  }

  private widthsAfter(legs: number): number[] {
    const widths = this.space.index.terminals.map(() => 1);
    for (const listed of this.target.shortlist.plans) {
      const hop = hopsOf(listed)[this.space.maxLegs - legs];
      if (hop) widths[hop.to] = Math.min(LISTED_STOP_WIDTH, this.target.places);
    }
    return widths;
  }

  /** Offers the shortlist each hop that ends the route. */
  private finish(plan: Plan, { supply, forecast }: Outlook): void {
    const { space, target } = this;
    const from = positionOf(space, plan);
    const rest = this.anyEnd.fork(space.ends.within(plan.start.homeId));
    const rate = target.rateFor(plan);
    const threshold = target.thresholdAfter(plan);
    this.hops.scan(from, { supply, forecast, rate, partLoads: false, rest }, threshold, (hop) => {
      this.hops.pacer.steps += STEPS.hop;
      if (hop.minutes <= from.minutesLeft) target.consider(planAfter(space, plan, hop));
      return threshold;
    });
  }

  /** Offers the beam each hop that leaves time for another, and in a loop for the flight home. */
  private extend(plan: Plan, outlook: Outlook, beam: Beam): void {
    const { space } = this;
    const { homeId, terminal: home } = plan.start;
    const from = positionOf(space, plan);
    const threshold = -beam.worthOf(plan);
    this.hops.scan(from, outlook, threshold, (hop) => {
      this.hops.pacer.steps += STEPS.hop + beam.widths[hop.to]!;
      const flightHome = homeId === null ? 0 : space.flightMinutes(hop.to, home);
      if (hop.minutes + BOTH_KIOSKS_MINUTES + flightHome <= from.minutesLeft)
        beam.add(planAfter(space, plan, hop));
      return threshold;
    });
  }
}
