import type { Atlas } from '@companion/market/atlas';
import type { Location, PriceList } from '@companion/shared/market';
import { oncePer, useAtlas, usePrices } from '@/lib/market/hooks';

const tradingIds = oncePer((atlas: Atlas) =>
  oncePer(({ quotes }: PriceList) => {
    const terminalIds = [...new Set(quotes.map(({ terminalId }) => terminalId))];
    return new Set(terminalIds.flatMap(atlas.path).map(({ id }) => id));
  }),
);

/** A picker's filter: terminals with commodity prices, and the places, bodies and systems around them. */
export function useTradingLocations(): (location: Location) => boolean {
  const atlas = useAtlas();
  const prices = usePrices().data;
  return ({ id }) => !!atlas && !!prices && tradingIds(atlas)(prices).has(id);
}
