// Stand-ins for native code only. SQLite is real: see sqlite.js.
jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite'));
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    secrets,
    getItemAsync: async (name) => secrets.get(name) ?? null,
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});
jest.mock('expo-crypto', () => {
  const { randomBytes, randomFillSync, randomUUID } = require('node:crypto');
  return {
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: randomFillSync,
    randomUUID,
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `secondscreen:/${path}`,
}));

// Nothing is laid out here, so give FlashList a viewport to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  };
});
