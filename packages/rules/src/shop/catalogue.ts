import type { ShopItem, ShopList, ShopStock } from '@companion/shared/market';
import { searchOver } from '@companion/shared/search';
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

export const catalogueSearch = (entries: readonly CatalogueEntry[]) =>
  searchOver(entries, ({ item: { name, maker, category, size } }) => ({
    name,
    also: `${maker ?? ''} ${category} ${size === null ? '' : `s${size} size${size}`}`,
  }));
