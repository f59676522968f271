import type { Prospects } from './prospects';
import type { Quotas } from './quotas';
import type { SearchSpace } from './search-space';
import { CRUMB_SCU } from './supply';
import type { Pacer, Task } from './task';
import { Tolls } from './tolls';

const ROUNDS = 40;
/** Rounds without a lower bound after which the stride is halved. */
const STALL = 4;
/** The first change, as a multiple of the one that would just bring the bound down to the bar. */
const FIRST_STRIDE = 1.5;

/** Looks for the tolls that give the lowest bound, by subgradient steps. */
export class TollSetter {
  /** The prospect that earns the most after tolls, by legs left and terminal; -1 to stop there. */
  private readonly choice: Int32Array[] = [];

  constructor(
    private readonly space: SearchSpace,
    private readonly pacer: Pacer,
    private readonly quotas: Quotas,
    private readonly prospects: readonly Prospects[],
    private readonly origins: readonly number[],
  ) {}

  /** Starts from `earlier` tolls, and stops early if the bound falls to `bar`. */
  *set(earlier: Tolls | null, bar: number): Task<Tolls> {
    const { quotas } = this;
    const legs = this.prospects.length - 1;
    let perScu = earlier?.perScu.slice() ?? new Float64Array(quotas.exempt.length);
    let charged = earlier?.charged ?? [];
    let best: Tolls | undefined;
    let lowest = Infinity;
    let stride = FIRST_STRIDE;
    for (let round = 0, stalled = 0; round < ROUNDS; round++) {
      const tolls = yield* this.price(perScu, charged);
      const row = tolls.earned[legs]!;
      const origin = this.origins.reduce((a, b) => (row[b]! > row[a]! ? b : a));
      const bound = row[origin]! + tolls.refund();
      if (bound < lowest) {
        best = tolls;
        lowest = bound;
        stalled = 0;
      } else if (++stalled % STALL === 0) stride /= 2;
      if (bound <= bar) break;

      const excess = this.excessOf(tolls, origin);
      let norm = 0;
      for (const share of excess.values()) norm += share * share;
      if (norm < 1e-9) break;
      const step = (stride * (lowest - bar)) / norm;
      perScu = perScu.slice();
      for (const [quota, share] of excess) {
        perScu[quota] = Math.max(0, perScu[quota]! + (step * share) / quotas.left(quota));
      }
      charged = [...new Set([...charged, ...excess.keys()])].filter((quota) => perScu[quota]! > 0);
    }
    return best!;
  }

  private *price(perScu: Float64Array, charged: readonly number[]): Task<Tolls> {
    const { space, pacer } = this;
    const terminals = space.index.terminals.length;
    const tolls = new Tolls(space, this.quotas, perScu, charged);
    for (let legs = 1; legs < this.prospects.length; legs++) {
      const choice = (this.choice[legs] ??= new Int32Array(terminals)).fill(-1);
      if (pacer.due(this.addRow(tolls, this.prospects[legs]!, choice))) yield;
    }
    return tolls;
  }

  /** Works out what one more leg earns, and returns the steps that it took. */
  private addRow(tolls: Tolls, { from, move: moves, scu }: Prospects, choice: Int32Array): number {
    const { to, margin } = this.space.moves;
    const after = tolls.earned[tolls.earned.length - 1]!;
    const row = new Float64Array(after.length);
    let steps = moves.length + row.length;
    for (let at = 0; at < moves.length; at++) {
      const move = moves[at]!;
      const rest = after[to[move]!]!;
      if (scu[at]! * margin[move]! + rest <= row[from[at]!]!) continue;
      steps += 4;
      const total = tolls.gainOf(move, scu[at]!) + rest;
      if (total <= row[from[at]!]!) continue;
      row[from[at]!] = total;
      choice[from[at]!] = at;
    }
    tolls.earned.push(row);
    return steps;
  }

  /** By quota, the share of what is left that the best tolled route overdraws, or leaves unused. */
  private excessOf(tolls: Tolls, origin: number): Map<number, number> {
    const { quotas } = this;
    const used = new Map(tolls.charged.map((quota) => [quota, 0]));
    for (let legs = this.prospects.length - 1, terminal = origin; legs > 0; legs--) {
      const at = this.choice[legs]![terminal]!;
      if (at < 0) break;
      const move = this.prospects[legs]!.move[at]!;
      const scu = tolls.bestLoad(move, this.prospects[legs]!.scu[at]!);
      for (const quota of quotas.of(move)) {
        used.set(quota, (used.get(quota) ?? 0) + quotas.usedBy(quota, scu));
      }
      terminal = this.space.moves.to[move]!;
    }
    const excess = new Map<number, number>();
    for (const [quota, scu] of used) {
      const left = quotas.left(quota);
      const matters = scu > left + CRUMB_SCU || tolls.perScu[quota]! > 0;
      if (matters && left > CRUMB_SCU) excess.set(quota, scu / left - 1);
    }
    return excess;
  }
}
