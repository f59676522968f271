import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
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
        <Txt kind="label" tone="muted">
          {label}
        </Txt>
      )}
      {children}
      {!!note && (
        <Txt
          kind="small"
          tone={error ? 'bad' : warning ? 'warn' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Txt>
      )}
    </Column>
  );
}

/** The outlined box that text fields and select fields share. */
export function useFieldBox({ error, warning }: FieldNotes, focused = false): ViewProps['style'] {
  const styles = useStyles();
  return [styles.box, focused && styles.focused, !!warning && styles.warned, !!error && styles.bad];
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
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  warned: { borderColor: tones.warn.ink, backgroundColor: tones.warn.wash },
  bad: { borderColor: tones.bad.ink, backgroundColor: tones.bad.wash },
}));
