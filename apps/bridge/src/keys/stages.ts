import { MAX_HOLD_MS } from '@companion/link/limits';
import type { LiveTile } from '@companion/link/messages';
import { PRESS_MS, hasHeldKey, orderKeys, type KeyName } from '@companion/shared/controls';

/** Past the 0.25 s within which the game takes a key as tapped: a tap of F4 changes the camera. */
const HELD_KEY_LEAD_MS = 300;

/** The keys that are down, and for how long. */
export interface Stage {
  keys: readonly KeyName[];
  ms: number;
}

/** One press of a tile, from start to end. All keys but the last stay down throughout. */
export function stagesOf(tile: LiveTile): Stage[] {
  const keys = orderKeys(tile.keys);
  const held = keys.slice(0, -1);
  const lead = [{ keys: held, ms: HELD_KEY_LEAD_MS }];
  const firstTap = [keys, held].map((down) => ({ keys: down, ms: PRESS_MS.short }));
  return [
    ...(hasHeldKey(keys) ? lead : []),
    ...(tile.doubleTap ? firstTap : []),
    { keys, ms: tile.mode === 'tap' ? tile.pressMs : MAX_HOLD_MS },
  ];
}
