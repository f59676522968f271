import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/tokens';
import { PlainPressable, type PlainPressableProps } from './plain';

export type TouchableProps = Partial<PlainPressableProps>;

/** A row, tab or choice that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, role = 'button', ...rest }: TouchableProps) {
  return (
    <PlainPressable
      role={role}
      {...rest}
      onPress={() => onPress?.()}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
