import { millisecondsInHour } from 'date-fns/constants';
import type { Side } from './market-index';

/** The model is explained in docs/dev/route-search.md. */
const FRESH_HOURS = 6;
const DRIFT_HALF_LIFE_HOURS = 48;
/** The share of a leg's profit that each of its two reports loses, once it has fully drifted. */
const LOSS = { first: 0.2, later: 0.5 };

/** From 0 for a fresh report toward 1 for a very old one. */
function driftOf({ observedAt }: Side, now: number): number {
  const hours = (now - observedAt) / millisecondsInHour - FRESH_HOURS;
  return hours > 0 ? 1 - 0.5 ** (hours / DRIFT_HALF_LIFE_HOURS) : 0;
}

/** The worse of the last price and the average, unless the last is fresh or the player's own. */
function likelyPrice({ quote, side, price }: Side, drift: number): number {
  const average = (side === 'buy' ? quote.buyAverage : quote.sellAverage) ?? price;
  if (drift === 0) return price;
  return side === 'buy' ? Math.max(price, average) : Math.min(price, average);
}

/** What trades are likely to earn on a route's first leg, or on its later ones. */
export class Forecast {
  private readonly known: { price: number; share: number }[];

  constructor(
    sideCount: number,
    private readonly now: number,
    private readonly leg: keyof typeof LOSS,
  ) {
    this.known = new Array(sideCount);
  }

  /** A side's likely price, and the share of a profit that its report is good for. */
  of(side: Side): { price: number; share: number } {
    const known = this.known[side.at];
    if (known) return known;
    const drift = driftOf(side, this.now);
    const share = 1 - drift * LOSS[this.leg];
    return (this.known[side.at] = { price: likelyPrice(side, drift), share });
  }

  /** Never below 0, since a pilot who sees a loss coming does not trade. */
  profitOf(offer: Side, bid: Side, scu: number): number {
    const buy = this.of(offer);
    const sell = this.of(bid);
    return sell.price > buy.price ? scu * (sell.price - buy.price) * buy.share * sell.share : 0;
  }
}
