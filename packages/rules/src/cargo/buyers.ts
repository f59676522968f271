import { groupBy } from '@companion/shared/groups';
import type { PriceQuote } from '@companion/shared/market';

const BUYERS_SHOWN = 5;

export interface Buyer {
  quote: PriceQuote;
  price: number;
  /** How much of the cargo the buyer takes. Unreported demand caps nothing. */
  takesScu: number;
  /** What it pays for that much. */
  value: number;
}

/** Every quote, grouped by commodity, with the highest sell price first and then the newest. */
export function quotesByCommodity(quotes: readonly PriceQuote[]): Map<string, PriceQuote[]> {
  const groups = groupBy(quotes, ({ commodityId }) => commodityId);
  for (const group of groups.values()) {
    group.sort((a, b) => (b.sell ?? 0) - (a.sell ?? 0) || b.observedAt - a.observedAt);
  }
  return groups;
}

function asBuyer(quote: PriceQuote, scu: number): Buyer {
  const price = quote.sell ?? 0;
  const takesScu = Math.min(scu, quote.demandScu ?? scu);
  return { quote, price, takesScu, value: takesScu * price };
}

/** The five highest sell prices. `quotes` is one group of `quotesByCommodity`. */
export const topBuyers = (quotes: readonly PriceQuote[], scu: number): Buyer[] =>
  quotes
    .slice(0, BUYERS_SHOWN)
    .filter((quote) => quote.sell)
    .map((quote) => asBuyer(quote, scu));

/** The one buyer that pays most for the cargo, or null when nobody takes any of it. */
export function bestBuyer(quotes: readonly PriceQuote[], scu: number): Buyer | null {
  let best: Buyer | null = null;
  for (const quote of quotes) {
    if ((quote.sell ?? 0) * scu <= (best?.value ?? 0)) break;
    const buyer = asBuyer(quote, scu);
    if (buyer.value > (best?.value ?? 0)) best = buyer;
  }
  return best;
}
