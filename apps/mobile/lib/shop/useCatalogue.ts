import { catalogueOf, catalogueSearch } from '@companion/rules/shop';
import type { ShopList } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import { oncePer, useShopList } from '@/lib/market/hooks';

const searchableOf = oncePer((list: ShopList) => {
  const entries = sortedByName(catalogueOf(list), ({ item }) => item.name);
  return {
    search: catalogueSearch(entries),
    byId: (id: string | undefined) => entries.find(({ item }) => item.id === id),
  };
});

export type Catalogue = ReturnType<typeof searchableOf>;

export function useCatalogue() {
  const list = useShopList();
  return { list, catalogue: list.data && searchableOf(list.data) };
}
