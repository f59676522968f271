import { describeProblem, problemOf } from '@companion/market/problem';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Toggle } from '@/components/forms/Toggle';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ask } from '@/lib/feedback/question';
import { announce } from '@/lib/feedback/toast';
import { clearKey, retestKey, useKeyState, type KeyState, type Verdict } from '@/lib/market/key';
import { useTakingLong } from '@/lib/market/status';
import { setSampleMode, useSampleMode } from '@/lib/settings/sampleMode';
import type { PillProps } from '@/lib/theme/parts';
import { KeyForm } from './KeyForm';
import { KeySteps } from './KeySteps';
import { SlowNotice } from './SlowNotice';

const BADGES: Record<KeyState, PillProps> = {
  missing: { label: 'No key', tone: 'warn', icon: 'key-outline' },
  rejected: { label: 'Key rejected', tone: 'bad', icon: 'close' },
  unchecked: { label: 'Key not checked', tone: 'info', icon: 'help' },
  valid: { label: 'Key accepted', tone: 'good', icon: 'checkmark' },
};

const EXPLANATIONS: Record<Verdict, string> = {
  valid: 'Your key is kept on this device, and is sent only to UEX.',
  unchecked:
    'UEX does not let this browser send a key. Its prices are public, so they load without it.',
  rejected: 'UEX rejected your key. It sometimes does so when overloaded, so test it again first.',
};

async function askToClear(): Promise<void> {
  const sure = await ask({
    title: 'Clear your key?',
    message: 'Prices stop refreshing until you add a key again. Your fleet and runs stay.',
    yes: 'Clear',
    destructive: true,
  });
  if (sure) await clearKey();
}

/** A key is added to see real prices, so it ends the sample too. */
async function leaveSample(): Promise<void> {
  await setSampleMode(false);
  announce('Key saved');
}

function StoredKey({ verdict }: { verdict: Verdict }) {
  const [replacing, setReplacing] = useState(false);
  const test = useMutation({
    mutationFn: retestKey,
    networkMode: 'always',
    onSuccess: (outcome) =>
      announce(outcome === 'valid' ? 'UEX accepts your key' : 'This browser cannot send the key'),
    onError: (error) => announce(describeProblem(problemOf(error)), { failure: true }),
  });
  const slow = useTakingLong(test.isPending);

  return (
    <>
      <Text variant="small" tone="muted">
        {EXPLANATIONS[verdict]}
      </Text>
      {slow && <SlowNotice />}
      {replacing ? (
        <>
          <KeyForm
            label="New UEX API key"
            onAccepted={() => {
              setReplacing(false);
              return leaveSample();
            }}
          />
          <Button mode="text" label="Keep the present key" onPress={() => setReplacing(false)} />
        </>
      ) : (
        <Row wrap>
          <Button
            mode="contained-tonal"
            label="Test again"
            loading={test.isPending}
            onPress={() => test.mutate()}
          />
          <Button
            mode="contained-tonal"
            label="Replace"
            aria-label="Replace key"
            onPress={() => setReplacing(true)}
          />
          <Button
            mode="contained-tonal"
            tone="bad"
            label="Clear"
            aria-label="Clear key"
            onPress={askToClear}
          />
        </Row>
      )}
    </>
  );
}

export function KeySettings() {
  const key = useKeyState();
  const sample = useSampleMode();
  return (
    <Section title="Market data" aside={<Pill {...BADGES[key]} />}>
      <Card>
        {key === 'missing' ? (
          <>
            <KeySteps />
            <KeyForm label="UEX API key" onAccepted={leaveSample} />
          </>
        ) : (
          <StoredKey verdict={key} />
        )}
        <Toggle
          label="Sample data"
          hint="Invented prices, with a fleet and runs kept apart from your own."
          value={sample}
          onChange={setSampleMode}
        />
      </Card>
    </Section>
  );
}
