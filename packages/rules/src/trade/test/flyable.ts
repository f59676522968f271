import { expect } from 'vitest';
import { availableScu } from './brute-force';

/** Flies a route on its stated investment, within the hold, stock and demand. */
export function expectFlyable(route, quotes, query) {
  const left = new Map(quotes.map((quote) => [quote, availableScu(quote, query)]));
  let [at, profit] = [route.hops[0].fromTerminalId, 0];
  expect(route.investment).toBeLessThanOrEqual(query.budget ?? Infinity);
  expect(route.hops.length).toBeLessThanOrEqual(query.maxLegs);
  for (const hop of route.hops) {
    let [room, cash] = [query.ship.cargoScu, route.investment + profit];
    for (const { buyQuote, sellQuote, scu } of hop.legs) {
      expect([buyQuote.terminalId, sellQuote.terminalId]).toEqual([at, hop.toTerminalId]);
      for (const quote of [buyQuote, sellQuote]) left.set(quote, left.get(quote) - scu);
      room -= scu;
      cash -= scu * buyQuote.buy;
      profit += scu * (sellQuote.sell - buyQuote.buy);
      const least = Math.min(room, cash, left.get(buyQuote), left.get(sellQuote));
      expect(least).toBeGreaterThan(-1e-6);
    }
    at = hop.toTerminalId;
  }
  expect(route.profit).toBeCloseTo(profit);
  expect(route.minutes).toBeLessThan((query.options.maxMinutes ?? Infinity) + 1e-3);
  if (query.options.loop && !route.emptyHop) expect(at).toBe(route.hops[0].fromTerminalId);
}
