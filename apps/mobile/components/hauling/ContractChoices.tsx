import { contractTitle } from '@companion/rules/hauling';
import { auec } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Section } from '@/components/layout/Section';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { putOnRoute } from '@/lib/hauling/actions';
import type { Haul } from '@/lib/hauling/useHaul';
import { cargoLine } from '@/lib/hauling/words';
import { TickRow } from './TickRow';

/** The open contracts, each on or off the route. */
export function ContractChoices({ haul: { open, leftOut } }: { haul: Haul }) {
  const navigation = useNavigation();
  const count = (
    <Text variant="small" tone="muted">
      {open.length - leftOut.length} of {open.length} on the route
    </Text>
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
            <IconButton
              icon="chevron-forward"
              label={`Open ${contractTitle(contract)}`}
              onPress={() => navigation.navigate('Contract', { contractId: contract.id })}
            />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
