import type { Consumable } from '@companion/shared/mining';

export interface Modified {
  /** From 0 to 100. */
  final: number;
  unclamped: number;
}

/** base × Π(1 + mod), clamped once at the end. */
export function applyMods(base: number, mods: readonly number[]): Modified {
  const unclamped = mods.reduce((value, mod) => value * (1 + mod), base);
  return { final: Math.min(100, Math.max(0, unclamped)), unclamped };
}

/** Two gadgets destroy the rock, even two of the same. */
export const tooManyGadgets = (chosen: readonly Consumable[]): boolean =>
  chosen.filter(({ kind }) => kind === 'gadget').length > 1;

export const defaultLoadoutName = (chosen: readonly Consumable[]): string =>
  chosen
    .map(({ name }) => name)
    .join(' + ')
    .slice(0, 60) || 'Bare laser';
