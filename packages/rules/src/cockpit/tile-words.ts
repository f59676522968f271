import type { Size } from '../controls/paging';
import { wrapText } from './wrap-text';

/** Sizes in points. An `icon` of 0 leaves it out. */
interface Scale {
  icon: number;
  label: number;
  caption: number;
  /** Modifiers are written as the game does, "RAlt + Y", to save room. */
  terse?: boolean;
}

export interface TileWords extends Scale {
  captionText: string;
  /** The least room to give the words, which lines the icon up with its neighbours'. */
  height: number;
}

export const TILE_LINE = 1.2;
export const TILE_PADDING = { across: 5, down: 6, between: 2 };

/** Largest first. Words matter more than the icon, so it shrinks and goes before they do. */
// prettier-ignore
const SCALES = [
  [64, 17, 13], [44, 15, 13], [36, 13, 11], [24, 13, 11], [24, 11, 11], [18, 11, 11], [0, 11, 11],
] as const;
const LAST_RESORTS = [11, 9].map((size) => ({ icon: 0, label: size, caption: size, terse: true }));
/** No tile gets larger type than this one would, so that a page of tiles looks even. */
const USUAL = ['Request landing', 'Left Alt + N'] as const;

const written = (keys: string, { terse }: Scale) =>
  terse ? keys.replace(/\b(L)eft (?=[ACS])|\b(R)ight (?=[ACS])/g, '$1$2') : keys;

function largestFit(scales: readonly Scale[], tile: Size, label: string, keys: string) {
  const width = tile.width - 2 * TILE_PADDING.across;
  const room = tile.height - 2 * (TILE_PADDING.down + TILE_PADDING.between);
  for (const [at, scale] of scales.entries()) {
    if (scale.icon > Math.min(tile.width, tile.height) * 0.42) continue;
    const name = wrapText(label, scale.label, width);
    const keyed = wrapText(written(keys, scale), scale.caption, width);
    const height = (name.lines * scale.label + keyed.lines * scale.caption) * TILE_LINE;
    const whole = scale.label <= 11 || !(name.splitsWord || keyed.splitsWord);
    if (whole && scale.icon + height <= room) return { at, height };
  }
  return { at: scales.length - 1, height: 0 };
}

/** The type at which all of a tile's label and keys show, with text up to `zoom` times its size. */
export function fitTileWords(label: string, keys: string, tile: Size, zoom = 1): TileWords {
  const all = [zoom, 1].flatMap((times) =>
    SCALES.map(([icon, name, caption]) => ({
      icon,
      label: name * times,
      caption: caption * times,
    })),
  );
  const usual = largestFit(all, tile, ...USUAL);
  const scales = [...all.slice(usual.at), ...LAST_RESORTS];
  const { at } = largestFit(scales, tile, label, keys);
  const scale = scales[at]!;
  return { ...scale, captionText: written(keys, scale), height: at === 0 ? usual.height : 0 };
}
