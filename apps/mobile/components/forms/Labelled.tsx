import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { corner, space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

export interface FieldNotes {
  label: string;
  /** Keep the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Highlights a value that is allowed but should be checked. */
  warning?: string;
  error?: string;
  grow?: boolean;
}

/** A field's label above it, and its error, warning or hint below. */
export function Labelled(props: FieldNotes & { children: ReactNode }) {
  const { label, hideLabel, hint, warning, error, grow, children } = props;
  const note = error || warning || hint;
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {!!note && (
        <Text
          variant="small"
          tone={error ? 'bad' : warning ? 'warn' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

/** The outline of Paper's input, for a field that is tapped rather than typed in. */
export function useFieldBox({ error, warning }: FieldNotes): ViewProps['style'] {
  const styles = useStyles();
  return [styles.box, !!warning && styles.warned, !!error && styles.bad];
}

const useStyles = themedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  warned: { borderColor: tones.warn.ink, backgroundColor: tones.warn.wash },
  bad: { borderColor: tones.bad.ink, backgroundColor: tones.bad.wash },
}));
