import { useEffect, type ReactNode } from 'react';
import { useNow } from '@/lib/hooks/useNow';
import { expireUndatedLists } from '@/lib/market/cache';
import { watchConnection } from '@/lib/market/connection';
import { keepFetchedLists } from '@/lib/market/fetching';
import { useKeyRetests } from '@/lib/market/key';

export function MarketProvider({ children }: { children: ReactNode }) {
  const now = useNow();
  useKeyRetests();
  useEffect(() => {
    watchConnection();
    return keepFetchedLists();
  }, []);
  // The clock can be set back while the app is open.
  useEffect(() => void expireUndatedLists(), [now]);
  return children;
}
