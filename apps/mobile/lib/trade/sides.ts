import type { RouteLeg } from '@companion/rules/trade';
import { sideOf, type QuoteSide } from '@companion/shared/market';

/** What a leg buys from, and what it sells to. */
export const sidesOf = (leg: RouteLeg): QuoteSide[] => [
  sideOf(leg.buyQuote, 'buy')!,
  sideOf(leg.sellQuote, 'sell')!,
];
