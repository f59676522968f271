import type { TravelModel } from '../travel';
import type { TradeIndex } from './market-index';
import type { RouteOptions } from './types';

/** Where a query lets a ship fly. */
export interface Passage {
  /** Keeps out of the avoided systems. */
  travel: TravelModel;
  /** Whether a leg may join two terminals; null where any may. */
  allows: ((from: number, to: number) => boolean) | null;
  /** For each terminal. No leg joins two zones. */
  zoneOf: Int32Array;
}

export function passageOf(index: TradeIndex, options: RouteOptions): Passage {
  const { systemIds, systemOf } = index;
  const travel = index.travel.avoiding(options.avoidLocationIds);
  if (!options.sameSystem && travel === index.travel) {
    return { travel, allows: null, zoneOf: new Int32Array(systemOf.length) };
  }
  const joins = (a: string, b: string) => travel.joins(a, b) && travel.joins(b, a);
  const joined = systemIds.map((from) =>
    systemIds.map((to) => from === to || (!options.sameSystem && joins(from, to))),
  );
  const zones = systemIds.map(() => -1);
  const spread = (system: number, zone: number) => {
    if (zones[system]! >= 0) return;
    zones[system] = zone;
    joined[system]!.forEach((isJoined, other) => isJoined && spread(other, zone));
  };
  systemIds.forEach((_, system) => spread(system, system));
  return {
    travel,
    allows: (from, to) => joined[systemOf[from]!]![systemOf[to]!]!,
    zoneOf: systemOf.map((system) => zones[system]!),
  };
}
