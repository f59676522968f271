import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { corner } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

const WIDTH = 112;
export const SWIPE_THRESHOLD = WIDTH * 0.8;

export interface SwipeToDeleteProps {
  /** Resolves to false if the row stays. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** What a row uncovers as it is swiped. */
export function DeleteSign() {
  return (
    <Box style={useSwipeStyles().sign} aria-hidden>
      <Icon name="trash-outline" tone="bad" size={24} />
      <Text variant="label" tone="bad">
        Delete
      </Text>
    </Box>
  );
}

export const useSwipeStyles = themedStyles(({ tones, shadow }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: corner.lg,
    backgroundColor: tones.bad.wash,
    boxShadow: shadow,
  },
  sign: { width: WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
