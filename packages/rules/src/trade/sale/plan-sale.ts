import type { PriceQuote } from '@companion/shared/market';
import { cargoMinutes, type TravelModel, type Trip } from '../../travel';
import { boxedScu, boxMask } from '../load/boxes';
import { indexMarket, type TradeIndex } from '../market/market-index';
import { supplyFor } from '../market/supply';
import { optionsOf, type RouteOptions } from '../options';
import { runToEnd } from '../task';
import type { RouteQuery, TradeMarket, TradeShip } from '../types';
import { chooseBuyers, type Demand } from './choose-buyers';

export interface CargoLine {
  commodityId: string;
  scu: number;
}

export interface SaleQuery extends Pick<RouteQuery, 'now' | 'options' | 'ledger'> {
  /** Where the ship is; null if that is not known. */
  startId: string | null;
  cargo: readonly CargoLine[];
  ship?: Pick<TradeShip, 'maxBoxScu' | 'needsLoadingDock'>;
  maxStops?: number;
}

export interface SaleStop {
  terminalId: string;
  /** From the stop before, or from the start; null without one. */
  trip: Trip | null;
  lawless: boolean;
  sales: (CargoLine & { price: number; total: number; quote: PriceQuote })[];
  total: number;
}

export interface SalePlan {
  /** In the quickest order. */
  stops: SaleStop[];
  total: number;
  /** What those stops have no room for. */
  unsold: CargoLine[];
  gm: number;
  minutes: number;
}

const USUAL_STOPS = 3;
const MOST_STOPS = 5;

const sumOf = <Item>(items: readonly Item[], figure: (item: Item) => number) =>
  items.reduce((sum, item) => sum + figure(item), 0);

/** The few stops that bring in most for a cargo, within each buyer's room and the filters. */
export function planSale(market: TradeMarket, query: SaleQuery): SalePlan {
  const { startId, maxStops = USUAL_STOPS } = query;
  const options = optionsOf(query);
  const aboard = new Map<string, number>();
  for (const { commodityId, scu } of query.cargo) {
    if (scu > 0) aboard.set(commodityId, (aboard.get(commodityId) ?? 0) + scu);
  }
  const quotes = market.prices.quotes.filter(({ commodityId }) => aboard.has(commodityId));
  const index = runToEnd(indexMarket({ ...market, prices: { ...market.prices, quotes } }));
  const travel = market.travel.avoiding(options.avoidLocationIds);
  const [best] = buyersByRegion(index, travel, query, options)
    .map((buyers) => chooseBuyers(buyers, aboard, Math.min(maxStops, MOST_STOPS)))
    .sort((a, b) => b.total - a.total);
  const sales = (best?.sales ?? []).map(({ demand: { bid }, scu }) => {
    const { quote, price } = bid;
    return { commodityId: quote.commodityId, scu, price, total: scu * price, quote };
  });

  const terminalIds = [...new Set(sales.map(({ quote }) => quote.terminalId))];
  const stops = quickestOrder(travel, startId, terminalIds).map(({ terminalId, trip }) => {
    const here = sales.filter(({ quote }) => quote.terminalId === terminalId);
    const total = sumOf(here, (sale) => sale.total);
    return { terminalId, trip, lawless: index.isLawless(terminalId), sales: here, total };
  });
  for (const { commodityId, scu } of sales) aboard.set(commodityId, aboard.get(commodityId)! - scu);
  const unloading = (stop: SaleStop) => cargoMinutes(sumOf(stop.sales, ({ scu }) => scu)) / 2;
  return {
    stops,
    total: sumOf(stops, ({ total }) => total),
    unsold: [...aboard].flatMap(([commodityId, scu]) => (scu > 0 ? [{ commodityId, scu }] : [])),
    gm: sumOf(stops, ({ trip }) => trip?.gm ?? 0),
    minutes: flightMinutes(stops) + sumOf(stops, unloading),
  };
}

/** The sets of buyers that one plan may mix, nearest first. Each buyer is its list of demands. */
function buyersByRegion(
  index: TradeIndex,
  travel: TravelModel,
  query: SaleQuery,
  options: RouteOptions,
) {
  const { startId, ship } = query;
  const supply = supplyFor(index, query, options);
  const shipBoxes = boxMask([], ship?.maxBoxScu ?? null);
  const byTerminal = new Map(index.terminals.map(({ id }): [string, Demand[]] => [id, []]));
  for (const bid of index.sides) {
    const room = supply[bid.at]!;
    if (bid.side !== 'sell' || !(room > 0)) continue;
    const takes = (scu: number) =>
      options.wholeBoxes
        ? boxedScu(Math.min(scu, room), bid.boxes & shipBoxes)
        : Math.min(scu, room);
    byTerminal.get(bid.quote.terminalId)!.push({ bid, takes });
  }
  const around = (locationId: string) =>
    travel
      .nearest(locationId, byTerminal.keys())
      .filter(({ trip }) => !options.sameSystem || trip.jumps === 0)
      .map(({ id }) => byTerminal.get(id)!);
  if (startId !== null) return [around(startId)];
  const systemIds = new Set(index.terminals.map(({ systemId }) => systemId));
  return options.sameSystem ? [...systemIds].map(around) : [[...byTerminal.values()]];
}

type Call = Pick<SaleStop, 'terminalId' | 'trip'>;

const flightMinutes = (calls: readonly Call[]) => sumOf(calls, ({ trip }) => trip?.minutes ?? 0);

function quickestOrder(travel: TravelModel, fromId: string | null, terminalIds: string[]): Call[] {
  const orders = terminalIds.map((terminalId) => [
    { terminalId, trip: fromId === null ? null : travel.between(fromId, terminalId) },
    ...quickestOrder(
      travel,
      terminalId,
      terminalIds.filter((other) => other !== terminalId),
    ),
  ]);
  return orders.sort((a, b) => flightMinutes(a) - flightMinutes(b))[0] ?? [];
}
