import { MINUTES_PER_SCU } from '../../travel';
import type { CargoHold } from '../load/hold';
import type { Forecast } from '../market/likely';
import type { Load } from '../market/market-index';
import type { Supply } from '../market/supply';
import type { Pacer } from '../task';
import type { BoundTable } from './bound-table';
import type { SearchSpace } from './search-space';

/** A cargo flown from one terminal to another. */
export interface Hop {
  to: number;
  loads: Load[];
  scu: number;
  profit: number;
  /** What the ranking counts: the profit, or the likely profit. */
  value: number;
  /** With loading and unloading; 0 in a search that time plays no part in. */
  minutes: number;
  /** The value less the charge for time. */
  worth: number;
}

/** Where a ship is, and what it has left. */
export interface Position {
  terminal: number;
  cash: number;
  minutesLeft: number;
}

/** What a hop is judged against. */
export interface Outlook {
  supply: Supply;
  /** Null values a hop at its profit. */
  forecast: Forecast | null;
  /** The charge for each minute. */
  rate: number;
  /** Whether to allow for a real route finding less to load, which takes less time. */
  partLoads: boolean;
  /** Bounds on what the rest of the route is worth after the hop. */
  rest: BoundTable;
}

/** Returns the threshold for the hops that follow. */
export type Visit = (hop: Hop) => number;

export function worthOf(
  value: number,
  scu: number,
  minutes: number,
  { rate, partLoads }: Outlook,
): number {
  // Where handling costs more than it earns, the smallest part of a load is worth most.
  const handling = partLoads ? rate * scu * MINUTES_PER_SCU : 0;
  return (value > handling ? value : handling) - rate * minutes;
}

/** Finds the hops from a terminal that are worth looking at, without listing the others. */
export abstract class HopFinder {
  protected readonly timed: boolean;

  constructor(
    readonly space: SearchSpace,
    readonly pacer: Pacer,
    readonly hold: CargoHold,
  ) {
    this.timed = space.maxMinutes < Infinity || space.options.rankBy === 'profitPerHour';
  }

  /** Visits at least the hops whose worth, with the bound on the rest, is over the threshold. */
  abstract scan(from: Position, outlook: Outlook, threshold: number, visit: Visit): void;
}
