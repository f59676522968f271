import type { TradeRoute } from '@companion/rules/trade';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { Sheet } from '@/components/layout/Sheet';
import { UexCredit } from '@/components/market/UexCredit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { usePrices } from '@/lib/market/hooks';
import { TOUCH_TARGET } from '@/lib/theme/tokens';
import type { Found } from '@/lib/trade/search';
import { useRouteRows, type RouteRow } from '@/lib/trade/useRouteRows';
import { FoldedForm } from './FoldedForm';
import { NoRoutes } from './NoRoutes';
import { RouteCard } from './RouteCard';
import { RouteDetail } from './RouteDetail';
import { RouteMap } from './RouteMap';
import { SlowSearch } from './SlowSearch';

function Footnote() {
  return (
    <>
      <Text variant="tiny" tone="muted" center>
        Likely profit, times, distances and fees are estimates.
      </Text>
      <UexCredit list={usePrices()} />
    </>
  );
}

interface RouteListProps {
  found: Found | undefined;
  searching: boolean;
  /** Above the routes, and folded away as they scroll. */
  controls: ReactNode;
  /** Under the open route on a tablet. */
  aside?: ReactNode;
  onPick: (route: TradeRoute) => unknown;
  onStart: (terminalId: string) => unknown;
}

export function RouteList({ found, searching, controls, aside, onPick, onStart }: RouteListProps) {
  const { twoPanes } = useFormFactor();
  const { refresh } = usePrices();
  const { question, rows } = useRouteRows(found, twoPanes);
  const cards = useRef<FlashListRef<RouteRow>>(null);
  const [folded, setFolded] = useState(false);
  const [mapped, setMapped] = useState<TradeRoute>();
  const shown = rows.find(({ open }) => open);

  const list = (
    <View style={styles.fill}>
      <ItemList
        ref={cards}
        // Fresh prices leave the list where it is.
        topOn={question}
        items={rows}
        // By position, so that new routes are drawn into the cards that are already there.
        keyOf={({ position }) => String(position)}
        render={(row) => (
          <RouteCard row={row} beside={twoPanes} onPick={onPick} onMap={setMapped} />
        )}
        typing
        header={
          <>
            {controls}
            {found?.exact === false && (
              <Text variant="small" tone="muted">
                These routes can be flown, but are not proven the best.
              </Text>
            )}
          </>
        }
        footer={<Footnote />}
        empty={
          found ? <NoRoutes found={found} onStart={onStart} /> : <Skeleton label="Searching" />
        }
        onScroll={({ nativeEvent }) =>
          setFolded(
            nativeEvent.contentOffset.y >
              (cards.current?.getFirstItemOffset() ?? 0) - 1.5 * TOUCH_TARGET,
          )
        }
        onRefresh={refresh}
        refreshing={false}
      />
      {folded && found && <FoldedForm found={found} onPress={() => cards.current?.scrollToTop()} />}
      {searching && found && <SlowSearch />}
      {mapped && (
        <Sheet title="Route map" onClose={() => setMapped(undefined)}>
          <RouteMap route={mapped} />
        </Sheet>
      )}
    </View>
  );
  const detail = twoPanes && (
    <Scroller>
      {shown && (
        <>
          <RouteMap route={shown.route} />
          <Card role="region" aria-label={`Route ${shown.rank}`}>
            <Button
              icon="navigate-outline"
              label="Fly this route"
              onPress={() => onPick(shown.route)}
            />
            <RouteDetail route={shown.route} found={shown.found} />
          </Card>
        </>
      )}
      {aside}
    </Scroller>
  );
  return <Panes share={0.52} left={list} right={detail} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
