import { MINUTES_PER_SCU } from '../travel';
import { ANYWHERE, INTERRUPTED, type Bounds } from './bounds';
import { gainOnShortCash, UNREACHED } from './reach';
import type { SearchSpace } from './search-space';
import type { Pacer, Task } from './task';

/** Cash is rounded up to levels this far apart. Finer ones cost more than they prune. */
const CASH_STEP = 1.1;
const LEVELS = 48;
const LEVELS_PER_LOG = 1 / Math.log(CASH_STEP);
const SHARES = Array.from({ length: LEVELS }, (_, level) => CASH_STEP ** -level * (1 + 1e-9));
const SETTLED = Infinity;

/** Bounds worked out move by move, which suits mixed loads and a charge of `rate` for each minute. */
export class LevelBounds implements Bounds {
  readonly rich: Float64Array[] = [];
  readonly worth: Float64Array;
  /** For poorer arrivals: a bound for each cash level, then whether each is SETTLED. */
  private readonly poor: (Float64Array | undefined)[];
  private readonly terminals: number;

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly mostCash: Float64Array[],
    /** The terminal where routes must end. */
    readonly home: number,
    readonly rate: number,
  ) {
    this.terminals = space.index.terminals.length;
    this.poor = new Array(this.terminals * (space.maxLegs + 1)).fill(undefined);
    this.worth = rate === 0 ? space.moves.gain : new Float64Array(space.moves.count);
  }

  *prepare(): Task<LevelBounds> {
    const { first, end: ends, gain } = this.space.moves;
    for (let from = 0; this.rate > 0 && from < this.terminals; from++) {
      for (let move = first[from]!; move < ends[from]!; move++) {
        this.worth[move] = this.worthOf(move, gain[move]!);
      }
      if (this.pacer.due(3 * (ends[from]! - first[from]!))) yield;
    }
    const stopping = new Float64Array(this.terminals);
    if (this.home !== ANYWHERE) stopping.fill(-Infinity)[this.home] = 0;
    this.rich.push(stopping);
    for (let legs = 1; legs <= this.space.maxLegs; legs++) {
      const row = stopping.slice();
      for (let from = 0; from < this.terminals; from++) {
        if (this.mostCash[legs]![from] === UNREACHED) continue;
        row[from] = this.richFrom(from, legs);
        if (this.pacer.due(ends[from]! - first[from]!)) yield;
      }
      this.rich.push(row);
    }
    return this;
  }

  peek(from: number, legs: number, cash: number): number {
    const row = this.poor[legs * this.terminals + from];
    if (!row) return this.rich[legs]![from]!;
    const level = (Math.log(this.mostCash[legs]![from]! / cash) * LEVELS_PER_LOG) | 0;
    return row[level < LEVELS ? level : LEVELS - 1]!;
  }

  guess(_from: number, _legs: number, _cash: number, bound: number): number {
    return bound;
  }

  refine(from: number, legs: number, cash: number, bar: number): number {
    const rich = this.rich[legs]![from]!;
    if (legs === 0 || rich <= bar) return rich;
    const most = this.mostCash[legs]![from]!;
    let level = (Math.log(most / cash) * LEVELS_PER_LOG) | 0;
    if (level <= 0) return rich;
    if (level >= LEVELS) level = LEVELS - 1;
    const state = legs * this.terminals + from;
    const row = (this.poor[state] ??= new Float64Array(2 * LEVELS).fill(rich));
    if (row[level]! <= bar || row[LEVELS + level] === SETTLED) return row[level]!;
    if (this.pacer.steps >= this.pacer.pauseAt) return INTERRUPTED;

    const bound = this.poorFrom(from, legs, most * SHARES[level]!, bar);
    if (bound === INTERRUPTED) return bound;
    if (bound > bar) row[LEVELS + level] = SETTLED;
    // Less cash never earns more, so the bound holds for every poorer level too.
    for (let at = level; at < LEVELS && row[at]! > bound; at++) row[at] = bound;
    return row[level]!;
  }

  /** Cargo takes time by the SCU, and the widest margin earns a gain with the fewest. */
  private worthOf(move: number, gain: number): number {
    const { loader, moves } = this.space;
    const share = 1 - (this.rate * MINUTES_PER_SCU) / loader.marginOf(moves.trade[move]!);
    return (share > 0 ? gain * share : 0) - this.rate * moves.minutes[move]!;
  }

  private richFrom(from: number, legs: number): number {
    const { space, worth, rate } = this;
    const { first, end: ends, to, cost } = space.moves;
    const next = this.rich[legs - 1]!;
    const cash = this.mostCash[legs]![from]!;
    let best = this.rich[0]![from]!;
    for (let move = first[from]!, end = ends[from]!; move < end; move++) {
      let total = worth[move]! + next[to[move]!]!;
      if (total <= best) continue;
      if (cash < cost[move]!) {
        const gain = gainOnShortCash(space, move, cash);
        if (gain === 0) continue;
        total = (rate === 0 ? gain : this.worthOf(move, gain)) + next[to[move]!]!;
      }
      if (total > best) best = total;
    }
    return best;
  }

  private poorFrom(from: number, legs: number, cash: number, bar: number): number {
    const { space, worth, rate } = this;
    const { first, end: ends, to, cost, gain: fullGain } = space.moves;
    const next = this.rich[legs - 1]!;
    let best = this.rich[0]![from]!;
    let cut = best > bar ? best : bar;
    let work = ends[from]! - first[from]!;
    for (let move = first[from]!, end = ends[from]!; move < end; move++) {
      let own = worth[move]!;
      let rest = next[to[move]!]!;
      if (own + rest > cut) {
        let gain = fullGain[move]!;
        if (cash < cost[move]!) {
          work += 2;
          gain = gainOnShortCash(space, move, cash);
          if (gain === 0) continue;
          own = rate === 0 ? gain : this.worthOf(move, gain);
        }
        if (legs > 1 && own + rest > cut) {
          work += 3;
          rest = this.refine(to[move]!, legs - 1, cash + gain, cut - own);
          if (rest === INTERRUPTED) return rest;
        }
        if (own + rest > cut) cut = own + rest;
      }
      if (own + rest > best) best = own + rest;
    }
    // Only finished work counts, so every call gets somewhere before it is interrupted.
    this.pacer.steps += work;
    return best;
  }
}
