import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { openRecords } from '@/lib/db/databases';
import { setPreference } from '@/lib/db/preferences';
import { go } from '@/lib/navigation/go';
import { onboardedPreference } from '@/lib/settings/general';
import { setSampleMode } from '@/lib/settings/sampleMode';

/** Renders the whole app past onboarding, on the sample market unless told otherwise. */
export async function launchApp({ sample = true } = {}) {
  await openRecords();
  await setPreference(onboardedPreference, true);
  await setSampleMode(sample);
  render(<App />);
  await screen.findByRole('heading', { name: 'Trade' });
}

export const visit = (...target: Parameters<typeof go>) => act(async () => go(...target));
