import { quotesByCommodity } from '@companion/rules/cargo';
import type { PriceList, PriceQuote } from '@companion/shared/market';
import { useCallback } from 'react';
import { useRecords } from '@/lib/db/records';
import { cargoNotes } from '@/lib/db/tables/runs';
import { usePrices } from '@/lib/market/hooks';
import { readCargoNotes } from './store';

export const useCargoNotes = () =>
  useRecords({ key: ['cargoNotes'], tables: [cargoNotes], read: readCargoNotes });

export type QuotesOf = (commodityId: string) => readonly PriceQuote[];

const grouped = new WeakMap<PriceList, Map<string, PriceQuote[]>>();
const NONE: readonly PriceQuote[] = [];

/** A commodity's quotes, highest sell price first. There are none until prices have loaded. */
export function useQuotesOf(): QuotesOf {
  const prices = usePrices().data;
  return useCallback(
    (commodityId) => {
      if (!prices) return NONE;
      if (!grouped.has(prices)) grouped.set(prices, quotesByCommodity(prices.quotes));
      return grouped.get(prices)!.get(commodityId) ?? NONE;
    },
    [prices],
  );
}
