import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { App } from '@/app/App';
import { openRecords } from '@/lib/db/databases';
import { setPreference } from '@/lib/db/preferences';
import { saveRecords } from '@/lib/db/records';
import { isTab } from '@/lib/navigation/destinations';
import { onboardedPreference } from '@/lib/settings/general';
import { setSampleMode } from '@/lib/settings/sampleMode';

const navigation = createNavigationContainerRef();

/** Renders the whole app past onboarding, on the sample market unless told otherwise. */
export async function launchApp({ sample = true } = {}) {
  await openRecords();
  await setPreference(onboardedPreference, true);
  await setSampleMode(sample);
  render(<App navigationRef={navigation} />);
  await screen.findByRole('heading', { name: 'Trade' });
}

export const visit = (name, params?) =>
  act(async () =>
    isTab(name)
      ? navigation.navigate('Tabs', { screen: name }, { pop: true })
      : navigation.navigate(name, params),
  );

const tables = readdirSync(join(__dirname, '../lib/db/tables')).flatMap((file) =>
  Object.values(require(`../lib/db/tables/${file}`)),
);

/** Sets up records behind the app's back, and refreshes every screen. */
export const write = async (work, scope?) => (await saveRecords({ tables, scope }, work)).value;
