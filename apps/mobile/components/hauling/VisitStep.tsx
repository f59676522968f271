import { type PlannedVisit } from '@companion/rules/hauling';
import { figure, scu } from '@companion/shared/format';
import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { tick } from '@/lib/hauling/actions';
import { purposeLine, stopLine } from '@/lib/hauling/words';
import { distanceLabel } from '@/lib/trade/wording';
import { TickRow } from './TickRow';

interface VisitStepProps {
  visit: PlannedVisit;
  number: number;
  /** Undefined with no ship. */
  holdScu?: number;
  current: boolean;
  last: boolean;
}

export function VisitStep({ visit, number, holdScu, current, last }: VisitStepProps) {
  const { name, trip, onMap, stops } = visit;
  const done = stops.every(({ stop }) => stop.done);
  const leaving = stops[stops.length - 1]!.aboardScu;
  return (
    <Step state={done ? 'done' : current ? 'current' : 'ahead'} number={number} last={last}>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="heading" role="heading" aria-level={3} tone={done ? 'muted' : undefined}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {trip ? distanceLabel(trip) : !onMap && 'distance unknown'}
        </Text>
      </Row>
      {stops.map(({ stop, contract, aboardScu }) => (
        <TickRow
          key={stop.id}
          title={stopLine(stop)}
          detail={purposeLine(stop, contract)}
          ticked={stop.done}
          faded={stop.done}
          onPress={() => tick(stop)}
          aside={
            <Text variant="label" tone={aboardScu > (holdScu ?? Infinity) ? 'bad' : 'muted'}>
              {holdScu === undefined
                ? scu(aboardScu)
                : `${figure(aboardScu, 2)} / ${figure(holdScu, 2)}`}
            </Text>
          }
        />
      ))}
      {holdScu !== undefined && (
        <ProgressBar
          label={`Leaving ${name} with ${scu(leaving)}`}
          value={leaving}
          max={holdScu}
          tone={leaving > holdScu ? 'bad' : 'good'}
        />
      )}
    </Step>
  );
}
