import { indexMarket, MAX_LEGS, runToEnd, searchRoutes } from '@companion/rules/trade';
import { createTravelModel } from '@companion/rules/travel';
import { z } from 'zod';
import { marketFromArgs, providerNumber, terminalId } from './market';
import { readQueries } from './queries';

const querySchema = z.object({
  from: z.int().positive(),
  scu: z.number().nonnegative().max(1e9),
  budget: z.number().nonnegative().nullable().default(null),
  maxLegs: z.int().min(1).max(MAX_LEGS),
  fill: z.boolean().optional(),
  legalOnly: z.boolean().optional(),
  sameSystem: z.boolean().optional(),
});

const STALE_HOURS = 6;

export async function replay(args: string[]): Promise<unknown[]> {
  const { locations, prices, travel } = await marketFromArgs(args);
  const queries = await readQueries(querySchema);
  const market = { locations, prices, travel: createTravelModel(locations, travel) };
  const index = runToEnd(indexMarket(market));
  // Ages are as they were when the market was saved.
  const now = prices.quotes.reduce((newest, quote) => Math.max(newest, quote.observedAt), 0);
  const known = new Set(locations.map(({ id }) => id));

  return queries.map(({ from, scu, budget, maxLegs, ...options }) => {
    const startId = terminalId(from);
    if (!known.has(startId)) throw new Error(`The market has no live terminal ${from}.`);
    const ship = { cargoScu: scu, maxBoxScu: null, needsLoadingDock: false };
    const query = { startId, ship, budget, maxLegs, now, staleHours: STALE_HOURS, options };
    const began = performance.now();
    const { routes } = runToEnd(searchRoutes(index, query));
    return {
      ms: performance.now() - began,
      routes: routes.map(({ profit, legs }) => ({
        profit,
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
