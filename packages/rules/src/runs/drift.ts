import type { PriceQuote } from '@companion/shared/market';
import type { Leg } from '@companion/shared/runs';
import type { NextAction } from './figures';
import { expectedProfit, isOpen } from './leg';

/** Prices wander by a few per cent between reports; a tenth of the profit is worth a warning. */
const CLEARLY_WORSE = 0.1;

export type DriftCause = 'buyPrice' | 'stock' | 'sellPrice' | 'demand' | 'notSold' | 'notBought';

export interface Drift {
  /** The profit that the leg promised, and what today's quotes give. */
  was: number;
  now: number;
  causes: DriftCause[];
}

/**
 * Says whether quotes newer than the plan have made an open leg clearly worse. `quotes` are the
 * present ones for the leg's commodity. Older or equal reports are ignored: the plan already
 * allowed for them, and for what earlier legs took.
 */
export function driftOf(leg: Leg, quotes: readonly PriceQuote[]): Drift | null {
  if (!isOpen(leg) || quotes.length === 0) return null;
  const causes: DriftCause[] = [];
  let { scu, buyPrice, sellPrice } = leg;

  if (leg.status === 'planned') {
    const offer = quotes.find((q) => q.terminalId === leg.fromTerminalId && q.buy !== null);
    if (!offer?.buy) {
      causes.push('notSold');
      scu = 0;
    } else if (offer.observedAt > leg.buyObservedAt) {
      if (offer.buy > buyPrice) causes.push('buyPrice');
      if ((offer.stockScu ?? scu) < scu) causes.push('stock');
      buyPrice = offer.buy;
      scu = Math.min(scu, offer.stockScu ?? scu);
    }
  }

  const bid = quotes.find((q) => q.terminalId === leg.toTerminalId && q.sell !== null);
  if (!bid?.sell) {
    causes.push('notBought');
    scu = 0;
  } else if (bid.observedAt > leg.sellObservedAt) {
    if (bid.sell < sellPrice) causes.push('sellPrice');
    if ((bid.demandScu ?? scu) < scu) causes.push('demand');
    sellPrice = bid.sell;
    scu = Math.min(scu, bid.demandScu ?? scu);
  }

  const was = expectedProfit(leg);
  const now = scu === 0 ? 0 : scu * (sellPrice - buyPrice);
  // Cargo aboard that cannot be sold is bad news even on a leg that was already losing money.
  const stranded = leg.status === 'bought' && scu <= leg.scu * (1 - CLEARLY_WORSE);
  const worse = stranded || (now < was && was - now >= Math.abs(was) * CLEARLY_WORSE);
  return worse && causes.length > 0 ? { was, now, causes } : null;
}

/** The price that an action will meet: the plan's, unless the terminal has reported since. */
export function latestPrice(
  { kind, leg }: NextAction,
  quotes: readonly PriceQuote[],
): { price: number; observedAt: number } {
  const [terminalId, price, observedAt] =
    kind === 'buy'
      ? [leg.fromTerminalId, leg.buyPrice, leg.buyObservedAt]
      : [leg.toTerminalId, leg.sellPrice, leg.sellObservedAt];
  const newer = quotes.find(
    (quote) => quote.terminalId === terminalId && quote[kind] && quote.observedAt > observedAt,
  );
  return newer ? { price: newer[kind]!, observedAt: newer.observedAt } : { price, observedAt };
}
