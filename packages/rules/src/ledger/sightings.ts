import type { Deal } from '@companion/shared/ledger';
import type { Sighting } from '@companion/shared/sightings';

/** A price that was logged or typed was seen at the kiosk. One taken from the plan was not. */
export const sightingsOf = (deals: readonly Deal[]): Sighting[] =>
  deals.flatMap(({ kind, source, terminalId, commodityId, scu, total, at }) => {
    if ((kind !== 'buy' && kind !== 'sell') || source === 'planned' || !terminalId) return [];
    const price = Math.round((total! / scu) * 100) / 100;
    return price > 0 ? { terminalId, commodityId, side: kind, price, scu: null, seenAt: at } : [];
  });
