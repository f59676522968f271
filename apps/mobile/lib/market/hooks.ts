import { createAtlas, type Atlas } from '@companion/market/atlas';
import type { ListName, ListOf } from '@companion/market/market-data';
import { problemOf, type MarketProblem } from '@companion/market/problem';
import type { KeptList } from '@companion/market/reconcile';
import { createTravelModel, type TravelModel } from '@companion/rules/travel';
import type { Commodity, Location, PriceList, TravelTable, Ware } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queries } from '@/lib/queries';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { useSeenPrices } from '@/lib/sightings/hooks';
import { listQuery, waresQuery } from './fetching';
import { isUsable, retestRejectedKey, useKeyState } from './key';

/** A list as the app has it now: cached at once, and refreshed behind. */
export interface MarketList<List> {
  name: ListName | 'wares';
  data: List | undefined;
  fetchedAt: number | null;
  /** Malformed rows that were left out. */
  skipped: number;
  refreshing: boolean;
  /** Why the last fetch failed. Any `data` is from before it. */
  problem: MarketProblem | null;
  refresh(): Promise<void>;
}

/** Where lists come from, and whether it can be asked. */
function useSource() {
  const sample = useSampleMode();
  const key = useKeyState();
  return { source: sample ? 'sample' : 'live', enabled: sample || isUsable(key) } as const;
}

function useListOptions<Name extends ListName>(name: Name) {
  const { source, enabled } = useSource();
  // Options that keep their identity and have their defaults are not gone through on each draw.
  return useMemo(
    () => queries.defaultQueryOptions({ ...listQuery(source, name), enabled }),
    [name, source, enabled],
  );
}

const SHORT_REPLY: MarketProblem = { kind: 'badReply', flaw: 'short' };

function useMarketList<List>(
  name: MarketList<List>['name'],
  options: UseQueryOptions<KeptList<List>>,
): MarketList<List> {
  const { data, dataUpdatedAt, error, isEnabled, isFetching, refetch } = useQuery(options);
  return {
    name,
    data: data?.list,
    fetchedAt: data ? (data.fetchedAt ?? dataUpdatedAt) : null,
    skipped: data?.skipped ?? 0,
    refreshing: isFetching,
    problem: error ? problemOf(error) : data?.doubts ? SHORT_REPLY : null,
    refresh: async () => {
      if (isEnabled || (await retestRejectedKey())) await refetch({ cancelRefetch: false });
    },
  };
}

const useList = <Name extends ListName>(name: Name): MarketList<ListOf<Name>> =>
  useMarketList(name, useListOptions(name));

/** What one terminal deals in, other than commodities. It is fetched on demand, and not stored. */
export function useWares(terminal: Location): MarketList<readonly Ware[]> {
  const { source, enabled } = useSource();
  return useMarketList('wares', { ...waresQuery(source, terminal), enabled });
}

/** Only the data, so that the caller is not drawn again each time a refresh starts or ends. */
const useListData = <Name extends ListName>(name: Name): ListOf<Name> | undefined =>
  useQuery(useListOptions(name)).data?.list;

export const useHulls = () => useList('hulls');
export const useLocations = () => useList('locations');
export const useReportedPrices = () => useList('prices');
export const useTravelTable = () => useList('travel');
export const useShopList = () => useList('shopStock');

/** With the player's sightings in place of the reports that they correct. */
export function usePrices(): MarketList<PriceList> {
  const reported = useReportedPrices();
  return { ...reported, data: useSeenPrices(reported.data) };
}

/** Builds once for each list, however many screens ask. */
export function oncePer<List extends object, Built>(build: (list: List) => Built) {
  const built = new WeakMap<List, Built>();
  return (list: List): Built => {
    if (!built.has(list)) built.set(list, build(list));
    return built.get(list)!;
  };
}

export const atlasOf = oncePer(createAtlas);

export function useAtlas(): Atlas | undefined {
  const locations = useListData('locations');
  return locations && atlasOf(locations);
}

export interface Commodities {
  /** In order of name. */
  all: readonly Commodity[];
  byId(id: string): Commodity | undefined;
  name(id: string): string;
}

export const commoditiesOf = oncePer(({ commodities }: PriceList): Commodities => {
  const index = new Map(commodities.map((commodity) => [commodity.id, commodity]));
  return {
    all: sortedByName(commodities, ({ name }) => name),
    byId: (id) => index.get(id),
    name: (id) => index.get(id)?.name ?? 'Unknown commodity',
  };
});

export function useCommodities(): Commodities | undefined {
  const prices = useListData('prices');
  return prices && commoditiesOf(prices);
}

const NO_DISTANCES: TravelTable = { distances: [], gateways: [], refuelTerminalIds: [] };

const travelModelOf = oncePer((locations: readonly Location[]) =>
  oncePer((table: TravelTable) => createTravelModel(locations, table)),
);

/** Until the distances have arrived, it gives guesses and marks them as such. */
export function useTravelModel(): TravelModel | undefined {
  const locations = useListData('locations');
  const table = useListData('travel');
  return locations && travelModelOf(locations)(table ?? NO_DISTANCES);
}
