import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

const locationPreference = (key: string) =>
  definePreference(key, z.string().nullable(), null, 'records');

export const originPreference = locationPreference('nav.origin');
export const destinationPreference = locationPreference('nav.destination');

/** Which of the two a phone shows. */
export const navViewPreference = definePreference('nav.view', z.enum(['map', 'planner']), 'map');
