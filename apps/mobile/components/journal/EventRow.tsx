import { eventId, type JournalEvent } from '@companion/shared/journal';
import { memo } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { IconAction } from '@/components/ui/Action';
import { clockTime, lookOf } from '@/lib/journal/looks';
import { undo, useSuggestions } from '@/lib/journal/suggestions';

export const EventRow = memo(function EventRow({ event }: { event: JournalEvent }) {
  const id = eventId(event);
  const outcome = useSuggestions(({ outcomes }) =>
    outcomes.find(({ eventIds }) => eventIds.at(-1) === id),
  );
  const { icon, tone } = lookOf(event);
  const time = clockTime(event.ts);
  return (
    <ItemRow
      icon={icon}
      iconTone={tone}
      title={event.text}
      detail={outcome ? `${time} · Applied` : time}
      trailing={
        outcome && (
          <IconAction
            icon="arrow-undo-outline"
            label={`Undo: ${outcome.text}`}
            tone="good"
            onPress={() => undo(outcome)}
          />
        )
      }
    />
  );
});
