import type { Location } from '@companion/shared/market';
import { useMemo } from 'react';
import { useAtlas, usePrices } from '@/lib/market/hooks';

/** A picker's filter: terminals with commodity prices, and the places, bodies and systems around them. */
export function useTradingLocations(): (location: Location) => boolean {
  const atlas = useAtlas();
  const prices = usePrices().data;
  return useMemo(() => {
    let trading: Set<string> | undefined;
    return ({ id }) => {
      trading ??= new Set(
        [...new Set(prices?.quotes.map(({ terminalId }) => terminalId))]
          .flatMap((terminalId) => atlas?.path(terminalId) ?? [])
          .map((location) => location.id),
      );
      return trading.has(id);
    };
  }, [atlas, prices]);
}
