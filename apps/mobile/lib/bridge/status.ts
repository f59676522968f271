import type { LinkState } from '@companion/link/types';
import { useSyncExternalStore } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { bridgeClient } from './client';
import { pairingPreference } from './pairing';

/** Renders again only when the picked part changes. `pick` must not build a new object. */
export const useLinkState = <Part>(pick: (state: LinkState) => Part): Part =>
  useSyncExternalStore(bridgeClient.subscribe, () => pick(bridgeClient.getState()));

export const usePaired = (): boolean => usePreference(pairingPreference)[0] !== null;

export function useBridgeStatus() {
  const paired = usePaired();
  const status = useLinkState((state) => state.status);
  if (!paired) return 'unpaired';
  return status === 'idle' ? 'offline' : status;
}

export const STATUS_LOOKS = {
  unpaired: { label: 'Not paired', tone: 'neutral', icon: 'link-outline' },
  connecting: { label: 'Connecting', tone: 'info', icon: 'sync-outline' },
  offline: { label: 'Offline', tone: 'warn', icon: 'cloud-offline-outline' },
  connected: { label: 'Connected', tone: 'good', icon: 'desktop-outline' },
} as const;

export const millisecondsText = (ms: number): string => `${Math.max(1, Math.round(ms))} ms`;
