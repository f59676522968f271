import type { TradeRoute } from '@companion/rules/trade';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Column } from '@/components/ui/Flex';
import { setPreference } from '@/lib/db/preferences';
import { useShipChoice } from '@/lib/fleet/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { startRun } from '@/lib/runs/actions';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { useRouteSearch } from '@/lib/trade/search';
import { useTradeWish } from '@/lib/trade/useTradeWish';
import { BestShip, Searching } from './BestShip';
import { FilterBar } from './FilterBar';
import { RouteList } from './RouteList';
import { RunInHand } from './RunInHand';
import { TradeForm } from './TradeForm';

const setStart = (id: string) => setPreference(tradeStartPreference, id);

/** The form, and the routes that follow it. */
export function TradeFinder() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { twoPanes } = useFormFactor();
  const [shipChoice, chooseShip] = useShipChoice('trade');
  const { found, searching } = useRouteSearch(useTradeWish(shipChoice));
  const onPick = useCallback(
    (route: TradeRoute) =>
      found &&
      startRun(route, found, {
        open: (runId) => navigation.navigate('RunDetail', { runId }),
        close: () => openTab('Trade'),
      }),
    [found, navigation, openTab],
  );

  const controls = useMemo(
    () => (
      <Column gap={twoPanes ? 'md' : 'sm'}>
        <Column gap="xs">
          <TradeForm shipChoice={shipChoice} onShip={chooseShip} />
          <FilterBar routeCount={found?.routes.length} />
        </Column>
        <RunInHand />
        <BestShip found={found} listed={twoPanes} onShip={chooseShip} />
      </Column>
    ),
    [twoPanes, shipChoice, chooseShip, found],
  );
  return (
    <Searching value={searching}>
      <RouteList
        found={found}
        searching={searching}
        controls={controls}
        onPick={onPick}
        onStart={setStart}
      />
    </Searching>
  );
}
