import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { reportFailure } from '@/lib/feedback/toast';
import type { Scheme, Tone } from '@/lib/theme/schemes';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type Look = 'filled' | 'tinted' | 'plain';

interface ActionProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: Look;
  tone?: Tone;
  busy?: boolean;
  grow?: boolean;
}

function paintOf({ colors, tones }: Scheme, look: Look, tone: Tone) {
  const { ink, wash, solid } = tones[tone];
  if (look === 'filled') {
    const backgroundColor = tone === 'good' ? colors.primary : ink;
    return { ink: colors.onPrimary, ground: { backgroundColor } };
  }
  // The faint edge sets a green wash apart from the top of the page, which is the same green.
  const tinted = { backgroundColor: wash, borderWidth: 1, borderColor: `${solid}55` };
  return { ink, ground: look === 'tinted' ? tinted : undefined };
}

/** Ignores presses until the last one's promise has settled, so a double tap saves once. */
export function useSinglePress(onPress: (() => unknown) | undefined): () => Promise<void> {
  const working = useRef(false);
  return async () => {
    if (working.current) return;
    working.current = true;
    try {
      await onPress?.();
    } catch (error) {
      reportFailure(error);
    } finally {
      working.current = false;
    }
  };
}

/** A button. Unlike Paper's, its label wraps, so large text is never cut off. */
export function Action(props: ActionProps) {
  const { label, icon, look = 'filled', tone = 'good', busy, grow, style, ...tap } = props;
  const { ink, ground } = paintOf(useScheme(), look, tone);
  return (
    <Tap
      {...tap}
      aria-busy={busy}
      disabled={tap.disabled || busy}
      onPress={useSinglePress(tap.onPress)}
      style={[styles.button, ground, grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator size={18} color={ink} aria-hidden />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Txt kind="strong" color={ink} center>
        {label}
      </Txt>
    </Tap>
  );
}

/** A button that shows only its icon. The label is for screen readers. */
export function IconAction(props: Omit<ActionProps, 'busy' | 'grow'> & { icon: IconName }) {
  const { label, icon, look = 'plain', tone = 'neutral', style, ...tap } = props;
  const { ink, ground } = paintOf(useScheme(), look, tone);
  return (
    <Tap
      {...tap}
      aria-label={label}
      onPress={useSinglePress(tap.onPress)}
      style={[styles.icon, ground, style]}
    >
      <Icon name={icon} size={24} color={ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  grow: { flex: 1 },
  icon: { alignItems: 'center', borderRadius: corner.md },
});
