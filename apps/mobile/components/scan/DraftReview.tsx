import { formFromDraft } from '@companion/rules/hauling';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ReviewPage } from '@/components/hauling/review/ReviewPage';
import { Page } from '@/components/layout/Page';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useConfirmContract, useDiscardDraft, useLoggedDrafts } from '@/lib/scan/drafts';

const TITLE = 'Draft review';

/** The hauls that the game's log shows as accepted, one after another. */
export function DraftReview({ onScan }: { onScan: () => void }) {
  const navigation = useNavigation();
  const drafts = useLoggedDrafts();
  const confirmContract = useConfirmContract();
  const discardDraft = useDiscardDraft();
  const [position, setPosition] = useState(0);
  const noneLeft = drafts?.length === 0;
  useEffect(() => {
    if (noneLeft) navigation.goBack();
  }, [noneLeft, navigation]);
  if (!drafts || noneLeft) {
    return (
      <Page title={TITLE}>
        <Skeleton />
      </Page>
    );
  }

  const index = position < drafts.length ? position : 0;
  const { mission, draft } = drafts[index]!;
  const several = drafts.length > 1;
  return (
    <ReviewPage
      key={mission}
      title={TITLE}
      subtitle={several ? `${index + 1} of ${drafts.length}` : undefined}
      onNext={several ? () => setPosition(index + 1) : undefined}
      initial={formFromDraft(draft)}
      onConfirm={(entry) => confirmContract(entry, 'log', mission)}
      onDiscard={() => discardDraft(mission)}
    >
      <Notice
        title="A scan of this contract fills in the rest"
        action={{ label: 'Scan', onPress: onScan }}
      />
    </ReviewPage>
  );
}
