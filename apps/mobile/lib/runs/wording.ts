import type { Drift, DriftCause, NextAction } from '@companion/rules/runs';
import { scu, signed } from '@companion/shared/format';
import type { Leg, LegStatus } from '@companion/shared/runs';

export const STATUS_LABELS: Record<LegStatus, string> = {
  planned: 'Planned',
  bought: 'Bought',
  sold: 'Sold',
  deferred: 'Deferred',
};

export const loadLabel = (leg: Leg): string => `${scu(leg.scu)} ${leg.commodityName}`;

export const actionLabel = ({ kind, leg }: NextAction): string =>
  kind === 'buy'
    ? `Buy ${loadLabel(leg)} at ${leg.fromName}`
    : `Sell ${loadLabel(leg)} at ${leg.toName}`;

export const courseLabel = (legs: readonly Leg[]): string =>
  legs.length === 0 ? 'No legs' : `${legs[0]!.fromName} → ${legs.at(-1)!.toName}`;

export const gainTone = (profit: number) => (profit <= -0.5 ? 'bad' : 'good');

export function driftLabel({ fromName, toName }: Leg, { was, now, causes }: Drift): string {
  const reasons: Record<DriftCause, string> = {
    buyPrice: `${fromName} now asks more.`,
    stock: `${fromName} has less in stock.`,
    notSold: `${fromName} no longer sells it.`,
    sellPrice: `${toName} now pays less.`,
    demand: `${toName} now takes less.`,
    notBought: `${toName} no longer buys it.`,
  };
  return `${causes.map((cause) => reasons[cause]).join(' ')} Profit was ${signed(was)}, now ${signed(now)}.`;
}
