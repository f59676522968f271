import { locator, type Locator } from '@companion/rules/cockpit';
import { createChart, type Chart } from '@companion/rules/map';
import type { Location, TravelTable } from '@companion/shared/market';
import { useJournal } from '@/lib/journal/feed';
import { oncePer, useAtlas, useTravelTable } from '@/lib/market/hooks';

const NO_LOCATIONS: readonly Location[] = [];

const locatorOf = oncePer(locator);
const chartOf = oncePer((locations: readonly Location[]) =>
  oncePer((table: TravelTable) => createChart(locations, table)),
);

export function useChart(): Chart | undefined {
  const atlas = useAtlas();
  const table = useTravelTable().data;
  return atlas && table && chartOf(atlas.all)(table);
}

export const useLocator = (): Locator => locatorOf(useAtlas()?.all ?? NO_LOCATIONS);

/** The location at which the game's log last had the pilot. */
export function useLastKnownPlace(): string | null {
  const locate = useLocator();
  return useJournal(({ totals }) => locate(totals.place));
}
