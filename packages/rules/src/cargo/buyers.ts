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
  const groups = new Map<string, PriceQuote[]>();
  for (const quote of quotes) {
    const group = groups.get(quote.commodityId);
    if (group) group.push(quote);
    else groups.set(quote.commodityId, [quote]);
  }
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

/** Buyers by what they would pay for this cargo, which a low demand can make small. */
const byValue = (quotes: readonly PriceQuote[], scu: number): Buyer[] =>
  quotes.map((quote) => asBuyer(quote, scu)).sort((a, b) => b.value - a.value);

/** The most that any one buyer pays for the cargo, or null when nobody buys it. */
export function cargoValue(quotes: readonly PriceQuote[], scu: number): number | null {
  let best = 0;
  for (const quote of quotes) {
    if ((quote.sell ?? 0) * scu <= best) break;
    best = Math.max(best, asBuyer(quote, scu).value);
  }
  return best > 0 ? best : null;
}

/** Up to five terminals that pay more for the cargo than the one it is bound for does now. */
export function betterBuyers(
  quotes: readonly PriceQuote[],
  scu: number,
  terminalId: string,
): Buyer[] {
  const buyers = byValue(quotes, scu);
  const present = buyers.find(({ quote }) => quote.terminalId === terminalId)?.value ?? 0;
  return buyers.filter(({ value }) => value > present).slice(0, BUYERS_SHOWN);
}
