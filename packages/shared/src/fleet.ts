import { z } from 'zod';
import type { Hull } from './market';

/** The figures of a ship that the player can correct. Null means unknown. */
export interface ShipFigures {
  cargoScu: number;
  crewMin: number | null;
  crewMax: number | null;
  hardpoints: number | null;
  /** Tank size in SCU. */
  fuelQuantumCapacity: number | null;
  /** SCU of quantum fuel per gigametre. */
  fuelPerGm: number | null;
  maxBoxScu: number | null;
}

export type ShipCorrections = { [Figure in keyof ShipFigures]?: number };

const figure = z.number().min(0).max(1e12);
const known = figure.nullable();

/** These two check the parts of a ship that are stored as JSON. */
export const hullSchema: z.ZodType<Hull> = z.object({
  id: z.string(),
  name: z.string(),
  maker: z.string(),
  cargoScu: figure,
  crewMin: known,
  crewMax: known,
  hardpoints: known,
  quantumFuel: known,
  fuelPerGm: known,
  fuelVersion: z.string().nullable(),
  maxBoxScu: known,
  category: z.enum(['ship', 'ground', 'addon']),
  concept: z.boolean(),
  needsLoadingDock: z.boolean(),
});

export const SHIP_FIGURES = [
  'cargoScu',
  'maxBoxScu',
  'crewMin',
  'crewMax',
  'hardpoints',
  'fuelQuantumCapacity',
  'fuelPerGm',
] as const satisfies (keyof ShipFigures)[];

export const correctionsSchema: z.ZodType<ShipCorrections> = z.partialRecord(
  z.enum(SHIP_FIGURES),
  figure,
);

/** A ship as it is stored. */
export interface ShipRecord {
  id: string;
  hullId: string;
  /** Empty when the player has given none. */
  nickname: string;
  /** The hull as last seen, so that the fleet works with no market at hand. */
  hull: Hull;
  /** The player's own figures, which no refresh overwrites. */
  corrections: ShipCorrections;
  createdAt: number;
}

/** A ship as the tools use it: its hull's figures with the player's corrections on top. */
export interface OwnedShip extends ShipRecord, ShipFigures {
  /** The nickname, or else the hull's name. */
  name: string;
}

/** The id that ship pickers use for "Whole fleet". */
export const WHOLE_FLEET = 'whole-fleet';

/** One ship's share of a hold. */
export interface HullHold {
  shipId: string;
  name: string;
  cargoScu: number;
  maxBoxScu: number | null;
}

/** What Trade and Hauling are sized to: one ship, or the whole fleet. */
export interface Hold {
  /** Null for the whole fleet. */
  shipId: string | null;
  name: string;
  cargoScu: number;
  /** The largest box that any of its ships takes. Null when unknown. */
  maxBoxScu: number | null;
  needsLoadingDock: boolean;
  /** The whole fleet's carriers, each with its own box limit. */
  hulls?: readonly HullHold[];
  /** Ships that the whole fleet's figure leaves out. */
  leftOut: readonly { name: string; reason: LeftOutReason }[];
}

export type LeftOutReason = 'concept' | 'ground vehicle' | 'add-on' | 'needs a loading dock';
