import type { CallOptions, ListName, ListOf } from '@companion/market/market-data';
import { DOUBT_MS, reconcile, type KeptList } from '@companion/market/reconcile';
import { sampleMarket } from '@companion/market/sample/market';
import type { Location, Ware } from '@companion/shared/market';
import { queryOptions, type QueryKey } from '@tanstack/react-query';
import { followHulls } from '@/lib/fleet/store';
import { queries } from '@/lib/queries';
import { inSampleMode } from '@/lib/settings/sampleMode';
import { saveList } from './cache';
import { callProvider, retryDelay } from './key';
import { FRESH_FOR, listKey, type Source } from './lists';

const sample = sampleMarket({ now: () => Date.now() });

const keptList = <Name extends ListName>(name: Name) =>
  queries.getQueryData<KeptList<ListOf<Name>>>(listKey('live', name));

/** A list that another is built on: fresh if it can be had, else the cached one. */
async function foundation<Name extends ListName>(name: Name): Promise<ListOf<Name>> {
  try {
    return (await queries.fetchQuery(listQuery('live', name))).list;
  } catch (error) {
    const cached = keptList(name);
    if (cached) return cached.list;
    throw error;
  }
}

async function fetchLive(name: ListName): Promise<KeptList<ListOf<ListName>>> {
  const fetched = await callProvider<KeptList<ListOf<ListName>>>(name, (market, signal) => {
    const options: CallOptions = { signal };
    if (name !== 'locations' && name !== 'hulls') options.locations = foundation('locations');
    if (name === 'shopStock') options.hulls = foundation('hulls');
    return market[name](options);
  });
  return reconcile(name, keptList(name), fetched, Date.now());
}

interface Fetching<List> {
  queryKey: QueryKey;
  queryFn: () => Promise<KeptList<List>>;
  source: Source;
  /** Its name in `callProvider`. */
  call: string;
  freshFor: number;
}

function marketQuery<List>({ queryKey, queryFn, source, call, freshFor }: Fetching<List>) {
  const lifeOf = (kept?: KeptList<List>) => (kept?.doubts ? DOUBT_MS : freshFor);
  return queryOptions({
    queryKey,
    queryFn,
    networkMode: source === 'live' ? 'online' : 'always',
    staleTime: ({ state }) => lifeOf(state.data),
    // Comparing thousands of rows would cost more than drawing the few on screen again.
    structuralSharing: false,
    // Both hosts have been tried by now, so a failure is shown at once and retried on a timer.
    retry: false,
    retryOnMount: false,
    refetchOnMount: ({ state }) => !state.error,
    refetchInterval: ({ state }) => (state.error ? retryDelay(call) : lifeOf(state.data)),
  });
}

export const listQuery = <Name extends ListName>(source: Source, name: Name) =>
  marketQuery({
    queryKey: listKey(source, name),
    queryFn: () =>
      (source === 'live' ? fetchLive(name) : sample[name]()) as Promise<KeptList<ListOf<Name>>>,
    source,
    call: name,
    freshFor: FRESH_FOR[name],
  });

async function fetchWares(terminal: Location): Promise<KeptList<readonly Ware[]>> {
  const hulls = keptList('hulls')?.list;
  const fetched = await callProvider('wares', (market, signal) =>
    market.wares(terminal, { signal, hulls }),
  );
  return { ...fetched, fetchedAt: Date.now() };
}

export const waresQuery = (source: Source, terminal: Location) =>
  marketQuery({
    queryKey: ['market', source, 'wares', terminal.id],
    queryFn: () => (source === 'live' ? fetchWares(terminal) : sample.wares(terminal)),
    source,
    call: 'wares',
    freshFor: FRESH_FOR.shopStock,
  });

/** What the app holds of a list, for code outside React. It never calls the provider. */
export async function cachedList<Name extends ListName>(
  name: Name,
): Promise<ListOf<Name> | undefined> {
  return inSampleMode()
    ? (await queries.fetchQuery(listQuery('sample', name))).list
    : keptList(name)?.list;
}

/** Stores each list as it arrives. Returns its own undo. */
export const keepFetchedLists = (): (() => void) =>
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [root, source, name] = event.query.queryKey as ReturnType<typeof listKey>;
    if (root !== 'market' || source !== 'live' || !(name in FRESH_FOR)) return;
    void saveList(name);
    if (name === 'hulls') void followHulls(keptList('hulls')!.list);
  });
