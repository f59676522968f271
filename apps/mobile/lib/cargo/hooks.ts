import { quotesByCommodity } from '@companion/rules/cargo';
import type { PriceList, PriceQuote } from '@companion/shared/market';
import { useCallback } from 'react';
import { useRecordsQuery } from '@/lib/db/records';
import { cargoNotes } from '@/lib/db/tables/runs';
import { oncePer, usePrices } from '@/lib/market/hooks';
import { readCargoNotes } from './store';

export const useCargoNotes = () =>
  useRecordsQuery({ key: ['cargoNotes'], tables: [cargoNotes], read: readCargoNotes });

export type QuotesOf = (commodityId: string) => readonly PriceQuote[];

const groupedOf = oncePer(({ quotes }: PriceList) => quotesByCommodity(quotes));
const NONE: readonly PriceQuote[] = [];

/** A commodity's quotes, highest sell price first. There are none until prices have loaded. */
export function useQuotesOf(): QuotesOf {
  const prices = usePrices().data;
  return useCallback(
    (commodityId) => (prices && groupedOf(prices).get(commodityId)) ?? NONE,
    [prices],
  );
}
