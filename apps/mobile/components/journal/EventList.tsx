import { eventsMatching, type Topic } from '@companion/rules/follow';
import { eventId, type JournalEvent, type SessionTotals } from '@companion/shared/journal';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemList } from '@/components/data/ItemList';
import { Button } from '@/components/ui/Button';
import { EmptyView, NoMatches } from '@/components/ui/EmptyView';
import { Box } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useJournal } from '@/lib/journal/feed';
import { useStanding } from '@/lib/journal/looks';
import { space } from '@/lib/theme/tokens';
import { EventRow } from './EventRow';

const TOP_ZONE = 8;

interface EventListProps {
  topic?: Topic | null;
  query?: string;
  wide?: boolean;
  /** Above the rows, once there are any. */
  header?: (totals: SessionTotals) => ReactNode;
}

/** The journal, newest first. Scrolled away from its top, it holds still and counts what is new. */
export function EventList({ topic = null, query = '', wide, header }: EventListProps) {
  // Deferred, so that a key press can interrupt the drawing.
  const { events: all, totals: liveTotals } = useDeferredValue(useJournal());
  const live = { events: all, totals: liveTotals, trouble: useStanding().trouble };
  const [held, hold] = useState<typeof live>();
  const { events, totals, trouble } = held ?? live;
  const list = useRef<FlashListRef<JournalEvent>>(null);

  function showNewest() {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    hold(undefined);
  }

  const shown = eventsMatching(events, topic, query);
  const arrived = all === events ? [] : all.filter((event) => !events.includes(event));
  const unseen = eventsMatching(arrived, topic, query).length;

  const any = events.length > 0;
  const top = (
    <>
      {trouble && <Notice {...trouble} />}
      {header?.(totals)}
    </>
  );
  const nothing = trouble ?? {
    icon: 'pulse-outline' as const,
    title: 'Nothing has happened yet',
    message: 'Places, trades and contracts appear here as you play.',
  };
  return (
    <Box grow style={styles.frame}>
      <ItemList
        ref={list}
        onScroll={({ nativeEvent }) =>
          hold(nativeEvent.contentOffset.y > TOP_ZONE ? (held ?? live) : undefined)
        }
        items={shown}
        keyOf={eventId}
        render={(event) => <EventRow event={event} wide={wide} />}
        typing={!!header}
        header={any && (trouble || header) ? top : null}
        empty={any ? <NoMatches /> : <EmptyView {...nothing} />}
      />
      {unseen > 0 && (
        <Box style={styles.float}>
          <Button label={`${unseen} new`} icon="arrow-up" onPress={showNewest} />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'relative' },
  float: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
