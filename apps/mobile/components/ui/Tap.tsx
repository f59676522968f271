import { StyleSheet, type AccessibilityProps, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/tokens';
import { HostButton } from './Host';

type Aria = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, `aria-${string}`>>;

export interface TapProps
  extends
    Aria,
    Pick<
      ViewProps,
      'role' | 'style' | 'children' | 'testID' | 'accessibilityHint' | 'accessibilityState'
    > {
  disabled?: boolean;
  onPress?: () => unknown;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, onPress, ...rest }: TapProps) {
  return (
    <HostButton
      role="button"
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
