import type { ShopItem, ShopList, ShopStock } from '@companion/shared/market';
import { plainWords, searchOver } from '@companion/shared/search';
import { rarityOf, type Rarity } from './rarity';

export interface CatalogueEntry {
  item: ShopItem;
  /** Cheapest first, one for each terminal. */
  offers: ShopStock[];
  rarity: Rarity;
}

/** Every item with where it is sold. Rarity counts the terminals that sell its kind. */
export function catalogueOf({ items, stock }: ShopList): CatalogueEntry[] {
  const sellers = { component: new Set<string>(), ship: new Set<string>() };
  const offersOf = new Map(items.map(({ id }): [string, ShopStock[]] => [id, []]));
  for (const offer of stock) {
    sellers[offer.itemKind].add(offer.terminalId);
    offersOf.get(offer.itemId)?.push(offer);
  }
  return items.map((item) => {
    const offers = offersOf.get(item.id)!.sort((a, b) => a.price - b.price);
    return { item, offers, rarity: rarityOf(offers.length, sellers[item.kind].size) };
  });
}

const SIZE_TERM = /\b(?:s|size ?)(\d{1,2})\b/g;

/** A size is a filter and not a word, which would also be the start of bigger sizes. */
export function catalogueSearch(entries: readonly CatalogueEntry[]) {
  const search = searchOver(entries, ({ item: { name, maker, category, size } }) => ({
    name,
    also: `${maker ?? ''} ${category} ${size === null ? '' : 'size'}`,
  }));
  const sizesIn = (text: string) =>
    Array.from(plainWords(text).matchAll(SIZE_TERM), ([, digits]) => Number(digits));

  return (query: string): readonly CatalogueEntry[] => {
    const wanted = sizesIn(query);
    if (wanted.length === 0) return search(query);
    return search(plainWords(query).replace(SIZE_TERM, '')).filter(({ item: { size, name } }) =>
      [size, ...sizesIn(name)].some((each) => each !== null && wanted.includes(each)),
    );
  };
}
