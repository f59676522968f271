import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { FigureLine } from '@/components/ui/FigureLine';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { space } from '@/lib/theme/tokens';

interface TickRowProps {
  title: string;
  subtitle?: string;
  detail: string;
  ticked: boolean;
  /** Greys the words, for something that is over. */
  faded?: boolean;
  aside?: ReactNode;
  onPress: () => unknown;
}

/** A checkbox whose whole row is the target. */
export function TickRow({ title, subtitle, detail, ticked, faded, aside, onPress }: TickRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      onPress={useSinglePress(onPress)}
      style={styles.row}
    >
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        size={26}
        tone={ticked ? 'good' : undefined}
      />
      <Column grow gap="none">
        <FigureLine
          words={
            <>
              <Text variant="strong" tone={faded ? 'muted' : undefined}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="label" tone={faded ? 'muted' : undefined}>
                  {subtitle}
                </Text>
              )}
              <Text variant="small" tone="muted" numberOfLines={2}>
                {detail}
              </Text>
            </>
          }
        >
          {aside}
        </FigureLine>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
