import { putBack, take, type Supply } from '../market/supply';
import type { Task } from '../task';
import type { Bounds } from './bounds';
import type { BoundsCache } from './bounds-cache';
import type { Hop, HopFinder } from './hop-finder';
import { planAfter, planAt, positionOf, type Plan } from './plan';
import type { SearchSpace } from './search-space';
import type { Target } from './target';

const STEPS = { plan: 20, listing: 20, candidate: 6 };

interface Candidate {
  hop: Hop;
  /** A bound on the worth of the hop and of all that follows. */
  bound: number;
}

const bestBoundFirst = (a: Candidate, b: Candidate) => b.bound - a.bound;

/** Depth first, best bound first, leaving every branch that cannot get on the shortlist. */
export class BranchAndBound {
  private readonly space: SearchSpace;
  private readonly hops: HopFinder;
  /** What the plan in hand has left of the market. */
  private readonly supply: Supply;
  private readonly provenFirstLegs = new Set<number>();
  /** How many times a pass has left a hop out for lack of width. */
  private cuts = 0;

  constructor(
    private readonly bounds: BoundsCache,
    private readonly target: Target,
  ) {
    this.hops = bounds.hops;
    this.space = bounds.hops.space;
    this.supply = this.space.supply.slice();
  }

  /** Tries every first leg, then the best `width` hops of each stop. True if none was left out. */
  *pass(width: number): Task<boolean> {
    const { space, bounds } = this;
    const starts = space.starts.map((start) => planAt(space, start));
    this.cuts = 0;
    if (starts.length === 1) yield* this.setOut(starts[0]!, width);
    if (starts.length > 1) {
      const { richest } = (yield* bounds.get(null, this.target.rateFor(starts[0]!))).tables[
        space.maxLegs
      ]!;
      for (const start of starts.sort((a, b) => richest[b.terminal]! - richest[a.terminal]! || 0)) {
        const toAnyEnd = yield* bounds.get(null, this.target.rateFor(start));
        if (this.isPromising(start, toAnyEnd)) yield* this.setOut(start, width);
        if (this.hops.pacer.due()) yield;
      }
    }
    return this.cuts === 0;
  }

  private *setOut(start: Plan, width: number): Task<void> {
    const { space, provenFirstLegs } = this;
    const { homeId } = start.start;
    const bounds = yield* this.bounds.get(homeId, this.target.rateFor(start));
    for (const { hop, bound } of this.candidates(start, bounds, Infinity)) {
      if (bound <= this.target.thresholdAfter(start)) break;
      const plan = planAfter(space, start, hop);
      if (provenFirstLegs.has(plan.firstLeg)) continue;
      const { cuts } = this;
      const onward = yield* this.bounds.get(homeId, this.target.rateFor(plan));
      yield* this.explore(plan, onward.after(hop), width);
      if (this.cuts === cuts) provenFirstLegs.add(plan.firstLeg);
    }
  }

  private *explore(plan: Plan, bounds: Bounds, width: number): Task<void> {
    const { space, supply, target } = this;
    if (this.hops.pacer.due(STEPS.plan)) yield;
    if (bounds.basis.ends[plan.terminal] === 0) target.consider(plan);
    if (plan.legsLeft === 0 || !this.isPromising(plan, bounds)) return;

    take(supply, plan.hop!.loads);
    for (const { hop, bound } of this.candidates(plan, bounds, width)) {
      if (bound <= this.target.thresholdAfter(plan)) break;
      yield* this.explore(planAfter(space, plan, hop), bounds.after(hop), width);
    }
    putBack(supply, plan.hop!.loads);
  }

  /** The best `width` of the hops that could still lead onto the shortlist, best bound first. */
  private candidates(plan: Plan, bounds: Bounds, width: number): Candidate[] {
    const from = positionOf(this.space, plan);
    const { cash, minutesLeft } = from;
    const { forecast, rate, rest } = bounds.outlooks[plan.legsLeft]!;
    const outlook = { supply: this.supply, forecast, rate, partLoads: false, rest };
    const found: Candidate[] = [];
    let threshold = this.target.thresholdAfter(plan);
    this.hops.scan(from, outlook, threshold, (hop) => {
      const bound = hop.worth + rest.at(hop.to, cash + hop.profit, minutesLeft - hop.minutes);
      if (bound > threshold && found.push({ hop, bound }) >= width) {
        found.sort(bestBoundFirst).length = width;
        threshold = found[width - 1]!.bound;
      }
      return threshold;
    });
    this.hops.pacer.steps += STEPS.listing + STEPS.candidate * found.length;
    if (found.length === width) this.cuts++;
    return found.sort(bestBoundFirst);
  }

  private isPromising(plan: Plan, bounds: Bounds): boolean {
    const threshold = this.target.thresholdAfter(plan);
    const minutes = this.space.maxMinutes - plan.minutes;
    return bounds.tighten(plan.terminal, plan.legsLeft, plan.cash, minutes, threshold) > threshold;
  }
}
