import { ageLabel, counted, dotted } from '@companion/shared/format';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/hooks/useNow';
import type { MarketList } from '@/lib/market/hooks';
import { useSampleMode } from '@/lib/settings/sampleMode';

/** The credit that the provider asks for. Given a list, it also says when that was fetched. */
export function UexCredit({ list }: { list?: MarketList<unknown> }) {
  const sample = useSampleMode();
  const now = useNow();
  const fetched = list?.fetchedAt && `fetched ${ageLabel(list.fetchedAt, now)} ago`;
  const notes = [
    'Powered by UEX',
    list?.refreshing ? 'refreshing' : fetched,
    list?.skipped && `${counted(list.skipped, 'unreadable row')} left out`,
  ];
  return (
    <Text variant="tiny" tone="muted" center>
      {sample ? 'Real data is powered by UEX' : dotted(...notes)}
    </Text>
  );
}
