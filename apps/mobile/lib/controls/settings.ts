import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

/** Whether a tablet shows the journal beside the tiles. */
export const journalBesidePreference = definePreference('journalBesideControls', z.boolean(), true);
