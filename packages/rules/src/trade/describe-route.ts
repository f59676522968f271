import { cargoMinutes } from '../travel';
import { packBoxes } from './boxes';
import { Cargo } from './loader';
import type { SearchSpace } from './search-space';
import type { LoadLimit, RouteHop, RouteLeg, TradeRoute } from './types';

/** Flies a plan again, to put it in the player's terms. */
export function describeRoute(space: SearchSpace, cargoes: readonly Cargo[]): TradeRoute {
  const { loader, budget } = space;
  const hops: RouteHop[] = [];
  const legs: RouteLeg[] = [];
  let [key, profit, scu, investment, gm, jumps, minutes] = ['', 0, 0, 0, 0, 0, 0];
  let oldestObservedAt = Infinity;
  for (const cargo of cargoes) {
    const hop = describeHop(space, cargo, hops.length, budget + profit);
    loader.take(cargo);
    hops.push(hop);
    investment = Math.max(investment, cargo.cost - profit);
    profit += cargo.gain;
    scu += cargo.scu;
    gm += hop.trip.gm;
    jumps += hop.trip.jumps;
    minutes += hop.minutes;
    for (const leg of hop.legs) {
      legs.push(leg);
      key += `${leg.fromTerminalId}>${leg.toTerminalId} ${leg.commodityId}x${leg.scu};`;
      oldestObservedAt = Math.min(
        oldestObservedAt,
        leg.buyQuote.observedAt,
        leg.sellQuote.observedAt,
      );
    }
  }
  for (let at = cargoes.length - 1; at >= 0; at--) loader.putBack(cargoes[at]!);
  return {
    key,
    hops,
    legs,
    profit,
    scu,
    profitPerScu: profit / scu,
    investment,
    stale: oldestObservedAt < space.staleBefore,
    oldestObservedAt,
    illegal: legs.some(isIllegal),
    gm,
    jumps,
    minutes,
    profitPerHour: (profit / minutes) * 60,
    distanceGuessed: hops.some(isGuessed),
    couldFill: !space.options.fill && filledProfit(space, cargoes, 0, 0) >= profit + 1,
  };
}

const isIllegal = (leg: RouteLeg) => leg.illegal;
const isGuessed = (hop: RouteHop) => hop.trip.guessed;

function describeHop(space: SearchSpace, cargo: Cargo, order: number, cash: number): RouteHop {
  const { index, loader } = space;
  const legs: RouteLeg[] = [];
  let room = loader.hold;
  for (let at = 0; at < cargo.count; at++) {
    const trade = cargo.trades[at]!;
    const scu = cargo.units[at]!;
    const offer = index.sides[index.trades.offer[trade]!]!;
    const bid = index.sides[index.trades.bid[trade]!]!;
    legs.push({
      order,
      fromTerminalId: offer.quote.terminalId,
      toTerminalId: bid.quote.terminalId,
      commodityId: offer.quote.commodityId,
      scu,
      buyPrice: offer.price,
      sellPrice: bid.price,
      cost: scu * offer.price,
      profit: scu * (bid.price - offer.price),
      limitedBy: limitOf(space, trade, room, Math.floor(cash / offer.price)),
      buyQuote: offer.quote,
      sellQuote: bid.quote,
      stale: Math.min(offer.quote.observedAt, bid.quote.observedAt) < space.staleBefore,
      illegal: offer.illegal,
      boxPlan: packBoxes(scu, loader.boxesFor(trade)),
    });
    room -= scu;
    cash -= scu * offer.price;
  }
  const { fromTerminalId, toTerminalId } = legs[0]!;
  const trip = space.passage.travel.between(fromTerminalId, toTerminalId);
  const minutes = trip.minutes + cargoMinutes(cargo.scu);
  return { fromTerminalId, toTerminalId, legs, scu: cargo.scu, spareScu: room, trip, minutes };
}

/** Of limits that bind together, names the one that more cash would not lift. */
function limitOf(space: SearchSpace, trade: number, room: number, affordable: number): LoadLimit {
  const stock = space.loader.left[space.index.trades.offer[trade]!]!;
  const demand = space.loader.left[space.index.trades.bid[trade]!]!;
  const least = Math.min(room, stock, demand, affordable);
  if (least === room) return 'hold';
  if (least === stock) return 'stock';
  return least === demand ? 'demand' : 'cash';
}

/** The profit of the same hops with every hold filled. */
function filledProfit(
  space: SearchSpace,
  cargoes: readonly Cargo[],
  hop: number,
  profit: number,
): number {
  if (hop === cargoes.length) return profit;
  const { trades, sides } = space.index;
  let first = cargoes[hop]!.trades[0]!;
  let end = first + 1;
  const from = sides[trades.offer[first]!]!.terminal;
  const to = trades.to[first];
  while (first > trades.first[from]! && trades.to[first - 1] === to) first--;
  while (end < trades.endOf(from) && trades.to[end] === to) end++;
  const cargo = new Cargo();
  space.loader.load(cargo, first, end, space.budget + profit);
  space.loader.take(cargo);
  const total = filledProfit(space, cargoes, hop + 1, profit + cargo.gain);
  space.loader.putBack(cargo);
  return total;
}
