import { staleBefore } from '@companion/shared/format';
import type { IndexedTerminal, TradeIndex } from './market-index';
import { Pacer, type Task } from './task';
import type { LedgerEntry, RouteOptions, RouteQuery } from './types';

/** Less than this is what subtracting fractions leaves behind, not cargo. */
export const CRUMB_SCU = 1e-6;

function isOpen(terminal: IndexedTerminal, query: RouteQuery, options: RouteOptions): boolean {
  if (query.ship.needsLoadingDock && !terminal.hasLoadingDock) return false;
  if (options.stationsOnly && !terminal.inSpace) return false;
  return !options.avoidLocationIds.some((id) => terminal.lineage.includes(id));
}

/**
 * The SCU that each side has for this query: its stock or demand, less what the run already took.
 * A side that an option rules out has none.
 */
export function* supplyFor(
  { terminals, sides }: TradeIndex,
  query: RouteQuery,
  options: RouteOptions,
): Task<Float64Array> {
  const { legalOnly, reportedDemandOnly, maxPriceAgeHours } = options;
  const open = terminals.map((terminal) => isOpen(terminal, query, options));
  const avoided = new Set(options.avoidCommodityIds);
  const oldest = maxPriceAgeHours === null ? -Infinity : staleBefore(query.now, maxPriceAgeHours);
  const ledger = new Map<string, LedgerEntry[]>();
  for (const entry of query.ledger ?? []) {
    ledger.set(entry.terminalId, [...(ledger.get(entry.terminalId) ?? []), entry]);
  }
  const takenAt = terminals.map(({ id }) => ledger.get(id));

  const pacer = new Pacer();
  const supply = new Float64Array(sides.length);
  for (let at = 0; at < sides.length; at++) {
    if (at % 512 === 0 && pacer.due(1024)) yield;
    const { quote, isOffer, terminal, illegal, scu } = sides[at]!;
    if (!open[terminal] || (legalOnly && illegal) || quote.observedAt < oldest) continue;
    if (reportedDemandOnly && !isOffer && (scu === Infinity || quote.demandEstimated)) continue;
    if (avoided.size > 0 && avoided.has(quote.commodityId)) continue;
    supply[at] = scu;
    const entries = takenAt[terminal];
    if (!entries) continue;
    for (const entry of entries) {
      const sameSide =
        entry.commodityId === quote.commodityId && isOffer === (entry.side === 'buy');
      if (sameSide && quote.observedAt <= entry.takenAt) supply[at]! -= entry.scu;
    }
  }
  return supply;
}
