import type { SearchSpace } from './search-space';

/**
 * Cash is rounded up to levels about this far apart. Fine ones repay their cost only where many
 * legs compound the rounding, and no levels of time multiply them.
 */
const CASH_STEP = { coarse: 1.2, fine: 1.12 };
const MANY_LEGS = 6;
const TIME_LEVELS = 15;
const MOST_CELLS = 720;

const NOTHING_KNOWN = new Float64Array(MOST_CELLS).fill(Infinity);

function richestBelow(graph: SearchSpace['graph'], richest: readonly number[]): number[] {
  const below = new Array(graph.bidCount).fill(-Infinity);
  for (const { terminals, offset } of graph.buyerLists) {
    let most = -Infinity;
    for (let at = terminals.length - 1; at >= 0; at--) {
      const there = richest[terminals[at]!]!;
      below[offset + at] = most = there > most ? there : most;
    }
  }
  return below;
}

/**
 * Upper bounds on the rest of a route, by the terminal, cash and time that it arrives with. A cell is
 * one level of cash in one row of time.
 */
export class BoundTable {
  /** For each bid of the graph: the highest `richest` of it and of those that pay less. */
  readonly richestBelow: number[];
  /** By terminal and cell: lower figures, where they have been worked out. */
  readonly poorer: Float64Array[];
  /** The terminals whose row is its own. The others are shared, and copied before a change. */
  private readonly owned = new Set<number>();
  readonly cashLevels: number;
  private readonly logStep: number;
  readonly minutesStep: number;
  private readonly cells: number;
  private readonly leastCash: number;

  constructor(
    private readonly space: SearchSpace,
    /** By terminal, for the richest possible arrival with no limit on time. */
    readonly richest: number[],
    /** No more than this can arrive, or be of use. */
    private readonly mostCash = space.budget,
    parent?: BoundTable,
  ) {
    const { graph, budget, maxLegs, maxMinutes } = space;
    this.richestBelow = parent?.richestBelow ?? richestBelow(graph, richest);
    this.poorer = parent?.poorer.slice() ?? new Array(richest.length).fill(NOTHING_KNOWN);

    const timeLevels = maxMinutes < Infinity ? TIME_LEVELS : 1;
    this.minutesStep = maxMinutes / timeLevels;
    this.leastCash = Math.max(budget, 1);
    const range = mostCash > this.leastCash ? Math.log(mostCash / this.leastCash) : 0;
    const step = maxLegs >= MANY_LEGS && timeLevels === 1 ? CASH_STEP.fine : CASH_STEP.coarse;
    const wanted = Math.ceil(range / Math.log(step));
    this.cashLevels = Math.max(1, Math.min(wanted, Math.floor(MOST_CELLS / timeLevels)));
    this.logStep = range / this.cashLevels;
    this.cells = timeLevels * this.cashLevels;
  }

  /** A table that starts from this one's figures, or lower `richest` ones, and is lowered apart. */
  fork(richest = this.richest): BoundTable {
    return new BoundTable(this.space, richest, this.mostCash, this);
  }

  levelOf(cash: number): number {
    const level = Math.log(cash / this.leastCash) / this.logStep;
    return level < this.cashLevels ? (level > 0 ? level | 0 : 0) : this.cashLevels - 1;
  }

  rowOf(minutes: number): number {
    return minutes > this.minutesStep ? Math.ceil(minutes / this.minutesStep) - 1 : 0;
  }

  minutesBelow(row: number): number {
    return row > 0 ? row * this.minutesStep : 0;
  }

  cellOf(level: number, minutes: number): number {
    return this.rowOf(minutes) * this.cashLevels + level;
  }

  /** The most cash and time of any arrival in a cell. The top level has no limit on cash. */
  limitsOf(cell: number): { cash: number; minutes: number } {
    const { cashLevels } = this;
    const level = (cell % cashLevels) + 1;
    return {
      cash:
        level === cashLevels
          ? Infinity
          : Math.ceil(this.leastCash * Math.exp(level * this.logStep)),
      minutes: (Math.floor(cell / cashLevels) + 1) * this.minutesStep,
    };
  }

  at(terminal: number, cash: number, minutes: number): number {
    const level = this.poorer[terminal] === NOTHING_KNOWN ? 0 : this.levelOf(cash);
    return this.atLevel(terminal, level, minutes);
  }

  atLevel(terminal: number, level: number, minutes: number): number {
    if (minutes < 0) return -Infinity;
    const richest = this.richest[terminal]!;
    const bound = this.poorer[terminal]![this.cellOf(level, minutes)]!;
    return bound < richest ? bound : richest;
  }

  /** Less cash or time never earns more, so a bound holds for every poorer cell too. */
  lower(terminal: number, cell: number, bound: number): void {
    const { cashLevels, owned, poorer } = this;
    if (!owned.has(terminal)) poorer[terminal] = poorer[terminal]!.slice(0, this.cells);
    owned.add(terminal);
    const known = poorer[terminal]!;
    const level = cell % cashLevels;
    for (let last = cell; last >= 0 && known[last]! > bound; last -= cashLevels) {
      let first = last;
      if (known[last - level]! > bound) first = last - level;
      else while (known[first - 1]! > bound) first--;
      known.fill(bound, first, last + 1);
    }
  }
}
