import { createBridgeClient } from '@companion/link/client';
import { WATCHED_ACTIONS } from '@companion/rules/controls';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { deviceName } from './deviceName';
import { servedBy } from './served';

/** The app's one connection to the PC. `BridgeProvider` keeps it pointed at the stored pairing. */
export const bridgeClient = createBridgeClient({
  openSocket: (url) => new WebSocket(url),
  // Not getRandomBytes, which falls back to Math.random in development builds.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  now: () => performance.now(),
  deviceName,
  servedFrom: servedBy?.host,
  asksForLocalNetwork: Platform.OS === 'ios',
  actions: WATCHED_ACTIONS,
});
