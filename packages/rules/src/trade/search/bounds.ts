import { MINUTES_PER_SCU } from '../../travel';
import type { Task } from '../task';
import { BoundTable } from './bound-table';
import type { Hop, HopFinder, Outlook, Position } from './hop-finder';
import { UNREACHED, type MostCash } from './most-cash';
import { NOTHING_EARNED, type Earned, type ScarceStocks } from './scarce-stocks';

/** A bound is pushed this far under its threshold, so that it also serves a slightly lower one. */
const OVERSHOOT = 0.05;
const STEPS = { look: 9, cell: 60, fork: 200 };

/** What a set of bounds is made for. */
interface Basis {
  hops: HopFinder;
  mostCash: MostCash;
  scarce: ScarceStocks;
  /** By terminal: whether a route may end there. */
  ends: readonly boolean[];
  /** The charge for each minute. */
  rate: number;
  partLoads: boolean;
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

  constructor(
    readonly basis: Basis,
    private readonly earned = NOTHING_EARNED,
    private readonly byEarned = new Map<Earned, Bounds>(),
  ) {}

  /** Works out the bounds for the richest arrivals, backward from the last leg. */
  *prepare(): Task<Bounds> {
    const { hops, mostCash, ends, rate, partLoads } = this.basis;
    const { tables } = this;
    const { space, pacer } = hops;
    const stopping = ends.map((mayEnd) => (mayEnd ? 0 : -Infinity));
    tables[0] = new BoundTable(space, stopping);
    for (let legs = 1; legs <= space.maxLegs; legs++) {
      const likely = space.forecasts[legs === space.maxLegs ? 'first' : 'later'];
      const forecast = space.options.rankBy === 'likely' ? likely : null;
      const rest = tables[legs - 1]!;
      const outlook = (this.outlooks[legs] = {
        supply: space.supply,
        forecast,
        rate,
        partLoads,
        rest,
      });
      const arriving = mostCash.arriving[legs]!;
      const row = tables[0]!.richest.slice();
      for (let terminal = 0; terminal < row.length; terminal++) {
        const from = { terminal, cash: arriving[terminal]!, minutesLeft: space.maxMinutes };
        if (from.cash === UNREACHED) continue;
        hops.scan(
          from,
          outlook,
          row[terminal]!,
          ({ worth, to }) => (row[terminal] = worth + rest.richest[to]!),
        );
        if (pacer.due()) yield;
      }
      tables[legs] = new BoundTable(space, row, Math.min(mostCash.useful, Math.max(...arriving)));
      pacer.steps += space.graph.bidCount;
    }
    return this;
  }

  /** The bounds for a route that has also flown this hop. */
  after(hop: Hop, profit = hop.profit): Bounds {
    const earned = this.basis.scarce.after(this.earned, hop, profit);
    return earned === this.earned ? this : (this.byEarned.get(earned) ?? this.fork(earned));
  }

  /** With less left to earn these bounds still hold, so the new ones start from them. */
  private fork(earned: Earned): Bounds {
    const next = new Bounds(this.basis, earned, this.byEarned);
    next.tables.push(...this.tables.map((table) => table.fork()));
    this.outlooks.forEach((outlook, legs) => {
      next.outlooks[legs] = { ...outlook, rest: next.tables[legs - 1]! };
    });
    this.basis.hops.pacer.steps += (STEPS.fork + this.basis.ends.length) * this.tables.length;
    this.byEarned.set(earned, next);
    return next;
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
    const bound = table.at(terminal, cash, minutes);
    pacer.steps += STEPS.look;
    if (bound <= threshold || legs === 0 || pacer.overdue) return bound;
    const cell = table.cellOf(cash, minutes);
    const key = (cell * this.tables.length + legs) * table.richest.length + terminal;
    if (settled.has(key)) return bound;
    const limits = table.limitsOf(cell);
    if (limits.cash === Infinity && limits.minutes === Infinity && !basis.scarce.any) return bound;

    pacer.steps += STEPS.cell;
    const richest = basis.mostCash.arriving[legs]![terminal]!;
    const from = { terminal, cash: Math.min(limits.cash, richest), minutesLeft: limits.minutes };
    const floor = threshold - Math.abs(threshold) * OVERSHOOT;
    let best = Math.max(floor, this.tables[0]!.richest[terminal]!);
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
   * so have more time left. Each part of the load is therefore tried, with only the time of the
   * parts under it.
   */
  private through({ cash, minutesLeft }: Position, legs: number, hop: Hop, best: number): number {
    const { scarce, rate, partLoads } = this.basis;
    const left = scarce.left(this.earned, hop);
    const handling = partLoads ? hop.scu * MINUTES_PER_SCU : 0;
    const parts = Math.max(1, Math.ceil(handling / this.tables[legs]!.minutesStep));
    const charge = rate * (hop.minutes - handling);
    for (let part = 1; part <= parts; part++) {
      const minutes = minutesLeft - hop.minutes + handling * (1 - (part - 1) / parts);
      if (minutes < 0) break;
      const share = part / parts;
      const profit = Math.min(hop.profit * share, left);
      const worth = Math.min((hop.worth + charge) * share, left) - charge;
      const next = left < Infinity ? this.after(hop, profit) : this;
      const rest = next.tighten(hop.to, legs - 1, cash + profit, minutes, best - worth);
      if (worth + rest > best) best = worth + rest;
    }
    return best;
  }
}
