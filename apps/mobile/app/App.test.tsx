import { fireEvent, screen } from '@testing-library/react-native';
import { getStateFromPath } from '@react-navigation/native';
import { preferenceValue } from '@/lib/db/preferences';
import { staleHoursPreference } from '@/lib/settings/general';
import { launchApp } from '@/test/launch';
import { linking } from './linking';
import { SCREENS } from './screens';

test('the tabs lead to Profile, where a threshold typed with a comma is kept', async () => {
  await launchApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  fireEvent.changeText(await screen.findByLabelText('Prices are stale after'), ' 1,5 ');
  expect(preferenceValue(staleHoursPreference)).toBe(1.5);
  fireEvent(screen.getByLabelText('Prices are stale after'), 'blur');

  fireEvent.changeText(screen.getByLabelText('Prices are stale after'), 'soon');
  expect(await screen.findByText('“soon” is not a number.')).toBeOnTheScreen();
  expect(preferenceValue(staleHoursPreference)).toBe(1.5);
});

test.each(Object.entries(SCREENS))('%s has a link of its own', (name, { path }) => {
  let state = getStateFromPath(path.replace(/:\w+\??/g, 'x1'), linking.config);
  while (state.routes.at(-1).state) state = state.routes.at(-1).state;
  expect(state.routes.at(-1).name).toBe(name);
});
