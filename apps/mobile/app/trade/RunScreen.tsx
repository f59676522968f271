import { chainPoint } from '@companion/rules/runs';
import { scu } from '@companion/shared/format';
import { Page } from '@/components/layout/Page';
import { MissingRun } from '@/components/runs/MissingRun';
import { RunView } from '@/components/runs/RunView';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { Button, IconButton } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/lib/navigation/routes';
import { deleteRun } from '@/lib/runs/actions';
import { useRun } from '@/lib/runs/hooks';

export function RunScreen({ route, navigation }: ScreenProps<'RunDetail'>) {
  const { runId } = route.params;
  const run = useRun(runId).data;
  if (!run) return <Page title="Run">{run === null ? <MissingRun /> : <Skeleton />}</Page>;
  const sold = chainPoint(run.legs);
  return (
    <Page
      title="Run"
      subtitle={`${scu(run.cargoScu)} · ${run.shipName}`}
      fill
      actions={
        <>
          <RefreshPrices />
          <IconButton
            icon="trash-outline"
            label="Delete run"
            onPress={() => deleteRun(runId, navigation.goBack)}
          />
        </>
      }
      footer={
        sold && (
          <Button
            grow
            icon="link-outline"
            label="Chain next leg from here"
            mode={run.status === 'done' ? 'contained' : 'contained-tonal'}
            accessibilityHint={`Finds routes from ${sold.toName}`}
            onPress={() => navigation.navigate('Chain', { runId, legId: sold.id })}
          />
        )
      }
    >
      <RunView key={runId} run={run} />
    </Page>
  );
}
