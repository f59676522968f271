import { Pressable, type ViewProps } from 'react-native';
import { PRESSED_OPACITY } from '@/lib/theme/tokens';

export { Text as PlainText, View as PlainView } from 'react-native';

export interface PlainPressableProps extends ViewProps {
  disabled?: boolean;
  onPress: () => unknown;
}

/** Dimmed while it is pressed. */
export const PlainPressable = ({ style, ...rest }: PlainPressableProps) => (
  <Pressable {...rest} style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]} />
);
