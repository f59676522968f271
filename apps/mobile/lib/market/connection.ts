import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// NetInfo would otherwise probe a Google host, and on web ask for the Wi-Fi's name.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** Pauses fetches while offline or in the background, and resumes them after. */
export function watchConnection(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watch.remove();
  });
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useOffline = (): boolean =>
  useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
