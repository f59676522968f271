import { cargoMinutes } from '../../travel';
import { HOUR, LOCATIONS, travel } from './markets';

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

const sizesFor = (offer, bid, ship) =>
  [1, 2, 4, 8, 16, 24, 32]
    .filter((size) => size <= (ship.maxBoxScu ?? 32))
    .filter((size) => [offer, bid].every((q) => !q.boxSizes.length || q.boxSizes.includes(size)));

/** Tries every route, and lists the score and staleness of the best for each first leg. */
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
    Math.abs(b.score - a.score) > 1e-7 ? b.score - a.score : a.stale - b.stale;

  function routesVia({ offer, bid }, home, legs, before) {
    const cash = (query.budget ?? Infinity) + before.profit;
    let scu = Math.min(ship.cargoScu, left.get(offer), left.get(bid), Math.floor(cash / offer.buy));
    if (options.wholeBoxes) scu = mostInBoxes(scu, sizesFor(offer, bid, ship));
    if (scu <= 0) return [];
    const profit = before.profit + scu * (bid.sell - offer.buy);
    const trip = travel.between(offer.terminalId, bid.terminalId);
    const minutes = before.minutes + trip.minutes + cargoMinutes(scu);
    const age = query.now - Math.min(offer.observedAt, bid.observedAt);
    const stale = before.stale || age > query.staleHours * HOUR;
    const score = options.rankBy === 'profit' ? profit : (profit / minutes) * 60;
    const route = { profit, minutes, stale, score };
    const routes = !options.loop || bid.terminalId === home ? [route] : [];
    for (const quote of [offer, bid]) left.set(quote, left.get(quote) - scu);
    for (const next of legs > 1 ? trades : []) {
      if (next.offer.terminalId !== bid.terminalId) continue;
      routes.push(...routesVia(next, home, legs - 1, route));
    }
    for (const quote of [offer, bid]) left.set(quote, left.get(quote) + scu);
    return routes.sort(rank).slice(0, 1);
  }

  const start = { profit: 0, minutes: 0, stale: false };
  return trades
    .filter(({ offer }) => query.startId === null || isWithin(offer, query.startId))
    .flatMap((first) => routesVia(first, first.offer.terminalId, query.maxLegs, start))
    .sort(rank);
}
