import type { BackupCopy } from '@companion/link/file-messages';
import { dotted, figure } from '@companion/shared/format';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { RestoreSheet } from '@/components/profile/RestoreSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { planRestoreFromPc, usePcCopies } from '@/lib/backup/pcCopy';
import { explainFailure } from '@/lib/db/problems';

const newestOfEach = (copies: BackupCopy[]) =>
  copies.filter((copy) => copy === copies.find(({ pairing }) => pairing === copy.pairing));

/** The backups that the connected PC keeps, each of which can be restored. */
export function PcCopies() {
  const { data: copies = [], error } = usePcCopies();
  const restoring = useMutation({
    mutationFn: planRestoreFromPc,
    networkMode: 'always',
    gcTime: 0,
  });
  const [all, setAll] = useState(false);
  const listed = all ? copies : newestOfEach(copies);
  const newcomer = copies.length > 0 && !copies.some(({ own }) => own);
  const failure = restoring.error ?? error;

  return (
    <Section title={newcomer ? 'Get your records back' : 'Backups on the PC'}>
      <Text variant="small" tone="muted">
        {newcomer
          ? 'The PC has kept these. Tap one to see what is in it.'
          : 'A browser can lose its records, so the PC keeps a copy after each change.'}
      </Text>
      {failure && (
        <Notice tone="bad" title="Could not read from the PC" message={explainFailure(failure)} />
      )}
      {listed.map((copy) => (
        <ItemRow
          key={copy.id}
          icon="archive-outline"
          title={copy.own ? 'This device' : copy.deviceName}
          detail={
            restoring.isPending && restoring.variables.id === copy.id
              ? 'Reading…'
              : dotted(
                  lightFormat(copy.savedAt, 'yyyy-MM-dd HH:mm'),
                  `${figure(Math.ceil(copy.size / 1000))} kB`,
                )
          }
          chevron
          onPress={() => restoring.mutate(copy)}
        />
      ))}
      {listed.length < copies.length && (
        <Button label="Show earlier copies" mode="text" onPress={() => setAll(true)} />
      )}
      {restoring.data && <RestoreSheet plan={restoring.data} onClose={restoring.reset} />}
    </Section>
  );
}
