import type { Hold } from '@companion/shared/fleet';
import type { Detour } from '@companion/shared/ledger';
import {
  bestRoute,
  planSale,
  type RouteOptions,
  type SalePlan,
  type SaleQuery,
  type Task,
  type TradeIndex,
  type TradeMarket,
  type TradeRoute,
} from '../trade';
import { withLeg, type Books } from './books';
import { parcelsOfLegs, type CargoLine } from './cargo';
import { driftOf, incomeOf, outlookOf, stillEarns } from './drift';
import { actionOf, type QuotesOf } from './next-action';
import { chained, chainPoint, chainQuery, plannedAfter, takenBy, type Onward } from './onward';
import type { Planning } from './plan';
import { cargoAfter } from './room';
import { destinationOf, findRun, type Leg, type Run } from './run';
import { inOrder, isTrade, roundScu, sum } from './sums';

/** A plan has to beat the present one by this share to be worth changing course for. */
const CLEARLY_BETTER = 0.05;

export interface Conditions {
  market: TradeMarket;
  index: TradeIndex;
  quotesOf: QuotesOf;
  /** The run's ship or fleet, empty. */
  hold: Hold;
  cargo: readonly CargoLine[];
  options: RouteOptions;
  now: number;
  staleHours: number;
}

export type NewPlan = ({ kind: 'route' } & Onward) | { kind: 'sale'; plan: SalePlan };

export type Offer = NewPlan & {
  /** The profit that it adds to the present plan's. */
  gain: number;
  /** The flying that a sale adds, as far as the next planned purchase. */
  detourMinutes?: number;
};

const legsThatAre = ({ legs }: Run, status: Leg['status']) =>
  legs.filter((leg) => leg.status === status);
const carrying = ({ legs }: Run) => legs.filter((leg) => !leg.deferred && leg.real.leftScu > 0);
const lastTrade = ({ legs }: Run) =>
  inOrder(legs.flatMap(({ deals }) => deals.filter(isTrade))).at(-1);

/** What a run has aboard, to be sold from its last trade on. A buyer that took only part is full. */
export function saleQueryOf(
  run: Run,
  { cargo, options, now }: Pick<Conditions, 'cargo' | 'options' | 'now'>,
): SaleQuery {
  const last = lastTrade(run);
  const leg = run.legs.find(({ id }) => id === last?.legId);
  const planned = last?.kind === 'sell' ? leg?.toTerminalId : leg?.fromTerminalId;
  const startId = last?.terminalId ?? planned ?? null;
  const full = leg?.status === 'sold' && legsThatAre(run, 'bought').length === 0 && startId;
  return {
    startId,
    now,
    ship: run,
    ledger: takenBy(run),
    cargo: parcelsOfLegs(cargo, carrying(run)),
    options: {
      ...options,
      avoidLocationIds: [...options.avoidLocationIds, ...(full ? [full] : [])],
    },
  };
}

function detourOf(run: Run, plan: SalePlan, startId: string | null, { travel }: TradeMarket) {
  const nextSeller = legsThatAre(run, 'planned')[0]?.fromTerminalId;
  const minutesVia = (buyers: readonly { terminalId: string }[]) => {
    const way = [startId, ...buyers.map(({ terminalId }) => terminalId), nextSeller];
    const ids = way.flatMap((id) => id ?? []);
    return ids.slice(1).reduce((total, id, at) => total + travel.between(ids[at]!, id).minutes, 0);
  };
  return minutesVia(plan.stops) - minutesVia(legsThatAre(run, 'bought').map(destinationOf));
}

function saleOffer(run: Run, conditions: Conditions): Offer | null {
  const query = saleQueryOf(run, conditions);
  const plan = planSale(conditions.market, query);
  const costOf = (id: string) =>
    carrying(run).find((leg) => leg.commodityId === id)?.real.unitCost ?? 0;
  const present = legsThatAre(run, 'bought').map((leg) =>
    outlookOf(leg, conditions.quotesOf(leg.commodityId)),
  );
  if (plan.total <= sum(present, incomeOf) + 0.5) return null;
  const sales = plan.stops.flatMap((stop) => stop.sales);
  const profit = sum(sales, ({ commodityId, scu, total }) => total - scu * costOf(commodityId));
  const detourMinutes = detourOf(run, plan, query.startId, conditions.market);
  return { kind: 'sale', plan, gain: profit - sum(present, (each) => each.now), detourMinutes };
}

function* routeOffer(run: Run, conditions: Conditions): Task<Offer | null> {
  const { index, quotesOf, hold, cargo, options, now, staleHours } = conditions;
  const bought = legsThatAre(run, 'bought');
  const afterOrder = bought.at(-1)?.order ?? 0;
  const planned = plannedAfter(run, afterOrder);
  const [next] = planned;
  if (!next) return null;

  // Having seen the next kiosk since the last trade, the player must be standing at it.
  const offered = quotesOf(next.commodityId).find(
    (quote) => quote.terminalId === next.fromTerminalId,
  );
  const atNext = !!offered?.seen?.buy && offered.observedAt > (lastTrade(run)?.at ?? 0);
  const behind = bought.at(-1) ?? (atNext ? null : chainPoint(run));
  const startId = behind ? destinationOf(behind).terminalId : next.fromTerminalId;

  const outlook = (leg: Leg) => outlookOf(leg, quotesOf(leg.commodityId));
  const query = chainQuery(
    run,
    hold,
    cargoAfter(cargo, bought),
    sum(bought.map(outlook), incomeOf),
  );
  const present = stillEarns(planned, query.budget, quotesOf);
  const plannedOn = Math.max(
    run.createdAt,
    ...planned.flatMap((leg) => [leg.buyObservedAt, leg.sellObservedAt]),
  );
  // Unless something has changed, the player has seen that route already and chosen another.
  const isNews = (route: TradeRoute) =>
    startId !== next.fromTerminalId ||
    planned.some((leg) => actionOf(leg, 'buy').scu < leg.scu || outlook(leg).causes.length > 0) ||
    route.legs.some(
      (leg) => Math.max(leg.buyQuote.observedAt, leg.sellQuote.observedAt) > plannedOn,
    );

  const endId = options.loop ? run.legs[0]!.fromTerminalId : options.endId;
  function* offerFrom(fromId: string, emptyFirstHop: boolean): Task<Offer | null> {
    const route = yield* bestRoute(index, {
      ...query,
      startId: fromId,
      now,
      staleHours,
      maxLegs: new Set(planned.map(({ order }) => order)).size,
      options: { ...options, loop: false, endId, emptyFirstHop },
    });
    const gain = (route?.profit ?? 0) - present;
    return route && gain > 0 && isNews(route)
      ? { kind: 'route', route, afterOrder, hold, gain }
      : null;
  }

  const fromHere = yield* offerFrom(startId, options.emptyFirstHop);
  const flyable = planned.find((leg) => outlook(leg).now > 0);
  if (flyable === next)
    return fromHere && fromHere.gain > present * CLEARLY_BETTER ? fromHere : null;
  // The present plan would now fly on empty, so a new one may too.
  return (
    fromHere ??
    (yield* offerFrom(startId, true)) ??
    (flyable ? yield* offerFrom(flyable.fromTerminalId, false) : null)
  );
}

/** The best plan from where the ship is, if it beats going on as planned. */
export function* bestOffer(run: Run, conditions: Conditions): Task<Offer | null> {
  const drifted = (leg: Leg) => driftOf(leg, conditions.quotesOf(leg.commodityId)) !== null;
  const bought = legsThatAre(run, 'bought');
  const next = legsThatAre(run, 'planned').slice(0, 1);
  const leftOver = bought.length === 0 && (chainPoint(run)?.real.leftScu ?? 0) > 0;
  const selling = bought.some(drifted) || (leftOver && !next.some(drifted));
  return (selling ? saleOffer(run, conditions) : null) ?? (yield* routeOffer(run, conditions));
}

/** Sends a run's cargo to a sale plan's buyers. A leg that was partly sold is under way again. */
function diverted(
  books: Books,
  runId: string,
  plan: SalePlan,
  names: Pick<Planning, 'terminalName'>,
): Books {
  const run = findRun(books, runId);
  const sales = plan.stops.flatMap((stop, turn) => stop.sales.map((sale) => ({ ...sale, turn })));
  return (run ? carrying(run) : []).reduce((now, { id, commodityId, real }) => {
    let [soldBefore, left] = [real.soldScu, real.leftScu];
    const detours: Detour[] = [];
    for (const sale of sales.filter((each) => each.commodityId === commodityId)) {
      const { price, turn, quote } = sale;
      const scu = Math.min(left, sale.scu);
      const { terminalId, observedAt } = quote;
      const terminalName = names.terminalName(terminalId);
      if (scu > 0)
        detours.push({ terminalId, terminalName, scu, price, observedAt, turn, soldBefore });
      [sale.scu, left, soldBefore] = [
        roundScu(sale.scu - scu),
        roundScu(left - scu),
        roundScu(soldBefore + scu),
      ];
    }
    return withLeg(now, id, { detours });
  }, books);
}

export const withPlan = (books: Books, runId: string, offer: NewPlan, planning: Planning): Books =>
  offer.kind === 'sale'
    ? diverted(books, runId, offer.plan, planning)
    : chained(books, runId, offer, planning);
