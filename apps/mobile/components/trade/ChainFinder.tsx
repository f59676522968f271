import { chainQuery, plannedAfter, runFigures } from '@companion/rules/runs';
import type { TradeRoute } from '@companion/rules/trade';
import { auec, counted, scu } from '@companion/shared/format';
import type { Leg, RunWithLegs } from '@companion/shared/runs';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Fact } from '@/components/data/Fact';
import { FieldRow } from '@/components/forms/FieldRow';
import { Toggle } from '@/components/forms/Toggle';
import { LocationField } from '@/components/market/LocationField';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/db/preferences';
import { chainRoute } from '@/lib/runs/actions';
import { chainLegsPreference } from '@/lib/trade/preferences';
import { useRouteSearch } from '@/lib/trade/search';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';
import { FilterBar } from './FilterBar';
import { LegsField } from './LegsField';
import { RouteList } from './RouteList';

/** Onward routes from a sold leg's buyer, with the run's own cash, hold and ledger. */
export function ChainFinder({ run, sold }: { run: RunWithLegs; sold: Leg }) {
  const navigation = useNavigation();
  const [maxLegs] = usePreference(chainLegsPreference);
  const [startId, setStartId] = useState(sold.toTerminalId);
  const [stillAboard, setStillAboard] = useState(true);
  const { cash, aboardScu } = runFigures(run);
  const wish = useMemo(
    () => ({ ...chainQuery(run, sold, stillAboard ? aboardScu : 0), startId, maxLegs }),
    [run, sold, stillAboard, aboardScu, startId, maxLegs],
  );
  const { found, searching } = useRouteSearch(wish);
  const replaced = plannedAfter(run.legs, sold).length;
  const accept = useTradingLocations();

  async function onPick(route: TradeRoute) {
    if (!found || !(await chainRoute(sold, route, found.market))) return;
    navigation.dispatch(StackActions.popTo('RunDetail', { runId: run.id }));
  }

  const controls = (
    <Column gap="sm">
      <Card>
        <Column gap="xs">
          <Fact label="Cash" value={cash === null ? 'Unlimited' : auec(cash)} />
          <Fact label="Free hold" value={scu(wish.ship.cargoScu)} />
          {aboardScu > 0 && (
            <Toggle
              label={`${scu(aboardScu)} unsold is still aboard`}
              value={stillAboard}
              onChange={setStillAboard}
            />
          )}
          {replaced > 0 && (
            <Text variant="small" tone="muted">
              {`The route that you pick replaces ${counted(replaced, 'planned leg')}.`}
            </Text>
          )}
        </Column>
      </Card>
      <FieldRow lead>
        <LocationField label="Start" value={startId} accept={accept} onChange={setStartId} />
        <LegsField preference={chainLegsPreference} />
      </FieldRow>
      <FilterBar routeCount={found?.routes.length} />
    </Column>
  );
  return (
    <RouteList
      found={found}
      searching={searching}
      controls={controls}
      onPick={onPick}
      onStart={setStartId}
    />
  );
}
