import { dotted } from '@companion/shared/format';
import { Inset } from '@/components/layout/Inset';
import { Page } from '@/components/layout/Page';
import { TerminalPrices } from '@/components/lookup/TerminalPrices';
import { TerminalWares } from '@/components/lookup/TerminalWares';
import { MarketGate } from '@/components/market/MarketGate';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Row } from '@/components/ui/Flex';
import { Pills } from '@/components/ui/Pill';
import { setPreference, usePreference } from '@/lib/db/preferences';
import { useAtlas, useLocations, useTravelModel } from '@/lib/market/hooks';
import { useFlyTo } from '@/lib/nav/useFlyTo';
import { kindLabel } from '@/lib/nav/words';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { terminalPills } from '@/lib/trade/badges';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { distanceLabel } from '@/lib/trade/wording';

export function TerminalScreen({ route }: ScreenProps<'Terminal'>) {
  const openTab = useOpenTab();
  const flyTo = useFlyTo();
  const { terminalId } = route.params;
  const locations = useLocations();
  const [fromId] = usePreference(tradeStartPreference);
  const travel = useTravelModel();
  const atlas = useAtlas();
  const terminal = atlas?.byId(terminalId);
  const trip = terminal && fromId && fromId !== terminalId && travel?.between(fromId, terminalId);
  const trades = terminal?.terminal?.service === 'commodity';
  // A shop or a pump trades no commodities, so the search starts from its place instead.
  const startId = trades ? terminalId : terminal?.parentId;
  function tradeFrom(locationId: string): void {
    void setPreference(tradeStartPreference, locationId);
    openTab('Trade');
  }
  return (
    <Page
      fill
      title={terminal?.name ?? 'Terminal'}
      subtitle={
        terminal &&
        dotted(
          kindLabel(terminal),
          atlas?.where(terminalId),
          trip && `${distanceLabel(trip)} from the start`,
        )
      }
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
      <MarketGate lists={[locations]} banners={false} fill>
        {!terminal && (
          <EmptyView icon="help-circle-outline" title="This terminal is not on the map" />
        )}
        {atlas && trades && (
          <>
            <Inset>
              <Row wrap gap="xs">
                <Pills of={terminalPills(atlas, terminalId)} />
              </Row>
            </Inset>
            <TerminalPrices key={terminalId} terminalId={terminalId} />
          </>
        )}
        {terminal && !trades && <TerminalWares terminal={terminal} />}
      </MarketGate>
    </Page>
  );
}
