import { MAX_LEGS, NEW_INSTALL_ROUTE_OPTIONS, routeOptionsSchema } from '@companion/rules/trade';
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

export const routeOptionsPreference = definePreference(
  'trade.options',
  routeOptionsSchema,
  NEW_INSTALL_ROUTE_OPTIONS,
  'records',
);
