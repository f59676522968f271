import { DEFAULT_ROUTE_OPTIONS, MAX_LEGS, type RouteOptions } from '@companion/rules/trade';
import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

/** A terminal, place, body or system. Null starts anywhere. */
export const tradeStartPreference = definePreference(
  'trade.start',
  z.string().nullable(),
  null,
  'records',
);

/** Null is unlimited. */
export const budgetPreference = definePreference(
  'trade.budget',
  z.number().min(0).nullable(),
  null,
  'records',
);

const legCount = z.int().min(1).max(MAX_LEGS);

export const maxLegsPreference = definePreference('trade.maxLegs', legCount, 2, 'records');

export const chainLegsPreference = definePreference('trade.chainLegs', legCount, 1, 'records');

export const routeOptionsPreference = definePreference<RouteOptions>(
  'trade.options',
  z
    .object({
      legalOnly: z.boolean(),
      sameSystem: z.boolean(),
      fill: z.boolean(),
      rankBy: z.enum(['profit', 'profitPerHour']),
      loop: z.boolean(),
      maxPriceAgeHours: z.number().positive().nullable(),
      avoidLocationIds: z.array(z.string()),
      avoidCommodityIds: z.array(z.string()),
      stationsOnly: z.boolean(),
      reportedDemandOnly: z.boolean(),
      wholeBoxes: z.boolean(),
    })
    // Choices saved before an option existed are kept, and it takes its default.
    .partial()
    .transform((saved) => ({ ...DEFAULT_ROUTE_OPTIONS, ...saved })),
  DEFAULT_ROUTE_OPTIONS,
  'records',
);
