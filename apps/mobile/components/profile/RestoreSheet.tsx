import { figure } from '@companion/shared/format';
import { lightFormat } from 'date-fns/lightFormat';
import { Fact } from '@/components/data/Fact';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { RestorePlan } from '@/lib/backup/actions';
import { restoreRecords } from '@/lib/backup/records';
import { backedUp } from '@/lib/backup/tables';
import { announce } from '@/lib/feedback/toast';

export function RestoreSheet({ plan, onClose }: { plan: RestorePlan; onClose: () => void }) {
  const { backup, present } = plan;

  async function restore() {
    if (!(await restoreRecords(backup.records))) return;
    onClose();
    announce('Backup restored');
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
