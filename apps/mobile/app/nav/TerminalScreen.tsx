import { Page } from '@/components/layout/Page';
import { MarketGate } from '@/components/market/MarketGate';
import { UexCredit } from '@/components/market/UexCredit';
import { TerminalPrices } from '@/components/nav/TerminalPrices';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { setPreference } from '@/lib/db/preferences';
import { useAtlas, useLocations, usePrices } from '@/lib/market/hooks';
import { useFlyTo } from '@/lib/nav/useFlyTo';
import { kindLabel } from '@/lib/nav/words';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { tradeStartPreference } from '@/lib/trade/preferences';

export function TerminalScreen({ route }: ScreenProps<'Terminal'>) {
  const openTab = useOpenTab();
  const flyTo = useFlyTo();
  const { terminalId } = route.params;
  const locations = useLocations();
  const prices = usePrices();
  const atlas = useAtlas();
  const terminal = atlas?.byId(terminalId);
  // A shop or a pump trades no commodities, so the search starts from its place instead.
  const startId = terminal?.terminal?.service === 'commodity' ? terminalId : terminal?.parentId;
  function tradeFrom(locationId: string): void {
    void setPreference(tradeStartPreference, locationId);
    openTab('Trade');
  }
  return (
    <Page
      title={terminal?.name ?? 'Terminal'}
      subtitle={terminal && `${kindLabel(terminal)} · ${atlas?.where(terminalId)}`}
      footer={
        startId && (
          <>
            <Button
              label="Fly here"
              mode="contained-tonal"
              grow
              onPress={() => flyTo(terminalId)}
            />
            <Button label="Trade from here" grow onPress={() => tradeFrom(startId)} />
          </>
        )
      }
    >
      <MarketGate lists={[locations, prices]}>
        {terminal && prices.data ? (
          <TerminalPrices prices={prices.data} terminalId={terminalId} />
        ) : (
          <EmptyView icon="help-circle-outline" title="This terminal is not on the map" />
        )}
        <UexCredit />
      </MarketGate>
    </Page>
  );
}
