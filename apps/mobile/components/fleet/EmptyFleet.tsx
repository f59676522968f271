import { KeyNeeded } from '@/components/market/KeyNeeded';
import { MarketBanners } from '@/components/market/MarketBanners';
import { EmptyView } from '@/components/ui/EmptyView';
import { useHulls } from '@/lib/market/hooks';
import { useObstacle } from '@/lib/market/status';

export function EmptyFleet({ onAdd }: { onAdd: () => void }) {
  const hulls = useHulls();
  const obstacle = useObstacle([hulls]);
  if (!hulls.data && obstacle?.kind === 'key') {
    const message = 'Add your first ship once you have a key: the ship database comes from UEX.';
    return <KeyNeeded rejected={obstacle.rejected} message={message} />;
  }
  return (
    <>
      <MarketBanners lists={[hulls]} />
      <EmptyView
        icon="rocket-outline"
        title="Add your first ship"
        message="Trade routes and hauling plans are sized to its hold."
        action={{ label: 'Choose a hull', onPress: onAdd }}
      />
    </>
  );
}
