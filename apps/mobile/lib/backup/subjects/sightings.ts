import { createSelectSchema } from 'drizzle-zod';
import { sightings } from '@/lib/db/tables/sightings';
import type { BackedUp } from './subject';

export const SIGHTING_LISTS = {
  sightings: {
    table: sightings,
    row: createSelectSchema(sightings),
    label: 'Sightings',
    fromFormat1: () => [],
  },
} satisfies Record<string, BackedUp>;
