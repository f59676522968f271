import type { Commodity } from '@companion/shared/market';
import type { ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { commoditiesOf, usePrices } from '@/lib/market/hooks';
import { ILLEGAL_PILL } from '@/lib/trade/badges';
import { WaitingSheet } from './WaitingSheet';

export const commodityText = ({ name }: Commodity) => ({
  name,
  // Traders write "RMC" for Recycled Material Composite.
  also: name.match(/\b[A-Z]/g)?.join(''),
});

interface CommodityPickerProps {
  title: string;
  selectedId?: string | null;
  /** Under the search field, such as a row that takes the text as typed. */
  above?: (typed: string) => ReactNode;
  onPick: (commodity: Commodity) => unknown;
  onClose: () => void;
}

/** Render it only while it is open. */
export function CommodityPicker({ selectedId, ...sheet }: CommodityPickerProps) {
  const prices = usePrices();
  if (!prices.data) return <WaitingSheet {...sheet} list={prices} />;
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search commodities"
      items={commoditiesOf(prices.data).all}
      textOf={commodityText}
      keyOf={({ id }) => id}
      rowOf={({ id, name, illegal }) => ({
        title: name,
        pills: illegal ? [ILLEGAL_PILL] : [],
        selected: id === selectedId,
      })}
    />
  );
}
