import type { TextSize } from './tokens';

const USUAL_FONT_PX = 16;

/** react-native-web draws in pixels, which would ignore the browser's font size setting. */
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;

export const useTextScale = (): number => scale;

export function scaled({ fontSize, lineHeight }: TextSize, limit: number): TextSize {
  const factor = Math.min(scale, limit);
  return { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor };
}
