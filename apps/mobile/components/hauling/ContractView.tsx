import { groupedBy, isOpenContract, reopenedStatus, stopsDone } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { auec } from '@companion/shared/format';
import { Section } from '@/components/layout/Section';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Txt } from '@/components/ui/Txt';
import { changeStatus, tick } from '@/lib/hauling/actions';
import { progressLine, STATUS_PILLS, stopLine } from '@/lib/hauling/words';
import { TickRow } from './TickRow';

function StatusActions({ contract }: { contract: ContractWithStops }) {
  const reopened = reopenedStatus(contract);
  if (!isOpenContract(contract)) {
    return (
      reopened && (
        <Action look="tinted" label="Reopen" onPress={() => changeStatus(contract, reopened)} />
      )
    );
  }
  return (
    <Row align="stretch">
      <Action grow look="tinted" label="Mark done" onPress={() => changeStatus(contract, 'done')} />
      <Action
        grow
        look="tinted"
        tone="neutral"
        label="Abandon"
        onPress={() => changeStatus(contract, 'abandoned')}
      />
    </Row>
  );
}

export function ContractView({ contract }: { contract: ContractWithStops }) {
  const { payout, status, stops } = contract;
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Txt kind="figure">{auec(payout)}</Txt>
          <Pill {...STATUS_PILLS[status]} />
        </Row>
        <Meter label="Stops done" value={stopsDone(stops)} max={stops.length} />
        <Txt tone="muted">{progressLine(contract)}</Txt>
      </Card>
      <Section title="Stops">
        {[...groupedBy(stops, (stop) => stop.load)].map(([load, own]) => (
          <Card key={load}>
            {own.map((stop) => (
              <TickRow
                key={stop.id}
                title={stop.locationName}
                detail={stopLine(stop)}
                ticked={stop.done}
                faded={stop.done}
                onPress={() => tick(stop)}
              />
            ))}
          </Card>
        ))}
      </Section>
      <StatusActions contract={contract} />
    </>
  );
}
