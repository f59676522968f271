// The view, the text and the button that the building blocks are made of.
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '@/lib/theme/tokens';
import type { TapProps } from './Tap';

export { Text as HostText, View as Box } from 'react-native';

export function HostButton({ style, ...rest }: TapProps) {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
