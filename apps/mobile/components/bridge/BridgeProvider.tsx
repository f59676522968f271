import type { ReactNode } from 'react';

export function BridgeProvider({ children }: { children: ReactNode }) {
  return children;
}
