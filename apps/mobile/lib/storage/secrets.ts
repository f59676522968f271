import * as SecureStore from 'expo-secure-store';

export type SecretName = 'marketKey' | 'bridgeSecret';

// Kept out of iCloud and of backups that move to another device.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (name: SecretName): Promise<string | null> =>
  SecureStore.getItemAsync(name, options);

export const writeSecret = (name: SecretName, value: string): Promise<void> =>
  SecureStore.setItemAsync(name, value, options);

export const eraseSecret = (name: SecretName): Promise<void> =>
  SecureStore.deleteItemAsync(name, options);
