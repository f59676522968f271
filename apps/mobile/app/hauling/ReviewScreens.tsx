import { blankContract, formFromContract } from '@companion/rules/hauling';
import type { ContractEntry } from '@companion/shared/contracts';
import { MissingContract } from '@/components/hauling/MissingContract';
import { ReviewPage } from '@/components/hauling/review/ReviewPage';
import { DraftReview } from '@/components/scan/DraftReview';
import { announce } from '@/lib/feedback/toast';
import { useContract } from '@/lib/hauling/hooks';
import { useContractChanges } from '@/lib/hauling/mutations';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useConfirmContract } from '@/lib/scan/drafts';

export function ScanReviewScreen({ navigation, route }: ScreenProps<'ScanReview'>) {
  const confirmContract = useConfirmContract();
  if (route.params?.from === 'log') {
    return <DraftReview onScan={() => navigation.replace('HaulingScan')} />;
  }

  async function confirm(entry: ContractEntry) {
    const saved = await confirmContract(entry, 'manual');
    if (saved) announce('Contract saved');
    return saved;
  }
  return <ReviewPage title="Enter a contract" initial={blankContract()} onConfirm={confirm} />;
}

export function EditContractScreen({ route }: ScreenProps<'EditContract'>) {
  const contract = useContract(route.params.contractId);
  const { edit } = useContractChanges();
  if (!contract) return <MissingContract loading={contract === undefined} />;
  return (
    <ReviewPage
      key={contract.id}
      title="Edit contract"
      initial={formFromContract(contract)}
      contractId={contract.id}
      onConfirm={(entry) => edit(contract.id, entry)}
    />
  );
}
