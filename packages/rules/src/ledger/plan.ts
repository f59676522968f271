import type { Hold } from '@companion/shared/fleet';
import type { LegRecord, RunRecord } from '@companion/shared/ledger';
import type { TradeRoute } from '../trade';
import type { Books, NewId } from './books';
import { findRun, runsOf, type Run } from './run';

export interface Planning {
  newId: NewId;
  terminalName: (id: string) => string;
  commodityName: (id: string) => string;
}

export const legsFromRoute = (
  route: TradeRoute,
  { hulls = [] }: Hold,
  runId: string,
  firstOrder: number,
  planning: Planning,
): LegRecord[] =>
  route.legs.map((leg) => ({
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
    scu: leg.scu,
    buyPrice: leg.buyPrice,
    sellPrice: leg.sellPrice,
    buyObservedAt: leg.buyQuote.observedAt,
    sellObservedAt: leg.sellQuote.observedAt,
    shares: hulls.flatMap((hull) => {
      const scu = leg.split.find(({ shipId }) => shipId === hull.shipId)?.scu;
      return scu ? { ...hull, scu } : [];
    }),
    detours: [],
    deferred: false,
  }));

/** Nothing has been recorded on the run, and its plan is still `route`. */
const isUntouchedRunOf = (route: TradeRoute, { routeKey, legs }: Run): boolean =>
  routeKey === route.key && legs.every(({ status }) => status === 'planned');

/** Opens a route as a run. An untouched run of the same route and ship is reused, at today's prices. */
export function withRun(
  books: Books,
  route: TradeRoute,
  setup: { hold: Hold; budget: number | null; now: number },
  planning: Planning,
): { books: Books; runId: string; isNew: boolean } {
  const { shipId, name: shipName, cargoScu, maxBoxScu, needsLoadingDock } = setup.hold;
  const same = runsOf(books).find((run) => run.shipId === shipId && isUntouchedRunOf(route, run));
  const run: RunRecord = {
    shipId,
    shipName,
    cargoScu,
    maxBoxScu,
    needsLoadingDock,
    id: same?.id ?? planning.newId(),
    budget: setup.budget,
    routeKey: route.key,
    createdAt: setup.now,
  };
  const others = withoutRun(books, run.id);
  const legs = [...others.legs, ...legsFromRoute(route, setup.hold, run.id, 1, planning)];
  return { books: { ...others, runs: [...others.runs, run], legs }, runId: run.id, isNew: !same };
}

/** A run's deals go with it, except those of cargo that is still aboard. */
export function withoutRun(books: Books, runId: string): Books {
  const legs = findRun(books, runId)?.legs ?? [];
  return {
    runs: books.runs.filter(({ id }) => id !== runId),
    legs: books.legs.filter((leg) => leg.runId !== runId),
    deals: books.deals.flatMap((deal) => {
      const leg = legs.find(({ id }) => id === deal.legId);
      if (!leg) return deal;
      return leg.real.leftScu > 0 ? { ...deal, legId: null } : [];
    }),
  };
}
