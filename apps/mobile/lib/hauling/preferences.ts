import type { Marks, NamedPlace, ShortestHaul } from '@companion/rules/hauling';
import { z } from 'zod';
import { definePreference, preferenceValue, setPreference } from '@/lib/db/preferences';

const ids = z.array(z.string());
const place: z.ZodType<NamedPlace> = z.object({
  locationId: z.string().nullable(),
  locationName: z.string(),
  bodyName: z.string().nullish(),
});

/** Contracts are on the route unless listed here, so a new one joins it by itself. */
export const leftOutPreference = definePreference('haulLeftOut', ids, [], 'records');

export function putOnRoute(contractId: string, on: boolean): Promise<boolean> {
  const others = preferenceValue(leftOutPreference).filter((id) => id !== contractId);
  return setPreference(leftOutPreference, on ? others : [...others, contractId]);
}

export const startPreference = definePreference('haulStart', place.nullable(), null, 'records');

export const wantsShortestPreference = definePreference('haulWantsShortest', z.boolean(), false);

export const shortestPreference = definePreference<ShortestHaul | null>(
  'haulShortest',
  z
    .object({ basis: z.number(), stopIds: ids, savedGm: z.number(), proven: z.boolean() })
    .nullable(),
  null,
  'records',
);

export const marksPreference = definePreference<Marks>('haulMarks', z.array(place), [], 'records');
