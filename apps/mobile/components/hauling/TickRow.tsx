import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSinglePress } from '@/components/ui/Action';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Line } from '@/components/ui/Line';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/lib/theme/tokens';

interface TickRowProps {
  title: string;
  detail: string;
  ticked: boolean;
  /** Greys the words, for something that is over. */
  faded?: boolean;
  aside?: ReactNode;
  onPress: () => unknown;
}

/** A checkbox whose whole row is the target. */
export function TickRow({ title, detail, ticked, faded, aside, onPress }: TickRowProps) {
  return (
    <Tap role="checkbox" aria-checked={ticked} onPress={useSinglePress(onPress)} style={styles.row}>
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        size={26}
        tone={ticked ? 'good' : undefined}
      />
      <Column grow gap="none">
        <Line
          words={
            <>
              <Txt kind="strong" tone={faded ? 'muted' : undefined}>
                {title}
              </Txt>
              <Txt kind="small" tone="muted" numberOfLines={2}>
                {detail}
              </Txt>
            </>
          }
        >
          {aside}
        </Line>
      </Column>
    </Tap>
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
