import { cargoMinutes } from '../travel';
import { Cargo, type Loader } from './loader';
import type { TradeIndex } from './market-index';
import type { Passage } from './passage';
import type { Pacer, Task } from './task';

/** What listing costs for each trade, pairing included. */
const STEPS_PER_TRADE = 8;
const FIRST_ROOM = 8_192;

function copied<Column extends Int32Array | Float64Array>(from: Column, to: Column): Column {
  to.set(from);
  return to;
}

/**
 * What one query's ship can do from each terminal before it has taken anything. A move is one
 * trade or, when the spare hold is filled, all the trades between two terminals.
 */
export class Moves {
  /** Terminal `t` starts the moves from `first[t]` up to `end[t]`, once it is listed. */
  readonly first: Int32Array;
  readonly end: Int32Array;
  /** The arrays below are replaced when a listing outgrows them. */
  to = new Int32Array();
  /** The move's trades run from `trade` up to `endTrade`. */
  trade = new Int32Array();
  endTrade = new Int32Array();
  /** The profit when cash is no limit, and the cash that makes it so. */
  gain = new Float64Array();
  cost = new Float64Array();
  /** Per SCU, for a move of one trade. Both are 0 for a move of several. */
  price = new Float64Array();
  margin = new Float64Array();
  /** Minutes before any cargo is handled. Empty unless the ranking is per hour. */
  minutes = new Float64Array();
  /** How many moves are listed so far. */
  count = 0;

  constructor(
    private readonly index: TradeIndex,
    private readonly loader: Loader,
    private readonly fill: boolean,
    private readonly allows: Passage['allows'],
    private readonly tripMinutes: Float64Array | null,
  ) {
    this.first = new Int32Array(index.terminals.length);
    this.end = new Int32Array(index.terminals.length).fill(-1);
  }

  /** Lists a terminal's moves, unless that is done, and returns the steps that it took. */
  list(from: number): number {
    if (this.end[from]! >= 0) return 0;
    const { tripMinutes } = this;
    const { trades } = this.index;
    const last = trades.endOf(from);
    const size = last - trades.first[from]!;
    const first = (this.first[from] = this.count);
    if (first + size > this.to.length) this.makeRoom(Math.max(FIRST_ROOM, 2 * (first + size)));
    const end = this.fill ? this.listFilled(from, last) : this.listSingle(from, last);
    for (let move = first; tripMinutes && move < end; move++) {
      this.minutes[move] = tripMinutes[this.trade[move]!]! + cargoMinutes(0);
    }
    this.end[from] = this.count = end;
    return STEPS_PER_TRADE * size;
  }

  *listAll(terminals: readonly number[], pacer: Pacer): Task<void> {
    const { first } = this.index.trades;
    this.makeRoom(terminals.reduce((sum, at) => sum + first[at + 1]! - first[at]!, this.count));
    for (const from of terminals) if (pacer.due(this.list(from))) yield;
  }

  private makeRoom(wanted: number): void {
    const room = Math.min(wanted, this.index.trades.to.length);
    if (room <= this.to.length) return;
    for (const name of ['to', 'trade', 'endTrade'] as const) {
      this[name] = copied(this[name], new Int32Array(room));
    }
    for (const name of ['gain', 'cost', 'price', 'margin'] as const) {
      this[name] = copied(this[name], new Float64Array(room));
    }
    if (this.tripMinutes) this.minutes = copied(this.minutes, new Float64Array(room));
  }

  private listSingle(from: number, last: number): number {
    const { allows, loader, to, gain, cost } = this;
    const { trades, prices } = this.index;
    let move = this.first[from]!;
    for (let trade = trades.first[from]!; trade < last; trade++) {
      if (allows && !allows(from, trades.to[trade]!)) continue;
      const units = loader.unitsOf(trade, loader.hold, Infinity);
      if (units === 0) continue;
      const price = (this.price[move] = prices[trades.offer[trade]!]!);
      const margin = (this.margin[move] = prices[trades.bid[trade]!]! - price);
      to[move] = trades.to[trade]!;
      this.trade[move] = trade;
      this.endTrade[move] = trade + 1;
      gain[move] = units * margin;
      cost[move++] = units * price;
    }
    return move;
  }

  private listFilled(from: number, last: number): number {
    const { allows, loader } = this;
    const { trades, prices } = this.index;
    const cargo = new Cargo();
    let move = this.first[from]!;
    for (let trade = trades.first[from]!, end = trade; trade < last; trade = end) {
      const to = trades.to[trade]!;
      while (end < last && trades.to[end] === to) end++;
      if (allows && !allows(from, to)) continue;
      loader.load(cargo, trade, end, Infinity);
      if (cargo.count === 0) continue;
      this.to[move] = to;
      this.trade[move] = trade;
      this.endTrade[move] = end;
      if (end === trade + 1) {
        this.price[move] = prices[trades.offer[trade]!]!;
        this.margin[move] = loader.marginOf(trade);
      }
      this.gain[move] = cargo.gain;
      this.cost[move++] = cargo.cost;
    }
    return move;
  }
}
