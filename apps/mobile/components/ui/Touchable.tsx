import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '@/lib/theme/tokens';
import { spaceKeyProps } from './keyboard';

export interface TouchableProps extends ViewProps {
  disabled?: boolean;
  onPress?: () => unknown;
}

/** A row, tab or choice that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, role = 'button', ...rest }: TouchableProps) {
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      {...rest}
      {...(role !== 'button' && !rest.disabled && spaceKeyProps(press))}
      onPress={press}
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
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
