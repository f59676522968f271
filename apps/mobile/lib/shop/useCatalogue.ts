import { catalogueOf, catalogueSearch } from '@companion/rules/shop';
import type { ShopList } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import { oncePer, useShopList } from '@/lib/market/hooks';

const entriesOf = oncePer((list: ShopList) =>
  sortedByName(catalogueOf(list), ({ item }) => item.name),
);

/** Indexing takes longer than the first rows take to draw, so it waits until the field is focused. */
export const searchOf = oncePer(catalogueSearch);

/** Every item in order of name, and the one with this id. */
export function useCatalogue(itemId: string | undefined) {
  const list = useShopList();
  const entries = list.data && entriesOf(list.data);
  return { list, entries, entry: entries?.find(({ item }) => item.id === itemId) };
}
