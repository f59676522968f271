import { ageLabel, staleBefore } from '@companion/shared/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/db/preferences';
import { useNow } from '@/lib/hooks/useNow';
import { staleHoursPreference } from '@/lib/settings/general';

interface PriceAgeProps {
  observedAt: number;
  /** The price itself, to stand before its age. */
  price?: string;
}

/** How old a price is. Most real prices are stale, so the badge is clear but quiet. */
export const PriceAge = memo(function PriceAge({ observedAt, price }: PriceAgeProps) {
  const now = useNow();
  const [staleHours] = usePreference(staleHoursPreference);
  const stale = observedAt < staleBefore(now, staleHours);
  // The provider gives 0 for a date that it does not know.
  const age = observedAt > 0 ? ageLabel(observedAt, now) : 'age unknown';
  return (
    <Row gap="xs" wrap style={styles.row}>
      {!!price && <Text variant="small">{price}</Text>}
      <Icon name="time-outline" size={13} />
      <Text variant="small" tone="muted">
        {age}
      </Text>
      {stale && <Pill label="Stale" tone="warn" />}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { maxWidth: '100%' } });
