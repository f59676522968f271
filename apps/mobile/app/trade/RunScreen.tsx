import { chainPoint, destinationOf } from '@companion/rules/ledger';
import { scu } from '@companion/shared/format';
import { Page } from '@/components/layout/Page';
import { MissingRun } from '@/components/runs/MissingRun';
import { RunView } from '@/components/runs/RunView';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { Button, IconButton } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { removeWithUndo } from '@/lib/feedback/removal';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useRun } from '@/lib/runs/hooks';
import { useRunChanges } from '@/lib/runs/mutations';

export function RunScreen({ route, navigation }: ScreenProps<'RunDetail'>) {
  const { runId } = route.params;
  const run = useRun(runId);
  const { remove } = useRunChanges();
  if (!run) return <Page title="Run">{run === null ? <MissingRun /> : <Skeleton />}</Page>;
  const deleteRun = async () =>
    (await removeWithUndo('Run deleted', () => remove(runId))) && navigation.goBack();
  const sold = chainPoint(run);
  return (
    <Page
      title="Run"
      subtitle={`${scu(run.cargoScu)} · ${run.shipName}`}
      fill
      actions={
        <>
          <RefreshPrices />
          <IconButton icon="trash-outline" label="Delete run" onPress={deleteRun} />
        </>
      }
      footer={
        sold && (
          <Button
            grow
            icon="link-outline"
            label="Chain next leg from here"
            mode={run.status === 'done' ? 'contained' : 'contained-tonal'}
            accessibilityHint={`Finds routes from ${destinationOf(sold).terminalName}`}
            onPress={() => navigation.navigate('Chain', { runId, legId: sold.id })}
          />
        )
      }
    >
      <RunView key={runId} run={run} />
    </Page>
  );
}
