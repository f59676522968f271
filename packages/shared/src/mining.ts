import { z } from 'zod';
import { optionalAmount } from './amount';

export interface RockType {
  id: string;
  name: string;
  rarity: string;
  /** `pct` is the middle of the range that the game allows. The rest is inert. */
  composition: readonly { mineral: string; pct: number; minPct: number; maxPct: number }[];
  /** aUEC for one SCU of rock, at the refined minerals' prices. */
  valuePerScu: number;
}

export interface Consumable {
  id: string;
  name: string;
  kind: 'module' | 'gadget';
  /** A fraction: -0.25 lowers resistance by a quarter. */
  resistanceMod: number;
  instabilityMod: number;
}

export interface Loadout {
  id: string;
  name: string;
  /** The scanned values, or null where none was entered. */
  resistance: number | null;
  instability: number | null;
  consumableIds: string[];
  createdAt: number;
}

export const MAX_CONSUMABLES = 12;
export const MAX_LOADOUT_NAME = 60;

/** The scanner shows instability far above 100, so a base value may lie outside the clamp. */
export const loadoutFormSchema = z.object({
  name: z.string().trim().max(MAX_LOADOUT_NAME, `Keep the name to ${MAX_LOADOUT_NAME} characters.`),
  resistance: optionalAmount({ whole: false, small: true, min: -100, max: 1000 }),
  instability: optionalAmount({ whole: false, small: true, max: 100_000 }),
  consumableIds: z.array(z.string()).max(MAX_CONSUMABLES),
});

export type LoadoutForm = z.input<typeof loadoutFormSchema>;
export type LoadoutValues = z.output<typeof loadoutFormSchema>;
