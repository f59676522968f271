import type { Marks, NamedPlace, ShortestHaul } from '@companion/rules/hauling';
import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

const place = z.object({
  locationId: z.string().nullable(),
  locationName: z.string(),
  bodyName: z.string().nullish(),
});

const shortestHaul = z.object({
  basis: z.number(),
  stopIds: z.array(z.string()),
  savedGm: z.number(),
  proven: z.boolean(),
});

/** Contracts are on the route unless listed here, so a new one joins it by itself. */
export const leftOutPreference = definePreference(
  'haulLeftOut',
  z.array(z.string()),
  [],
  'records',
);

export const startPreference = definePreference<NamedPlace | null>(
  'haulStart',
  place.nullable(),
  null,
  'records',
);

export const wantsShortestPreference = definePreference('haulWantsShortest', z.boolean(), false);

export const shortestPreference = definePreference<ShortestHaul | null>(
  'haulShortest',
  shortestHaul.nullable(),
  null,
  'records',
);

export const marksPreference = definePreference<Marks>('haulMarks', z.array(place), [], 'records');
