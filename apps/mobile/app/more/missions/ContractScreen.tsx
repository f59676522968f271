import { contractTitle } from '@companion/rules/hauling';
import { ContractView } from '@/components/hauling/ContractView';
import { MissingContract } from '@/components/hauling/MissingContract';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/Button';
import { useContract } from '@/lib/hauling/hooks';
import { useContractChanges } from '@/lib/hauling/mutations';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ContractScreen({ route, navigation }: ScreenProps<'Contract'>) {
  const { contractId } = route.params;
  const contract = useContract(contractId);
  const changes = useContractChanges();
  if (!contract) return <MissingContract loading={contract === undefined} />;
  const remove = () => {
    navigation.goBack();
    return changes.remove(contract);
  };
  return (
    <Page
      title="Contract"
      subtitle={contractTitle(contract)}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('EditContract', { contractId })}
          />
          <IconButton icon="trash-outline" tone="bad" label="Delete" onPress={remove} />
        </>
      }
    >
      <ContractView contract={contract} />
    </Page>
  );
}
