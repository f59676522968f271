import { Column } from '@/components/ui/Flex';
import { setPreference } from '@/lib/db/preferences';
import { useShipChoice } from '@/lib/fleet/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useStartRun } from '@/lib/runs/mutations';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { useRouteSearch } from '@/lib/trade/search';
import { Searching } from '@/lib/trade/useAfterthought';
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
  const { found, searching } = useRouteSearch(useTradeWish(shipChoice));
  const startRun = useStartRun();
  const bestShip = <BestShip found={found} listed={twoPanes} onShip={chooseShip} />;
  const controls = (
    <Column gap="sm">
      <Column gap="xs">
        <TradeForm />
        <FilterBar routeCount={found?.routes.length} />
      </Column>
      <RunInHand />
      {!twoPanes && bestShip}
      {found && <LiftingLine found={found} />}
    </Column>
  );
  return (
    <Searching value={searching}>
      <RouteList
        found={found}
        searching={searching}
        controls={controls}
        aside={bestShip}
        onPick={(route) => found && startRun(route, found)}
        onStart={setStart}
      />
    </Searching>
  );
}
