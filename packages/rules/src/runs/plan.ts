import type { Leg, RunWithLegs } from '@companion/shared/runs';
import type { LedgerEntry, RouteQuery, TradeRoute } from '../trade';
import { runFigures, runStatusOf } from './figures';

export interface Planning {
  newId: () => string;
  terminalName: (id: string) => string;
  commodityName: (id: string) => string;
}

export type RunSetup = Pick<
  RunWithLegs,
  'shipId' | 'shipName' | 'cargoScu' | 'maxBoxScu' | 'needsLoadingDock' | 'budget'
>;

function legsOf(route: TradeRoute, runId: string, firstOrder: number, planning: Planning): Leg[] {
  return route.legs.map((leg) => ({
    id: planning.newId(),
    runId,
    order: firstOrder + leg.order,
    fromTerminalId: leg.fromTerminalId,
    fromName: planning.terminalName(leg.fromTerminalId),
    toTerminalId: leg.toTerminalId,
    toName: planning.terminalName(leg.toTerminalId),
    commodityId: leg.commodityId,
    commodityName: planning.commodityName(leg.commodityId),
    illegal: leg.illegal,
    status: 'planned',
    scu: leg.scu,
    buyPrice: leg.buyPrice,
    sellPrice: leg.sellPrice,
    soldScu: 0,
    notedScu: 0,
    plannedScu: leg.scu,
    plannedBuyPrice: leg.buyPrice,
    plannedSellPrice: leg.sellPrice,
    buyObservedAt: leg.buyQuote.observedAt,
    sellObservedAt: leg.sellQuote.observedAt,
    boughtAt: null,
    soldAt: null,
  }));
}

export function runFromRoute(
  route: TradeRoute,
  run: RunSetup & Pick<RunWithLegs, 'id' | 'createdAt'>,
  planning: Planning,
): RunWithLegs {
  const legs = legsOf(route, run.id, 1, planning);
  return { ...run, routeKey: route.key, status: 'active', legs };
}

/** Nothing has been recorded on the run, and no buyer changed, since it was made from `route`. */
export const isUntouchedRunOf = (route: TradeRoute, { legs }: RunWithLegs): boolean =>
  legs.length === route.legs.length &&
  legs.every(
    (leg, index) =>
      leg.status === 'planned' && leg.toTerminalId === route.legs[index]!.toTerminalId,
  );

/**
 * What the run has taken from the market. A report made before a trade cannot show that trade,
 * however late it arrives, so an entry stands until a report that is newer than both.
 */
export function ledgerOf(legs: readonly Leg[]): LedgerEntry[] {
  return legs.flatMap((leg) => {
    const { commodityId } = leg;
    const entries: LedgerEntry[] = [];
    if (leg.boughtAt !== null) {
      const [terminalId, takenAt] = [leg.fromTerminalId, Math.max(leg.boughtAt, leg.buyObservedAt)];
      entries.push({ terminalId, commodityId, side: 'buy', scu: leg.scu, takenAt });
    }
    if (leg.soldAt !== null) {
      const [terminalId, takenAt] = [leg.toTerminalId, Math.max(leg.soldAt, leg.sellObservedAt)];
      entries.push({ terminalId, commodityId, side: 'sell', scu: leg.soldScu, takenAt });
    }
    return entries;
  });
}

/** The search that continues a run from a sold leg, with `aboardScu` of the hold already in use. */
export function chainQuery(
  run: RunWithLegs,
  sold: Leg,
  aboardScu: number,
): Pick<RouteQuery, 'startId' | 'ship' | 'budget' | 'ledger'> {
  const { cash } = runFigures(run);
  const { maxBoxScu, needsLoadingDock } = run;
  return {
    startId: sold.toTerminalId,
    ship: { cargoScu: Math.max(0, run.cargoScu - aboardScu), maxBoxScu, needsLoadingDock },
    budget: cash === null ? null : Math.max(0, cash),
    ledger: ledgerOf(run.legs),
  };
}

/** The legs that chaining from `sold` would replace. */
export const plannedAfter = (legs: readonly Leg[], sold: Leg): Leg[] =>
  legs.filter((leg) => leg.status === 'planned' && leg.order > sold.order);

/** The run with `route` in place of the planned legs after `sold`. Every other leg stays. */
export function chained(
  run: RunWithLegs,
  sold: Leg,
  route: TradeRoute,
  planning: Planning,
): RunWithLegs {
  const replaced = plannedAfter(run.legs, sold);
  const kept = run.legs.filter((leg) => !replaced.includes(leg));
  const lastOrder = Math.max(...kept.map((leg) => leg.order));
  const legs = [...kept, ...legsOf(route, run.id, lastOrder + 1, planning)];
  return { ...run, legs, status: runStatusOf(legs) };
}
