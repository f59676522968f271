import type { ReactNode } from 'react';

export function MarketProvider({ children }: { children: ReactNode }) {
  return children;
}
