import type { Hull, Location, Ware } from '@companion/shared/market';
import { z } from 'zod';
import { sortedByName } from '@companion/shared/names';
import { componentItemId, shipItem } from '../shop-items';
import { amount, id, milliseconds, name } from './fields';
import { providerNumber } from './ids';
import type { RowReader } from './reader';
import { isPartCategory } from './shop';

const priced = z.object({
  price_buy: amount,
  price_sell: amount,
  price_rent: amount,
  date_modified: amount,
});
const itemRow = priced.extend({ id_item: id, id_category: amount, item_name: name });
const goodRow = priced.extend({ commodity_name: name });
const shipRow = priced.extend({ id_vehicle: id });

type NamedRow = z.infer<typeof priced> & Pick<Ware, 'name' | 'itemId'>;

const RESOURCES = {
  item: 'items_prices',
  fuel: 'fuel_prices',
  ore: 'commodities_raw_prices',
  shipSale: 'vehicles_purchases_prices',
  shipRental: 'vehicles_rentals_prices',
};

type Hulls = () => Promise<readonly Hull[]>;

async function rowsAt(reader: RowReader, terminal: Location, hulls: Hulls): Promise<NamedRow[]> {
  const service = terminal.terminal?.service;
  const options = { params: { id_terminal: providerNumber(terminal.id) }, mayBeEmpty: true };
  switch (service) {
    case 'item':
      return (await reader.rows(RESOURCES[service], itemRow, options)).map((row) => ({
        ...row,
        name: row.item_name,
        itemId: isPartCategory(row.id_category) ? componentItemId(row.id_item) : undefined,
      }));
    case 'fuel':
    case 'ore':
      return (await reader.rows(RESOURCES[service], goodRow, options)).map((row) => ({
        ...row,
        name: row.commodity_name,
      }));
    case 'shipSale':
    case 'shipRental': {
      const ships = new Map((await hulls()).map((hull) => [Number(hull.id), shipItem(hull)]));
      return (await reader.rows(RESOURCES[service], shipRow, options)).flatMap((row) => {
        const ship = ships.get(row.id_vehicle);
        return ship ? [{ ...row, name: ship.name, itemId: ship.id }] : [];
      });
    }
    default:
      return [];
  }
}

export async function readWares(
  reader: RowReader,
  terminal: Location,
  hulls: Hulls,
): Promise<readonly Ware[]> {
  const rows = await rowsAt(reader, terminal, hulls);
  const newest = new Map<string, Ware>();
  for (const row of rows.sort((a, b) => a.date_modified - b.date_modified)) {
    const ware = {
      name: row.name,
      itemId: row.itemId,
      observedAt: milliseconds(row.date_modified),
    };
    for (const side of ['buy', 'sell', 'rent'] as const) {
      const price = row[`price_${side}`];
      if (price > 0) newest.set(`${side} ${row.name}`, { ...ware, side, price });
    }
  }
  return sortedByName([...newest.values()], (ware) => ware.name);
}
