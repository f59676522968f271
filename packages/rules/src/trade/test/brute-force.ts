import { cargoMinutes } from '../../travel';
import { EMPTY_HOP_MINUTES } from '..';
import { Forecast } from '../market/likely';
import { HOUR, indexOf, LOCATIONS, travel } from './markets';

const placeOf = (quote) => LOCATIONS.find(({ id }) => id === quote.terminalId);
const isWithin = (quote, id) =>
  [quote.terminalId, placeOf(quote).parentId, placeOf(quote).systemId].includes(id);

const passesFar = (offer, bid) => isWithin(offer, 'rim') !== isWithin(bid, 'rim');

function isAllowed(quote, { options, ship, now }) {
  const site = LOCATIONS.find(({ id }) => id === placeOf(quote).parentId).site;
  const unreported = quote.sell && (quote.demandScu === null || quote.demandEstimated);
  return !(
    (options.legalOnly && quote.commodityId === 'drug') ||
    (options.stationsOnly && site !== 'space') ||
    (options.loadingServiceOnly && !'ADE'.includes(quote.terminalId)) ||
    (options.freightElevatorOnly && quote.terminalId === 'B') ||
    (options.reportedDemandOnly && unreported) ||
    (ship.needsLoadingDock && !placeOf(quote).terminal.hasLoadingDock) ||
    now - quote.observedAt > (options.maxPriceAgeHours ?? Infinity) * HOUR ||
    options.avoidCommodityIds.includes(quote.commodityId) ||
    options.avoidLocationIds.some((id) => isWithin(quote, id))
  );
}

/** The stock or demand that the query leaves of a quote. */
export function availableScu(quote, query) {
  if (!isAllowed(quote, query)) return 0;
  return query.ledger
    .filter((entry) => entry.terminalId === quote.terminalId)
    .filter((entry) => entry.commodityId === quote.commodityId)
    .filter((entry) => quote[entry.side] && entry.takenAt >= quote.observedAt)
    .reduce(
      (left, { scu }) => left - scu,
      (quote.buy ? quote.stockScu : quote.demandScu) ?? Infinity,
    );
}

export function mostInBoxes(scu, sizes) {
  const made = new Set([0]);
  for (const sum of made) for (const size of sizes) if (sum + size <= scu) made.add(sum + size);
  return Math.max(...made);
}

export const sizesFor = (offer, bid, ship) =>
  [1, 2, 4, 8, 16, 24, 32]
    .filter((size) => size <= (ship.maxBoxScu ?? 32))
    .filter((size) => [offer, bid].every((q) => !q.boxSizes.length || q.boxSizes.includes(size)));

/** Tries every route, and lists the score, staleness and time of the best for each first leg. */
export function bruteForce(quotes, query) {
  const { options, ship } = query;
  const left = new Map(quotes.map((quote) => [quote, availableScu(quote, query)]));
  const trades = quotes.flatMap((offer) =>
    quotes
      .filter((bid) => offer.buy && bid.commodityId === offer.commodityId && bid.sell > offer.buy)
      .filter((bid) => !options.sameSystem || placeOf(bid).systemId === placeOf(offer).systemId)
      .filter((bid) => !options.avoidLocationIds.includes('far') || !passesFar(offer, bid))
      .map((bid) => ({ offer, bid })),
  );
  const rank = (a, b) =>
    Math.abs(b.score - a.score) > 1e-7
      ? b.score - a.score
      : a.stale - b.stale || a.minutes - b.minutes;
  const { sides } = indexOf(quotes);
  const likelyOf = (leg, scu, ...ends) =>
    new Forecast(sides.length, query.now, leg).profitOf(
      ...ends.map((end) => sides.find(({ quote }) => quote === end)),
      scu,
    );

  function routesVia({ offer, bid }, home, legs, before) {
    const cash = (query.budget ?? Infinity) + before.profit;
    let scu = Math.min(ship.cargoScu, left.get(offer), left.get(bid), Math.floor(cash / offer.buy));
    if (options.wholeBoxes) scu = mostInBoxes(scu, sizesFor(offer, bid, ship));
    const trip = travel.between(offer.terminalId, bid.terminalId);
    const minutes = before.minutes + trip.minutes + cargoMinutes(scu);
    if (scu <= 0 || minutes > (options.maxMinutes ?? Infinity) + 1e-9) return [];
    const profit = before.profit + scu * (bid.sell - offer.buy);
    const likely =
      before.likely + likelyOf(legs === query.maxLegs ? 'first' : 'later', scu, offer, bid);
    const age = query.now - Math.min(offer.observedAt, bid.observedAt);
    const stale = before.stale || age > query.staleHours * HOUR;
    const score = { profit, likely, profitPerHour: (profit / minutes) * 60 }[options.rankBy];
    const route = { profit, likely, minutes, stale, score };
    const ends = [options.loop && home, options.endId].every((id) => !id || isWithin(bid, id));
    const routes = ends ? [route] : [];
    for (const quote of [offer, bid]) left.set(quote, left.get(quote) - scu);
    for (const next of legs > 1 ? trades : []) {
      if (next.offer.terminalId !== bid.terminalId) continue;
      routes.push(...routesVia(next, home, legs - 1, route));
    }
    for (const quote of [offer, bid]) left.set(quote, left.get(quote) + scu);
    return routes.sort(rank).slice(0, 1);
  }

  function routesFrom(first) {
    const { startId, maxLegs } = query;
    const { terminalId } = first.offer;
    const start = { profit: 0, likely: 0, minutes: 0, stale: false };
    if (startId === null || isWithin(first.offer, startId)) {
      return routesVia(first, terminalId, maxLegs, start);
    }
    const { minutes, jumps } = travel.between(startId, terminalId);
    const near = minutes <= EMPTY_HOP_MINUTES && !(options.sameSystem && jumps > 0);
    return options.emptyFirstHop && near
      ? routesVia(first, startId, maxLegs, { ...start, minutes })
      : [];
  }

  return trades.flatMap(routesFrom).sort(rank);
}
