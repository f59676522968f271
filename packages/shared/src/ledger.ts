import { z } from 'zod';
import { optionalAmount, requiredAmount } from './amount';

/**
 * The player's trading records, as they are stored. They keep names beside ids, so that they read
 * well with no market cache. Every time is in Unix milliseconds.
 */

export const RUN_STATUSES = ['active', 'done'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

export const LEG_STATUSES = ['planned', 'bought', 'sold', 'deferred'] as const;
export type LegStatus = (typeof LEG_STATUSES)[number];

const MAX_SCU = 1_000_000;
const MAX_PRICE = 1_000_000_000;

export interface RunRecord {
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
}

/** What one hull of a fleet is to carry of a leg. */
export const shareSchema = z.object({
  shipId: z.string(),
  name: z.string(),
  cargoScu: z.number().nonnegative(),
  maxBoxScu: z.number().nonnegative().nullable(),
  scu: z.number().positive(),
});
export type Share = z.infer<typeof shareSchema>;

/** A buyer that the player chose for a leg's cargo once it was aboard. */
export const detourSchema = z.object({
  terminalId: z.string(),
  terminalName: z.string(),
  scu: z.number().positive(),
  price: z.number().nonnegative(),
  observedAt: z.number(),
  /** The stop's place in the flight, which several legs can share. */
  turn: z.int(),
  /** The stop is behind the ship once the leg has sold more than this. */
  soldBefore: z.number().nonnegative(),
});
export type Detour = z.infer<typeof detourSchema>;

export interface Goods {
  commodityId: string;
  commodityName: string;
}

/** The plan for one commodity between two terminals. What really happened is in its deals. */
export interface LegRecord extends Goods {
  id: string;
  runId: string;
  /** Goods that share a hop share an order. */
  order: number;
  fromTerminalId: string;
  fromName: string;
  toTerminalId: string;
  toName: string;
  illegal: boolean;
  scu: number;
  buyPrice: number;
  sellPrice: number;
  /** When the two prices were reported. */
  buyObservedAt: number;
  sellObservedAt: number;
  /** Empty unless a fleet flies the leg. */
  shares: Share[];
  detours: Detour[];
  deferred: boolean;
}

export const DEAL_KINDS = ['buy', 'sell', 'note', 'unload', 'writeOff'] as const;
export type DealKind = (typeof DEAL_KINDS)[number];
export type Side = Extract<DealKind, 'buy' | 'sell'>;

/** The kinds that bring cargo aboard. The others take it off. */
export const LOADING_KINDS = ['buy', 'note'] as const satisfies DealKind[];

/** `planned` is a deal that was confirmed with the plan's figures, which nobody read at a kiosk. */
export const DEAL_SOURCES = ['planned', 'typed', 'logged'] as const;
export type DealSource = (typeof DEAL_SOURCES)[number];

export interface Deal extends Goods {
  id: string;
  kind: DealKind;
  /** Cargo with no ship takes no ship's room. */
  shipId: string | null;
  terminalId: string | null;
  terminalName: string | null;
  scu: number;
  /** The cash of a purchase or sale. For a note, what its cargo once cost, if that is known. */
  total: number | null;
  at: number;
  legId: string | null;
  /** The cargo that it adds to or takes from, which has one cost. A leg's lot has the leg's id. */
  lotId: string;
  source: DealSource;
  /** The journal event that a logged deal came from. */
  eventId: string | null;
}

const PRICE = { whole: false, cents: true, max: MAX_PRICE };
const choice = z.string().nullable();

/** The log counts loose gems in amounts smaller than anyone would type, and those stay valid. */
export const cargoForm = (presentScu: number) =>
  z.object({
    scu: requiredAmount({
      whole: false,
      cents: true,
      min: Math.min(0.01, presentScu || 1),
      max: MAX_SCU,
    }),
    shipId: choice,
  });

/** Only a purchase or sale needs a price. It may be 0, for cargo that was found or given away. */
export const dealForm = ({ kind, scu }: Pick<Deal, 'kind' | 'scu'>) =>
  cargoForm(scu).extend({
    commodityId: z.string().min(1, 'Choose a commodity.'),
    commodityName: z.string(),
    price: kind === 'buy' || kind === 'sell' ? requiredAmount(PRICE) : optionalAmount(PRICE),
    terminalId: choice,
    terminalName: choice,
    legId: choice,
  });

export type DealForm = ReturnType<typeof dealForm>;
