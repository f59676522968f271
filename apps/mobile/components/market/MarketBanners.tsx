import { describeProblem } from '@companion/market/problem';
import { ageLabel } from '@companion/shared/format';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/lib/hooks/useNow';
import { useHasUnsavedLists } from '@/lib/market/cache';
import { fetchTime, useObstacle, type MarketLists, type Obstacle } from '@/lib/market/status';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { space } from '@/lib/theme/tokens';
import { DistancesNotice } from './DistancesNotice';
import { KEY_NEEDED, useSettingsLink } from './KeyNeeded';
import { SlowNotice } from './SlowNotice';

function ObstacleNotice({ obstacle, fetchedAt }: { obstacle: Obstacle; fetchedAt: number | null }) {
  const settings = useSettingsLink();
  const now = useNow();
  const saved = fetchedAt === null ? '' : `Showing data from ${ageLabel(fetchedAt, now)} ago.`;
  const after = (cause: string) => `${cause} ${saved}`.trim();
  switch (obstacle.kind) {
    case 'key':
      return (
        <Notice
          tone="warn"
          {...KEY_NEEDED}
          message={after(obstacle.rejected ? 'UEX rejected your key.' : 'Add yours for live data.')}
          action={settings}
        />
      );
    case 'offline':
      return (
        <Notice
          tone="warn"
          icon="cloud-offline-outline"
          title="Offline"
          message={saved || 'Market data will load when you reconnect.'}
        />
      );
    case 'slow':
      return <SlowNotice more={saved} />;
    case 'problem':
      return (
        <Notice
          tone="warn"
          title="Refresh failed"
          message={after(describeProblem(obstacle.problem))}
          action={obstacle.retry}
        />
      );
  }
}

interface MarketBannersProps {
  lists: MarketLists;
  /** Brings the page's margins, for a page with `fill`. */
  fill?: boolean;
}

/** Says why the data on screen is not fresh, or will not last. Otherwise it draws nothing. */
export function MarketBanners({ lists, fill }: MarketBannersProps) {
  const obstacle = useObstacle(lists);
  const sample = useSampleMode();
  const unsaved = useHasUnsavedLists() && !sample;
  if (!obstacle && !unsaved) {
    const showsPlaces = lists.some(({ name }) => name === 'locations');
    return showsPlaces && <DistancesNotice style={fill && styles.margins} />;
  }
  return (
    <Column gap="sm" style={fill && styles.margins}>
      {obstacle && <ObstacleNotice obstacle={obstacle} fetchedAt={fetchTime(lists)} />}
      {unsaved && (
        <Notice
          tone="warn"
          icon="save-outline"
          title="Not saved for offline use"
          message="Storage refused the latest market data, and may be full. Free some space."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
