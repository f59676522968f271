import { destinationOf } from '@companion/rules/ledger';
import { Page } from '@/components/layout/Page';
import { MarketGate } from '@/components/market/MarketGate';
import { ChainFinder } from '@/components/runs/ChainFinder';
import { MissingRun } from '@/components/runs/MissingRun';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocations, usePrices } from '@/lib/market/hooks';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useRun } from '@/lib/runs/hooks';

const TITLE = 'Chain next leg';

export function ChainScreen({ route, navigation }: ScreenProps<'Chain'>) {
  const { runId, legId } = route.params;
  const lists = [usePrices(), useLocations()];
  const run = useRun(runId);
  if (!run) return <Page title={TITLE}>{run === null ? <MissingRun /> : <Skeleton />}</Page>;
  const sold = run.legs.find(({ id, status }) => id === legId && status === 'sold');
  if (!sold) {
    return (
      <Page title={TITLE}>
        <EmptyView
          icon="link-outline"
          title="That leg is not sold"
          message="Chain continues a run from where its cargo was sold."
          action={{
            label: 'Open the run',
            onPress: () => navigation.replace('RunDetail', { runId }),
          }}
        />
      </Page>
    );
  }
  return (
    <Page
      title={TITLE}
      subtitle={`From ${destinationOf(sold).terminalName}`}
      fill
      actions={<RefreshPrices />}
    >
      <MarketGate lists={lists} fill>
        <ChainFinder key={legId} run={run} sold={sold} />
      </MarketGate>
    </Page>
  );
}
