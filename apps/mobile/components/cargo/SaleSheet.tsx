import type { Planning } from '@companion/rules/ledger';
import {
  DEFAULT_ROUTE_OPTIONS,
  planSale,
  type RouteOptions,
  type SalePlan,
  type SaleQuery,
} from '@companion/rules/trade';
import { auec, counted, dotted, scu } from '@companion/shared/format';
import { useState, type ReactNode } from 'react';
import { Toggle } from '@/components/forms/Toggle';
import { Sheet } from '@/components/layout/Sheet';
import { MarketGate } from '@/components/market/MarketGate';
import { SightingHost } from '@/components/sightings/SightingHost';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/db/preferences';
import { useNow } from '@/lib/hooks/useNow';
import { useLocations, usePrices } from '@/lib/market/hooks';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { useNamedMarket } from '@/lib/trade/search';
import { minutesLabel } from '@/lib/trade/wording';
import { SaleStops } from './SaleStops';

const STOP_COUNTS = [1, 2, 3].map((value) => ({
  value,
  label: value === 1 ? '1 stop' : `Up to ${value}`,
}));
const UNFILTERED = { ...DEFAULT_ROUTE_OPTIONS, wholeBoxes: false };

interface SaleSheetProps {
  queryOf: (given: { options: RouteOptions; now: number }) => SaleQuery;
  /** Given where the plan can be flown as part of a run. */
  onTake?: (plan: SalePlan, names: Planning) => unknown;
  onClose: () => void;
  /** Fields to stand above the plan. */
  children?: ReactNode;
}

/** The best few stops to empty a hold. Render it only while it is open. */
export function SaleSheet({ queryOf, onTake, onClose, children }: SaleSheetProps) {
  const lists = [usePrices(), useLocations()];
  const [market, now] = [useNamedMarket(), useNow()];
  const [filters] = usePreference(routeOptionsPreference);
  const [maxStops, setMaxStops] = useState(3);
  const [unfiltered, setUnfiltered] = useState(false);
  const options = unfiltered ? UNFILTERED : filters;
  const plan = market && planSale(market, { ...queryOf({ options, now }), maxStops });
  const unsold =
    plan?.unsold.map((line) => `${scu(line.scu)} ${market?.commodityName(line.commodityId)}`) ?? [];
  return (
    <Sheet
      title="Sell what is aboard"
      onClose={onClose}
      footer={
        market &&
        onTake &&
        plan?.stops[0] && <Button grow label="Fly this plan" onPress={() => onTake(plan, market)} />
      }
    >
      {children}
      <MarketGate lists={lists}>
        <Choices even label="Stops" options={STOP_COUNTS} value={maxStops} onChange={setMaxStops} />
        {market && plan?.stops[0] && (
          <>
            <Column gap="none">
              <Text variant="title" tone="good">
                {auec(plan.total)}
              </Text>
              <Text tone="muted">
                {dotted(counted(plan.stops.length, 'stop'), `about ${minutesLabel(plan.minutes)}`)}
              </Text>
            </Column>
            <SightingHost>
              <SaleStops stops={plan.stops} names={market} />
            </SightingHost>
          </>
        )}
        {unsold.length > 0 && (
          <Notice
            tone="warn"
            title={`${unsold.join(', ')} would stay aboard`}
            message={`No buyer within these stops${unfiltered ? '' : ' and your filters'} has room for it.`}
          />
        )}
        {(unfiltered || unsold.length > 0) && (
          <Toggle label="Ignore my filters" value={unfiltered} onChange={setUnfiltered} />
        )}
      </MarketGate>
    </Sheet>
  );
}
