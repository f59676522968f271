import type { TradeRoute } from '@companion/rules/trade';
import type { ReactNode } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { UexCredit } from '@/components/market/UexCredit';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { usePrices } from '@/lib/market/hooks';
import type { Found } from '@/lib/trade/search';
import { NoRoutes } from './NoRoutes';
import { RouteCard } from './RouteCard';

const NONE: readonly TradeRoute[] = [];

function Footnote({ found }: { found: Found | undefined }) {
  return (
    <>
      {!!found?.routes.length && (
        <Txt kind="tiny" tone="muted" center>
          {found.exact ? '' : 'These are good routes, though not proven the best. '}
          Times and distances are estimates.
        </Txt>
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

export function RouteList({ found, controls, onPick, onStart }: RouteListProps) {
  const { twoPanes } = useFormFactor();
  const prices = usePrices();
  const { startId, budget, maxLegs, options, ship } = found?.query ?? {};

  const routes = (
    <ItemList
      // A new question starts at its best answer. Fresh prices leave the list where it is.
      topOn={JSON.stringify([startId, budget, maxLegs, options, ship])}
      items={found?.routes ?? NONE}
      // By rank, so that new routes are drawn into the cards that are already there.
      keyOf={(route) => String(found?.routes.indexOf(route))}
      render={(route) => (
        <RouteCard
          route={route}
          market={found!.market}
          perHour={options?.rankBy === 'profitPerHour'}
          onPick={onPick}
        />
      )}
      typing
      header={!twoPanes && controls}
      footer={<Footnote found={found} />}
      empty={found ? <NoRoutes found={found} onStart={onStart} /> : <Skeleton label="Searching" />}
      onRefresh={prices.refresh}
      refreshing={false}
    />
  );
  return twoPanes ? <Panes left={<Scroller>{controls}</Scroller>} right={routes} /> : routes;
}
