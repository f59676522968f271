import {
  chainQuery,
  destinationOf,
  plannedAfter,
  runFigures,
  type Leg,
  type Run,
} from '@companion/rules/ledger';
import type { TradeRoute } from '@companion/rules/trade';
import { auec, counted, scu } from '@companion/shared/format';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Fact } from '@/components/data/Fact';
import { FieldRow } from '@/components/forms/FieldRow';
import { LocationField } from '@/components/market/LocationField';
import { FilterBar } from '@/components/trade/FilterBar';
import { LegsField } from '@/components/trade/LegsField';
import { RouteList } from '@/components/trade/RouteList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useCargo } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { announced } from '@/lib/ledger/useLedger';
import { useRunHold } from '@/lib/runs/hooks';
import { useRunChanges } from '@/lib/runs/mutations';
import { chainLegsPreference } from '@/lib/trade/preferences';
import { useRouteSearch } from '@/lib/trade/search';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';

/** Onward routes from a sold leg's buyer, with the run's own cash, hold and ledger. */
export function ChainFinder({ run, sold }: { run: Run; sold: Leg }) {
  const navigation = useNavigation();
  const [maxLegs] = usePreference(chainLegsPreference);
  const [startId, setStartId] = useState(destinationOf(sold).terminalId);
  const [hold, cargo, { takePlan }] = [useRunHold(run)!, useCargo(), useRunChanges()];
  const { cash } = runFigures(run);
  const wish = useMemo(
    () => ({ ...chainQuery(run, hold, cargo ?? []), startId, maxLegs }),
    [run, hold, cargo, startId, maxLegs],
  );
  const { found, searching } = useRouteSearch(wish);
  const replaced = plannedAfter(run, sold.order).length;
  const takenScu = hold.cargoScu - wish.ship.cargoScu;
  const accept = useTradingLocations();

  async function onPick(route: TradeRoute) {
    const plan = { kind: 'route', route, afterOrder: sold.order, hold } as const;
    if (!found || !(await announced('Added to the run', takePlan(run.id, plan, found.market))))
      return;
    navigation.dispatch(StackActions.popTo('RunDetail', { runId: run.id }));
  }

  const controls = (
    <Column gap="sm">
      <Card>
        <Column gap="xs">
          <Fact label="Cash" value={cash === null ? 'Unlimited' : auec(cash)} />
          <Fact label="Free hold" value={scu(wish.ship.cargoScu)} />
          {takenScu > 0 && (
            <Button
              mode="text"
              label={`${scu(takenScu)} is in Cargo Notes`}
              onPress={() => navigation.navigate('CargoNotes')}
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
