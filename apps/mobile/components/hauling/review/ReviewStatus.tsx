import { contractTitle, sameContractAmong, standingDoubts } from '@companion/rules/hauling';
import { contractFormSchema, type ContractForm } from '@companion/shared/contracts';
import { counted } from '@companion/shared/format';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useContracts } from '@/lib/hauling/hooks';
import type { ReviewForm } from '@/lib/hauling/reviewForm';
import { problemLine } from '@/lib/hauling/reviewWords';
import { STATUS_PILLS } from '@/lib/hauling/words';
import { useArmed } from '@/lib/hooks/useSettled';

interface ReviewStatusProps {
  form: ReviewForm;
  /** The contract that is being edited, which is no duplicate of itself. */
  contractId?: string;
  /** It has taken another draft's place, so the second half of a double tap must not confirm it. */
  queued: boolean;
  onDiscard: () => unknown;
  onConfirm: () => unknown;
}

/** The form's buttons, under whatever should be known before pressing Confirm. */
export function ReviewStatus(props: ReviewStatusProps) {
  const { form, contractId, queued, onDiscard, onConfirm } = props;
  const ready = useArmed(form.control) || !queued;
  const values = useWatch({ control: form.control }) as ContractForm;
  const others = useContracts()?.filter(({ id }) => id !== contractId) ?? [];
  const { data, error } = contractFormSchema.safeParse(values);
  const same = data && sameContractAmong(data, others);
  const doubts = standingDoubts(values);
  return (
    <Column grow gap="sm">
      {same && (
        <Notice
          tone="warn"
          title="This contract is already saved"
          message={`${contractTitle(same)} (${STATUS_PILLS[same.status].label.toLowerCase()}) has the same payout and stops.`}
        />
      )}
      {(error || doubts > 0) && (
        <Text variant="small" tone={error ? 'muted' : 'warn'}>
          {error
            ? problemLine(error.issues[0]!)
            : `${counted(doubts, 'highlighted field')} to check.`}
        </Text>
      )}
      <Row gap="md" align="stretch">
        <Button
          grow
          mode="contained-tonal"
          tone="neutral"
          label="Discard"
          disabled={!ready}
          onPress={onDiscard}
        />
        <Button grow label="Confirm" disabled={!data || !ready} onPress={onConfirm} />
      </Row>
    </Column>
  );
}
