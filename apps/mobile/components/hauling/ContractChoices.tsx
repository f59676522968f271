import { contractTitle } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { auec } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemList } from '@/components/data/ItemList';
import { Section } from '@/components/layout/Section';
import { useCardStyle } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { putOnRoute } from '@/lib/hauling/preferences';
import type { Haul } from '@/lib/hauling/useHaul';
import { cargoLine } from '@/lib/hauling/words';
import { space } from '@/lib/theme/tokens';
import { TickRow } from './TickRow';

function Choice({ contract, onRoute }: { contract: ContractWithStops; onRoute: boolean }) {
  const navigation = useNavigation();
  const card = useCardStyle();
  return (
    <Row gap="none" style={[card, styles.row]}>
      <Column grow>
        <TickRow
          title={contractTitle(contract)}
          detail={`${auec(contract.payout)} · ${cargoLine(contract)}`}
          ticked={onRoute}
          onPress={() => putOnRoute(contract.id, !onRoute)}
        />
      </Column>
      <Touchable
        aria-label={`Open ${contractTitle(contract)}`}
        onPress={() => navigation.navigate('Contract', { contractId: contract.id })}
        style={styles.open}
      >
        <Icon name="chevron-forward" size={24} />
      </Touchable>
    </Row>
  );
}

/** The open contracts, each on or off the route, under `children`. It fills its parent. */
export function ContractChoices({ haul, children }: { haul: Haul; children: ReactNode }) {
  const { open, leftOut } = haul;
  const count = (
    <Text variant="small" tone="muted">
      {open.length - leftOut.length} of {open.length} on the route
    </Text>
  );
  return (
    <ItemList
      items={open}
      keyOf={({ id }) => id}
      header={
        <>
          {children}
          {open.length > 0 && <Section title="Contracts" aside={count} />}
        </>
      }
      render={(contract) => <Choice contract={contract} onRoute={!leftOut.includes(contract)} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingVertical: space.xs },
  open: { alignItems: 'center' },
});
