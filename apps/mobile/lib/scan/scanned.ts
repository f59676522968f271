import type { ScanResult } from '@companion/shared/scan';
import { create } from 'zustand';
import { discardPicture } from './pictureFile';

/** The scan on its way to the review screen. It is held in memory only. */
const useHeld = create<{ scan: ScanResult | null }>(() => ({ scan: null }));

export const useScanned = (): ScanResult | null => useHeld(({ scan }) => scan);

export const holdScan = (scan: ScanResult): void => useHeld.setState({ scan });

/** Drops the scan and its picture. */
export function forgetScan(): void {
  const { scan } = useHeld.getState();
  useHeld.setState({ scan: null });
  if (scan) discardPicture(scan.picture);
}
