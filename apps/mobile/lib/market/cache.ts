import { pack, unpack } from '@companion/market/columns';
import type { ListName } from '@companion/market/market-data';
import type { KeptList } from '@companion/market/reconcile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { queries } from '@/lib/queries';
import { clearKey } from './key';
import { LIST_NAMES, listKey, LIVE_LISTS } from './lists';

/** Raise it only when stored records can no longer be read, since that leaves nothing offline. */
const FORMAT = '1';

// Restored lists would otherwise be dropped after five minutes off screen.
queries.setQueryDefaults(['market'], { gcTime: Infinity });

/** The lists whose latest copy could not be written. */
const unsavedLists = queryOptions<Partial<Record<ListName, boolean>>>({
  queryKey: ['market', 'unsaved'],
  queryFn: skipToken,
});

const markUnsaved = (name: ListName, unsaved: boolean) =>
  queries.setQueryData(unsavedLists.queryKey, (lists) => ({ ...lists, [name]: unsaved }));

export const useHasUnsavedLists = (): boolean =>
  useQuery({ ...unsavedLists, select: (lists) => Object.values(lists).includes(true) }).data ===
  true;

const storageKey = (name: string) => `market.${name}`;

/** One entry a list: Android allows about 2 MB each, and a refresh rewrites only its own. */
const storeOf = (name: ListName) => ({
  queryClient: queries,
  buster: FORMAT,
  persister: createAsyncStoragePersister({
    key: storageKey(name),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The persister swallows a failed write, and the player has to know of it.
      setItem: (key, text) =>
        AsyncStorage.setItem(key, text).then(
          () => markUnsaved(name, false),
          () => markUnsaved(name, true),
        ),
    },
    serialize: (client) => JSON.stringify(pack(client)),
    deserialize: (text) => unpack(JSON.parse(text)) as PersistedClient,
  }),
});

export function saveList(name: ListName): Promise<void> {
  const hash = hashKey(listKey('live', name));
  return persistQueryClientSave({
    ...storeOf(name),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.queryHash === hash,
      shouldDehydrateMutation: () => false,
    },
  });
}

/**
 * Has a list fetched again if its time cannot be trusted: it lies ahead, because the clock was
 * wrong, or it is missing, because release 0.1 stored the list without today's fields.
 */
export const expireUndatedLists = (): Promise<void> =>
  queries.invalidateQueries(
    {
      queryKey: LIVE_LISTS,
      predicate: ({ state: { data, error } }) =>
        !!data && !error && ((data as KeptList<unknown>).fetchedAt ?? Infinity) > Date.now(),
    },
    { cancelRefetch: false },
  );

/** Reads every list from storage. A damaged one is discarded, and then fetched like a new one. */
export async function restoreLists(): Promise<void> {
  await Promise.allSettled(
    LIST_NAMES.map((name) => persistQueryClientRestore({ ...storeOf(name), maxAge: Infinity })),
  );
  await expireUndatedLists();
}

/** Removes the key and every list, from memory and from storage. */
export async function forgetMarket(): Promise<void> {
  await clearKey();
  await AsyncStorage.multiRemove(LIST_NAMES.map(storageKey));
  queries.setQueryData(unsavedLists.queryKey, {});
  await queries.resetQueries({ queryKey: LIVE_LISTS });
}
