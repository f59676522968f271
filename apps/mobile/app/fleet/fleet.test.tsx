import { sampleHulls } from '@companion/market/sample/hulls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { secrets } from 'expo-secure-store';
import { App } from '@/app/App';
import { databaseOf, openRecords } from '@/lib/db/databases';
import { addShip, editShip, readShips } from '@/lib/fleet/store';
import { forgetMarket, restoreLists } from '@/lib/market/cache';
import { cachedList } from '@/lib/market/fetching';
import { queries } from '@/lib/queries';
import { activeRunsOfShip } from '@/lib/runs/hooks';
import { launchApp, visit, write } from '@/test/launch';

// The in-memory market stands in for the provider, and accepts one key.
jest.mock('@companion/market/uex/live', () => ({
  liveMarket: ({ key, now }) =>
    require('@companion/market/sample/market').sampleMarket({ now, reject: key !== 'good' }),
}));
jest.mock('@/lib/runs/hooks', () => ({
  ...jest.requireActual('@/lib/runs/hooks'),
  activeRunsOfShip: jest.fn(async () => []),
}));

const raft = sampleHulls().find(({ name }) => name === 'RAFT');
async function press(name) {
  const button = await screen.findByRole('button', { name });
  // Not awaited: a press that asks a question settles only when that is answered.
  await act(async () => void fireEvent.press(button));
}
const stored = () => AsyncStorage.getItem('market.hulls');

test('a key goes from onboarding to secure storage, and a ship into the totals', async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('UEX API key'), 'bad');
  await press('Test and save key');
  expect(await screen.findByText(/Key needed/)).toBeOnTheScreen();
  expect(secrets.size).toBe(0);

  fireEvent.changeText(screen.getByLabelText('UEX API key'), ' good\n');
  await press('Test and save key');
  await press('Choose a hull');
  fireEvent.changeText(await screen.findByLabelText('Search by ship or maker'), 'connie andro');
  fireEvent.press(await screen.findByText('Constellation Andromeda'));
  expect(await screen.findByLabelText('Total cargo: 96 SCU')).toBeOnTheScreen();
  expect([...secrets]).toEqual([['marketKey', 'good']]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  await act(forgetMarket);
  expect([secrets.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
  expect(await cachedList('hulls')).toBeUndefined();
});

test('a damaged cache is replaced, and the refresh spares a correction', async () => {
  await openRecords();
  const ship = await write((sql) => addShip(sql, { ...raft, cargoScu: 96, hardpoints: 9 }));
  await write((sql) =>
    editShip(sql, ship.id, { nickname: 'Mule', corrections: { hardpoints: 4 } }),
  );
  await AsyncStorage.setItem('market.hulls', '{"fields":{"buster"');
  secrets.set('marketKey', 'good');
  // The persister logs what it discards.
  const quiet = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  await launchApp({ sample: false });
  await visit('Fleet');
  expect(await screen.findByLabelText('Total cargo: 192 SCU')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hardpoints: 4')).toBeOnTheScreen();
  quiet.forEach((spy) => spy.mockRestore());

  await waitFor(async () => expect(await stored()).toContain('RAFT'));
  // Stored by column, so a maker of several hulls is written once.
  expect((await stored()).match(/Drake Interplanetary/g)).toHaveLength(1);
  screen.unmount();
  queries.clear();
  await restoreLists();
  expect(await cachedList('hulls')).toEqual(sampleHulls());
});

test('deleting a ship that is flying a run asks first', async () => {
  await launchApp();
  await act(() => write((sql) => addShip(sql, raft)));
  await visit('Fleet');
  activeRunsOfShip.mockResolvedValue([{ id: 'run' }]);
  await press(/^RAFT/);
  await press('Delete ship');
  expect(await screen.findByText(/flying 1 active run/)).toBeOnTheScreen();
  await press('Cancel');
  expect(await act(() => databaseOf().read(readShips))).toHaveLength(1);

  await press('Delete ship');
  await press('Delete');
  expect(await screen.findByText('Add your first ship')).toBeOnTheScreen();
});
