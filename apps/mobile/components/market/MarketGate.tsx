import { describeProblem } from '@companion/market/problem';
import type { ReactNode } from 'react';
import { Scroller } from '@/components/layout/Scroller';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column } from '@/components/ui/Flex';
import { Skeleton } from '@/components/ui/Skeleton';
import { useObstacle, type MarketLists } from '@/lib/market/status';
import { KeyNeeded } from './KeyNeeded';
import { MarketBanners } from './MarketBanners';
import { SlowNotice } from './SlowNotice';

interface MissingListsProps {
  lists: MarketLists;
  onLeave?: () => void;
}

/** Stands in for lists that the app does not hold, and says why. */
export function MissingLists({ lists, onLeave }: MissingListsProps) {
  const obstacle = useObstacle(lists.filter(({ data }) => data === undefined));
  const skeleton = <Skeleton label="Loading market data" />;
  if (!obstacle) return skeleton;
  switch (obstacle.kind) {
    case 'key':
      return <KeyNeeded rejected={obstacle.rejected} onLeave={onLeave} />;
    case 'offline':
      return (
        <EmptyView
          icon="cloud-offline-outline"
          tone="warn"
          title="Offline"
          message="This data is not on the device yet. It will load when you reconnect."
        />
      );
    case 'slow':
      return (
        <Column>
          <SlowNotice />
          {skeleton}
        </Column>
      );
    case 'problem':
      return (
        <EmptyView
          icon="alert-circle-outline"
          tone="bad"
          title="Market data could not be loaded"
          message={`${describeProblem(obstacle.problem)} The app will try again by itself.`}
          action={obstacle.retry}
        />
      );
  }
}

interface MarketGateProps {
  /** The lists that the children cannot do without. */
  lists: MarketLists;
  /** The gate stands in a page with `fill`, and so brings its own margins and scrolling. */
  fill?: boolean;
  /** Off where the children place `MarketBanners` themselves, such as in a list's header. */
  banners?: boolean;
  children: ReactNode;
}

/** Shows its children once every list is at hand, however old, under any banner that applies. */
export function MarketGate({ lists, fill, banners = true, children }: MarketGateProps) {
  if (lists.some(({ data }) => data === undefined)) {
    const missing = <MissingLists lists={lists} />;
    return fill ? <Scroller wide>{missing}</Scroller> : missing;
  }
  return (
    <>
      {banners && <MarketBanners lists={lists} fill={fill} />}
      {children}
    </>
  );
}
