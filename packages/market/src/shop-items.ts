import type { Hull, ShopItem } from '@companion/shared/market';

const SHIP_CATEGORIES = { ship: 'Ship', ground: 'Ground vehicle', addon: 'Ship module' };

export const componentItemId = (number: number): string => `item:${number}`;

export const shipItem = (hull: Hull): ShopItem => ({
  id: `ship:${hull.id}`,
  kind: 'ship',
  name: hull.name,
  maker: hull.maker,
  category: hull.concept ? 'Concept' : SHIP_CATEGORIES[hull.category],
  size: null,
});
