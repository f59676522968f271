import {
  contractFormSchema,
  type ContractEntry,
  type ContractForm,
} from '@companion/shared/contracts';
import type { ScanResult } from '@companion/shared/scan';
import { zodResolver } from '@hookform/resolvers/zod';
import { Suspense, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PictureViewer } from '@/components/lazyGestures';
import { Page } from '@/components/layout/Page';
import { Scroller } from '@/components/layout/Scroller';
import { IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { askToDiscard } from '@/lib/feedback/question';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';
import { ContractFields } from './ContractFields';
import { ReviewStatus } from './ReviewStatus';

interface ReviewPageProps {
  title: string;
  initial: ContractForm;
  scan?: ScanResult | null;
  contractId?: string;
  /** Resolves to whether it was saved. If not, the form stays as it is. */
  onConfirm: (entry: ContractEntry) => Promise<boolean>;
}

/** The one form for a scan, a manual entry and an edit. Nothing is written before Confirm. */
export function ReviewPage({ title, initial, scan, contractId, onConfirm }: ReviewPageProps) {
  const { twoPanes, short } = useFormFactor();
  const [pictured, setPictured] = useState(true);
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(contractFormSchema),
    mode: 'all',
  });
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty || !!scan);
  const discard = async () => (!isDirty || (await askToDiscard())) && leave();
  const confirm = form.handleSubmit(async (entry) => (await onConfirm(entry)) && leave());

  return (
    <Page
      fill
      title={title}
      actions={
        scan && (
          <IconButton
            icon="image-outline"
            mode={pictured ? 'contained-tonal' : 'text'}
            tone="good"
            label={pictured ? 'Hide the picture' : 'Show the picture'}
            onPress={() => setPictured(!pictured)}
          />
        )
      }
      footer={
        <ReviewStatus form={form} contractId={contractId} onDiscard={discard} onConfirm={confirm} />
      }
    >
      {/* One tree for both layouts, so that turning the device keeps the focus and the scroll. */}
      <View style={[styles.fill, (twoPanes || short) && styles.sideBySide]}>
        {scan && pictured && (
          <View style={twoPanes || short ? styles.fill : styles.above}>
            <Suspense>
              <PictureViewer picture={scan.picture} />
            </Suspense>
          </View>
        )}
        <View style={styles.fill}>
          <Scroller>
            {scan?.draft.notices.map(({ message }) => (
              <Notice key={message} tone="warn" title={message} />
            ))}
            <ContractFields form={form} />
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
