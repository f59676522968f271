import { useWindowDimensions } from 'react-native';
import type { TextSize } from './tokens';

/** How much larger than usual the player has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** Phones scale text by themselves. */
export const scaled = (size: TextSize, _limit: number): TextSize => size;
