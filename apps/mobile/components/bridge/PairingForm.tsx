import { failureText } from '@companion/link/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { FormText } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { pairWithPc } from '@/lib/bridge/pairing';
import { pairingFormSchema, type PairingFields } from '@/lib/bridge/pairingForm';
import { servedBy } from '@/lib/bridge/served';
import { useLockCountdown } from '@/lib/bridge/useLockCountdown';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { AddressFields } from './AddressFields';

export function PairingForm({ start, onPaired }: { start: PairingFields; onPaired: () => void }) {
  const form = useForm({ resolver: zodResolver(pairingFormSchema), defaultValues: start });
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const [secondsLeft, lockFor] = useLockCountdown();
  const locked = secondsLeft > 0;

  const pair = form.handleSubmit(async ({ code, ...address }) => {
    const failed = await pairWithPc(address, code);
    if (!failed) return onPaired();
    if (failed.cause === 'locked') {
      lockFor(failed.secondsLeft);
      return form.setValue('code', '');
    }
    const at = failed.cause === 'wrong-code' ? 'code' : 'root';
    form.setError(at, { message: failureText(failed) }, { shouldFocus: true });
  });
  const submit = useSinglePress(locked ? undefined : pair);

  return (
    <FormProvider {...form}>
      <Card>
        {!servedBy && <AddressFields onSubmit={() => form.setFocus('code')} />}
        <FormText
          control={form.control}
          name="code"
          label="6-digit code"
          icon="key-outline"
          inputMode="numeric"
          enterKeyHint="go"
          selectTextOnFocus
          onSubmitEditing={submit}
        />
        {errors.root && <Notice tone="bad" title="Could not pair" message={errors.root.message} />}
        {locked && (
          <Notice
            tone="warn"
            icon="lock-closed-outline"
            title="Pairing is locked"
            message="That was three wrong codes. When the wait is over, the bridge shows a new one."
          />
        )}
        <Button
          label={locked ? `Try again in ${secondsLeft} s` : 'Pair'}
          icon="link"
          loading={isSubmitting}
          disabled={locked}
          onPress={submit}
        />
      </Card>
    </FormProvider>
  );
}
