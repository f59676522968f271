import { contractTitle, planHaul, type HaulPlan } from '@companion/rules/hauling';
import { counted, figure, scu } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Card } from '@/components/ui/Card';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFleet, useHold } from '@/lib/fleet/hooks';
import { putOnRoute, startFrom } from '@/lib/hauling/actions';
import { useHaul, useHaulMap } from '@/lib/hauling/useHaul';
import { cargoLine, routeNote } from '@/lib/hauling/words';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { VisitStep } from './VisitStep';

/** Without a key there may be no ship, and the stops are still worth ordering. */
const UNLIMITED_SCU = Infinity;

function Shortfall({ exceedsBy, cause }: NonNullable<HaulPlan['shortfall']>) {
  const navigation = useNavigation();
  const message = `${contractTitle(cause)} (${cargoLine(cause)}) does not fit in any order. Take a bigger ship, or edit the contract and split its load.`;
  return (
    <Card role="alert">
      <EmptyView
        icon="alert-circle-outline"
        tone="bad"
        title={`Exceeds capacity by ${scu(exceedsBy)}`}
        message={message}
      >
        <Row wrap justify="center">
          <Button
            mode="contained-tonal"
            label="Leave it out"
            onPress={() => putOnRoute(cause.id, false)}
          />
          <Button
            mode="contained-tonal"
            label="Open it"
            onPress={() => navigation.navigate('Contract', { contractId: cause.id })}
          />
        </Row>
      </EmptyView>
    </Card>
  );
}

function Totals({ plan, holdScu }: { plan: HaulPlan; holdScu?: number }) {
  const toFly = plan.gm > 0 ? ` · about ${figure(Math.max(1, plan.gm))} Gm` : '';
  return (
    <FigureTiles>
      <FigureTile
        label="Peak load"
        icon="cube-outline"
        value={scu(plan.peakScu)}
        note={holdScu === undefined ? undefined : `of ${scu(holdScu)}`}
      />
      <FigureTile
        label="Stops left"
        icon="flag-outline"
        tone="info"
        value={figure(plan.stopsLeft)}
        note={plan.stopsLeft === 0 ? 'All done' : `${counted(plan.visitsLeft, 'visit')}${toFly}`}
      />
    </FigureTiles>
  );
}

/** The chosen contracts' visits in order, for a ship picker's choice. */
export function HaulRoute({ ship }: { ship: string | null }) {
  const openTab = useOpenTab();
  const haul = useHaul();
  const map = useHaulMap();
  const hold = useHold(ship);
  const holdScu = hold?.cargoScu ?? UNLIMITED_SCU;
  const { loaded } = useFleet();
  const plan = useMemo(
    () => haul && planHaul({ ...haul, contracts: haul.chosen, holdScu }, map),
    [haul, holdScu, map],
  );

  if (!haul || !plan || !loaded) return <Skeleton />;
  if (haul.chosen.length === 0) {
    return (
      <EmptyView
        icon="git-branch-outline"
        title="No contract is on the route"
        message="Tick the contracts to haul on the Hauling tab."
      />
    );
  }
  const { visits, shortfall } = plan;
  return (
    <Column>
      {!hold && (
        <Notice
          tone="warn"
          title="No ship yet, so capacity is not checked"
          action={{ label: 'Add a ship', onPress: () => openTab('Fleet') }}
        />
      )}
      {shortfall ? <Shortfall {...shortfall} /> : <Totals plan={plan} holdScu={hold?.cargoScu} />}
      {visits.length > 0 && (
        <Card>
          <Column gap="none">
            {visits.map((visit, index) => (
              <VisitStep
                key={visit.stops[0]!.stop.id}
                visit={visit}
                number={index + 1}
                holdScu={hold?.cargoScu}
                current={index === visits.length - plan.visitsLeft}
                last={index === visits.length - 1}
              />
            ))}
          </Column>
        </Card>
      )}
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
    </Column>
  );
}
