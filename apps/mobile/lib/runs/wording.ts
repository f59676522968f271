import {
  actionOf,
  dealsAgainst,
  destinationOf,
  type Action,
  type DriftCause,
  type Leg,
  type Offer,
  type Outlook,
  type Planning,
} from '@companion/rules/ledger';
import { counted, scu, signed } from '@companion/shared/format';
import type { LegStatus } from '@companion/shared/ledger';
import { minutesLabel } from '@/lib/trade/wording';

export const STATUS_LABELS: Record<LegStatus, string> = {
  planned: 'Planned',
  bought: 'Bought',
  sold: 'Sold',
  deferred: 'Deferred',
};

export const actionLabel = (action: Action): string =>
  `${action.kind === 'buy' ? 'Buy' : 'Sell'} ${scu(action.scu)} ${action.leg.commodityName} at ${action.terminalName}`;

/** What giving a leg that status does to it. */
export function statusLabel(leg: Leg, status: LegStatus): string {
  const dropped = dealsAgainst(leg, status).length;
  return `${leg.commodityName} is ${status}${dropped ? `: ${counted(dropped, 'deal')} removed` : ''}`;
}

export const courseLabel = (legs: readonly Leg[]): string =>
  legs.length === 0
    ? 'No legs'
    : `${legs[0]!.fromName} → ${destinationOf(legs.at(-1)!).terminalName}`;

export const gainTone = (profit: number) => (profit <= -0.5 ? 'bad' : 'good');

export function driftLabel(leg: Leg, { was, now, causes }: Outlook): string {
  const [seller, buyer] = [leg.fromName, actionOf(leg, 'sell').terminalName];
  const reasons: Record<DriftCause, string> = {
    buyPrice: `${seller} now asks more.`,
    stock: `${seller} has less in stock.`,
    notSold: `${seller} no longer sells it.`,
    sellPrice: `${buyer} now pays less.`,
    demand: `${buyer} now takes less.`,
    notBought: `${buyer} no longer buys it.`,
  };
  return `${causes.map((cause) => reasons[cause]).join(' ')} Profit was ${signed(was)}, now ${signed(now)}.`;
}

/** The time that an offer's gain costs, if that is a minute or more. */
export const detourLabel = ({ detourMinutes = 0 }: Offer): string | null =>
  detourMinutes < 1 ? null : minutesLabel(detourMinutes);

/** An offer's first step, and how many follow. */
export function offerLabel(offer: Offer, { terminalName, commodityName }: Planning): string {
  const more = (count: number, step: string) =>
    count > 1 ? `, then ${counted(count - 1, `more ${step}`)}` : '';
  if (offer.kind === 'sale') {
    const { stops } = offer.plan;
    const goods = stops[0]!.sales.map(
      (sale) => `${scu(sale.scu)} ${commodityName(sale.commodityId)}`,
    );
    return `Sell ${goods.join(' and ')} at ${terminalName(stops[0]!.terminalId)}${more(stops.length, 'stop')}`;
  }
  const { legs, hops } = offer.route;
  const { scu: amount, commodityId, fromTerminalId, toTerminalId } = legs[0]!;
  const course = `from ${terminalName(fromTerminalId)} to ${terminalName(toTerminalId)}`;
  return `${scu(amount)} ${commodityName(commodityId)} ${course}${more(hops.length, 'leg')}`;
}
