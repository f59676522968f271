import { MINUTES_PER_SCU } from '../travel';
import type { Bounds } from './bounds';
import { Cargo } from './loader';
import { gainOnShortCash } from './reach';
import type { SearchSpace } from './search-space';
import type { Progress, Shortlist } from './shortlist';
import type { Pacer } from './task';
import type { Tolls } from './tolls';

export interface Candidate {
  move: number;
  gain: number;
  minutes: number;
  /** A bound on the worth of what follows the move. */
  rest: number;
  /** The likely worth of the move and what follows. */
  hope: number;
}

/** How far a route has got. `legs` counts the next move and those that may follow it. */
export interface Stage extends Progress {
  legs: number;
}

export interface Position extends Stage {
  terminal: number;
}

const byHope = (a: Candidate, b: Candidate) => b.hope - a.hope;

/** Finds the moves that could still lead to a route for the shortlist. */
export class Scout {
  /** Set while the search is inside a branch that ran long. */
  tolls: Tolls | null = null;
  private readonly trial = new Cargo();

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly shortlist: Shortlist,
  ) {}

  /** Most hopeful first. Any whose hope is `within` of the best is listed; others may not be. */
  candidates(now: Position, bounds: Bounds, within: number): Candidate[] {
    const { space, shortlist, trial, tolls } = this;
    const { moves, loader } = space;
    const { terminal, legs } = now;
    let work = moves.list(terminal) + moves.end[terminal]! - moves.first[terminal]!;
    const { to, gain: fullGain, cost, margin } = moves;
    const { worth } = bounds;
    const { rate, perHour } = shortlist;
    const next = bounds.rich[legs - 1]!;
    const cash = space.budget + now.profit;
    const tolled = tolls?.earned[legs - 1];
    const refund = tolls ? tolls.refund() : 0;
    const found: Candidate[] = [];
    let bar = shortlist.barFor(now.profit, now.minutes, now.fresh);
    for (let move = moves.first[terminal]!, end = moves.end[terminal]!; move < end; move++) {
      const richRest = next[to[move]!]!;
      if (worth[move]! + richRest <= bar) continue;
      if (tolled && worth[move]! + tolled[to[move]!]! + refund <= bar) continue;
      work += 4;
      const each = margin[move]!;
      // Most moves fail before it is worth allowing for what the route has taken.
      let most = fullGain[move]!;
      if (cash < cost[move]!) {
        most = gainOnShortCash(space, move, cash);
        if (most === 0 || most + richRest <= bar) continue;
      }
      let rest = legs === 1 ? richRest : bounds.peek(to[move]!, legs - 1, cash + most);
      if (most + rest <= bar) continue;
      work += 8;
      if (each === 0) loader.load(trial, moves.trade[move]!, moves.endTrade[move]!, cash);
      const scu = each === 0 ? trial.scu : loader.unitsOf(moves.trade[move]!, loader.hold, cash);
      if (scu === 0) continue;
      const gain = each === 0 ? trial.gain : scu * each;
      if (gain !== most && legs > 1) rest = bounds.peek(to[move]!, legs - 1, cash + gain);
      const minutes = perHour ? moves.minutes[move]! + scu * MINUTES_PER_SCU : 0;
      const own = gain - rate * minutes;
      if (own + rest <= bar) continue;
      let likely = legs === 1 ? rest : bounds.guess(to[move]!, legs - 1, cash + gain, rest);
      if (tolled && legs > 1) {
        rest = Math.min(rest, tolled[to[move]!]! + refund + tolls.gainOf(move, scu) - gain);
        if (own + rest <= bar) continue;
        if (rest < likely) likely = rest;
      }
      const hope = own + likely;
      if (hope + within < bar) continue;
      found.push({ move, gain, minutes, rest, hope });
      if (hope - within > bar) bar = hope - within;
    }
    this.pacer.steps += work;
    return found.sort(byHope);
  }

  /** Those of the `untried` that the latest tolls leave, ranked again. */
  review(untried: readonly Candidate[], now: Position, bounds: Bounds): Candidate[] {
    const moves = new Set(untried.map(({ move }) => move));
    return this.candidates(now, bounds, Infinity).filter(({ move }) => moves.has(move));
  }
}
