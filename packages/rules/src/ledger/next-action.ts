import type { Side } from '@companion/shared/ledger';
import type { PriceQuote } from '@companion/shared/market';
import { isOpen, type Leg, type Run } from './run';
import { scuOf } from './sums';

/** One side of a leg, as it stands to be done. */
export interface Action {
  kind: Side;
  leg: Leg;
  terminalId: string;
  terminalName: string;
  /** What there is to buy or sell there. It is 0 for a purchase that the hold has no room for. */
  scu: number;
  price: number;
  observedAt: number;
}

export type QuotesOf = (commodityId: string) => readonly PriceQuote[];

const NO_QUOTES: QuotesOf = () => [];

function plannedAction(leg: Leg, kind: Side): Action {
  if (kind === 'buy') {
    const { fromTerminalId: terminalId, fromName: terminalName, buyPrice: price } = leg;
    const scu = scuOf(leg.loads);
    return { kind, leg, terminalId, terminalName, scu, price, observedAt: leg.buyObservedAt };
  }
  const { terminalId, terminalName, price, observedAt } = leg.detour ?? {
    terminalId: leg.toTerminalId,
    terminalName: leg.toName,
    price: leg.sellPrice,
    observedAt: leg.sellObservedAt,
  };
  const { leftScu } = leg.real;
  const scu = leftScu > 0 ? Math.min(leftScu, leg.detour?.scu ?? leftScu) : scuOf(leg.loads);
  return { kind, leg, terminalId, terminalName, scu, price, observedAt };
}

/** The one source of a price that is still to be met: the plan's, unless there is a newer report. */
export function actionOf(leg: Leg, kind: Side, quotesOf = NO_QUOTES): Action {
  const action = plannedAction(leg, kind);
  const newer = quotesOf(leg.commodityId).find(
    (quote) =>
      quote.terminalId === action.terminalId && quote[kind] && quote.observedAt > action.observedAt,
  );
  return newer ? { ...action, price: newer[kind]!, observedAt: newer.observedAt } : action;
}

/** Detours come first, then the earliest open hop, whose goods are all bought before any is sold. */
export function nextAction({ legs }: Run, quotesOf = NO_QUOTES): Action | null {
  const open = legs.filter(isOpen);
  const hop = open.filter(({ order }) => order === open[0]!.order);
  const [diverted] = open
    .filter((leg) => leg.detour)
    .sort((a, b) => a.detour!.turn - b.detour!.turn);
  const leg = diverted ?? hop.find(({ status }) => status === 'planned') ?? hop[0];
  return leg ? actionOf(leg, leg.status === 'planned' ? 'buy' : 'sell', quotesOf) : null;
}
