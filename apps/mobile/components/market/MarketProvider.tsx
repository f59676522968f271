import { useEffect, type ReactNode } from 'react';
import { watchConnection } from '@/lib/market/connection';
import { keepFetchedLists } from '@/lib/market/fetching';

export function MarketProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    watchConnection();
    return keepFetchedLists();
  }, []);
  return children;
}
