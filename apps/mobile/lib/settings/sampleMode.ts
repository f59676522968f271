import { z } from 'zod';
import { SAMPLE_MODE_KEY } from '@/lib/db/databases';
import {
  definePreference,
  preferenceValue,
  savePreference,
  useSavedPreference,
} from '@/lib/db/preferences';
import { clearToast } from '@/lib/feedback/toast';

const preference = definePreference(SAMPLE_MODE_KEY, z.boolean(), false);

// Only the saved value counts, so that the market and the records switch in the same render.
export const useSampleMode = (): boolean => useSavedPreference(preference);

export const inSampleMode = (): boolean => preferenceValue(preference);

export function setSampleMode(on: boolean): Promise<boolean> {
  clearToast();
  return savePreference(preference, on);
}
