import { z } from 'zod';
import { SAMPLE_MODE_KEY, useDatabases, type Databases } from '@/lib/db/databases';
import { definePreference, writePreference } from '@/lib/db/preferences';
import { saveRecords } from '@/lib/db/records';
import { clearToast } from '@/lib/feedback/toast';

const preference = definePreference(SAMPLE_MODE_KEY, z.boolean(), false);

// Only the saved value counts, so that the market and the records switch in the same render.
const sampleModeIn = ({ player }: Databases) => preference.decode(player?.saved[SAMPLE_MODE_KEY]);

export const useSampleMode = (): boolean => useDatabases(sampleModeIn);

export const inSampleMode = (): boolean => sampleModeIn(useDatabases.getState());

export async function setSampleMode(on: boolean): Promise<boolean> {
  clearToast();
  return (await saveRecords((sql) => writePreference(sql, preference, on), 'device')).ok;
}
