import { quotesByCommodity } from '@companion/rules/cargo';
import { freeHold, type CargoLine, type QuotesOf } from '@companion/rules/ledger';
import type { Hold } from '@companion/shared/fleet';
import type { PriceList } from '@companion/shared/market';
import { useMemo } from 'react';
import { preloadRecords, useRecordsQuery } from '@/lib/db/records';
import { BOOKS, readLots } from '@/lib/ledger/read';
import { oncePer, usePrices } from '@/lib/market/hooks';
import { readCargo, readLastTerminal } from './store';

const CARGO = { ...BOOKS, key: ['cargo'], read: readCargo };

export const preloadCargo = (): Promise<void> => preloadRecords(CARGO);

/** What every ship has aboard. Undefined until it has been read. */
export const useCargo = (): CargoLine[] | undefined => useRecordsQuery(CARGO).data;

/** A hold less the cargo that is aboard. Null until that has been read. */
export function useFreeHold(hold: Hold | null): Hold | null {
  const cargo = useCargo();
  return useMemo(() => (hold && cargo ? freeHold(hold, cargo) : null), [hold, cargo]);
}

/** The deals behind one line. */
export function useDealsOf({ parcels }: CargoLine) {
  const lotIds = parcels.map(({ lotId }) => lotId);
  return useRecordsQuery({ ...BOOKS, key: ['lots', lotIds], read: (sql) => readLots(sql, lotIds) })
    .data;
}

export const useLastTerminal = (shipId: string | null) =>
  useRecordsQuery({
    ...BOOKS,
    key: ['lastTerminal', shipId],
    read: (sql) => readLastTerminal(sql, shipId),
  }).data;

const NO_PRICES: PriceList = { commodities: [], quotes: [] };

const lookUpIn = oncePer(({ quotes }: PriceList): QuotesOf => {
  let groups: ReturnType<typeof quotesByCommodity> | undefined;
  return (commodityId) =>
    (groups ??= quotesByCommodity(quotes)).get(commodityId) ?? NO_PRICES.quotes;
});

/** A commodity's quotes, highest sell price first. There are none until prices have loaded. */
export const useQuotesOf = (): QuotesOf => lookUpIn(usePrices().data ?? NO_PRICES);
