import type { Leg, RunStatus, RunWithLegs } from '@companion/shared/runs';
import { roundScu } from '../cargo';
import { aboardScu, isOpen, plannedProfit, realProfit } from './leg';

const total = (legs: readonly Leg[], of: (leg: Leg) => number) =>
  legs.reduce((sum, leg) => sum + of(leg), 0);

export const runStatusOf = (legs: readonly Leg[]): RunStatus =>
  legs.some(isOpen) ? 'active' : 'done';

export interface RunFigures {
  /** The plan's profit over every leg that is not deferred. */
  planned: number;
  /** Profit on what has been sold. */
  real: number;
  /** Real profit less what the plan promised for those same sold legs. */
  aheadOfPlan: number;
  /** The budget, less purchases, plus sales. Null when the budget is unlimited. */
  cash: number | null;
  aboardScu: number;
}

export function runFigures({ budget, legs }: RunWithLegs): RunFigures {
  const withStatus = (keep: (leg: Leg) => boolean) => total(legs.filter(keep), plannedProfit);
  const real = total(legs, realProfit);
  const spent = total(legs, (leg) => (leg.boughtAt === null ? 0 : leg.scu * leg.buyPrice));
  const received = total(legs, (leg) => leg.soldScu * leg.sellPrice);
  return {
    planned: withStatus((leg) => leg.status !== 'deferred'),
    real,
    aheadOfPlan: real - withStatus((leg) => leg.status === 'sold'),
    // Averaged prices leave a trace of binary noise, and the game has no fractions of an aUEC.
    cash: budget === null ? null : Math.round(budget - spent + received),
    aboardScu: roundScu(total(legs, aboardScu)),
  };
}

/** Legs grouped by `order`: the goods that are flown together. */
export function hopsOf(legs: readonly Leg[]): Leg[][] {
  const hops = new Map<number, Leg[]>();
  for (const leg of legs) hops.set(leg.order, [...(hops.get(leg.order) ?? []), leg]);
  return [...hops].sort(([a], [b]) => a - b).map(([, hop]) => hop);
}

export interface NextAction {
  kind: 'buy' | 'sell';
  leg: Leg;
}

/** The earliest open hop comes first, and all its goods are bought before any is sold. */
export function nextAction(legs: readonly Leg[]): NextAction | null {
  const [hop = []] = hopsOf(legs.filter(isOpen));
  const leg = hop.find(({ status }) => status === 'planned') ?? hop[0];
  return leg ? { kind: leg.status === 'planned' ? 'buy' : 'sell', leg } : null;
}

/** The sold leg at whose buyer the player stands: the latest sale, unless they have loaded since. */
export function chainPoint(legs: readonly Leg[]): Leg | null {
  let latest: Leg | null = null;
  for (const leg of legs) {
    if (leg.soldAt !== null && leg.soldAt >= (latest?.soldAt ?? 0)) latest = leg;
  }
  const soldAt = latest?.soldAt ?? Infinity;
  const underWay = legs.some((leg) => leg.status === 'bought' && leg.boughtAt! > soldAt);
  return underWay ? null : latest;
}
