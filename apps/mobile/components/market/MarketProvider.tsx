import { useEffect, type ReactNode } from 'react';
import { watchConnection } from '@/lib/market/connection';
import { keepFetchedLists } from '@/lib/market/fetching';
import { loadKey } from '@/lib/market/key';

export function MarketProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    watchConnection();
    void loadKey();
    return keepFetchedLists();
  }, []);
  return children;
}
