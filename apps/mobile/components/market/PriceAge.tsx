import { ageLabel } from '@companion/shared/format';
import { freshnessOf, type Freshness } from '@companion/shared/market';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/db/preferences';
import { useNow } from '@/lib/hooks/useNow';
import { staleHoursPreference } from '@/lib/settings/general';
import type { PillProps } from '@/lib/theme/parts';

/** Most real prices are stale, so that badge is quiet and the one for a week or more is not. */
const BADGES: Record<Freshness, PillProps | null> = {
  fresh: null,
  stale: { label: 'Stale' },
  veryOld: { label: 'Very stale', tone: 'warn' },
};

interface PriceAgeProps {
  /** A leg gives both of its prices' times. The badge is then the older one's. */
  observedAt: number | readonly number[];
  /** The price itself, to stand before its age. */
  price?: string;
  /** It is the player's own sighting. */
  seen?: boolean;
}

export function PriceAge({ observedAt, price, seen }: PriceAgeProps) {
  const now = useNow();
  const [staleHours] = usePreference(staleHoursPreference);
  const times = [observedAt].flat();
  const badge = BADGES[freshnessOf(Math.min(...times), now, staleHours)];
  // The provider gives 0 for a date that it does not know.
  const ages = times.map((time) => (time > 0 ? ageLabel(time, now) : 'age unknown'));
  return (
    <Row gap="xs" wrap style={styles.row}>
      {!!price && <Text variant="small">{price}</Text>}
      <Text variant="small" tone="muted">
        {ages.join(' / ')}
      </Text>
      {seen && <Pill label="Seen by you" tone="good" />}
      {badge && <Pill {...badge} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' } });
