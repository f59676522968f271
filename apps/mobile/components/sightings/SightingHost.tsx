import { createContext, useState, type ReactNode } from 'react';
import type { Kiosk } from '@/lib/sightings/store';
import { SightingSheet } from './SightingSheet';

export const OpenSighting = createContext<(kiosk: Kiosk) => void>(() => {});

/** Holds the sheet for every price, since a list may drop or reuse the row that opened it. */
export function SightingHost({ children }: { children: ReactNode }) {
  const [kiosk, setKiosk] = useState<Kiosk>();
  return (
    <OpenSighting value={setKiosk}>
      {children}
      {kiosk && <SightingSheet {...kiosk} onClose={() => setKiosk(undefined)} />}
    </OpenSighting>
  );
}
