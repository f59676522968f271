import { figure } from '@companion/shared/format';
import { lightFormat } from 'date-fns/lightFormat';
import { Fact } from '@/components/data/Fact';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { RestorePlan } from '@/lib/backup/actions';
import { restoreRecords } from '@/lib/backup/records';
import { backedUp } from '@/lib/backup/tables';
import { announce } from '@/lib/feedback/toast';
import { useSampleMode } from '@/lib/settings/sampleMode';

interface RestoreSheetProps {
  plan: RestorePlan;
  onRestored?: () => void;
  onClose: () => void;
}

export function RestoreSheet({ plan, onRestored, onClose }: RestoreSheetProps) {
  const sample = useSampleMode();
  const { backup, present } = plan;

  async function restore() {
    if (!(await restoreRecords(backup.records))) return;
    onClose();
    announce(sample ? 'Backup restored to your real records' : 'Backup restored');
    onRestored?.();
  }

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" mode="contained-tonal" tone="neutral" grow onPress={onClose} />
          <Button label="Replace records" tone="bad" grow onPress={restore} />
        </>
      }
    >
      <Text>
        The backup of {lightFormat(backup.createdAt, 'yyyy-MM-dd HH:mm')} replaces your records on
        this device. Your key and bridge pairing stay.
      </Text>
      {sample && (
        <Notice
          tone="warn"
          title="This replaces your real records"
          message="The sample records stay as they are. Leave the sample market to see what was restored."
        />
      )}
      <Column gap="sm">
        {backedUp.map(
          ([name, { label }]) =>
            label && (
              <Fact
                key={name}
                label={label}
                value={`${figure(present[name].length)} now, ${figure(backup.records[name].length)} after`}
              />
            ),
        )}
      </Column>
    </Sheet>
  );
}
