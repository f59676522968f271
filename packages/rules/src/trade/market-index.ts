import type { Location, PriceQuote } from '@companion/shared/market';
import type { TravelModel } from '../travel';
import { boxMask } from './boxes';
import { pairTrades, type Trades } from './pairing';
import { Pacer, type Task } from './task';
import type { TradeMarket } from './types';

export interface IndexedTerminal {
  id: string;
  /** Its own id, then its place's, and so on up to its system's. */
  lineage: string[];
  systemId: string;
  inSpace: boolean;
  hasLoadingDock: boolean;
  maxBoxScu: number | null;
}

/** One side of a quote: an offer that the player buys from, or a bid that they sell to. */
export interface Side {
  quote: PriceQuote;
  isOffer: boolean;
  terminal: number;
  price: number;
  /** Stock or demand; infinite where it is not reported. */
  scu: number;
  boxes: number;
  illegal: boolean;
}

/** A market prepared for searching. Terminals, sides and trades are known by their positions. */
export interface TradeIndex {
  terminals: IndexedTerminal[];
  sides: Side[];
  /** Copies of two fields of `sides`, which the hot loops read faster in this form. */
  prices: Float64Array;
  boxes: Uint8Array;
  trades: Trades;
  travel: TravelModel;
  /** Each trade's flying time. The first search by profit per hour works these out. */
  tripMinutes?: Float64Array;
}

/** Depends on no ship, budget, option or clock, so one index serves until the prices change. */
export function* indexMarket({ locations, prices, travel }: TradeMarket): Task<TradeIndex> {
  const locationsById = new Map(locations.map((location) => [location.id, location]));
  const illegalIds = new Set(prices.commodities.filter((c) => c.illegal).map(({ id }) => id));
  const terminals: IndexedTerminal[] = [];
  const positions = new Map<string, number>();
  const sides: Side[] = [];

  const pacer = new Pacer();
  for (const quote of prices.quotes) {
    const location = locationsById.get(quote.terminalId);
    if (!location) continue;
    if (!positions.has(location.id)) {
      positions.set(location.id, terminals.length);
      terminals.push(indexTerminal(location, locationsById));
    }
    const terminal = positions.get(location.id)!;
    // The quote's own list is the more exact: it is for this good at this terminal.
    const largestBox = quote.boxSizes.length > 0 ? null : terminals[terminal]!.maxBoxScu;
    const boxes = boxMask(quote.boxSizes, largestBox);
    const illegal = illegalIds.has(quote.commodityId);
    if (quote.buy !== null && quote.buy > 0) {
      const scu = quote.stockScu ?? Infinity;
      sides.push({ quote, isOffer: true, terminal, price: quote.buy, scu, boxes, illegal });
    }
    if (quote.sell !== null && quote.sell > 0) {
      const scu = quote.demandScu ?? Infinity;
      sides.push({ quote, isOffer: false, terminal, price: quote.sell, scu, boxes, illegal });
    }
    if (pacer.due(15)) yield;
  }

  return {
    terminals,
    sides,
    prices: new Float64Array(sides.map(({ price }) => price)),
    boxes: new Uint8Array(sides.map(({ boxes }) => boxes)),
    trades: yield* pairTrades(sides, terminals.length),
    travel,
  };
}

function indexTerminal(location: Location, byId: Map<string, Location>): IndexedTerminal {
  const lineage: string[] = [];
  let inSpace = false;
  let at: Location | undefined = location;
  while (at && !lineage.includes(at.id)) {
    lineage.push(at.id);
    inSpace ||= at.site === 'space';
    at = byId.get(at.parentId ?? '');
  }
  return {
    id: location.id,
    lineage,
    systemId: location.systemId,
    inSpace,
    hasLoadingDock: location.terminal?.hasLoadingDock ?? false,
    maxBoxScu: location.terminal?.maxBoxScu ?? null,
  };
}

export function* tripMinutesOf(index: TradeIndex): Task<Float64Array> {
  if (index.tripMinutes) return index.tripMinutes;
  const { terminals, trades, travel } = index;
  const minutes = new Float64Array(trades.to.length);
  const pacer = new Pacer();
  for (let from = 0; from < terminals.length; from++) {
    for (let trade = trades.first[from]!; trade < trades.first[from + 1]!; trade++) {
      const to = trades.to[trade]!;
      if (trade > trades.first[from]! && to === trades.to[trade - 1]) {
        minutes[trade] = minutes[trade - 1]!;
        continue;
      }
      minutes[trade] = travel.between(terminals[from]!.id, terminals[to]!.id).minutes;
      if (pacer.due(80)) yield;
    }
  }
  return (index.tripMinutes = minutes);
}
