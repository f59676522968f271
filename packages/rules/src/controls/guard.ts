import { DANGEROUS_ACTIONS, type Binding, type KeyName } from '@companion/shared/controls';
import { BUILT_INS } from './built-in';
import type { Tile } from './tile';

/** A second touch sooner than this is the first one bouncing, or a nervous double tap. */
export const GUARD_SETTLE_MS = 400;
/** An armed tile closes its guard again after this long. */
export const GUARD_OPEN_MS = 4000;

export interface Armed {
  tileId: string;
  at: number;
}

/** What a touch on a guarded tile does: the first arms it, and only a deliberate second fires. */
export function guardStep(
  armed: Armed | null,
  tileId: string,
  now: number,
): 'arm' | 'wait' | 'fire' {
  const elapsed = armed?.tileId === tileId ? now - armed.at : Infinity;
  if (elapsed >= GUARD_OPEN_MS) return 'arm';
  return elapsed < GUARD_SETTLE_MS ? 'wait' : 'fire';
}

/**
 * Tells what harm a combination would do ("eject"), or null. The keys of a dangerous action are
 * those in the player's bindings, and those of its tile, which is all there is to go by offline.
 */
export function dangerOf(
  tiles: readonly Tile[],
  bindings: readonly Binding[],
): (keys: readonly KeyName[]) => string | null {
  const chords = DANGEROUS_ACTIONS.flatMap(({ action, keys, effect }) => {
    const tileId = BUILT_INS.find((each) => each.action === action)?.tile.id;
    return [
      { effect, keys: bindings.find((each) => each.action === action)?.keys ?? keys },
      { effect, keys: tiles.find(({ id }) => id === tileId)?.keys ?? [] },
    ];
  }).filter(({ keys }) => keys.length > 0);
  return (keys) =>
    chords.find((chord) => chord.keys.every((key) => keys.includes(key)))?.effect ?? null;
}

/** The tiles with a guard on each that presses dangerous keys, whatever it is called. */
export function withGuards(tiles: readonly Tile[], bindings: readonly Binding[]): Tile[] {
  const danger = dangerOf(tiles, bindings);
  return tiles.map((tile) =>
    tile.guarded || !danger(tile.keys) ? tile : { ...tile, guarded: true },
  );
}
