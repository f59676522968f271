import type { TradeRoute } from '@companion/rules/trade';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { UexCredit } from '@/components/market/UexCredit';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { usePrices } from '@/lib/market/hooks';
import type { Found } from '@/lib/trade/search';
import { NoRoutes } from './NoRoutes';
import { RouteCard } from './RouteCard';
import { RouteOverview } from './RouteOverview';
import { SlowSearch } from './SlowSearch';

const NONE: readonly TradeRoute[] = [];

function Footnote({ found }: { found: Found | undefined }) {
  return (
    <>
      {!!found?.routes.length && (
        <Text variant="tiny" tone="muted" center>
          {found.exact ? '' : 'These are good routes, though not proven the best. '}
          Times and distances are estimates.
        </Text>
      )}
      <UexCredit list={usePrices()} />
    </>
  );
}

interface RouteListProps {
  found: Found | undefined;
  /** Above the routes on a phone, and beside them on a tablet. */
  controls: ReactNode;
  onPick: (route: TradeRoute) => unknown;
  onStart: (terminalId: string) => unknown;
}

const Routes = memo(function Routes({ found, controls, onPick, onStart }: RouteListProps) {
  const { twoPanes } = useFormFactor();
  const prices = usePrices();
  // The best route is drawn at once. The others, which a phone mostly hides, follow a frame later.
  const latest = useMemo(() => ({ found, onPick }), [found, onPick]);
  const trailing = useDeferredValue(latest);
  const { startId, budget, maxLegs, options, ship } = found?.query ?? {};
  const cards = useRef<FlashListRef<TradeRoute>>(null);
  const show = useCallback((index: number) => void cards.current?.scrollToIndex({ index }), []);

  const list = (
    <ItemList
      ref={cards}
      // A new question starts at its best answer. Fresh prices leave the list where it is.
      topOn={JSON.stringify([startId, budget, maxLegs, options, ship])}
      items={found?.routes ?? NONE}
      // By rank, so that new routes are drawn into the cards that are already there.
      keyOf={(route) => String(found?.routes.indexOf(route))}
      render={(_, rank) => {
        const source = rank > 0 && trailing.found?.routes[rank] ? trailing : latest;
        const { routes, market, query } = source.found!;
        const perHour = query.options?.rankBy === 'profitPerHour';
        return (
          <RouteCard
            route={routes[rank]!}
            rank={rank}
            market={market}
            perHour={perHour}
            onPick={source.onPick}
          />
        );
      }}
      typing
      header={!twoPanes && controls}
      footer={<Footnote found={found} />}
      empty={found ? <NoRoutes found={found} onStart={onStart} /> : <Skeleton label="Searching" />}
      onRefresh={prices.refresh}
      refreshing={false}
    />
  );
  const beside = twoPanes && (
    <Scroller>
      {controls}
      <RouteOverview found={trailing.found} onShow={show} />
    </Scroller>
  );
  return <Panes left={beside} right={list} />;
});

/** Give it props that keep their identity, and the start of a search leaves the list alone. */
export function RouteList({ searching, ...routes }: RouteListProps & { searching: boolean }) {
  return (
    <View style={styles.fill}>
      <Routes {...routes} />
      {searching && routes.found && <SlowSearch />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
