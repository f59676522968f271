import { useState } from 'react';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { planRestore, saveBackup, type RestorePlan } from '@/lib/backup/actions';
import { eraseEverything } from '@/lib/backup/erase';
import { explainFailure } from '@/lib/db/problems';
import { ask } from '@/lib/feedback/question';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { RestoreSheet } from './RestoreSheet';

async function askToErase(): Promise<void> {
  const yes = await ask({
    title: 'Erase everything?',
    message:
      'Your ships, runs, contracts, tiles, settings, key, pairing and cached prices are removed from this device. Only a backup can bring the records back.',
    yes: 'Erase',
    destructive: true,
  });
  if (yes) await eraseEverything();
}

export function DataSettings() {
  const sample = useSampleMode();
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [problem, setProblem] = useState<string>();

  // Not awaited: some browsers never report a cancelled picker, which would lock the button.
  function pickBackup() {
    setProblem(undefined);
    planRestore().then(setPlan, (error) => setProblem(explainFailure(error)));
  }

  return (
    <Section title="Your data">
      <Card>
        <Text variant="small" tone="muted">
          Your records exist only on this device. A backup is one file of your records and tiles,
          without your key or pairing.{sample && ' Sample records are never part of it.'}
        </Text>
        <Row wrap>
          <Button
            label="Back up"
            icon="download-outline"
            mode="contained-tonal"
            onPress={saveBackup}
          />
          <Button
            label="Restore"
            icon="folder-open-outline"
            mode="contained-tonal"
            onPress={pickBackup}
          />
          <Button label="Erase everything" mode="text" tone="bad" onPress={askToErase} />
        </Row>
        {!!problem && <Notice tone="bad" title="Nothing was restored" message={problem} />}
      </Card>
      {plan && <RestoreSheet plan={plan} onClose={() => setPlan(null)} />}
    </Section>
  );
}
