import type { Hull, Location, ShopItem, ShopList, ShopStock } from '@companion/shared/market';
import { z } from 'zod';
import { componentItemId, shipItem } from '../shop-items';
import { amount, id, looseText, milliseconds, name, optionalName } from './fields';
import { idIn } from './ids';
import { terminalIdsIn } from './locations';
import { flawed, type RowReader } from './reader';

/** Asked for one by one, because the provider's full list is 6 MB and mostly clothing. */
const PART_CATEGORIES = [
  [19, 'Cooler'],
  [21, 'Power plant'],
  [22, 'Quantum drive'],
  [23, 'Shield generator'],
  [28, 'Mining gadget'],
  [29, 'Mining laser'],
  [30, 'Mining module'],
  [32, 'Gun'],
  [33, 'Missile rack'],
  [34, 'Missile'],
  [35, 'Turret'],
  [70, 'Bomb'],
  [79, 'Point defence'],
  [90, 'Bomb rack'],
] as const;

export const isPartCategory = (number: number): boolean =>
  PART_CATEGORIES.some(([category]) => category === number);

const itemRow = z.object({ id, name, company_name: optionalName, size: looseText });
const saleRow = z.object({ id_terminal: id, price_buy: amount, date_modified: amount });
const itemSaleRow = saleRow.extend({ id_item: id });
const shipSaleRow = saleRow.extend({ id_vehicle: id });

/** Sizes come as "3", "S3" or "". */
function sizeIn(text: string | null): number | null {
  const digits = /^S?(\d{1,2})$/i.exec(text ?? '')?.[1];
  return digits === undefined ? null : Number(digits);
}

async function readCategory(reader: RowReader, number: number, category: string) {
  const options = { params: { id_category: number }, mayBeEmpty: true };
  const [rows, sales] = await Promise.all([
    reader.rows('items', itemRow, options),
    reader.rows('items_prices', itemSaleRow, options),
  ]);
  const items = rows.map((row): ShopItem => ({
    id: componentItemId(row.id),
    kind: 'component',
    name: row.name,
    maker: row.company_name,
    category,
    size: sizeIn(row.size),
  }));
  return { items, sales };
}

export async function readShop(
  reader: RowReader,
  locations: Promise<readonly Location[]>,
  hulls: Promise<readonly Hull[]>,
): Promise<ShopList> {
  const [live, ships, shipSales, ...categories] = await Promise.all([
    locations.then(terminalIdsIn),
    hulls.then((list) => new Map(list.map((hull) => [Number(hull.id), shipItem(hull)]))),
    reader.rows('vehicles_purchases_prices_all', shipSaleRow),
    ...PART_CATEGORIES.map(([number, category]) => readCategory(reader, number, category)),
  ]);
  const parts = new Map(categories.flatMap(({ items }) => items).map((item) => [item.id, item]));
  const partSales = categories.flatMap(({ sales }) => sales);
  // One category may be empty. If all are, every part would wrongly read "Not stocked".
  if (parts.size === 0) throw flawed('empty', 'items');
  if (partSales.length === 0) throw flawed('empty', 'items_prices');

  const stock = new Map<string, ShopStock>();
  function note(item: ShopItem | undefined, row: z.infer<typeof saleRow>) {
    const terminalId = idIn('terminal', row.id_terminal);
    if (!item || row.price_buy === 0 || !live.has(terminalId)) return;
    const key = `${item.id} ${terminalId}`;
    const observedAt = milliseconds(row.date_modified);
    if ((stock.get(key)?.observedAt ?? 0) > observedAt) return;
    const price = row.price_buy;
    stock.set(key, { itemId: item.id, itemKind: item.kind, terminalId, price, observedAt });
  }
  for (const row of partSales) note(parts.get(componentItemId(row.id_item)), row);
  for (const row of shipSales) note(ships.get(row.id_vehicle), row);
  return { items: [...parts.values(), ...ships.values()], stock: [...stock.values()] };
}
