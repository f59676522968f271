import { staleBefore } from '@companion/shared/format';
import type { PriceQuote } from '@companion/shared/market';
import { cargoMinutes } from '../travel';
import { planBoxes } from './boxes';
import { LISTED_ROUTES } from './options';
import type { Task } from './task';
import type {
  NearbyStart,
  NoRouteReason,
  RouteHop,
  RouteQuery,
  RouteResult,
  TradeMarket,
  TradeRoute,
  TradeShip,
} from './types';

export interface TradeIndex {
  market: TradeMarket;
}

export function* indexMarket(market: TradeMarket): Task<TradeIndex> {
  yield;
  return { market };
}

/** Single legs from a terminal, by the plain formula. */
export function* searchRoutes({ market }: TradeIndex, query: RouteQuery): Task<RouteResult> {
  const { quotes } = market.prices;
  const routes: TradeRoute[] = [];
  for (const offer of quotes) {
    if (!offer.buy || offer.terminalId !== (query.startId ?? offer.terminalId)) continue;
    for (const bid of quotes) {
      if (bid.commodityId !== offer.commodityId || (bid.sell ?? 0) <= offer.buy) continue;
      routes.push(singleLeg(market, query, offer, bid));
    }
    yield;
  }
  const ranked = routes.filter(({ profit }) => profit > 0).sort((a, b) => b.profit - a.profit);
  return { routes: ranked.slice(0, LISTED_ROUTES), exact: query.maxLegs === 1 };
}

function singleLeg(market: TradeMarket, query: RouteQuery, offer: PriceQuote, bid: PriceQuote) {
  const [buyPrice, sellPrice, hold] = [offer.buy!, bid.sell!, query.ship.cargoScu];
  const [stock, demand] = [offer.stockScu ?? Infinity, bid.demandScu ?? Infinity];
  const scu = Math.min(hold, stock, demand, Math.floor((query.budget ?? Infinity) / buyPrice));
  const ends = { fromTerminalId: offer.terminalId, toTerminalId: bid.terminalId };
  const trip = market.travel.between(offer.terminalId, bid.terminalId);
  const oldestObservedAt = Math.min(offer.observedAt, bid.observedAt);
  const [profit, minutes] = [scu * (sellPrice - buyPrice), trip.minutes + cargoMinutes(scu)];
  const facts = {
    scu,
    profit,
    stale: oldestObservedAt < staleBefore(query.now, query.staleHours),
    illegal: market.prices.commodities.some((c) => c.id === offer.commodityId && c.illegal),
  };
  const legs: RouteHop['legs'] = [
    {
      ...ends,
      ...facts,
      order: 0,
      commodityId: offer.commodityId,
      buyPrice,
      sellPrice,
      cost: scu * buyPrice,
      limitedBy:
        scu === hold ? 'hold' : scu === stock ? 'stock' : scu === demand ? 'demand' : 'cash',
      buyQuote: offer,
      sellQuote: bid,
      boxPlan: planBoxes(scu, offer.boxSizes, bid.boxSizes, query.ship.maxBoxScu),
    },
  ];
  return {
    ...facts,
    key: [offer.terminalId, bid.terminalId, offer.commodityId, scu].join(),
    hops: [{ ...ends, legs, scu, spareScu: hold - scu, trip, minutes }],
    legs,
    profitPerScu: sellPrice - buyPrice,
    investment: scu * buyPrice,
    oldestObservedAt,
    gm: trip.gm,
    jumps: trip.jumps,
    minutes,
    profitPerHour: (profit / minutes) * 60,
    distanceGuessed: trip.guessed,
    couldFill: false,
  };
}

export function* explainNoRoutes(_index: TradeIndex, query: RouteQuery): Task<NoRouteReason> {
  yield;
  return { kind: query.ship.cargoScu > 0 ? 'nothingProfitable' : 'noHold' };
}

export function* findNearbyStarts(
  index: TradeIndex,
  query: RouteQuery,
  count = 5,
): Task<NearbyStart[]> {
  const { prices, travel } = index.market;
  const others = new Set(prices.quotes.map(({ terminalId }) => terminalId));
  others.delete(query.startId ?? '');
  const starts: NearbyStart[] = [];
  for (const { id, trip } of travel.nearest(query.startId ?? '', others, count)) {
    const [best] = (yield* searchRoutes(index, { ...query, startId: id })).routes;
    if (best) starts.push({ terminalId: id, samePlace: trip.minutes === 0, trip, best });
  }
  return starts;
}

export function* bestRoutePerShip(
  index: TradeIndex,
  query: Omit<RouteQuery, 'ship'>,
  ships: readonly TradeShip[],
): Task<(TradeRoute | null)[]> {
  const best = [];
  for (const ship of ships) {
    best.push((yield* searchRoutes(index, { ...query, ship })).routes[0] ?? null);
  }
  return best;
}
