import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { corner } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

const SWIPE_WIDTH = 112;

interface SwipeToDeleteProps {
  /** Resolves to false if the row stays. */
  onDelete: () => Promise<boolean>;
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onSwiping, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const remove = useSinglePress(async () => {
    if (!(await onDelete())) swipeable.current?.close();
  });
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_WIDTH * 0.8}
      containerStyle={styles.track}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={remove}
      renderRightActions={() => (
        <View style={styles.behind} aria-hidden>
          <Icon name="trash-outline" tone="bad" size={24} />
          <Text variant="label" tone="bad">
            Delete
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(({ tones, shadow }) => ({
  track: { borderRadius: corner.lg, backgroundColor: tones.bad.wash, boxShadow: shadow },
  behind: { width: SWIPE_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
