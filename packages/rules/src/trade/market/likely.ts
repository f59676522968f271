import { millisecondsInHour } from 'date-fns/constants';
import type { Side } from './market-index';

/** The model is explained in docs/dev/route-search.md. */
const FRESH_HOURS = 6;
const DRIFT_HALF_LIFE_HOURS = 48;
/** The share of a leg's profit that each of its two reports loses, once it has fully drifted. */
const LOSS = { first: 0.05, later: 0.2 };

interface Expectation {
  /** From 0 for a fresh report toward 1 for a very old one. */
  drift: number;
  price: number;
  /** The share of a profit that the report is good for. */
  share: number;
}

function expectationOf(
  { quote, side, price, observedAt }: Side,
  now: number,
  loss: number,
): Expectation {
  const hours = (now - observedAt) / millisecondsInHour - FRESH_HOURS;
  const drift = hours > 0 ? 1 - 0.5 ** (hours / DRIFT_HALF_LIFE_HOURS) : 0;
  const worse =
    side === 'buy'
      ? Math.max(price, quote.buyAverage ?? price)
      : Math.min(price, quote.sellAverage ?? price);
  return { drift, price: price + (worse - price) * drift, share: 1 - drift * loss };
}

/** What trades are likely to earn on a route's first leg, or on its later ones. */
export class Forecast {
  private readonly known: Expectation[];

  constructor(
    sideCount: number,
    private readonly now: number,
    private readonly leg: keyof typeof LOSS,
  ) {
    this.known = new Array(sideCount);
  }

  of(side: Side): Expectation {
    return (this.known[side.at] ??= expectationOf(side, this.now, LOSS[this.leg]));
  }

  /** Never below 0, since a pilot who sees a loss coming does not trade. */
  profitOf(offer: Side, bid: Side, scu: number): number {
    const buy = this.of(offer);
    const sell = this.of(bid);
    if (sell.price <= buy.price) return 0;
    // The wider a gap between two prices, the less of it lasts.
    const lasting = (buy.price / sell.price) ** ((buy.drift + sell.drift) / 2);
    return scu * (sell.price - buy.price) * lasting * buy.share * sell.share;
  }
}
