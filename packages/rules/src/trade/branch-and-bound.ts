import { MINUTES_PER_SCU } from '../travel';
import { ANYWHERE, Bounds, INTERRUPTED } from './bounds';
import { BoundsShelf } from './bounds-shelf';
import { Cargo } from './loader';
import { gainOnShortCash, mostCash } from './reach';
import type { SearchSpace } from './search-space';
import { Shortlist, type Plan, type Progress } from './shortlist';
import { Pacer, type Task } from './task';

/** Steps after which a search with fill, a loop or a rate starts to settle for less than proof. */
const PATIENCE = 1_500_000;
const PATIENCE_PER_MOVE = 40;
const SLACK_AT_PATIENCE = 0.02;
const SETTING_OUT: Progress = { profit: 0, minutes: 0, fresh: true };

interface Candidate {
  move: number;
  gain: number;
  minutes: number;
  /** A bound on the worth of what follows the move. */
  rest: number;
  hope: number;
}

const byHope = (a: Candidate, b: Candidate) => b.hope - a.hope;

export interface Found {
  plans: Plan[];
  proven: boolean;
}

/** The best plan for each of the `count` best first legs. */
export function* findPlans(space: SearchSpace, count: number): Task<Found> {
  const pacer = new Pacer();
  const cash = yield* mostCash(space, pacer);
  const loosest = yield* new Bounds(space, pacer, cash, ANYWHERE, 0).prepare();
  const shortlist = new Shortlist(count, space.options.rankBy === 'profitPerHour');
  yield* new Walk(space, pacer, new BoundsShelf(space, pacer, cash, loosest), shortlist).run();
  return { plans: shortlist.plans, proven: shortlist.slack === 0 };
}

/** Depth first, most hopeful move first, leaving every branch that cannot beat the floor. */
class Walk {
  private readonly aboard: Cargo[];
  private readonly trial = new Cargo();
  private readonly patience: number;
  private home = ANYWHERE;

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly shelf: BoundsShelf,
    private readonly shortlist: Shortlist,
  ) {
    this.aboard = Array.from({ length: space.maxLegs }, () => new Cargo());
    const maySettle = space.options.fill || space.options.loop || shortlist.perHour;
    this.patience = maySettle ? PATIENCE + PATIENCE_PER_MOVE * space.moves.to.length : Infinity;
  }

  *run(): Task<void> {
    const { space, shelf, shortlist } = this;
    const { maxLegs } = space;
    const promise = shelf.loosest.rich[maxLegs]!;
    for (const start of [...space.starts].sort((a, b) => promise[b]! - promise[a]!)) {
      if (!shortlist.perHour && promise[start]! <= shortlist.barFor(0, 0, true)) break;
      this.home = space.options.loop ? start : ANYWHERE;
      const bounds =
        shelf.find(this.home, shortlist.rate) ?? (yield* shelf.make(this.home, shortlist.rate));
      // Every first leg starts from the same floor or a higher one, so these hopes stay valid.
      for (const candidate of this.candidates(start, maxLegs, SETTING_OUT, bounds)) {
        if (!this.mayWin(candidate, SETTING_OUT)) continue;
        yield* this.fly(candidate, maxLegs, SETTING_OUT);
        shortlist.closeFirstLeg();
      }
      if (this.pacer.due(0)) yield;
    }
  }

  /** `legs` counts this move and those that may follow it. */
  private *fly({ move, minutes }: Candidate, legs: number, before: Progress): Task<void> {
    const { space, shelf, shortlist, pacer, home } = this;
    const { moves, loader, budget } = space;
    const depth = space.maxLegs - legs;
    const cargo = this.aboard[depth]!;
    loader.load(cargo, moves.trade[move]!, moves.endTrade[move]!, budget + before.profit);
    const now: Progress = {
      profit: before.profit + cargo.gain,
      minutes: before.minutes + minutes,
      fresh: before.fresh && this.isFresh(cargo),
    };
    const at = moves.to[move]!;
    if (home === ANYWHERE || home === at) this.consider(now, depth);
    if (legs === 1) return;

    if (pacer.due(20)) yield;
    if (pacer.steps > this.patience) {
      shortlist.slack = SLACK_AT_PATIENCE * (pacer.steps / this.patience) ** 4;
    }
    const bounds = shelf.find(home, shortlist.rate) ?? (yield* shelf.make(home, shortlist.rate));
    const bar = shortlist.barFor(now.profit, now.minutes, now.fresh);
    let rest: number;
    while ((rest = bounds.refine(at, legs - 1, budget + now.profit, bar)) === INTERRUPTED) {
      pacer.due(0);
      yield;
    }
    if (rest <= bar) return;

    loader.take(cargo);
    const candidates = this.candidates(at, legs - 1, now, bounds);
    for (let next = 0; next < candidates.length; next++) {
      const candidate = candidates[next]!;
      if (this.mayWin(candidate, now)) yield* this.fly(candidate, legs - 1, now);
      else if (!shortlist.perHour) break;
    }
    loader.putBack(cargo);
  }

  private mayWin({ gain, minutes, rest }: Candidate, now: Progress): boolean {
    return rest > this.shortlist.barFor(now.profit + gain, now.minutes + minutes, now.fresh);
  }

  private candidates(from: number, legs: number, now: Progress, bounds: Bounds): Candidate[] {
    const { space, shortlist, trial } = this;
    const { moves, loader } = space;
    const { to, cost, margin } = moves;
    const { worth } = bounds;
    const { rate, perHour } = shortlist;
    const next = bounds.rich[legs - 1]!;
    let bar = shortlist.barFor(now.profit, now.minutes, now.fresh);
    // Of a route's possible last legs only the best matters, and any that tie with it.
    const onlyBest = legs === 1 && now !== SETTING_OUT && !perHour;
    const cash = space.budget + now.profit;
    const found: Candidate[] = [];
    let work = moves.first[from + 1]! - moves.first[from]!;
    for (let move = moves.first[from]!, end = moves.first[from + 1]!; move < end; move++) {
      const richRest = next[to[move]!]!;
      if (worth[move]! + richRest <= bar) continue;
      work += 3;
      if (cash < cost[move]!) {
        const most = gainOnShortCash(space, move, cash);
        if (most === 0 || most + richRest <= bar) continue;
        if (legs > 1 && most + bounds.peek(to[move]!, legs - 1, cash + most) <= bar) continue;
      }
      work += 10;
      const mixed = margin[move] === 0;
      if (mixed) loader.load(trial, moves.trade[move]!, moves.endTrade[move]!, cash);
      const scu = mixed ? trial.scu : loader.unitsOf(moves.trade[move]!, loader.hold, cash);
      const gain = mixed ? trial.gain : scu * margin[move]!;
      if (scu === 0 || gain + richRest <= bar) continue;
      const minutes = perHour ? moves.minutes[move]! + scu * MINUTES_PER_SCU : 0;
      const rest = legs === 1 ? richRest : bounds.peek(to[move]!, legs - 1, cash + gain);
      const hope = gain - rate * minutes + rest;
      if (hope <= bar) continue;
      found.push({ move, gain, minutes, rest, hope });
      if (onlyBest && hope - 1 > bar) bar = hope - 1;
    }
    this.pacer.steps += work;
    return found.sort(byHope);
  }

  private isFresh(cargo: Cargo): boolean {
    const { index, staleBefore } = this.space;
    for (let at = 0; at < cargo.count; at++) {
      const offer = index.sides[index.trades.offer[cargo.trades[at]!]!]!;
      const bid = index.sides[index.trades.bid[cargo.trades[at]!]!]!;
      if (offer.quote.observedAt < staleBefore || bid.quote.observedAt < staleBefore) return false;
    }
    return true;
  }

  private consider(now: Progress, depth: number): void {
    const score = this.shortlist.scoreOf(now);
    if (score <= this.shortlist.floor) return;
    const cargoes: Cargo[] = [];
    for (let at = 0; at <= depth; at++) cargoes.push(new Cargo().copyFrom(this.aboard[at]!));
    this.shortlist.improve({ cargoes, score });
  }
}
