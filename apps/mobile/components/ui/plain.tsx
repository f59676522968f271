// Functions rather than components, since a screen would have a hundred more of those to draw.
import { Pressable, Text, View, type TextProps, type ViewProps } from 'react-native';
import { PRESSED_OPACITY } from '@/lib/theme/tokens';

export interface PressableProps extends ViewProps {
  disabled?: boolean;
  onPress: () => unknown;
}

export const plainView = (props: ViewProps) => <View {...props} />;

export const plainText = (props: TextProps) => <Text {...props} />;

export const plainPressable = ({ style, ...rest }: PressableProps) => (
  <Pressable {...rest} style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]} />
);
