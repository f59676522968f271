import { dotted, figure, scu } from '@companion/shared/format';
import type { QuoteSide } from '@companion/shared/market';
import type { Sighting } from '@companion/shared/sightings';

export const SIDE_WORDS = {
  buy: { verb: 'Buy', amount: 'Stock', none: 'Sold out' },
  sell: { verb: 'Sell', amount: 'Demand', none: 'Won’t buy' },
} as const;

/** A seller's stock, or the room that a buyer has left. */
export function amountLabel(
  quoted: Pick<QuoteSide, 'side' | 'scu'> & { estimated?: boolean },
): string {
  const { amount, none } = SIDE_WORDS[quoted.side];
  if (quoted.scu === null) return `${amount.toLowerCase()} not reported`;
  if (quoted.scu === 0) return none.toLowerCase();
  return `${quoted.estimated ? 'estimated ' : ''}${amount.toLowerCase()} ${scu(quoted.scu)}`;
}

export const sightingLabel = (seen: Pick<Sighting, 'side' | 'price' | 'scu'>): string =>
  dotted(
    seen.price !== null &&
      `${SIDE_WORDS[seen.side].verb.toLowerCase()} at ${figure(seen.price, 2)}`,
    seen.scu !== null && amountLabel(seen),
  );
