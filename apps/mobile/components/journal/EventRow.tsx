import { signed } from '@companion/shared/format';
import { balanceChange, eventId, type JournalEvent } from '@companion/shared/journal';
import { ItemRow } from '@/components/data/ItemRow';
import { IconButton } from '@/components/ui/Button';
import { clockTime, lookOf } from '@/lib/journal/looks';
import { undoOutcome } from '@/lib/journal/mutations';
import { useOutcomes } from '@/lib/journal/outcomes';

interface EventRowProps {
  event: JournalEvent;
  /** There is room for the money in a column of its own. */
  wide?: boolean;
}

export function EventRow({ event, wide }: EventRowProps) {
  const id = eventId(event);
  const outcome = useOutcomes(({ all }) => all.find(({ eventIds }) => eventIds.at(-1) === id));
  const { icon, tone } = lookOf(event);
  const money = wide ? balanceChange(event) : 0;
  const time = clockTime(event.ts);
  return (
    <ItemRow
      icon={icon}
      iconTone={tone}
      title={event.text}
      detail={outcome ? `${time} · Applied` : time}
      figure={money === 0 ? undefined : signed(money)}
      figureTone={money > 0 ? 'good' : undefined}
      trailing={
        outcome && (
          <IconButton
            icon="arrow-undo-outline"
            label={`Undo: ${outcome.text}`}
            tone="good"
            onPress={() => undoOutcome(outcome)}
          />
        )
      }
    />
  );
}
