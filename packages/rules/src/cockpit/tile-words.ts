import type { Size } from '../controls/paging';
import { wrapText } from './wrap-text';

/** Sizes in points. An `icon` of 0 leaves it out. */
export interface TileWords {
  icon: number;
  label: number;
  caption: number;
  /** Shortened to "RAlt + Y", as the game writes it, where the keys would not fit otherwise. */
  captionText: string;
}

export const TILE_LINE = 1.2;
export const TILE_PADDING = { across: 4, down: 6, between: 2 };

/** Largest first. Words matter more than the icon, so it shrinks and goes before they do. */
// prettier-ignore
const SCALES = [
  [64, 17, 13], [44, 15, 13], [36, 15, 11], [36, 13, 11], [22, 13, 11], [22, 11, 11], [0, 11, 11],
] as const;

const shortened = (keys: string) => keys.replace(/\b(L)eft (?=[ACS])|\b(R)ight (?=[ACS])/g, '$1$2');

/** The largest type at which all of a tile's label and keys show, with text `zoom` times its size. */
export function fitTileWords(labelText: string, keys: string, tile: Size, zoom = 1): TileWords {
  const width = tile.width - 2 * TILE_PADDING.across;
  const choices = [
    ...[zoom, 1].flatMap((times) =>
      SCALES.map(([icon, label, caption]) => ({
        icon,
        label: label * times,
        caption: caption * times,
        captionText: keys,
      })),
    ),
    ...[11, 9].map((size) => ({
      icon: 0,
      label: size,
      caption: size,
      captionText: shortened(keys),
    })),
  ];
  const fits = ({ icon, label, caption, captionText }: TileWords) => {
    const [name, keyed] = [
      wrapText(labelText, label, width),
      wrapText(captionText, caption, width),
    ];
    const words = (name.lines * label + keyed.lines * caption) * TILE_LINE;
    const height = icon + words + 2 * (TILE_PADDING.down + TILE_PADDING.between);
    const whole = label <= 11 || !(name.splitsWord || keyed.splitsWord);
    return whole && height <= tile.height && icon <= Math.min(tile.width, tile.height) * 0.42;
  };
  return choices.find(fits) ?? choices[choices.length - 1]!;
}
