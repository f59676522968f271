import { MAX_LOADOUT_NAME, type Consumable, type Loadout } from '@companion/shared/mining';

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

export const loadoutNamed = (saved: readonly Loadout[], name: string): Loadout | undefined =>
  saved.find((each) => each.name.toLowerCase() === name.toLowerCase());

export const itemsLabel = (chosen: readonly Consumable[]): string =>
  chosen.map(({ name }) => name).join(' + ') || 'Bare laser';

/** Its items, numbered if that name is taken: only a name that was typed replaces a loadout. */
export function defaultLoadoutName(
  chosen: readonly Consumable[],
  saved: readonly Loadout[],
): string {
  const items = itemsLabel(chosen);
  for (let count = 1; ; count++) {
    const number = count === 1 ? '' : ` (${count})`;
    const name = items.slice(0, MAX_LOADOUT_NAME - number.length).trimEnd() + number;
    if (!loadoutNamed(saved, name)) return name;
  }
}
