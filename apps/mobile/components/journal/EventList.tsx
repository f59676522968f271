import { eventsMatching, type Topic } from '@companion/rules/follow';
import { eventId, type SessionTotals } from '@companion/shared/journal';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '@/components/data/ItemList';
import { Button } from '@/components/ui/Button';
import { EmptyView, NoMatches } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { useStanding } from '@/lib/journal/looks';
import { useJournalInFront, useStillList } from '@/lib/journal/useStillList';
import { space } from '@/lib/theme/tokens';
import { EventRow } from './EventRow';

interface EventListProps {
  topic?: Topic | null;
  query?: string;
  wide?: boolean;
  /** Above the rows, once there are any. */
  header?: (totals: SessionTotals) => ReactNode;
}

/** The journal, newest first. Scrolled away from its top, it holds still and counts what is new. */
export function EventList({ topic = null, query = '', wide, header }: EventListProps) {
  const { events: all, totals: liveTotals } = useJournalInFront();
  const standing = useStanding();
  const list = useStillList({ events: all, totals: liveTotals, trouble: standing.trouble });
  const { events, totals, trouble } = list.content;

  const shown = useMemo(() => eventsMatching(events, topic, query), [events, topic, query]);
  const unseen = useMemo(() => {
    if (all === events) return 0;
    const seen = new Set(events);
    return eventsMatching(all, topic, query).filter((event) => !seen.has(event)).length;
  }, [all, events, topic, query]);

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
    <View style={styles.fill}>
      <ItemList
        ref={list.ref}
        onScroll={list.onScroll}
        items={shown}
        keyOf={eventId}
        render={(event) => <EventRow event={event} wide={wide} />}
        typing={!!header}
        header={any && (trouble || header) ? top : null}
        empty={any ? <NoMatches /> : <EmptyView {...nothing} />}
      />
      {unseen > 0 && (
        <View style={styles.float}>
          <Button label={`${unseen} new`} icon="arrow-up" onPress={list.showNewest} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  float: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
