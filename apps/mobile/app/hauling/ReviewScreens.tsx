import { blankContract, formFromContract, formFromDraft } from '@companion/rules/hauling';
import { useEffect, useState } from 'react';
import { MissingContract } from '@/components/hauling/MissingContract';
import { ReviewPage } from '@/components/hauling/review/ReviewPage';
import { saveEdit, saveNewContract } from '@/lib/hauling/actions';
import { useContract } from '@/lib/hauling/hooks';
import type { ScreenProps } from '@/lib/navigation/routes';
import { forgetScan, useScanned } from '@/lib/scan/scanned';

/** A link or a reload can ask for a scan that is gone, which leaves the form for manual entry. */
export function ScanReviewScreen({ route }: ScreenProps<'ScanReview'>) {
  const held = useScanned();
  const [scan] = useState(route.params?.from === 'scan' ? held : null);
  const [initial] = useState(() => (scan ? formFromDraft(scan.draft) : blankContract()));
  useEffect(() => forgetScan, []);
  return (
    <ReviewPage
      title={scan ? 'Scan review' : 'Enter a contract'}
      initial={initial}
      scan={scan}
      onConfirm={(entry) => saveNewContract(entry, scan?.source ?? 'manual')}
    />
  );
}

export function EditContractScreen({ route }: ScreenProps<'EditContract'>) {
  const contract = useContract(route.params.contractId);
  if (!contract) return <MissingContract loading={contract === undefined} />;
  return (
    <ReviewPage
      key={contract.id}
      title="Edit contract"
      initial={formFromContract(contract)}
      contractId={contract.id}
      onConfirm={(entry) => saveEdit(contract.id, entry)}
    />
  );
}
