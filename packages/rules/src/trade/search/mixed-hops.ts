import { BOTH_KIOSKS_MINUTES, MINUTES_PER_SCU } from '../../travel';
import { fillHold } from '../load/fill';
import { HopFinder, worthOf, type Outlook, type Position, type Visit } from './hop-finder';

/** By buyer: limits on what a mixed cargo from one seller can earn. */
interface Ceilings {
  profit: Float64Array;
  /** For each aUEC spent. */
  perCash: Float64Array;
}

const STEPS = { scan: 10, trade: 5, look: 8, flight: 4, fill: 20, filledTrade: 22, hull: 8 };

/** Fills the hold for each buyer whose ceiling could be enough. */
export class MixedHops extends HopFinder {
  private readonly ceilings: Ceilings[] = [];

  scan(
    { terminal: from, cash, minutesLeft }: Position,
    outlook: Outlook,
    threshold: number,
    visit: Visit,
  ): void {
    const { hold, space, pacer, timed } = this;
    const { supply, forecast, rate, rest } = outlook;
    const { richest } = rest;
    const ceilings = (this.ceilings[from] ??= this.ceilingsFrom(from));
    let steps = STEPS.scan + richest.length;
    for (let to = 0; to < richest.length; to++) {
      let most = ceilings.profit[to]!;
      if (most === 0 || most + richest[to]! <= threshold) continue;
      steps += STEPS.look + (timed ? STEPS.flight : 0);
      most = Math.min(most, cash * ceilings.perCash[to]!);
      const leastMinutes = timed ? space.flightMinutes(from, to) + BOTH_KIOSKS_MINUTES : 0;
      const after = rest.at(to, cash + most, minutesLeft - leastMinutes);
      if (most - rate * leastMinutes + after <= threshold) continue;

      const trades = space.graph.between(from, to);
      steps += STEPS.fill + STEPS.filledTrade * trades.length + STEPS.hull * hold.hulls.length;
      const { loads, scu, profit } = fillHold(trades, hold, supply, cash);
      const value = forecast
        ? loads.reduce((sum, load) => sum + forecast.profitOf(load.offer, load.bid, load.scu), 0)
        : profit;
      const minutes = timed ? leastMinutes + scu * MINUTES_PER_SCU : 0;
      const worth = worthOf(value, scu, minutes, outlook);
      if (scu === 0 || worth + after <= threshold) continue;
      threshold = visit({ to, loads, scu, profit, value, minutes, worth });
    }
    pacer.steps += steps;
  }

  private ceilingsFrom(from: number): Ceilings {
    const { graph, supply, index } = this.space;
    const room = this.hold.scu;
    const count = index.terminals.length;
    const profit = new Float64Array(count);
    const perCash = new Float64Array(count);
    const widestMargin = new Float64Array(count);
    for (const { offer, buyers } of graph.offersAt[from]!) {
      const onOffer = Math.min(room, supply[offer.at]!);
      for (const { terminal: to, price, at } of buyers.bids) {
        const margin = price - offer.price;
        if (margin <= 0) break;
        this.pacer.steps += STEPS.trade;
        if (margin > widestMargin[to]!) widestMargin[to] = margin;
        if (margin > perCash[to]! * offer.price) perCash[to] = margin / offer.price;
        const sum = profit[to]! + margin * Math.min(onOffer, supply[at]!);
        profit[to] = Math.min(sum, room * widestMargin[to]!);
      }
    }
    profit[from] = 0;
    return { profit, perCash };
  }
}
