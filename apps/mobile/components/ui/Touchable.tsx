import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/tokens';
import { plainPressable, type PressableProps } from './plain';

export type TouchableProps = Partial<PressableProps>;

/** A row, tab or choice that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, role = 'button', ...rest }: TouchableProps) {
  const look = [styles.target, style, rest.disabled && styles.disabled];
  return plainPressable({ ...rest, role, style: look, onPress: () => onPress?.() });
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
