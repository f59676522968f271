import { stopsDone } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { auec } from '@companion/shared/format';
import { useState } from 'react';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { ChosenStatus } from '@/lib/hauling/contracts';
import { useContractChanges } from '@/lib/hauling/mutations';
import { progressLine, STATUS_PILLS, stopLine } from '@/lib/hauling/words';
import { useArmed } from '@/lib/hooks/useSettled';
import { TickRow } from './TickRow';

function StatusActions({ contract: { id, status } }: { contract: ContractWithStops }) {
  const { setStatus } = useContractChanges();
  const [pressed, setPressed] = useState(false);
  // The next status's button takes this one's place, under the second half of a double tap.
  const armed = useArmed(status) || !pressed;
  function change(to: ChosenStatus) {
    setPressed(true);
    return setStatus(id, to);
  }
  if (status === 'done')
    return (
      <Text variant="small" tone="muted">
        Untick a stop to reopen this contract.
      </Text>
    );
  const button = (label: string, to: ChosenStatus, tone?: 'neutral') => (
    <Button
      grow
      mode="contained-tonal"
      tone={tone}
      label={label}
      disabled={!armed}
      onPress={() => change(to)}
    />
  );
  if (status === 'abandoned') return <Row>{button('Reopen', 'open')}</Row>;
  return (
    <Row align="stretch">
      {button('Mark done', 'done')}
      {button('Abandon', 'abandoned', 'neutral')}
    </Row>
  );
}

export function ContractView({ contract }: { contract: ContractWithStops }) {
  const { tick } = useContractChanges();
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
                onPress={() => tick([stop], !stop.done)}
              />
            ))}
          </Card>
        ))}
      </Section>
      <StatusActions contract={contract} />
    </>
  );
}
