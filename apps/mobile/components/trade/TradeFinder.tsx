import { Column } from '@/components/ui/Flex';
import { setPreference } from '@/lib/db/preferences';
import { useShipChoice } from '@/lib/fleet/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useStartRun } from '@/lib/runs/mutations';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { useRouteSearch } from '@/lib/trade/search';
import { useTradeWish } from '@/lib/trade/useTradeWish';
import { BestShip } from './BestShip';
import { FilterBar } from './FilterBar';
import { LiftingLine } from './LiftingLine';
import { RouteList } from './RouteList';
import { RunInHand } from './RunInHand';
import { TradeForm } from './TradeForm';

const setStart = (id: string) => setPreference(tradeStartPreference, id);

/** The form, and the routes that follow it. */
export function TradeFinder() {
  const { twoPanes } = useFormFactor();
  const [shipChoice, chooseShip] = useShipChoice('trade');
  const search = useRouteSearch(useTradeWish(shipChoice));
  const { found, searching } = search;
  const startRun = useStartRun();
  const bestShip = <BestShip {...search} listed={twoPanes} onShip={chooseShip} />;
  const controls = (
    <Column gap="sm">
      <Column gap="xs">
        <TradeForm />
        <FilterBar routeCount={found?.routes.length} />
      </Column>
      <RunInHand />
      {!twoPanes && bestShip}
      {found && <LiftingLine found={found} searching={searching} />}
    </Column>
  );
  return (
    <RouteList
      {...search}
      controls={controls}
      aside={bestShip}
      onPick={(route) => found && startRun(route, found)}
      onStart={setStart}
    />
  );
}
