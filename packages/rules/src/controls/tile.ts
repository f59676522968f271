import {
  PRESS_MS,
  controlTileSchema,
  strokeText,
  tileDraftSchema,
} from '@companion/shared/controls';
import { z } from 'zod';
import { TILE_GROUPS } from './groups';

/** Ionicons names. Stored with each tile, so a name may be added but never removed. */
// prettier-ignore
export const TILE_ICONS = [
  'star', 'rocket', 'power', 'flame', 'shield', 'shield-half', 'flash', 'refresh',
  'swap-horizontal', 'speedometer', 'unlink', 'play-forward', 'hand-left', 'planet',
  'download', 'headset', 'navigate-circle', 'swap-vertical', 'flashlight', 'cube',
  'locate', 'skull', 'alert-circle', 'aperture', 'close-circle', 'radio',
  'sparkles', 'cloud', 'trash', 'push', 'nuclear',
  'scan', 'diamond', 'map', 'watch', 'eye', 'enter',
  'lock-closed', 'people', 'chatbubble', 'mic', 'videocam', 'medkit', 'construct', 'magnet',
] as const;

export type TileIcon = (typeof TILE_ICONS)[number];

/** A control tile with what only the app needs to know about it. */
export const tileSchema = controlTileSchema.extend({
  group: z.enum(TILE_GROUPS),
  icon: z.enum(TILE_ICONS),
  /** Takes two touches. Dangerous keys are guarded whatever this says. */
  guarded: z.boolean(),
});
export type Tile = z.infer<typeof tileSchema>;

/** What the Layout editor asks about a tile. */
export const tileFormSchema = tileSchema
  .pick({ group: true, icon: true, guarded: true, pressMs: true, doubleTap: true })
  .extend(tileDraftSchema.shape);
export type TileForm = z.infer<typeof tileFormSchema>;

/** A built-in tile may be left with no key, until the player binds one in the game. */
export const builtInFormSchema = tileFormSchema.extend({ keys: tileSchema.shape.keys });

export const BLANK_TILE: TileForm = {
  label: '',
  keys: [],
  mode: 'tap',
  pressMs: PRESS_MS.short,
  doubleTap: false,
  group: 'custom',
  icon: 'star',
  guarded: false,
};

export const NO_KEY_TEXT = 'Bind this in the game first';

export const isPressable = (tile: Tile): boolean => !tile.hidden && tile.keys.length > 0;

/** "Hold Left Shift", "Y twice", or "N, 0.4 s" for a tap that outlasts a threshold of the game's. */
export function pressText({ keys, mode, pressMs, doubleTap }: TileForm): string {
  if (keys.length === 0) return NO_KEY_TEXT;
  const combination = strokeText({ keys, doubleTap });
  if (mode === 'hold') return `Hold ${combination}`;
  return pressMs > PRESS_MS.short ? `${combination}, ${pressMs / 1000} s` : combination;
}
