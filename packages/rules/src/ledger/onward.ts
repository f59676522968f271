import type { Hold } from '@companion/shared/fleet';
import type { LedgerEntry, TradeRoute } from '../trade';
import type { Books } from './books';
import type { CargoLine } from './cargo';
import { legsFromRoute, type Planning } from './plan';
import { freeHold } from './room';
import { findRun, runFigures, type Leg, type Run } from './run';
import { isTrade } from './sums';

/**
 * What a run has taken from the market. A report made before a trade cannot show that trade,
 * however late it arrives, so an entry stands until a report that is newer than both.
 */
export const takenBy = ({ legs }: Run): LedgerEntry[] =>
  legs.flatMap((leg) =>
    leg.deals.filter(isTrade).map(({ kind, terminalId, commodityId, scu, at }) => {
      const buying = kind === 'buy';
      return {
        terminalId: terminalId ?? (buying ? leg.fromTerminalId : leg.toTerminalId),
        commodityId,
        side: buying ? 'buy' : 'sell',
        scu,
        takenAt: Math.max(at, buying ? leg.buyObservedAt : leg.sellObservedAt),
      };
    }),
  );

/** A search that continues a run: its present cash, its free hold and what it has taken already. */
export function chainQuery(run: Run, hold: Hold, cargo: readonly CargoLine[], cashDue = 0) {
  const { cash } = runFigures(run);
  const budget = cash === null ? null : Math.max(0, cash + cashDue);
  return { ship: freeHold(hold, cargo), budget, ledger: takenBy(run) };
}

/** The sold leg at whose buyer the player stands: the latest sale, unless they have loaded since. */
export function chainPoint({ legs }: Run): Leg | null {
  const lastAt = (leg: Leg, kind: string) =>
    leg.deals.filter((deal) => deal.kind === kind).at(-1)?.at ?? -1;
  const sold = legs.filter(({ status, real }) => status === 'sold' && real.soldScu > 0);
  const latest = sold.sort((a, b) => lastAt(a, 'sell') - lastAt(b, 'sell')).at(-1);
  if (!latest) return null;
  const since = (leg: Leg) =>
    leg.status === 'bought' && lastAt(leg, 'buy') > lastAt(latest, 'sell');
  return legs.some(since) ? null : latest;
}

/** The legs that a new plan from after that hop replaces. */
export const plannedAfter = ({ legs }: Run, order: number): Leg[] =>
  legs.filter((leg) => leg.status === 'planned' && leg.order > order);

export interface Onward {
  route: TradeRoute;
  afterOrder: number;
  /** The run's ship or fleet, empty. */
  hold: Hold;
}

/** The run with `route` in place of its planned legs after a hop. Every other leg stays. */
export function chained(
  books: Books,
  runId: string,
  { route, afterOrder, hold }: Onward,
  planning: Planning,
): Books {
  const run = findRun(books, runId);
  if (!run) return books;
  const replaced = new Set(plannedAfter(run, afterOrder).map(({ id }) => id));
  const kept = run.legs.filter(({ id }) => !replaced.has(id));
  const added = legsFromRoute(route, hold, runId, (kept.at(-1)?.order ?? 0) + 1, planning);
  return {
    // It is no longer the route that it was started from.
    runs: books.runs.map((each) => (each.id === runId ? { ...each, routeKey: '' } : each)),
    legs: [...books.legs.filter(({ id }) => !replaced.has(id)), ...added],
    deals: books.deals,
  };
}
