import { apiKeyField } from '@companion/market/key';
import { describeProblem, type MarketProblem } from '@companion/market/problem';
import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useRef } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { FormText } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { useOffline } from '@/lib/market/connection';
import { adoptKey, isUsable, useKeyState } from '@/lib/market/key';
import { useTakingLong } from '@/lib/market/status';
import { SlowNotice } from './SlowNotice';

const resolver = zodResolver(z.object({ key: apiKeyField }));

/** Longer than any key, so that a wrong paste is refused rather than cut short. */
const MAX_TYPED = 2000;

function explain(problem: MarketProblem, hasKey: boolean): string {
  const cause = describeProblem(problem);
  if (problem.kind !== 'keyRejected') return `${cause} The key could not be tested, so try again.`;
  const advice = 'Copy your app’s token, not your profile’s secret key.';
  return `${hasKey ? '' : 'Key needed. '}${cause} ${advice}`;
}

interface KeyFormProps {
  label: string;
  /** The key has passed its test and is stored. */
  onAccepted: () => unknown;
}

export function KeyForm({ label, onAccepted }: KeyFormProps) {
  const form = useForm({ resolver, defaultValues: { key: '' } });
  const offline = useOffline();
  const hasKey = isUsable(useKeyState());
  const { isSubmitting } = useFormState({ control: form.control });
  const slow = useTakingLong(isSubmitting);
  const test = useRef<AbortController>(null);
  // A key must not replace the present one after the player has walked away from it.
  useEffect(() => () => test.current?.abort(), []);

  const submit = useSinglePress(() => {
    const { signal } = (test.current = new AbortController());
    return form.handleSubmit(async ({ key }) => {
      const problem = await adoptKey(key, signal);
      if (problem) return form.setError('key', { message: explain(problem, hasKey) });
      form.reset();
      await onAccepted();
    })();
  });

  async function paste() {
    // A browser refuses the clipboard until the player allows it.
    const text = await getStringAsync().catch(() => '');
    if (text) form.setValue('key', text.slice(0, MAX_TYPED), { shouldValidate: true });
    else
      form.setError('key', { message: 'Nothing could be pasted. Paste into the field instead.' });
  }

  return (
    <Column>
      {offline && (
        <Notice
          tone="warn"
          icon="cloud-offline-outline"
          title="Offline"
          message="Testing a key needs the internet."
        />
      )}
      <FormText
        control={form.control}
        name="key"
        label={label}
        icon="key-outline"
        placeholder="Paste your token"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="go"
        maxLength={MAX_TYPED}
        onSubmitEditing={submit}
        button={{ icon: 'clipboard-outline', label: 'Paste', onPress: paste }}
      />
      <Button label="Test and save key" loading={isSubmitting} onPress={submit} />
      {slow && <SlowNotice />}
    </Column>
  );
}
