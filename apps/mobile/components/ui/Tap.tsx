import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  onPress?: () => unknown;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, onPress, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
