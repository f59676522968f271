import { ageLabel, staleBefore } from '@companion/shared/format';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Txt } from '@/components/ui/Txt';
import { usePreference } from '@/lib/db/preferences';
import { useNow } from '@/lib/hooks/useNow';
import { staleHoursPreference } from '@/lib/settings/general';

/** How old a price is. Most real prices are stale, so the badge is clear but quiet. */
export function PriceAge({ observedAt }: { observedAt: number }) {
  const now = useNow();
  const [staleHours] = usePreference(staleHoursPreference);
  const stale = observedAt < staleBefore(now, staleHours);
  // The provider gives 0 for a date that it does not know.
  const age = observedAt > 0 ? ageLabel(observedAt, now) : 'age unknown';
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={13} />
      <Txt kind="small" tone="muted">
        {age}
      </Txt>
      {stale && <Pill label="Stale" tone="warn" />}
    </Row>
  );
}
