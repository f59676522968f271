import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

export const autoApplyPreference = definePreference('journal.autoApply', z.boolean(), false);

/** The latest game session whose events these records have been given. */
export const lastSessionPreference = definePreference(
  'journal.lastSession',
  z.string().nullable(),
  null,
  'records',
);
