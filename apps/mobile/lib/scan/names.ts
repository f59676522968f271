import { gazetteerOf, type Gazetteer } from '@companion/rules/contract-text';
import { cachedList } from '@/lib/market/fetching';
import { useCommodities, useLocations } from '@/lib/market/hooks';
import { listKey } from '@/lib/market/lists';
import { queries } from '@/lib/queries';

/** A scan needs no network, so it gives a list that is on its way only this long. */
const LIST_WAIT_MS = 4000;

/** The market's places and goods. Using it also has the lists fetched. */
export function useGazetteer(): Gazetteer {
  const locations = useLocations().data;
  const commodities = useCommodities()?.all;
  return gazetteerOf(locations ?? [], commodities ?? []);
}

async function arrivedList<Name extends 'locations' | 'prices'>(name: Name) {
  const cached = await cachedList(name);
  const query = queries.getQueryCache().find({ queryKey: listKey('live', name) });
  if (cached || query?.state.fetchStatus !== 'fetching') return cached;
  const timeUp = new Promise((resolve) => setTimeout(resolve, LIST_WAIT_MS));
  await Promise.race([Promise.allSettled([query.promise]), timeUp]);
  return cachedList(name);
}

/** The same, once a first fetch has ended. */
export async function arrivedGazetteer(): Promise<Gazetteer> {
  const [locations, prices] = await Promise.all([arrivedList('locations'), arrivedList('prices')]);
  return gazetteerOf(locations ?? [], prices?.commodities ?? []);
}
