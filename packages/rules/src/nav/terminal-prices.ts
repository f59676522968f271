import type { PriceQuote } from '@companion/shared/market';

/** What a terminal sells to the player and buys from them, dearest first. */
export function quotesAt(quotes: readonly PriceQuote[], terminalId: string) {
  const here = quotes.filter((quote) => quote.terminalId === terminalId);
  const side = (price: 'buy' | 'sell') =>
    here.filter((quote) => quote[price] !== null).sort((a, b) => b[price]! - a[price]!);
  return { buy: side('buy'), sell: side('sell') };
}
