import { BLANK_TILE } from '@companion/rules/controls';
import { MAX_TILES } from '@companion/shared/controls';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { secrets } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakeBridge, pairedBridge } from '@/lib/bridge/test/fakeBridge';
import { useTileChanges } from '@/lib/controls/tiles';
import { openRecords, useDatabases } from '@/lib/db/databases';
import { tiles } from '@/lib/db/tables/tiles';
import { useToast } from '@/lib/feedback/toast';
import { queries } from '@/lib/queries';
import { setSampleMode } from '@/lib/settings/sampleMode';
import { launchApp, visit } from '@/test/launch';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

async function press(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(target));
}
const finger = (id, event) => act(async () => getByGestureTestId(`tile-${id}`).handlers[event]());
const heldOn = (bridge, ids) =>
  waitFor(() => expect(bridge.held.map(({ tileId }) => tileId)).toEqual(ids));

const appStateEvent = (type, state?) =>
  act(async () => {
    for (const [name, listener] of [...AppState.addEventListener.mock.calls]) {
      if (name === type) listener(state);
    }
  });

test('pairing keeps the secret out of the database, and a lost secret ends the pairing', async () => {
  const bridge = fakeBridge();
  await launchApp({ sample: false });
  await visit('BridgePairing', { host: '192.168.1.20', port: '4821', code: bridge.code });
  bridge.network = 'refusing';
  await press('Pair');
  await screen.findByText(/The bridge is unreachable/);

  bridge.network = 'up';
  await press('Pair');
  await screen.findByText('Encrypted, to Test PC.');
  expect(bridge.urls.at(-1)).toMatch('ws://192.168.1.20:4821');
  expect(secrets.get('bridgeSecret')).toMatch(/^[\da-f]{64}$/);
  expect(JSON.parse(useDatabases.getState().player.saved.bridgePairing)).toEqual({
    host: '192.168.1.20',
    port: 4821,
    pairedAt: expect.any(Number),
  });

  secrets.clear();
  await press('Change address');
  fireEvent.changeText(screen.getByLabelText('PC address'), '192.168.1.21');
  await press('Connect');
  await screen.findByText('Pair with your PC');
});

test('Controls follows two fingers, and lets go whenever it stops getting touches', async () => {
  const bridge = await pairedBridge();
  await launchApp({ sample: false });
  await visit('Controls');
  const layout = { width: 1200, height: 900 };
  fireEvent(await screen.findByTestId('board'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Connected to Test PC');
  await screen.findByTestId('tile-space-brake');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  await finger('space-brake', 'onStart');
  await finger('radar-ping', 'onStart');
  await heldOn(bridge, ['space-brake', 'radar-ping']);
  await finger('space-brake', 'onFinalize');
  await heldOn(bridge, ['radar-ping']);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(2);

  await appStateEvent('change', 'background');
  await heldOn(bridge, []);
  await finger('boost', 'onStart');
  await heldOn(bridge, ['boost']);
  // Control Centre on iOS, and the notification shade on Android.
  await (Platform.OS === 'ios' ? appStateEvent('change', 'inactive') : appStateEvent('blur'));
  await heldOn(bridge, []);

  const screenReader = Platform.OS === 'ios' ? 'accessibilityTap' : 'click';
  fireEvent(screen.getByTestId('tile-boost'), screenReader, { nativeEvent: {} });
  await heldOn(bridge, ['boost']);
  await visit('LayoutEditor');
  await heldOn(bridge, []);
  expect(deactivateKeepAwake).toHaveBeenCalled();

  await press('Hide Engines');
  await waitFor(() => expect(bridge.tiles.map(({ id }) => id)).not.toContain('engines'));
  expect(bridge.tiles).toHaveLength(33);

  await visit('Controls');
  bridge.network = 'refusing';
  await act(async () => bridge.drop());
  await screen.findByText('Controls disabled – bridge offline');
  expect(screen.getByTestId('tile-lights')).toBeDisabled();
  expect(getByGestureTestId('tile-lights').config.enabled).toBe(false);
});

test('own tiles belong to the device, survive a reset, and stop at the limit', async () => {
  const database = await openRecords();
  const stored = () => database.read((sql) => sql.select().from(tiles));
  const wrapper = (props) => <QueryClientProvider client={queries} {...props} />;
  const changes = renderHook(useTileChanges, { wrapper }).result.current;
  const add = () => changes.add({ ...BLANK_TILE, label: 'Ramp', keys: ['f13'] });
  await setSampleMode(true);

  const results = await act(() => Promise.all(Array.from({ length: MAX_TILES - 36 + 1 }, add)));
  expect(results.indexOf(false)).toBe(MAX_TILES - 36);
  expect(useToast.getState().toast.message).toMatch('at most 150 tiles');
  await act(changes.resetBuiltIn);
  const rows = await stored();
  expect(new Set(rows.map(({ order }) => order)).size).toBe(MAX_TILES - 36);

  // A removal right after another counts as a double tap.
  await waitFor(async () => expect(await changes.remove(rows[0])).toBe(true));
  expect(await act(add)).toBe(true);
});
