import { cargoMinutes } from '../travel';
import { Cargo, type Loader } from './loader';
import { tripMinutesOf, type TradeIndex } from './market-index';
import { Pacer, type Task } from './task';
import type { RouteOptions } from './types';

/**
 * What one query's ship can do from each terminal before it has taken anything. A move is one
 * trade or, when the spare hold is filled, all the trades between two terminals.
 */
export interface Moves {
  /** Terminal `t` starts the moves from `first[t]` up to `first[t + 1]`. */
  first: Int32Array;
  to: Int32Array;
  /** The move's trades run from `trade` up to `endTrade`. */
  trade: Int32Array;
  endTrade: Int32Array;
  /** The profit when cash is no limit, and the cash that makes it so. */
  gain: Float64Array;
  cost: Float64Array;
  /** Per SCU, for a move of one trade. Both are 0 for a move of several. */
  price: Float64Array;
  margin: Float64Array;
  /** Minutes before any cargo is handled. Empty unless the ranking is per hour. */
  minutes: Float64Array;
}

const NO_MINUTES = new Float64Array();

export function* listMoves(
  index: TradeIndex,
  loader: Loader,
  { fill, sameSystem, rankBy }: RouteOptions,
  /** Where legs may start; null for everywhere. */
  origins: readonly number[] | null,
): Task<Moves> {
  const { terminals, trades } = index;
  const tripMinutes = rankBy === 'profitPerHour' ? yield* tripMinutesOf(index) : null;
  const wanted = origins && new Set(origins);
  const room =
    origins?.reduce((sum, from) => sum + trades.first[from + 1]! - trades.first[from]!, 0) ??
    trades.to.length;
  const moves: Moves = {
    first: new Int32Array(terminals.length + 1),
    to: new Int32Array(room),
    trade: new Int32Array(room),
    endTrade: new Int32Array(room),
    gain: new Float64Array(room),
    cost: new Float64Array(room),
    price: new Float64Array(room),
    margin: new Float64Array(room),
    minutes: tripMinutes ? new Float64Array(room) : NO_MINUTES,
  };

  const pacer = new Pacer();
  const list = fill ? listFilled : listSingle;
  for (let from = 0; from < terminals.length; from++) {
    const first = moves.first[from]!;
    moves.first[from + 1] = first;
    if (wanted && !wanted.has(from)) continue;
    const systemId = sameSystem ? terminals[from]!.systemId : null;
    const end = (moves.first[from + 1] = list(moves, index, loader, from, systemId));
    for (let move = first; tripMinutes && move < end; move++) {
      moves.minutes[move] = tripMinutes[moves.trade[move]!]! + cargoMinutes(0);
    }
    if (pacer.due(4 * (trades.first[from + 1]! - trades.first[from]!))) yield;
  }
  return moves;
}

type Lister = (
  moves: Moves,
  index: TradeIndex,
  loader: Loader,
  from: number,
  onlySystemId: string | null,
) => number;

const listSingle: Lister = (moves, { terminals, trades, prices }, loader, from, onlySystemId) => {
  const { hold } = loader;
  let move = moves.first[from]!;
  for (let trade = trades.first[from]!, end = trades.first[from + 1]!; trade < end; trade++) {
    const to = trades.to[trade]!;
    if (onlySystemId !== null && terminals[to]!.systemId !== onlySystemId) continue;
    const units = loader.unitsOf(trade, hold, Infinity);
    if (units === 0) continue;
    const price = (moves.price[move] = prices[trades.offer[trade]!]!);
    const margin = (moves.margin[move] = prices[trades.bid[trade]!]! - price);
    moves.to[move] = to;
    moves.trade[move] = trade;
    moves.endTrade[move] = trade + 1;
    moves.gain[move] = units * margin;
    moves.cost[move++] = units * price;
  }
  return move;
};

const listFilled: Lister = (moves, { terminals, trades, prices }, loader, from, onlySystemId) => {
  const cargo = new Cargo();
  const last = trades.first[from + 1]!;
  let move = moves.first[from]!;
  for (let trade = trades.first[from]!, end = trade; trade < last; trade = end) {
    const to = trades.to[trade]!;
    while (end < last && trades.to[end] === to) end++;
    if (onlySystemId !== null && terminals[to]!.systemId !== onlySystemId) continue;
    loader.load(cargo, trade, end, Infinity);
    if (cargo.count === 0) continue;
    moves.to[move] = to;
    moves.trade[move] = trade;
    moves.endTrade[move] = end;
    if (end === trade + 1) {
      moves.price[move] = prices[trades.offer[trade]!]!;
      moves.margin[move] = loader.marginOf(trade);
    }
    moves.gain[move] = cargo.gain;
    moves.cost[move++] = cargo.cost;
  }
  return move;
};
