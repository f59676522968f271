import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

/** Which of a run and a haul the pilot last asked for, and where the ship was then. */
export const chosenTaskPreference = definePreference(
  'cockpit.chosenTask',
  z.object({ haul: z.boolean(), hereId: z.string().nullable() }),
  { haul: false, hereId: null },
  'records',
);

export const declinedPlanPreference = definePreference(
  'cockpit.declinedPlan',
  z.string(),
  '',
  'records',
);

/** The time, on the PC's clock, of the last mishap after which the pilot kept the cargo. */
export const survivedPreference = definePreference('cockpit.survived', z.number(), 0, 'records');

export const journalBesidePreference = definePreference('journalBesideControls', z.boolean(), true);
