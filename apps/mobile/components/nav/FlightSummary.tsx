import type { Atlas } from '@companion/market/atlas';
import {
  FUEL_RESERVE,
  planFlight,
  type FlightStage,
  type QuantumDrive,
} from '@companion/rules/nav';
import type { OwnedShip } from '@companion/shared/fleet';
import { counted, figure } from '@companion/shared/format';
import { Fact } from '@/components/data/Fact';
import { SystemMap } from '@/components/map/SystemMap';
import { EmptyView } from '@/components/ui/EmptyView';
import { Card } from '@/components/ui/Card';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { useTravelModel } from '@/lib/market/hooks';
import { useFuelStops } from '@/lib/nav/useFuelStops';
import { driveSource, fuel } from '@/lib/nav/words';

const endOf = ({ steps }: FlightStage) => steps[steps.length - 1]!.toId;

interface StageProps {
  atlas: Atlas;
  stage: FlightStage;
  last: boolean;
}

function StageSteps({ atlas, stage, last }: StageProps) {
  return stage.steps.map(({ kind, toId, gm, guessed, fuelScu, leftScu }, index) => {
    const end = index === stage.steps.length - 1;
    const left = leftScu < 0 ? `${fuel(-leftScu)} short` : `${fuel(leftScu)} left`;
    return (
      <Step
        key={index}
        state="ahead"
        icon={kind === 'jump' ? 'aperture-outline' : end && last ? 'flag-outline' : 'arrow-down'}
        last={end && last}
      >
        <Row wrap>
          <Text variant="strong">
            {kind === 'jump' ? 'Jump to' : 'Fly to'} {atlas.name(toId)}
          </Text>
          {end && !last && <Pill label="Refuel here" tone="info" icon="water-outline" />}
        </Row>
        <Text variant="small" tone={leftScu < 0 ? 'bad' : end && stage.low ? 'warn' : 'muted'}>
          {kind === 'jump'
            ? `Into ${atlas.path(toId)[0]?.name ?? 'the next system'}`
            : `${figure(gm, 2)} Gm${guessed ? ' (a guess)' : ''} · ${fuel(fuelScu)} · ${left}`}
        </Text>
      </Step>
    );
  });
}

interface FlightSummaryProps {
  atlas: Atlas;
  ship: OwnedShip;
  flight: { fromId: string; toId: string; drive: QuantumDrive };
}

export function FlightSummary({ atlas, ship, flight }: FlightSummaryProps) {
  const travel = useTravelModel();
  const fuelStops = useFuelStops();
  if (!travel || !fuelStops) return null;
  const plan = planFlight({ ...flight, travel, fuelStops });
  const { stages, fits } = plan;
  const { tankScu } = flight.drive;
  const low = stages.find((stage) => stage.low);
  if (stages[0]?.steps.length === 0) {
    return <EmptyView icon="walk-outline" title="Both are at the same place" />;
  }
  return (
    <>
      {!fits && (
        <Notice
          tone="bad"
          title="Not enough fuel"
          message={`This takes ${fuel(plan.fuelScu)}, the tank holds ${fuel(tankScu)}, and the refuel stops on the way are too far apart.`}
        />
      )}
      {fits && low && (
        <Notice
          tone="warn"
          title="Little fuel to spare"
          message={`You would reach ${atlas.name(endOf(low))} with under ${FUEL_RESERVE * 100}% of the tank. Fuel is an estimate, so refuel on the way if you can.`}
        />
      )}
      <SystemMap stopIds={[flight.fromId, ...stages.map(endOf)]} />
      <FigureTiles>
        <FigureTile
          label="Distance"
          icon="navigate-outline"
          value={`${figure(plan.gm, 1)} Gm`}
          note={counted(plan.jumps, 'system jump')}
        />
        <FigureTile
          label="Estimated fuel"
          icon="water-outline"
          tone={!fits ? 'bad' : low ? 'warn' : 'info'}
          value={fuel(plan.fuelScu)}
          note={`${counted(stages.length - 1, 'refuel stop')} · about ${figure(plan.minutes)} min`}
        />
      </FigureTiles>
      <Card>
        {stages.map(({ fuelScu, low }, index) => (
          <Column key={index} gap="xs">
            <Fact
              label={stages.length > 1 ? `Tank ${index + 1}` : 'Tank'}
              value={`${fuel(fuelScu)} of ${fuel(tankScu)}`}
            />
            <ProgressBar
              label="Fuel used"
              value={fuelScu}
              max={tankScu}
              tone={!fits ? 'bad' : low ? 'warn' : 'good'}
            />
          </Column>
        ))}
        <Column gap="none">
          <Step state="done" icon="rocket-outline">
            <Text variant="strong">Leave {atlas.name(flight.fromId)} on a full tank</Text>
          </Step>
          {stages.map((stage, index) => (
            <StageSteps
              key={index}
              atlas={atlas}
              stage={stage}
              last={index === stages.length - 1}
            />
          ))}
        </Column>
        <Text variant="small" tone="muted">
          Fuel and time are estimates, so keep a reserve. {driveSource(ship)}
        </Text>
      </Card>
    </>
  );
}
