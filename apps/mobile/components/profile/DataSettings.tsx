import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { saveBackup } from '@/lib/backup/actions';
import { eraseEverything } from '@/lib/backup/erase';
import { servedBy } from '@/lib/bridge/served';
import { ask } from '@/lib/feedback/question';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { RestoreFromFile } from './RestoreFromFile';

async function askToErase(): Promise<void> {
  const yes = await ask({
    title: 'Erase everything?',
    message: `Your ships, runs, contracts, tiles, settings, key, pairing and cached prices are removed from this device.${servedBy ? ' Its backups on the PC go too.' : ''} Only a backup file can bring the records back.`,
    yes: 'Erase',
    destructive: true,
  });
  if (yes) await eraseEverything();
}

export function DataSettings() {
  const sample = useSampleMode();
  return (
    <Section title="Your data">
      <Card>
        <Text variant="small" tone="muted">
          {servedBy
            ? 'Your records are in this browser, and copied to the paired PC.'
            : 'Your records exist only on this device.'}{' '}
          A backup is one file of your records, tiles and filters, without your key or pairing.
        </Text>
        {sample && (
          <Notice
            title="The sample market is on"
            message="Back up and Restore work on your real records, not on the sample ones that you see now."
          />
        )}
        <RestoreFromFile>
          {(pickFile) => (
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
                onPress={pickFile}
              />
              <Button label="Erase everything" mode="text" tone="bad" onPress={askToErase} />
            </Row>
          )}
        </RestoreFromFile>
      </Card>
    </Section>
  );
}
