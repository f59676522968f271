import type { Location, PriceQuote } from '@companion/shared/market';
import type { TravelModel } from '../travel';
import { boxMask } from './boxes';
import { groupGoods, type Good } from './goods';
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
  systemIds: string[];
  /** Each terminal's position in `systemIds`. */
  systemOf: Int32Array;
  sides: Side[];
  /** Copies of three fields of `sides`, which the hot loops read faster in this form. */
  prices: Float64Array;
  boxes: Uint8Array;
  terminalOf: Int32Array;
  goods: Good[];
  trades: Trades;
  travel: TravelModel;
  /** Each trade's flying time. The first search by profit per hour works these out. */
  tripTimes?: { travel: TravelModel; minutes: Float64Array };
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

  const columns = columnsOf(sides);
  yield;
  const goods = yield* groupGoods(sides, columns.prices);
  const trades = yield* pairTrades(goods, columns.prices, columns.terminalOf, terminals.length);
  const systemIds = [...new Set(terminals.map(({ systemId }) => systemId))];
  const systemOf = Int32Array.from(terminals, ({ systemId }) => systemIds.indexOf(systemId));
  return { terminals, systemIds, systemOf, sides, ...columns, goods, trades, travel };
}

function columnsOf(sides: readonly Side[]) {
  const prices = new Float64Array(sides.length);
  const boxes = new Uint8Array(sides.length);
  const terminalOf = new Int32Array(sides.length);
  for (let at = 0; at < sides.length; at++) {
    const side = sides[at]!;
    prices[at] = side.price;
    boxes[at] = side.boxes;
    terminalOf[at] = side.terminal;
  }
  return { prices, boxes, terminalOf };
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

export function* tripMinutesOf(index: TradeIndex, travel: TravelModel): Task<Float64Array> {
  if (index.tripTimes?.travel === travel) return index.tripTimes.minutes;
  const { terminals, trades } = index;
  const minutes = new Float64Array(trades.to.length);
  const pacer = new Pacer();
  for (let from = 0; from < terminals.length; from++) {
    for (let trade = trades.first[from]!, end = trades.endOf(from); trade < end; trade++) {
      const to = trades.to[trade]!;
      if (trade > trades.first[from]! && to === trades.to[trade - 1]) {
        minutes[trade] = minutes[trade - 1]!;
        continue;
      }
      minutes[trade] = travel.between(terminals[from]!.id, terminals[to]!.id).minutes;
      if (pacer.due(80)) yield;
    }
  }
  index.tripTimes = { travel, minutes };
  return minutes;
}
