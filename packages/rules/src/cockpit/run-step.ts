import { groupBy } from '@companion/shared/groups';
import { sideOf } from '@companion/shared/market';
import {
  actionOf,
  boxesOf,
  inOrder,
  isOpen,
  isTrade,
  nextAction,
  plannedProfit,
  type Action,
  type QuotesOf,
  type Run,
} from '../ledger';
import type { BoxPlan } from '../trade';
import type { Course } from './course';
import type { Earning } from './evening';

/** Where a run has traded so far, then where it is still to go. */
export function courseOf({ legs }: Run): Course {
  const traded = legs.flatMap((leg) =>
    leg.deals.filter(isTrade).map((deal) => {
      const planned = deal.kind === 'buy' ? leg.fromTerminalId : leg.toTerminalId;
      return { ...deal, terminalId: deal.terminalId ?? planned };
    }),
  );
  const open = legs.filter(isOpen);
  const detours = open
    .flatMap(({ detour, detours }) => (detour ? detours.slice(detours.indexOf(detour)) : []))
    .sort((a, b) => a.turn - b.turn);
  const hops = [...groupBy(open, ({ order }) => order).values()].flatMap((hop) => [
    ...hop.filter(({ status }) => status === 'planned').map((leg) => leg.fromTerminalId),
    ...hop.filter(({ detour }) => !detour).map((leg) => leg.toTerminalId),
  ]);
  const visits = [...inOrder(traded), ...detours].map(({ terminalId }) => terminalId!);
  return { stopIds: [...visits, ...hops], reached: traded.length };
}

/** A run's next action, with what a pilot needs to know at the kiosk. */
export interface KioskStep extends Action {
  /** The boxes to pick for each ship that loads. Empty for a sale. */
  boxes: BoxPlan[];
  /** The price per SCU at which the leg earns nothing. Null for cargo whose cost is unknown. */
  breakEven: number | null;
  /** What the kiosk has or takes, where a report since the plan says that it is too little. */
  onlyScu: number | null;
}

export function kioskStep(run: Run, quotesOf: QuotesOf): KioskStep | null {
  const action = nextAction(run, quotesOf);
  if (!action) return null;
  const { kind, leg } = action;
  const quote = quotesOf(leg.commodityId).find((each) => each.terminalId === action.terminalId);
  const report = quote && sideOf(quote, kind);
  const isNews = report && report.observedAt > actionOf(leg, kind).observedAt;
  const onlyScu = isNews && report.scu !== null && report.scu < action.scu ? report.scu : null;
  if (kind === 'sell') return { ...action, onlyScu, boxes: [], breakEven: leg.real.unitCost };

  const boxes = leg.loads.map((load) => boxesOf(leg, load, quotesOf));
  return { ...action, onlyScu, boxes, breakEven: actionOf(leg, 'sell', quotesOf).price };
}

/** A leg counts, against its plan, at the moment that the last of its cargo left the ship. */
export const earningsOf = ({ createdAt, legs }: Run): Earning[] => [
  { at: createdAt, profit: 0, planned: 0 },
  ...legs.flatMap((leg) =>
    leg.deals.map(({ at }, index) =>
      leg.status === 'sold' && index === leg.deals.length - 1
        ? { at, profit: leg.real.profit, planned: plannedProfit(leg) }
        : { at, profit: 0, planned: 0 },
    ),
  ),
];
