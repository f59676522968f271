import type { ReactNode } from 'react';
import type { IconName } from '@/lib/theme/parts';
import { space } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';
import { Box, Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepProps {
  state: 'done' | 'current' | 'ahead';
  number?: number;
  /** Shown in place of the number or the tick. */
  icon?: IconName;
  last?: boolean;
  children: ReactNode;
}

/** One stop of a vertical stepper. Stack these with no gap, and their rails join. */
export function Step({ state, number, icon, last, children }: StepProps) {
  const styles = useStyles();
  const { colors, tones } = useScheme();
  const ink = { done: colors.onPrimary, current: tones.good.ink, ahead: colors.muted }[state];
  const mark = icon ?? (state === 'done' ? 'checkmark' : undefined);
  return (
    <Row align="stretch" gap="md">
      <Column gap="none" align="center" aria-hidden>
        <Box style={[styles.dot, styles[state]]}>
          {mark ? (
            <Icon name={mark} size={16} color={ink} />
          ) : (
            <Text variant="label" color={ink} maxFontSizeMultiplier={1.2}>
              {number}
            </Text>
          )}
        </Box>
        {!last && <Box style={[styles.rail, state === 'done' && styles.done]} />}
      </Column>
      <Column grow gap="xs" style={[styles.body, !last && styles.spaced]}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  dot: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.primary, borderColor: colors.primary },
  current: { backgroundColor: tones.good.wash, borderColor: colors.primary },
  ahead: { borderColor: colors.outline },
  rail: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.line },
  body: { paddingTop: 3 },
  spaced: { paddingBottom: space.lg },
}));
