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
import { useHaulPlan } from '@/lib/hauling/useHaulPlan';
import { routeNote } from '@/lib/hauling/words';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { HaulSummary } from './HaulSummary';
import { VisitList } from './VisitList';

/** The chosen contracts' visits in order. It fills its parent, and opens at the next visit. */
export function HaulRoute({ header }: { header?: ReactNode }) {
  const planned = useHaulPlan({ offering: true });
  const { twoPanes } = useFormFactor();
  const startFrom = useStartFrom();
  useStayAwake(!!planned && planned.plan.stopsLeft > 0);

  if (!planned || planned.haul.chosen.length === 0) {
    const none = (
      <EmptyView
        icon="git-branch-outline"
        title="No contract is on the route"
        message="Tick the contracts to haul on the Hauling tab."
      />
    );
    return <Scroller>{planned ? none : <Skeleton />}</Scroller>;
  }
  const { haul, plan } = planned;
  const { visits, next } = plan;
  const stopIds = visits.map(({ locationId, name }) => locationId ?? name);
  const map = <SystemMap stopIds={stopIds} reached={next} height={200} />;
  return (
    <VisitList
      plan={plan}
      header={
        <>
          {header}
          <DistancesNotice />
          <HaulSummary {...planned} />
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
            <Button
              mode="contained-tonal"
              label="Clear done stops"
              onPress={() => startFrom(haul.reached)}
            />
          )}
        </>
      }
    />
  );
}
