import { pack, unpack } from '@companion/market/columns';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, queryOptions } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { create } from 'zustand';
import { queries } from '@/lib/queries';
import { clearKey } from './key';
import { FRESH_FOR, listKey, LIVE_LISTS, type ListName } from './lists';

/** Raise it when a market record changes shape. Lists in another format are fetched afresh. */
const FORMAT = '1';

// Restored lists would otherwise be dropped after five minutes off screen.
queries.setQueryDefaults(['market'], { gcTime: Infinity });

/** The lists whose latest copy could not be written. */
export const useUnsavedLists = create<Partial<Record<ListName, boolean>>>(() => ({}));

const storageKey = (name: string) => `market.${name}`;

/** One entry a list: Android allows about 2 MB each, and a screen restores only what it needs. */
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
          () => useUnsavedLists.setState({ [name]: false }),
          () => useUnsavedLists.setState({ [name]: true }),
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

/** Reads a list from storage, once. A damaged one is discarded, and then fetched like a new one. */
export const restoration = (name: ListName) =>
  queryOptions({
    queryKey: ['market', 'restored', name],
    queryFn: () =>
      persistQueryClientRestore({ ...storeOf(name), maxAge: Infinity }).then(
        () => true,
        () => true,
      ),
    staleTime: 'static',
    networkMode: 'always',
  });

/** Removes the key and every list, from memory and from storage. */
export async function forgetMarket(): Promise<void> {
  await clearKey();
  await AsyncStorage.multiRemove(Object.keys(FRESH_FOR).map(storageKey));
  useUnsavedLists.setState({}, true);
  await queries.resetQueries({ queryKey: LIVE_LISTS });
}
