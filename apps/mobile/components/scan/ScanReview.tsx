import { completeDraft, pairWithScans } from '@companion/rules/contract-text';
import { formFromDraft } from '@companion/rules/hauling';
import type { ContractEntry } from '@companion/shared/contracts';
import { useState } from 'react';
import { ReviewPage } from '@/components/hauling/review/ReviewPage';
import { Notice } from '@/components/ui/Notice';
import { removeWithUndo } from '@/lib/feedback/removal';
import { useConfirmContract, type LoggedDraft } from '@/lib/scan/drafts';
import type { Scan } from '@/lib/scan/readPictures';
import type { ScanQueue } from '@/lib/scan/useScan';
import { queueLine } from '@/lib/scan/words';

interface ScanReviewProps {
  scan: Scan;
  queue: ScanQueue;
  logged: readonly LoggedDraft[];
}

/** The scan at the head of the queue, completed by what the game's log knows of its contract. */
export function ScanReview({ scan, queue, logged }: ScanReviewProps) {
  const confirmContract = useConfirmContract();
  const { source } = scan;
  // Fixed when the form opens: later scans and log lines must not change what is being checked.
  const [match] = useState(
    () => [...pairWithScans(logged, queue.scans)].find(([, paired]) => paired === scan)?.[0],
  );
  const draft = match ? completeDraft(match.draft, scan.draft) : scan.draft;

  async function confirm(entry: ContractEntry) {
    const from = source.from === 'camera' ? 'camera' : 'photo';
    const saved = await confirmContract(entry, from, match?.mission);
    if (saved) queue.settle(scan, 'saved');
    return saved;
  }

  function discard() {
    // The last picked picture is deleted as its screen closes, so there is nothing to bring back.
    if (source.from !== 'pc' && queue.scans.length === 1) return queue.settle(scan, 'discarded');
    return removeWithUndo('Scan discarded', () => {
      queue.settle(scan, 'discarded');
      return () => queue.putBack(scan);
    });
  }

  return (
    <ReviewPage
      title="Scan review"
      subtitle={queueLine(queue)}
      initial={formFromDraft(draft)}
      scan={scan}
      onConfirm={confirm}
      onDiscard={discard}
    >
      {match && <Notice tone="good" title="Matches a contract accepted in the game" />}
      {draft.notices.map(({ message }) => (
        <Notice key={message} tone="warn" title={message} />
      ))}
    </ReviewPage>
  );
}
