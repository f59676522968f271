import { useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { DeleteSign, SWIPE_THRESHOLD, useSwipeStyles, type SwipeToDeleteProps } from './SwipeTrack';

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const remove = useSinglePress(async () => {
    if (!(await onDelete())) swipeable.current?.close();
  });
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_THRESHOLD}
      containerStyle={useSwipeStyles().track}
      onSwipeableWillOpen={remove}
      renderRightActions={() => <DeleteSign />}
    >
      {children}
    </Swipeable>
  );
}
