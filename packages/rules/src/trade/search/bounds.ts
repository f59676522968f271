import { MINUTES_PER_SCU } from '../../travel';
import type { Task } from '../task';
import { BoundTable } from './bound-table';
import type { Hop, HopFinder, Outlook, Position } from './hop-finder';
import { UNREACHED, type MostCash } from './most-cash';
import { NOTHING_EARNED, type Earned, type ScarceStocks } from './scarce-stocks';

/** A bound is pushed this far under its threshold, so that it also serves a slightly lower one. */
const OVERSHOOT = 0.1;
const STEPS = { look: 9, part: 5, cell: 60, fork: 200 };

/** What a set of bounds is made for. */
interface Basis {
  hops: HopFinder;
  mostCash: MostCash;
  scarce: ScarceStocks;
  /** By terminal: what stopping there is worth. */
  ends: number[];
  /** The charge for each minute. */
  rate: number;
}

/**
 * Upper bounds on what the rest of a route is worth. They let every leg find the same supply,
 * whatever the legs between have taken, which is what allows them to be remembered. Only what the
 * scarce stocks have earned is followed: each such state has bounds of its own.
 */
export class Bounds {
  /** By legs left. */
  readonly tables: BoundTable[] = [];
  /** By legs left, the hop's own included. */
  readonly outlooks: Outlook[] = [];
  /** Cells that no further work would lower. */
  private readonly settled = new Set<number>();
  private preparedLegs = 0;

  constructor(
    readonly basis: Basis,
    /** Bounds to start from: those for more ends, a lower rate or more left to earn. */
    looser?: Bounds,
    private readonly earned = NOTHING_EARNED,
    private readonly byEarned = new Map<Earned, Bounds>(),
  ) {
    const { hops, ends } = basis;
    this.setTable(0, looser?.tables[0]!.fork(ends) ?? new BoundTable(hops.space, ends));
    looser?.tables.forEach((table, legs) => legs > 0 && this.setTable(legs, table.fork()));
    hops.pacer.steps += (STEPS.fork + ends.length) * this.tables.length;
  }

  /** Works out the bounds for the richest arrivals, backward from the last leg, for so many legs. */
  *prepare(lastLegs: number): Task<void> {
    const { hops, mostCash, ends } = this.basis;
    const { space, pacer } = hops;
    for (let legs = 1; legs <= lastLegs; legs++) {
      const outlook = this.outlooks[legs]!;
      const { richest } = outlook.rest;
      const arriving = mostCash.arriving[legs]!;
      const row = ends.slice();
      for (let terminal = 0; terminal < row.length; terminal++) {
        const from = { terminal, cash: arriving[terminal]!, minutesLeft: space.maxMinutes };
        if (from.cash === UNREACHED) continue;
        hops.scan(
          from,
          outlook,
          row[terminal]!,
          (hop) => (row[terminal] = hop.worth + richest[hop.to]!),
        );
        if (pacer.due()) yield;
      }
      const topCash = Math.min(mostCash.useful, Math.max(...arriving));
      this.setTable(legs, new BoundTable(space, row, topCash));
      this.preparedLegs = legs;
      pacer.steps += space.graph.bidCount;
    }
  }

  private setTable(legs: number, rest: BoundTable): void {
    const { hops, rate } = this.basis;
    const { supply, rankedForecast } = hops.space;
    this.tables[legs] = rest;
    this.outlooks[legs + 1] = {
      supply,
      forecast: rankedForecast(legs + 1),
      rate,
      partLoads: true,
      rest,
    };
  }

  /** The bounds for a route that has also flown this hop. */
  after(hop: Hop, profit = hop.profit): Bounds {
    const { basis, byEarned } = this;
    const earned = basis.scarce.after(this.earned, hop, profit);
    if (earned === this.earned) return this;
    if (!byEarned.has(earned)) byEarned.set(earned, new Bounds(basis, this, earned, byEarned));
    return byEarned.get(earned)!;
  }

  /** The bound for one arrival. It is lowered to `threshold` at most, and until a pause is due. */
  tighten(
    terminal: number,
    legs: number,
    cash: number,
    minutes: number,
    threshold: number,
  ): number {
    const { basis, settled } = this;
    const { hops } = basis;
    const { pacer } = hops;
    const table = this.tables[legs]!;
    const level = table.levelOf(cash);
    const bound = table.atLevel(terminal, level, minutes);
    pacer.steps += STEPS.look;
    if (bound <= threshold || legs === 0 || pacer.overdue) return bound;
    const cell = table.cellOf(level, minutes);
    const key = (cell * this.tables.length + legs) * table.richest.length + terminal;
    if (settled.has(key)) return bound;
    const limits = table.limitsOf(cell);
    const isRichest = limits.cash === Infinity && limits.minutes === Infinity;
    if (isRichest && legs <= this.preparedLegs && !basis.scarce.any) return bound;

    pacer.steps += STEPS.cell;
    const richest = basis.mostCash.arriving[legs]![terminal]!;
    const from = { terminal, cash: Math.min(limits.cash, richest), minutesLeft: limits.minutes };
    const floor = threshold - Math.abs(threshold) * OVERSHOOT;
    let best = Math.max(floor, basis.ends[terminal]!);
    hops.scan(
      from,
      this.outlooks[legs]!,
      best,
      (hop) => (best = this.through(from, legs, hop, best)),
    );
    table.lower(terminal, cell, best);
    if (best > floor && !pacer.overdue) settled.add(key);
    return Math.min(bound, best);
  }

  /**
   * The higher of `best` and the bound by way of one hop. A real route may find less to load, and
   * so have more time left. Each row of time that it could arrive in is therefore tried, with the
   * largest share of the load that leaves that much.
   */
  private through({ cash, minutesLeft }: Position, legs: number, hop: Hop, best: number): number {
    const { hops, scarce, rate } = this.basis;
    const left = scarce.left(this.earned, hop);
    const handling = hop.scu * MINUTES_PER_SCU;
    const charge = rate * (hop.minutes - handling);
    const spare = minutesLeft - hop.minutes + handling;
    const rest = this.tables[legs - 1]!;
    for (let row = rest.rowOf(spare - handling); row <= rest.rowOf(spare); row++) {
      const share = Math.min(1, (spare - rest.minutesBelow(row)) / handling);
      const profit = Math.min(hop.profit * share, left);
      const worth = Math.min((hop.worth + charge) * share, left) - charge;
      hops.pacer.steps += STEPS.part;
      if (share < 1 && worth + rest.at(hop.to, cash + profit, spare) <= best) break;
      const next = left < Infinity ? this.after(hop, profit) : this;
      const minutes = Math.min(spare, (row + 0.5) * rest.minutesStep);
      const bound = worth + next.tighten(hop.to, legs - 1, cash + profit, minutes, best - worth);
      if (bound > best) best = bound;
    }
    return best;
  }
}
