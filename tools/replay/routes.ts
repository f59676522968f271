import {
  indexMarket,
  MAX_LEGS,
  routeOptionsSchema,
  runToEnd,
  searchRoutes,
} from '@companion/rules/trade';
import { createTravelModel } from '@companion/rules/travel';
import type { PriceList } from '@companion/shared/market';
import { withSightings, type Sighting } from '@companion/shared/sightings';
import { z } from 'zod';
import { marketFromArgs, providerNumber, terminalId } from './market';
import { readQueries } from './queries';

const seenSchema = z.object({
  terminal: z.int().positive(),
  commodity: z.int().positive(),
  side: z.enum(['buy', 'sell']),
  price: z.number().positive().nullable().default(null),
  scu: z.number().nonnegative().nullish(),
});

const querySchema = routeOptionsSchema
  .omit({ endId: true, avoidLocationIds: true, avoidCommodityIds: true })
  .extend({
    from: z.int().positive(),
    scu: z.number().nonnegative().max(1e9),
    maxBox: z.number().positive().nullable().default(null),
    budget: z.number().nonnegative().nullable().default(null),
    maxLegs: z.int().min(1).max(MAX_LEGS),
    now: z.number().nonnegative().optional(),
    seen: z.array(seenSchema).default([]),
  });

const STALE_HOURS = 6;

const sightingOf = (seen: z.infer<typeof seenSchema>, seenAt: number): Sighting => ({
  terminalId: terminalId(seen.terminal),
  commodityId: String(seen.commodity),
  side: seen.side,
  price: seen.price,
  // Here null is an amount that was seen to have no limit, and one left out was not seen.
  scu: seen.scu === null ? Infinity : (seen.scu ?? null),
  seenAt,
});

export async function replay(args: string[]): Promise<unknown[]> {
  const { locations, prices, travel: distances } = await marketFromArgs(args);
  const queries = await readQueries(querySchema);
  const travel = createTravelModel(locations, distances);
  const indexOf = (prices: PriceList) => runToEnd(indexMarket({ locations, prices, travel }));
  const reported = indexOf(prices);
  const newest = prices.quotes.reduce((time, quote) => Math.max(time, quote.observedAt), 0);
  const known = new Set(locations.map(({ id }) => id));

  return queries.map(({ from, scu, maxBox, budget, maxLegs, now = newest, seen, ...options }) => {
    const startId = terminalId(from);
    if (!known.has(startId)) throw new Error(`The market has no live terminal ${from}.`);
    const sightings = seen.map((each) => sightingOf(each, now));
    const index = seen.length > 0 ? indexOf(withSightings(prices, sightings, now)) : reported;
    const ship = { cargoScu: scu, maxBoxScu: maxBox, needsLoadingDock: false };
    const query = { startId, ship, budget, maxLegs, now, staleHours: STALE_HOURS, options };
    const began = performance.now();
    const { routes } = runToEnd(searchRoutes(index, query));
    return {
      ms: performance.now() - began,
      routes: routes.map(({ profit, likely, legs }) => ({
        profit,
        likely,
        legs: legs.map((leg) => ({
          from: providerNumber(leg.fromTerminalId),
          to: providerNumber(leg.toTerminalId),
          commodity: providerNumber(leg.commodityId),
          scu: leg.scu,
        })),
      })),
    };
  });
}
