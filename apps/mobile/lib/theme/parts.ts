import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from './schemes';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** The one button of a notice or an empty screen. */
export interface NextStep {
  label: string;
  onPress: () => unknown;
}
