import { standingDoubts } from '@companion/rules/hauling';
import {
  contractFormSchema,
  type ContractEntry,
  type ContractForm,
} from '@companion/shared/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Scroller } from '@/components/layout/Scroller';
import { PictureViewer } from '@/components/lazyGestures';
import { Button, IconButton } from '@/components/ui/Button';
import { askToDiscard } from '@/lib/feedback/question';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';
import type { Scan } from '@/lib/scan/readPictures';
import { ContractFields } from './ContractFields';
import { ReviewStatus } from './ReviewStatus';

interface ReviewPageProps {
  title: string;
  subtitle?: string;
  initial: ContractForm;
  scan?: Scan;
  contractId?: string;
  /** Resolves to whether it was saved. If not, the form stays as it is. */
  onConfirm: (entry: ContractEntry) => Promise<boolean>;
  /** Given for a draft in a queue. It starts folded, and the queue decides what follows it. */
  onDiscard?: () => unknown;
  /** Goes on to another draft, and leaves this one waiting. */
  onNext?: () => unknown;
  /** Notices above the form. */
  children?: ReactNode;
}

/** The one form for a scan, a draft, a manual entry and an edit. Nothing is written before Confirm. */
export function ReviewPage(props: ReviewPageProps) {
  const { title, subtitle, initial, scan, contractId, onConfirm, onDiscard, onNext } = props;
  const { twoPanes, short } = useFormFactor();
  const beside = twoPanes || short;
  const [wanted, setWanted] = useState<boolean>();
  const pictured =
    wanted ?? (beside || standingDoubts(initial) > 0 || !!scan?.draft.notices.length);
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(contractFormSchema),
    mode: 'all',
  });
  const { isDirty } = useFormState({ control: form.control });
  // A screenshot that is left stays on the PC, and is offered again.
  const leave = useLeaveGuard(isDirty || (!!scan && scan.source.from !== 'pc'));
  const queued = !!onDiscard;
  const giveUp = async (then: () => unknown) => (!isDirty || (await askToDiscard())) && then();
  const confirm = form.handleSubmit(
    async (entry) => (await onConfirm(entry)) && !queued && leave(),
  );

  const pictureButton = scan && (
    <IconButton
      icon="image-outline"
      mode={pictured ? 'contained-tonal' : 'text'}
      tone="good"
      label={pictured ? 'Hide the picture' : 'Show the picture'}
      onPress={() => setWanted(!pictured)}
    />
  );
  return (
    <Page
      fill
      title={title}
      subtitle={subtitle}
      actions={
        onNext ? <Button mode="text" label="Next" onPress={() => giveUp(onNext)} /> : pictureButton
      }
      footer={
        <ReviewStatus
          form={form}
          contractId={contractId}
          queued={queued}
          onDiscard={() => giveUp(onDiscard ?? leave)}
          onConfirm={confirm}
        />
      }
    >
      {/* One tree for both layouts, so that turning the device keeps the focus and the scroll. */}
      <View style={[styles.fill, beside && styles.sideBySide]}>
        {scan && pictured && (
          <View style={beside ? styles.fill : styles.above}>
            <PictureViewer picture={scan.picture} focus={scan.focus} />
          </View>
        )}
        <View style={styles.fill}>
          <Scroller>
            {props.children}
            <ContractFields form={form} folded={queued} />
          </Scroller>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  above: { height: '30%' },
});
