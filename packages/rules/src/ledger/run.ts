import { groupBy } from '@companion/shared/groups';
import type {
  Deal,
  Detour,
  LegRecord,
  LegStatus,
  RunRecord,
  RunStatus,
  Share,
} from '@companion/shared/ledger';
import type { Books } from './books';
import { inOrder, lotSums, sum, type LotSums } from './sums';

/** What one ship is to load. An older whole-fleet run has one load, for no ship. */
export type Load = Omit<Share, 'shipId'> & { shipId: string | null };

/** A leg's plan, with what its deals add up to. */
export interface Leg extends LegRecord {
  /** Its hop's place in the run, from 1. */
  number: number;
  status: LegStatus;
  /** Oldest first. */
  deals: Deal[];
  real: LotSums;
  loads: Load[];
  /** The buyer that its cargo is now bound for, in place of the planned one. */
  detour: Detour | null;
}

export interface Run extends RunRecord {
  status: RunStatus;
  /** In flying order. */
  legs: Leg[];
}

function statusOf(deferred: boolean, real: LotSums, detour: Detour | null): LegStatus {
  if (deferred) return 'deferred';
  if (real.leftScu > 0 && (real.soldScu === 0 || detour)) return 'bought';
  if (real.soldScu > 0 || real.lostScu > 0) return 'sold';
  // Cargo that was all unloaded is set aside, and can be taken up again.
  return real.loadedScu > 0 ? 'deferred' : 'planned';
}

function legOf(run: RunRecord, record: LegRecord, number: number, deals: readonly Deal[]): Leg {
  const real = lotSums(deals);
  const ahead = record.detours.find(({ soldBefore }) => real.soldScu <= soldBefore);
  const detour = (real.leftScu > 0 && ahead) || null;
  const status = statusOf(record.deferred, real, detour);
  const { shipId, shipName: name, cargoScu, maxBoxScu } = run;
  const { shares, scu } = record;
  const loads = shares.length > 0 ? shares : [{ shipId, name, cargoScu, maxBoxScu, scu }];
  return { ...record, number, status, loads, deals: inOrder(deals), real, detour };
}

/** A leg that still has to be flown. */
export const isOpen = ({ status }: Leg): boolean => status === 'planned' || status === 'bought';

/** The runs of some books, in the same order. */
export function runsOf(books: Books): Run[] {
  const legsByRun = groupBy(books.legs, ({ runId }) => runId);
  const dealsByLeg = groupBy(books.deals, ({ legId }) => legId);
  return books.runs.map((run) => {
    const records = (legsByRun.get(run.id) ?? []).sort((a, b) => a.order - b.order);
    const orders = [...new Set(records.map(({ order }) => order))];
    const legs = records.map((leg) =>
      legOf(run, leg, orders.indexOf(leg.order) + 1, dealsByLeg.get(leg.id) ?? []),
    );
    return { ...run, legs, status: legs.some(isOpen) ? 'active' : 'done' };
  });
}

export interface LegOfRun {
  run: Run;
  leg: Leg;
}

/** Every leg: the newest run's first, each run's in flying order. */
export const legsOf = (books: Books): LegOfRun[] =>
  runsOf(books)
    .sort((a, b) => b.createdAt - a.createdAt)
    .flatMap((run) => run.legs.map((leg) => ({ run, leg })));

export const findRun = (books: Books, runId: string): Run | undefined =>
  runsOf({ ...books, runs: books.runs.filter(({ id }) => id === runId) })[0];

export function findLeg(books: Books, legId: string | null): LegOfRun | undefined {
  const record = books.legs.find(({ id }) => id === legId);
  const run = record && findRun(books, record.runId);
  return run && { run, leg: run.legs.find(({ id }) => id === legId)! };
}

export const plannedProfit = (leg: LegRecord): number => leg.scu * (leg.sellPrice - leg.buyPrice);

export interface RunFigures {
  /** The plan's profit. Like the next two, it leaves deferred legs out. */
  planned: number;
  /** Profit on what has been sold, less what was written off. */
  real: number;
  /** Real profit less what the plan promised, over the sold legs. */
  aheadOfPlan: number;
  /** The budget, less purchases, plus sales. Null when the budget is unlimited. */
  cash: number | null;
}

export function runFigures({ budget, legs }: Run): RunFigures {
  const counted = legs.filter(({ deferred }) => !deferred);
  const sold = legs.filter(({ status }) => status === 'sold');
  const flow = sum(legs, ({ real }) => real.income - real.spent);
  return {
    planned: sum(legs, (leg) => (leg.status === 'deferred' ? 0 : plannedProfit(leg))),
    real: sum(counted, ({ real }) => real.profit),
    aheadOfPlan: sum(sold, (leg) => leg.real.profit - plannedProfit(leg)),
    // Shared totals leave a trace of binary noise, and the game has no fractions of an aUEC.
    cash: budget === null ? null : Math.round(budget + flow),
  };
}

/** Where a leg ends: the buyer that it is bound for, or the last one that took any of it. */
export function destinationOf(leg: Leg): { terminalId: string; terminalName: string } {
  const sale = leg.deals.filter(({ kind, terminalId }) => kind === 'sell' && terminalId).at(-1);
  const { terminalId, terminalName } = leg.detour ?? sale ?? {};
  return { terminalId: terminalId ?? leg.toTerminalId, terminalName: terminalName ?? leg.toName };
}

/** Whether a ship flies a run. An older whole-fleet run does not say which hulls it took. */
export function usesShip({ shipId, legs }: Run, id: string): boolean {
  if (shipId !== null) return shipId === id;
  const shares = legs.flatMap((leg) => leg.shares);
  return shares.length === 0 || shares.some((share) => share.shipId === id);
}
