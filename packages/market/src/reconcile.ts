import type { ShopItem, ShopList, ShopStock } from '@companion/shared/market';
import type { Fetched, ListName, ListOf } from './market-data';

/** A reply with under half of the stored rows is believed once another agrees this much later. */
export const DOUBT_MS = 30 * 60_000;

interface Doubt {
  rows: number;
  since: number;
}

export interface KeptList<List> extends Fetched<List> {
  /** When the last reply that was taken whole arrived. */
  fetchedAt?: number;
  /** The parts whose latest reply was too short to believe, if any. */
  doubts?: Record<string, Doubt>;
}

/** How a list comes apart into the replies that can each go wrong alone. */
interface Shape<List> {
  split(list: List): Map<string, List>;
  rows(part: List): number;
  join(parts: List[]): List;
}

const whole = <List>(rows: (list: List) => number): Shape<List> => ({
  split: (list) => new Map([['all', list]]),
  rows,
  join: ([list]) => list!,
});

function byCategory({ items, stock }: ShopList): Map<string, ShopList> {
  const parts = new Map<string, { items: ShopItem[]; stock: ShopStock[] }>();
  const stockOf = new Map<string, ShopStock[]>();
  for (const item of items) {
    const name = item.kind === 'ship' ? 'Ships' : item.category;
    const part = parts.get(name) ?? { items: [], stock: [] };
    parts.set(name, part);
    part.items.push(item);
    stockOf.set(item.id, part.stock);
  }
  for (const row of stock) stockOf.get(row.itemId)?.push(row);
  return parts;
}

const SHAPES: { [Name in ListName]: Shape<ListOf<Name>> } = {
  hulls: whole((hulls) => hulls.length),
  locations: whole((locations) => locations.length),
  prices: whole(({ quotes }) => quotes.length),
  travel: whole(({ distances }) => distances.length),
  shopStock: {
    split: byCategory,
    rows: ({ stock }) => stock.length,
    join: (parts) => ({
      items: parts.flatMap(({ items }) => items),
      stock: parts.flatMap(({ stock }) => stock),
    }),
  },
};

/** The list to keep after a refresh: the new one, apart from any part that is in doubt. */
export function reconcile<Name extends ListName>(
  name: Name,
  kept: KeptList<ListOf<Name>> | undefined,
  fetched: Fetched<ListOf<Name>>,
  now: number,
): KeptList<ListOf<Name>> {
  const { split, rows: rowsOf, join }: Shape<ListOf<Name>> = SHAPES[name];
  const parts = split(fetched.list);
  const doubts: Record<string, Doubt> = {};
  for (const [part, stored] of kept ? split(kept.list) : []) {
    const reply = parts.get(part);
    const rows = reply ? rowsOf(reply) : 0;
    if (rows >= rowsOf(stored) / 2) continue;
    const earlier = kept?.doubts?.[part];
    const agrees =
      earlier &&
      earlier.since <= now &&
      Math.min(rows, earlier.rows) >= Math.max(rows, earlier.rows) / 2;
    if (agrees && now - earlier.since >= DOUBT_MS) continue;
    doubts[part] = agrees ? earlier : { rows, since: now };
    parts.set(part, stored);
  }
  if (!kept || Object.keys(doubts).length === 0) return { ...fetched, fetchedAt: now };
  return { ...kept, list: join([...parts.values()]), doubts };
}
