import { z } from 'zod';
import { requiredAmount } from './amount';

/**
 * The player's own trading records. They keep the names of terminals and commodities beside the
 * ids, so that they read well with no market cache. Every time is in Unix milliseconds.
 */

export const RUN_STATUSES = ['active', 'done'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

export const LEG_STATUSES = ['planned', 'bought', 'sold', 'deferred'] as const;
export type LegStatus = (typeof LEG_STATUSES)[number];

export interface Run {
  id: string;
  /** Null for the whole fleet. The run outlives the ship, so it keeps the figures below. */
  shipId: string | null;
  shipName: string;
  cargoScu: number;
  maxBoxScu: number | null;
  needsLoadingDock: boolean;
  /** Cash at the start. Null is unlimited. */
  budget: number | null;
  /** The route that the run was made from, by which a second tap on it finds this run. */
  routeKey: string;
  createdAt: number;
  status: RunStatus;
}

/** One commodity between two terminals. Goods that share a hop share an `order`. */
export interface Leg {
  id: string;
  runId: string;
  order: number;
  fromTerminalId: string;
  fromName: string;
  toTerminalId: string;
  toName: string;
  commodityId: string;
  commodityName: string;
  illegal: boolean;
  status: LegStatus;
  /** These three follow the plan until the real figures are recorded. Prices are per SCU. */
  scu: number;
  buyPrice: number;
  sellPrice: number;
  /** Less than `scu` when the buyer did not take everything; 0 until sold. */
  soldScu: number;
  /** Unsold cargo that has been handed over to Cargo Notes. */
  notedScu: number;
  plannedScu: number;
  plannedBuyPrice: number;
  plannedSellPrice: number;
  /** When the two planned prices were reported. */
  buyObservedAt: number;
  sellObservedAt: number;
  /** Kept while a leg is deferred, which is how a deferred leg is known to have cargo aboard. */
  boughtAt: number | null;
  soldAt: number | null;
}

export interface RunWithLegs extends Run {
  /** In flying order. */
  legs: readonly Leg[];
}

export interface CargoNote {
  id: string;
  commodityId: string;
  commodityName: string;
  scu: number;
  updatedAt: number;
}

/** An amount that changed hands at a terminal, at a price per SCU. */
export interface Deal {
  scu: number;
  price: number;
}

const MAX_SCU = 1_000_000;
const MAX_PRICE = 1_000_000_000;

const cargoAmount = requiredAmount({ whole: false, cents: true, min: 0.01, max: MAX_SCU });

/** A price of 0 is allowed: it records cargo that was found, or lost on the way. */
export const dealForm = z.object({
  scu: cargoAmount,
  price: requiredAmount({ whole: false, cents: true, max: MAX_PRICE }),
});

export const cargoNoteForm = z.object({
  commodityId: z.string().min(1, 'Choose a commodity.'),
  scu: cargoAmount,
});
