import type { ReactNode } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { Scroller } from '@/components/layout/Scroller';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStayAwake } from '@/lib/display/useStayAwake';
import { useStartFrom, useTickVisit, useToggleStop } from '@/lib/hauling/mutations';
import { useHaulPlan } from '@/lib/hauling/useHaulPlan';
import { routeNote } from '@/lib/hauling/words';
import { HaulSummary } from './HaulSummary';
import { VisitStep } from './VisitStep';

/** The chosen contracts' visits in order. It fills its parent, and opens at the next visit. */
export function HaulRoute({ header }: { header?: ReactNode }) {
  const planned = useHaulPlan({ offering: true });
  const toggleStop = useToggleStop();
  const tickVisit = useTickVisit();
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
  return (
    <ItemList
      items={visits}
      keyOf={({ stops }) => stops[0]!.stop.id}
      ItemSeparatorComponent={null}
      initialScrollIndex={next > 1 && next < visits.length ? next - 1 : undefined}
      header={
        <>
          {header}
          <HaulSummary {...planned} />
        </>
      }
      render={(visit, index) => (
        <VisitStep
          visit={visit}
          number={index + 1}
          state={index < next ? 'done' : index === next ? 'current' : 'ahead'}
          last={index === visits.length - 1}
          holdScu={plan.holdScu}
          onToggle={toggleStop}
          onDone={tickVisit}
        />
      )}
      footer={
        <>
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
