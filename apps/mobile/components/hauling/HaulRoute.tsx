import type { ReactNode } from 'react';
import { Scroller } from '@/components/layout/Scroller';
import { SystemMap } from '@/components/map/SystemMap';
import { DistancesNotice } from '@/components/market/DistancesNotice';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStayAwake } from '@/lib/display/useStayAwake';
import { useContractChanges } from '@/lib/hauling/mutations';
import { useHaulPlan, type PlannedHaul } from '@/lib/hauling/useHaulPlan';
import { useTicking } from '@/lib/hauling/useTicking';
import { routeNote } from '@/lib/hauling/words';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { HaulSummary, TradeCargoNotice } from './HaulSummary';
import { VisitList } from './VisitList';

function PlannedRoute({ planned, header }: { planned: PlannedHaul; header: ReactNode }) {
  const { twoPanes } = useFormFactor();
  const { plan, haul } = planned;
  const { clearDoneStops } = useContractChanges();
  const ticking = useTicking(plan);
  useStayAwake(plan.stopsLeft > 0);
  const stopIds = plan.visits.map(({ locationId, name }) => locationId ?? name);
  const map = <SystemMap stopIds={stopIds} reached={plan.next} height={200} />;
  const clearDone = () => clearDoneStops(haul.reached);
  return (
    <VisitList
      {...ticking}
      header={
        <>
          {header}
          <DistancesNotice />
          <TradeCargoNotice hold={planned.hold} />
          <HaulSummary {...planned} plan={ticking.plan} />
          {twoPanes && map}
        </>
      }
      footer={
        <>
          {!twoPanes && map}
          <Text variant="small" tone="muted">
            {routeNote(plan)}
          </Text>
          {haul.reached && (
            <Button mode="contained-tonal" label="Clear done stops" onPress={clearDone} />
          )}
        </>
      }
    />
  );
}

/** The chosen contracts' visits in order. It fills its parent. */
export function HaulRoute({ header }: { header?: ReactNode }) {
  const planned = useHaulPlan({ offering: true });
  if (planned?.haul.chosen.length) return <PlannedRoute planned={planned} header={header} />;
  const none = (
    <EmptyView
      icon="git-branch-outline"
      title="No contract is on the route"
      message="Tick the contracts to haul on the Hauling tab."
    />
  );
  return <Scroller>{planned ? none : <Skeleton />}</Scroller>;
}
