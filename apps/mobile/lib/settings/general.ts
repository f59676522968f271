import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

export const STALE_HOURS_RULE = { whole: false, min: 0.1, max: 8760 };

export const staleHoursPreference = definePreference(
  'staleHours',
  z.number().min(STALE_HOURS_RULE.min).max(STALE_HOURS_RULE.max),
  6,
);

export const appearancePreference = definePreference(
  'appearance',
  z.enum(['system', 'light', 'dark']),
  'system',
);

export const onboardedPreference = definePreference('onboarded', z.boolean(), false);

/** Null until the player chooses, which leaves it to the screen's width. */
export const sidebarFoldedPreference = definePreference(
  'sidebarFolded',
  z.boolean().nullable(),
  null,
);
