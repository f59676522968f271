import type { JournalEvent } from '@companion/shared/journal';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useJournal } from './feed';

const TOP_ZONE = 8;

/** Tabs stay mounted, and one that is out of sight should spend no time on drawing. */
export function useJournalInFront() {
  const inFront = useIsFocused();
  const last = useRef(useJournal.getState());
  // Deferred, so that a key press can interrupt the drawing.
  return useDeferredValue(
    useJournal((journal) => (inFront ? (last.current = journal) : last.current)),
  );
}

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
