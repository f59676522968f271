import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

/** Contracts are on the route unless listed here, so a new one joins it by itself. */
export const leftOutPreference = definePreference(
  'haulLeftOut',
  z.array(z.string()),
  [],
  'records',
);

export const startPreference = definePreference(
  'haulStart',
  z.object({ locationId: z.string().nullable(), locationName: z.string() }).nullable(),
  null,
  'records',
);
