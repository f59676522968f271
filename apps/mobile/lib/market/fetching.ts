import type { CallOptions } from '@companion/market/market-data';
import { MarketError, problemOf } from '@companion/market/problem';
import { sampleMarket } from '@companion/market/sample/market';
import { queryOptions } from '@tanstack/react-query';
import { followHulls } from '@/lib/fleet/store';
import { queries } from '@/lib/queries';
import { inSampleMode } from '@/lib/settings/sampleMode';
import { restoration, saveList } from './cache';
import { currentSession, markKey } from './key';
import {
  FRESH_FOR,
  listKey,
  type FetchedList,
  type ListName,
  type ListOf,
  type Source,
} from './lists';

const FIRST_RETRY_MS = 15_000;
const SLOWEST_RETRY_MS = 5 * 60_000;

/** The query's own count spans its whole stored life, which would slow a first retry. */
const failuresInARow = new Map<ListName, number>();

const sample = sampleMarket({ now: () => Date.now() });

async function restored<Name extends ListName>(name: Name): Promise<ListOf<Name> | undefined> {
  await queries.fetchQuery(restoration(name));
  return queries.getQueryData<FetchedList<Name>>(listKey('live', name))?.list;
}

/** A list that another is built on: fresh if it can be had, else the cached one. */
async function foundation<Name extends ListName>(name: Name): Promise<ListOf<Name>> {
  const cached = await restored(name);
  try {
    return (await queries.fetchQuery(listQuery('live', name))).list;
  } catch (error) {
    if (cached) return cached;
    throw error;
  }
}

async function fetchLive(name: ListName): Promise<FetchedList<ListName>> {
  const session = currentSession();
  if (!session) throw new MarketError({ kind: 'cancelled' });
  const options: CallOptions = { signal: session.requests.signal };
  if (name !== 'locations' && name !== 'hulls') options.locations = foundation('locations');
  if (name === 'shopStock') options.hulls = foundation('hulls');
  try {
    const fetched = await session.market[name](options);
    failuresInARow.delete(name);
    return fetched;
  } catch (error) {
    failuresInARow.set(name, (failuresInARow.get(name) ?? 0) + 1);
    if (problemOf(error).kind === 'keyRejected') await markKey(session, true);
    throw error;
  }
}

function retryDelay(error: unknown, failures = 1): number {
  const problem = problemOf(error);
  if (problem.kind === 'rateLimited') return problem.retryAfterMs + 500;
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), SLOWEST_RETRY_MS);
}

export const listQuery = <Name extends ListName>(source: Source, name: Name) =>
  queryOptions({
    queryKey: listKey(source, name),
    queryFn: () =>
      (source === 'live' ? fetchLive(name) : sample[name]()) as Promise<FetchedList<Name>>,
    networkMode: source === 'live' ? 'online' : 'always',
    staleTime: FRESH_FOR[name],
    // Comparing thousands of rows would cost more than drawing the few on screen again.
    structuralSharing: false,
    // Both hosts have been tried by now, so a failure is shown at once and retried on a timer.
    retry: false,
    retryOnMount: false,
    refetchOnMount: ({ state }) => !state.error,
    refetchInterval: ({ state }) =>
      state.error ? retryDelay(state.error, failuresInARow.get(name)) : FRESH_FOR[name],
  });

/** What the app holds of a list, for code outside React. It never calls the provider. */
export async function cachedList<Name extends ListName>(
  name: Name,
): Promise<ListOf<Name> | undefined> {
  return inSampleMode()
    ? (await queries.fetchQuery(listQuery('sample', name))).list
    : restored(name);
}

/** Stores each list as it arrives. Returns its own undo. */
export const keepFetchedLists = (): (() => void) =>
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [root, source, name] = event.query.queryKey as ReturnType<typeof listKey>;
    if (root !== 'market' || source !== 'live') return;
    void saveList(name);
    if (name === 'hulls') void followHulls((event.action.data as FetchedList<'hulls'>).list);
  });
