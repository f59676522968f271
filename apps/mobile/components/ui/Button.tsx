import { StyleSheet, type ViewProps } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton } from 'react-native-paper';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import type { IconName } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { corner, LARGE_TEXT_SCALE, space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Icon } from './Icon';

type Mode = 'contained' | 'contained-tonal' | 'text';

interface ButtonProps extends Pick<ViewProps, 'style' | 'aria-label' | 'accessibilityHint'> {
  label: string;
  icon?: IconName;
  mode?: Mode;
  tone?: Tone;
  role?: 'link';
  loading?: boolean;
  disabled?: boolean;
  grow?: boolean;
  onPress: () => unknown;
}

function useToneColors(mode: Mode, tone: Tone) {
  const { colors, tones } = useScheme();
  const { ink, wash, solid } = tones[tone];
  if (mode === 'text') return { ink };
  // The faint edge sets a green wash apart from the top of the page, which is the same green.
  const edge = { borderWidth: 1, borderColor: `${solid}55` };
  if (mode === 'contained-tonal') return { ink, ground: wash, edge };
  return { ink: colors.onPrimary, ground: tone === 'good' ? colors.primary : ink };
}

/** Paper's button, in one of the theme's tones. */
export function Button(props: ButtonProps) {
  const { label, icon, mode = 'contained', tone = 'good', loading, grow } = props;
  const { ink, ground, edge } = useToneColors(mode, tone);
  return (
    <PaperButton
      compact
      mode={mode}
      textColor={ink}
      buttonColor={ground}
      icon={icon && (({ color }) => <Icon name={icon} color={color} />)}
      loading={loading}
      disabled={props.disabled || loading}
      accessibilityRole={props.role}
      accessibilityLabel={props['aria-label']}
      accessibilityHint={props.accessibilityHint}
      maxFontSizeMultiplier={LARGE_TEXT_SCALE}
      onPress={useSinglePress(props.onPress)}
      style={[styles.button, edge, grow && styles.grow, props.style]}
      contentStyle={styles.content}
    >
      {label}
    </PaperButton>
  );
}

/** A button that shows only its icon. The label is for screen readers. */
export function IconButton(props: Omit<ButtonProps, 'loading' | 'grow'> & { icon: IconName }) {
  const { label, icon, mode = 'text', tone = 'neutral' } = props;
  const { ink, ground, edge } = useToneColors(mode, tone);
  return (
    <PaperIconButton
      icon={({ color }) => <Icon name={icon} size={24} color={color} />}
      iconColor={ink}
      containerColor={ground}
      disabled={props.disabled}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={useSinglePress(props.onPress)}
      style={[styles.button, styles.square, edge, props.style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', borderRadius: corner.md },
  content: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  square: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
