import { contractTitle } from '@companion/rules/hauling';
import { auec } from '@companion/shared/format';
import { Section } from '@/components/layout/Section';
import { IconAction } from '@/components/ui/Action';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
import { putOnRoute } from '@/lib/hauling/actions';
import type { Haul } from '@/lib/hauling/useHaul';
import { cargoLine } from '@/lib/hauling/words';
import { go } from '@/lib/navigation/go';
import { TickRow } from './TickRow';

/** The open contracts, each on or off the route. */
export function ContractChoices({ haul: { open, leftOut } }: { haul: Haul }) {
  const count = (
    <Txt kind="small" tone="muted">
      {open.length - leftOut.length} of {open.length} on the route
    </Txt>
  );
  return (
    <Section title="Contracts" aside={count}>
      <Card>
        {open.map((contract) => (
          <Row key={contract.id} gap="none">
            <Column grow>
              <TickRow
                title={contractTitle(contract)}
                detail={`${auec(contract.payout)} · ${cargoLine(contract)}`}
                ticked={!leftOut.includes(contract)}
                onPress={() => putOnRoute(contract.id, leftOut.includes(contract))}
              />
            </Column>
            <IconAction
              icon="chevron-forward"
              label={`Open ${contractTitle(contract)}`}
              onPress={() => go('Contract', { contractId: contract.id })}
            />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
