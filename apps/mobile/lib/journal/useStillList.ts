import type { JournalEvent } from '@companion/shared/journal';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const TOP_ZONE = 8;

/** Keeps a list's content as it was for as long as the list is scrolled away from its top. */
export function useStillList<Content>(live: Content) {
  const [held, setHeld] = useState<Content | null>(null);
  const ref = useRef<FlashListRef<JournalEvent>>(null);
  return {
    content: held ?? live,
    ref,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const away = nativeEvent.contentOffset.y > TOP_ZONE;
      setHeld((before) => (away ? (before ?? live) : null));
    },
    showNewest() {
      ref.current?.scrollToOffset({ offset: 0, animated: false });
      setHeld(null);
    },
  };
}
