import type { Location, ShopItem, ShopList, ShopStock, Ware } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import { shipItem } from '../shop-items';
import { sampleHulls } from './hulls';
import { sampleId, sampleLocations } from './map';
import { reportedAt, varied } from './variation';

type Part = [name: string, maker: string, category: string, size: number, price: number | null];

/** Prices are invented. Nobody stocks a part that has none. */
const PARTS: Part[] = [
  ['Atlas', 'Roberts Space Industries', 'Quantum drive', 1, 42_000],
  ['Crossfield', 'Wei-Tek', 'Quantum drive', 2, 96_000],
  ['XL-1', 'Wei-Tek', 'Quantum drive', 2, null],
  ['Pontes', 'Wei-Tek', 'Quantum drive', 3, 210_000],
  ['Palisade', 'Basilisk', 'Shield generator', 1, 38_000],
  ['FR-76', 'Gorgon Defender', 'Shield generator', 2, null],
  ['Rampart', 'Basilisk', 'Shield generator', 2, 88_000],
  ['JS-300', 'Amon & Reese', 'Power plant', 1, 47_000],
  ['Snowpack', 'J-Span', 'Cooler', 2, 64_000],
  ['CF-337 Panther Repeater', 'Klaus & Werner', 'Gun', 3, 31_000],
  ['Omnisky IX Cannon', 'Amon & Reese', 'Gun', 3, 35_000],
  ['Helix I Mining Laser', 'Thermyte Concern', 'Mining laser', 1, 56_000],
];

export function sampleShop(now: number): ShopList {
  const terminals = sampleLocations();
  function stockOf(item: ShopItem, price: number | null): ShopStock[] {
    if (price === null) return [];
    const service = item.kind === 'ship' ? 'shipSale' : 'item';
    return terminals
      .filter(({ terminal }) => terminal?.service === service)
      .sort((a, b) => varied(item.name, a.id) - varied(item.name, b.id))
      .slice(0, 1 + Math.floor(varied(item.name) * 4))
      .map(({ id }) => ({
        itemId: item.id,
        itemKind: item.kind,
        terminalId: id,
        price: Math.round(price * (0.95 + varied(id, item.name) * 0.1)),
        observedAt: reportedAt(id, now),
      }));
  }
  const priced = [
    ...PARTS.map(([name, maker, category, size, price]) => ({
      item: { id: sampleId('item', name), kind: 'component' as const, name, maker, category, size },
      price,
    })),
    ...sampleHulls().map((hull) => ({
      item: shipItem(hull),
      price: hull.concept ? null : Math.round(600_000 + 400_000 * Math.sqrt(hull.cargoScu)),
    })),
  ];
  return {
    items: priced.map(({ item }) => item),
    stock: priced.flatMap(({ item, price }) => stockOf(item, price)),
  };
}

const FUELS = { 'Hydrogen Fuel': 200, 'Quantum Fuel': 1000 };

export function sampleWares({ id, terminal }: Location, now: number): readonly Ware[] {
  const observedAt = reportedAt(id, now);
  if (terminal?.service === 'fuel') {
    return Object.entries(FUELS).map(([name, price]) => ({ name, side: 'buy', price, observedAt }));
  }
  const { items, stock } = sampleShop(now);
  const names = new Map(items.map((item) => [item.id, item.name]));
  const wares = stock
    .filter(({ terminalId }) => terminalId === id)
    .map(({ itemId, price }): Ware => ({
      name: names.get(itemId)!,
      side: 'buy',
      price,
      observedAt,
      itemId,
    }));
  return sortedByName(wares, ({ name }) => name);
}
