import { boxedScu, boxMask } from './boxes';
import type { Good } from './goods';
import type { TradeIndex } from './market-index';
import type { Trades } from './pairing';
import { CRUMB_SCU } from './supply';
import type { TradeShip } from './types';

/** What is aboard for one hop. The search reuses these, so they are filled in place. */
export class Cargo {
  count = 0;
  trades: number[] = [];
  units: number[] = [];
  scu = 0;
  cost = 0;
  gain = 0;

  clear(): void {
    this.count = this.scu = this.cost = this.gain = 0;
  }

  copyFrom(other: Cargo): this {
    this.count = other.count;
    for (let at = 0; at < other.count; at++) {
      this.trades[at] = other.trades[at]!;
      this.units[at] = other.units[at]!;
    }
    this.scu = other.scu;
    this.cost = other.cost;
    this.gain = other.gain;
    return this;
  }
}

/** Sizes loads by the profit formula, against a ledger of the stock and demand that are left. */
export class Loader {
  readonly hold: number;
  readonly left: Float64Array;
  private readonly shipBoxes: number;
  private readonly wholeBoxes: boolean;
  private readonly trades: Trades;
  private readonly prices: Float64Array;
  private readonly boxes: Uint8Array;
  private readonly trial = new Cargo();
  /** Earlier values of `left`. Adding the units back would let fractions drift. */
  private readonly undo: number[] = [];

  constructor(index: TradeIndex, ship: TradeShip, wholeBoxes: boolean, supply: Float64Array) {
    this.hold = ship.cargoScu;
    this.left = supply.slice();
    this.shipBoxes = boxMask([], ship.maxBoxScu);
    this.wholeBoxes = wholeBoxes;
    this.trades = index.trades;
    this.prices = index.prices;
    this.boxes = index.boxes;
  }

  /** The box sizes that both of a trade's terminals and the ship take. */
  boxesFor(trade: number): number {
    const { boxes, trades } = this;
    return boxes[trades.offer[trade]!]! & boxes[trades.bid[trade]!]! & this.shipBoxes;
  }

  /** Each set of box sizes that the trades of a good come in. One set, unless loads are boxed. */
  boxSetsOf({ offers, bids }: Good): number[] {
    if (!this.wholeBoxes) return [this.shipBoxes];
    const setsOf = (sides: number[]) => [...new Set(sides.map((side) => this.boxes[side]!))];
    const bidSets = setsOf(bids).map((set) => set & this.shipBoxes);
    return [...new Set(setsOf(offers).flatMap((set) => bidSets.map((other) => set & other)))];
  }

  /** The most that one load can take from an offer or bring to a bid, in these box sizes if given. */
  mostOf(side: number, boxSet?: number): number {
    const left = this.left[side]!;
    const units = left < this.hold ? left : this.hold;
    if (units < CRUMB_SCU) return 0;
    if (!this.wholeBoxes || boxSet === undefined) return units;
    return (this.boxes[side]! & boxSet) === boxSet ? boxedScu(units + CRUMB_SCU, boxSet) : 0;
  }

  /** The profit formula's units: the least of hold, stock, demand and what the cash buys. */
  unitsOf(trade: number, room: number, cash: number): number {
    const offer = this.trades.offer[trade]!;
    const stock = this.left[offer]!;
    const demand = this.left[this.trades.bid[trade]!]!;
    const price = this.prices[offer]!;
    let units = stock < room ? stock : room;
    if (demand < units) units = demand;
    if (cash < (units + 1) * price) units = Math.min(units, Math.floor(cash / price));
    if (units < CRUMB_SCU) return 0;
    return this.wholeBoxes ? boxedScu(units + CRUMB_SCU, this.boxesFor(trade)) : units;
  }

  /**
   * Loads from the trades `first` up to `end`, which share their two terminals. Widest margin
   * first is best while the cash lasts. Where it does not, best return first is tried too, and
   * so is the best single good topped up in that order.
   */
  load(cargo: Cargo, first: number, end: number, cash: number): void {
    cargo.clear();
    for (let trade = first; trade < end; trade++) this.add(cargo, trade, cash);
    if (end - first === 1 || !this.cashBinds(cargo, first, end, cash)) return;
    const bestReturn = this.trades.byReturn[first]!;
    const bestAlone = this.bestAlone(first, end, cash);
    this.tryLeadingWith(bestReturn, cargo, first, end, cash);
    if (bestAlone !== bestReturn) this.tryLeadingWith(bestAlone, cargo, first, end, cash);
  }

  take(cargo: Cargo): void {
    for (let at = 0; at < cargo.count; at++) {
      const offer = this.trades.offer[cargo.trades[at]!]!;
      const bid = this.trades.bid[cargo.trades[at]!]!;
      this.undo.push(this.left[offer]!, this.left[bid]!);
      this.left[offer]! -= cargo.units[at]!;
      this.left[bid]! -= cargo.units[at]!;
    }
  }

  /** Undoes the latest `take`. */
  putBack(cargo: Cargo): void {
    for (let at = cargo.count - 1; at >= 0; at--) {
      this.left[this.trades.bid[cargo.trades[at]!]!] = this.undo.pop()!;
      this.left[this.trades.offer[cargo.trades[at]!]!] = this.undo.pop()!;
    }
  }

  marginOf(trade: number): number {
    return this.prices[this.trades.bid[trade]!]! - this.prices[this.trades.offer[trade]!]!;
  }

  private add(cargo: Cargo, trade: number, cash: number): void {
    const units = this.unitsOf(trade, this.hold - cargo.scu, cash - cargo.cost);
    if (units === 0) return;
    const price = this.prices[this.trades.offer[trade]!]!;
    cargo.trades[cargo.count] = trade;
    cargo.units[cargo.count++] = units;
    cargo.scu += units;
    cargo.cost += units * price;
    cargo.gain += units * (this.prices[this.trades.bid[trade]!]! - price);
  }

  private cashBinds(cargo: Cargo, first: number, end: number, cash: number): boolean {
    for (let trade = first; trade < end; trade++) {
      if (cash - cargo.cost < this.prices[this.trades.offer[trade]!]!) return true;
    }
    return false;
  }

  private bestAlone(first: number, end: number, cash: number): number {
    let best = first;
    let most = 0;
    for (let trade = first; trade < end; trade++) {
      const gain = this.unitsOf(trade, this.hold, cash) * this.marginOf(trade);
      if (gain <= most) continue;
      best = trade;
      most = gain;
    }
    return best;
  }

  private tryLeadingWith(lead: number, best: Cargo, first: number, end: number, cash: number) {
    const { trial } = this;
    trial.clear();
    this.add(trial, lead, cash);
    for (let at = first; at < end; at++) {
      const trade = this.trades.byReturn[at]!;
      if (trade !== lead) this.add(trial, trade, cash);
    }
    if (trial.gain > best.gain) best.copyFrom(trial);
  }
}
