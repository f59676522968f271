import type { ReactNode } from 'react';
import { Scroller } from '@/components/layout/Scroller';
import { SystemMap } from '@/components/map/SystemMap';
import { DistancesNotice } from '@/components/market/DistancesNotice';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStayAwake } from '@/lib/display/useStayAwake';
import { useStartFrom } from '@/lib/hauling/mutations';
import { useHaulPlan, type PlannedHaul } from '@/lib/hauling/useHaulPlan';
import { useTicking } from '@/lib/hauling/useTicking';
import { routeNote } from '@/lib/hauling/words';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { HaulSummary } from './HaulSummary';
import { VisitList } from './VisitList';

function HaulOnMap({ plan: { visits, next } }: Pick<PlannedHaul, 'plan'>) {
  const stopIds = visits.map(({ locationId, name }) => locationId ?? name);
  return <SystemMap stopIds={stopIds} reached={next} height={200} />;
}

function ClearDoneStops({ haul: { reached } }: Pick<PlannedHaul, 'haul'>) {
  const startFrom = useStartFrom();
  return (
    reached && (
      <Button mode="contained-tonal" label="Clear done stops" onPress={() => startFrom(reached)} />
    )
  );
}

function PlannedRoute({ planned, header }: { planned: PlannedHaul; header: ReactNode }) {
  const { twoPanes } = useFormFactor();
  const ticking = useTicking(planned.plan);
  useStayAwake(planned.plan.stopsLeft > 0);
  const map = <HaulOnMap plan={planned.plan} />;
  return (
    <VisitList
      {...ticking}
      header={
        <>
          {header}
          <DistancesNotice />
          <HaulSummary {...planned} plan={ticking.plan} />
          {twoPanes && map}
        </>
      }
      footer={
        <>
          {!twoPanes && map}
          <Text variant="small" tone="muted">
            {routeNote(planned.plan)}
          </Text>
          <ClearDoneStops haul={planned.haul} />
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
