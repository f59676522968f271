import { contractTitle, openFirst, payoutTotals } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { auec, figure } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { EmptyView } from '@/components/ui/EmptyView';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { cargoLine, progressLine, STATUS_PILLS } from '@/lib/hauling/words';

interface ContractListProps {
  /** Undefined while they load. */
  contracts: readonly ContractWithStops[] | undefined;
  header?: ReactNode;
}

export function ContractList({ contracts, header }: ContractListProps) {
  const navigation = useNavigation();
  const items = openFirst(contracts ?? []);
  const { earned, pending } = payoutTotals(items);
  const totals = items.length > 0 && (
    <FigureTiles>
      <FigureTile
        label="Earned"
        icon="wallet-outline"
        value={figure(earned)}
        note="aUEC from done contracts"
      />
      <FigureTile
        label="Pending"
        icon="time-outline"
        tone="info"
        value={figure(pending)}
        note="aUEC from open contracts"
      />
    </FigureTiles>
  );
  const none = (
    <EmptyView
      icon="clipboard-outline"
      title="No contracts yet"
      message="Those that you scan or enter are tracked here."
      action={{ label: 'Scan a contract', onPress: () => navigation.navigate('HaulingScan') }}
    />
  );
  return (
    <ItemList
      items={items}
      keyOf={({ id }) => id}
      header={
        <>
          {header}
          {totals}
        </>
      }
      empty={contracts ? none : <Skeleton />}
      render={(contract) => (
        <ItemRow
          title={contractTitle(contract)}
          subtitle={cargoLine(contract)}
          detail={progressLine(contract)}
          figure={auec(contract.payout)}
          pills={[STATUS_PILLS[contract.status]]}
          onPress={() => navigation.navigate('Contract', { contractId: contract.id })}
        />
      )}
    />
  );
}
