import { BOTH_KIOSKS_MINUTES, MINUTES_PER_SCU } from '../../travel';
import { HopFinder, worthOf, type Outlook, type Position, type Visit } from './hop-finder';

const STEPS = { scan: 10, offer: 5, load: 4, forecast: 6, flight: 2, handling: 7, hop: 8 };

/** Goes down each good's bids by price, and stops where none that is left could be enough. */
export class SingleGoodHops extends HopFinder {
  /** By seller and buyer: the minutes of a hop with no cargo, filled in as they are needed. */
  private readonly leastMinutes: number[][] = [];

  scan(
    { terminal: from, cash, minutesLeft }: Position,
    outlook: Outlook,
    threshold: number,
    visit: Visit,
  ): void {
    const { hold, space, timed } = this;
    const { supply, forecast, rate, partLoads, rest } = outlook;
    const { richest, richestBelow, poorer, minutesStep, cashLevels } = rest;
    const leastMinutes = (this.leastMinutes[from] ??= new Array(timed ? richest.length : 0));
    const offers = space.graph.offersAt[from]!;
    const leastCharge = rate * BOTH_KIOSKS_MINUTES;
    let steps = STEPS.scan + STEPS.offer * offers.length;
    for (let each = 0; each < offers.length; each++) {
      const { offer, buyers } = offers[each]!;
      const { bids, prices, terminals, offset } = buyers;
      const { price } = offer;
      let onOffer = supply[offer.at]!;
      if (onOffer > hold.scu) onOffer = hold.scu;
      if ((onOffer + 1) * price > cash) onOffer = Math.min(onOffer, Math.floor(cash / price));
      if (onOffer <= 0) continue;
      const weight = forecast ? onOffer * forecast.of(offer).share : onOffer;
      let level = -1;
      let at = 0;
      for (let bar = threshold + leastCharge; at < prices.length; at++) {
        const margin = prices[at]! - price;
        let restNeeded = bar - weight * margin;
        if (margin <= 0 || richestBelow[offset + at]! <= restNeeded) break;
        const to = terminals[at]!;
        if (richest[to]! <= restNeeded) continue;
        // Later bids pay less, so the first one's level serves for them too.
        if (level < 0) level = rest.levelOf(cash + onOffer * margin);
        let minutes = 0;
        let cell = level;
        if (timed) {
          steps += STEPS.flight;
          minutes = leastMinutes[to] ??= space.flightMinutes(from, to) + BOTH_KIOSKS_MINUTES;
          if (minutes > minutesLeft) continue;
          // As `cellOf` would, without the cost of a call for every bid.
          cell += (((minutesLeft - minutes) / minutesStep) | 0) * cashLevels;
          restNeeded += rate * minutes - leastCharge;
          if (richest[to]! <= restNeeded) continue;
        }
        if (poorer[to]![cell]! <= restNeeded || to === from) continue;

        steps += STEPS.load + (forecast ? STEPS.forecast : 0);
        const bid = bids[at]!;
        const demand = supply[bid.at]!;
        const scu = hold.fit(demand < onOffer ? demand : onOffer, offer.boxes & bid.boxes);
        const value = forecast ? forecast.profitOf(offer, bid, scu) : scu * margin;
        if (scu === 0 || value + richest[to]! <= bar) continue;
        let worth = value;
        if (timed) {
          steps += STEPS.handling;
          minutes += scu * MINUTES_PER_SCU;
          worth = worthOf(value, scu, minutes, outlook);
          const left = minutesLeft - minutes + (partLoads ? scu * MINUTES_PER_SCU : 0);
          if (worth + rest.at(to, cash + scu * margin, left) <= threshold) continue;
        }
        steps += STEPS.hop;
        const loads = [{ offer, bid, scu }];
        threshold = visit({ to, loads, scu, profit: scu * margin, value, minutes, worth });
        bar = threshold + leastCharge;
      }
      steps += at;
    }
    this.pacer.steps += steps;
  }
}
