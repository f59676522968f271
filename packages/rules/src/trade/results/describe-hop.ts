import { cargoMinutes } from '../../travel';
import { packBoxes } from '../load/boxes';
import type { CargoHold } from '../load/hold';
import { loadingFee } from '../load/loading-fee';
import type { Load } from '../market/market-index';
import type { Supply } from '../market/supply';
import type { Hop } from '../search/hop-finder';
import type { SearchSpace } from '../search/search-space';
import type { BoxPlan, HullLoad, LoadLimit, RouteHop, RouteLeg } from '../types';

/** Losing a cargo that cost more than this share of the cash ends the evening. */
const HIGH_STAKE = 0.8;

/** How things stand before a hop. */
interface Outset {
  order: number;
  cash: number;
  supply: Supply;
}

export function describeHop(space: SearchSpace, hop: Hop, outset: Outset): RouteHop {
  const { index, hold, travel } = space;
  const { order, supply } = outset;
  const from = index.terminals[hop.loads[0]!.offer.terminal]!;
  const to = index.terminals[hop.to]!;
  const services = Number(!!from.facts.hasLoadingService) + Number(!!to.facts.hasLoadingService);
  const forecast = space.forecasts[order === 0 ? 'first' : 'later'];
  const shares = hold.hulls.length > 1 ? hold.stow(hop.loads).shares : null;
  let room = hold.scu;
  let spent = 0;
  const legs = hop.loads.map((load): RouteLeg => {
    const { offer, bid, scu } = load;
    const limitedBy = limitOf(load, room, outset.cash - spent, supply);
    const { boxPlan, split } = packingOf(hold, load, shares?.get(load));
    room -= scu;
    spent += scu * offer.price;
    return {
      order,
      fromTerminalId: from.id,
      toTerminalId: to.id,
      commodityId: offer.quote.commodityId,
      scu,
      buyPrice: offer.price,
      sellPrice: bid.price,
      cost: scu * offer.price,
      profit: scu * (bid.price - offer.price),
      likely: forecast.profitOf(offer, bid, scu),
      limitedBy,
      buyQuote: offer.quote,
      sellQuote: bid.quote,
      stale: Math.min(offer.observedAt, bid.observedAt) < space.staleBefore,
      illegal: offer.illegal,
      boxPlan,
      split,
      loadingFee: services * loadingFee(scu, boxPlan.boxes),
    };
  });
  const trip = travel.between(from.id, to.id);
  const crossesLawless =
    trip.jumps > 1 && travel.path(from.id, to.id).some(({ toId }) => index.isLawless(toId));
  return {
    fromTerminalId: from.id,
    toTerminalId: to.id,
    legs,
    scu: hop.scu,
    spareScu: room,
    trip,
    minutes: trip.minutes + cargoMinutes(hop.scu),
    lawless: index.isLawless(from.id) || index.isLawless(to.id) || crossesLawless,
    highStake: spent > HIGH_STAKE * outset.cash,
  };
}

/** Of limits that bind together, names the one that more cash would not lift. */
function limitOf({ offer, bid }: Load, room: number, cash: number, supply: Supply): LoadLimit {
  const stock = supply[offer.at]!;
  const demand = supply[bid.at]!;
  const least = Math.min(room, stock, demand, Math.floor(cash / offer.price));
  if (least === room) return 'hold';
  if (least === stock) return 'stock';
  return least === demand ? 'demand' : 'cash';
}

/** A fleet's boxes are those of its hulls, which can be more than one hold would need. */
function packingOf(
  hold: CargoHold,
  { offer, bid, scu }: Load,
  shares: readonly number[] | undefined,
): { boxPlan: BoxPlan; split: HullLoad[] } {
  const sizes = offer.boxes & bid.boxes;
  const whole = packBoxes(scu, sizes & hold.boxes);
  if (!shares) return { boxPlan: whole, split: [] };
  const split = hold.hulls
    .map(({ shipId, name, boxes }, at) => {
      const share = shares[at]!;
      return { shipId, name, scu: share, boxes: packBoxes(share, sizes & boxes).boxes };
    })
    .filter((hull) => hull.scu > 0);
  const counts = new Map<number, number>();
  let looseScu = scu;
  for (const { sizeScu, count } of split.flatMap((hull) => hull.boxes)) {
    counts.set(sizeScu, (counts.get(sizeScu) ?? 0) + count);
    looseScu -= sizeScu * count;
  }
  const boxes = [...counts]
    .sort(([a], [b]) => b - a)
    .map(([sizeScu, count]) => ({ sizeScu, count }));
  return { boxPlan: { ...whole, boxes, looseScu }, split };
}
