import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { keepCopyOnPc } from '@/lib/backup/pcCopy';
import { bridgeClient } from '@/lib/bridge/client';
import { pairingPreference, stayConnected } from '@/lib/bridge/pairing';
import { servedBy } from '@/lib/bridge/served';
import { useTiles } from '@/lib/controls/tiles';
import { usePreference } from '@/lib/db/preferences';
import { reportFailure } from '@/lib/feedback/toast';

/** Keeps the live connection up for as long as there is a pairing. */
export function BridgeProvider({ children }: { children: ReactNode }) {
  const [pc] = usePreference(pairingPreference);
  // Kept at hand, so that Controls opens with its tiles in the first frame.
  useTiles();

  useEffect(() => {
    if (!pc) return;
    const disconnect = stayConnected(pc, reportFailure);
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') bridgeClient.retryNow();
    });
    return () => {
      waking.remove();
      disconnect();
    };
  }, [pc]);

  useEffect(() => (pc && servedBy ? keepCopyOnPc() : undefined), [pc]);

  return children;
}
