import { stopsDone } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { auec } from '@companion/shared/format';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useChangeStatus, useToggleStop } from '@/lib/hauling/mutations';
import { progressLine, STATUS_PILLS, stopLine } from '@/lib/hauling/words';
import { TickRow } from './TickRow';

function StatusActions({ contract }: { contract: ContractWithStops }) {
  const changeStatus = useChangeStatus();
  if (contract.status === 'done')
    return (
      <Text variant="small" tone="muted">
        Untick a stop to reopen this contract.
      </Text>
    );
  if (contract.status === 'abandoned') {
    return (
      <Button
        mode="contained-tonal"
        label="Reopen"
        onPress={() => changeStatus(contract.id, 'open')}
      />
    );
  }
  return (
    <Row align="stretch">
      <Button
        grow
        mode="contained-tonal"
        label="Mark done"
        onPress={() => changeStatus(contract.id, 'done')}
      />
      <Button
        grow
        mode="contained-tonal"
        tone="neutral"
        label="Abandon"
        onPress={() => changeStatus(contract.id, 'abandoned')}
      />
    </Row>
  );
}

export function ContractView({ contract }: { contract: ContractWithStops }) {
  const toggleStop = useToggleStop();
  const { payout, status, stops } = contract;
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="figure">{auec(payout)}</Text>
          <Pill {...STATUS_PILLS[status]} />
        </Row>
        <ProgressBar label="Stops done" value={stopsDone(stops)} max={stops.length} />
        <Text tone="muted">{progressLine(contract)}</Text>
      </Card>
      <Section title="Stops">
        {[...groupBy(stops, (stop) => stop.load)].map(([load, own]) => (
          <Card key={load}>
            {own.map((stop) => (
              <TickRow
                key={stop.id}
                title={stop.locationName}
                detail={stopLine(stop)}
                ticked={stop.done}
                faded={stop.done}
                onPress={() => toggleStop(stop)}
              />
            ))}
          </Card>
        ))}
      </Section>
      <StatusActions contract={contract} />
    </>
  );
}
