import { useWindowDimensions } from 'react-native';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useTextScale } from '@/lib/theme/textScale';

/** The strip's type is large already, and every point that it grows is taken from the tiles. */
export const STRIP_ZOOM = 1.15;
const WIDE_FROM = 840;
/** On a narrower page the icon would cut the labels of the figures. */
const ICON_FROM = 1200;
const TALL_FROM = 700;
const FULL_COLUMN_FROM = 380;

export interface StripShape {
  /** The keys stand beside the words rather than under them. */
  wide: boolean;
  /** None for a column beside the tiles, which takes their height. */
  height?: number;
  /** The room for the step itself, at the usual text size. */
  stepHeight: number;
  /** Larger small print, where there is room for it. */
  roomy?: boolean;
}

const SHAPES = {
  grand: { wide: true, height: 140, stepHeight: 66, roomy: true },
  wide: { wide: true, height: 108, stepHeight: 56 },
  stacked: { wide: false, height: 220, stepHeight: 82 },
  small: { wide: false, height: 194, stepHeight: 56 },
  column: { wide: false, stepHeight: 108 },
  lowColumn: { wide: false, stepHeight: 82 },
} satisfies Record<string, StripShape>;

/** It depends on the screen alone, never on what the strip says, so that no tile ever moves. */
export function useStripShape(): StripShape & { zoom: number; withIcon: boolean } {
  const { height } = useWindowDimensions();
  const { short, pageWidth } = useFormFactor();
  const zoom = Math.min(STRIP_ZOOM, Math.max(1, useTextScale()));
  const wide = height >= TALL_FROM ? SHAPES.grand : SHAPES.wide;
  const stacked = height >= TALL_FROM ? SHAPES.stacked : SHAPES.small;
  const column = height >= FULL_COLUMN_FROM ? SHAPES.column : SHAPES.lowColumn;
  const shape: StripShape = short ? column : pageWidth >= WIDE_FROM ? wide : stacked;
  const withIcon = !!shape.roomy && pageWidth >= ICON_FROM;
  return { ...shape, zoom, withIcon, height: shape.height && shape.height * zoom };
}
