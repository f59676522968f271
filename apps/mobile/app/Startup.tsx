import { reloadAppAsync } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { FullScreenFault } from '@/components/layout/FaultBoundary';
import { takeLinkCodes } from '@/lib/bridge/served';
import { preloadCargo } from '@/lib/cargo/hooks';
import { openRecords } from '@/lib/db/databases';
import { explainFailure, StorageProblem } from '@/lib/db/problems';
import { preloadFleet } from '@/lib/fleet/hooks';
import { restoreLists } from '@/lib/market/cache';
import { loadKey } from '@/lib/market/key';
import { preloadSightings } from '@/lib/sightings/hooks';
import { watchOtherTabs } from '@/lib/storage/otherTabs';
import { loadFonts } from '@/lib/theme/fonts';

void preventAutoHideAsync();

type Outcome = PromiseSettledResult<void>;

let early: Promise<Outcome> | undefined;

/** Lets the database and the fonts load while the first screen's code does. */
export function startEarly(): void {
  takeLinkCodes();
  early = start();
}

async function openAndRead(): Promise<void> {
  await openRecords();
  await Promise.all([preloadFleet(), preloadCargo(), preloadSightings()]);
}

async function start(): Promise<Outcome> {
  // Without its fonts the app is only plainer, so that failure stops nothing.
  const [records] = await Promise.allSettled([
    openAndRead(),
    loadFonts(),
    loadKey(),
    restoreLists(),
  ]);
  return records;
}

/** Holds the splash screen until the records are open, or says why they cannot be. */
export function Startup({ children }: { children: ReactNode }) {
  const [outcome, setOutcome] = useState<Outcome>();
  const [elsewhere, setElsewhere] = useState(false);
  useEffect(() => watchOtherTabs(() => setElsewhere(true)), []);
  useEffect(() => {
    void (early ?? start()).then(setOutcome).then(hide);
  }, []);

  const failure: unknown = elsewhere
    ? new StorageProblem('otherTab')
    : outcome?.status === 'rejected' && outcome.reason;
  if (!failure) return outcome && children;
  return (
    <FullScreenFault
      title="Your records could not be opened"
      message={explainFailure(failure)}
      onRetry={() => void reloadAppAsync()}
    />
  );
}
