import { useNavigation } from '@react-navigation/native';
import { Page } from '@/components/layout/Page';
import { Scroller } from '@/components/layout/Scroller';
import { LookUpButton } from '@/components/lookup/LookUpButton';
import { MarketGate } from '@/components/market/MarketGate';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { TradeFinder } from '@/components/trade/TradeFinder';
import { EmptyView } from '@/components/ui/EmptyView';
import { Chip } from '@/components/ui/Chip';
import { useFleet } from '@/lib/fleet/hooks';
import { useLocations, usePrices } from '@/lib/market/hooks';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

function Links() {
  const navigation = useNavigation();
  return (
    <>
      <LookUpButton />
      <RefreshPrices />
      <Chip label="Runs" onPress={() => navigation.navigate('Runs')} />
      <Chip
        label="Cargo"
        aria-label="Cargo Notes"
        onPress={() => navigation.navigate('CargoNotes')}
      />
    </>
  );
}

export function TradeScreen() {
  const openTab = useOpenTab();
  const lists = [usePrices(), useLocations()];
  const { loaded, active } = useFleet();
  return (
    <Page title="Trade" fill actions={<Links />}>
      <MarketGate lists={lists} fill>
        {active && <TradeFinder />}
        {loaded && !active && (
          <Scroller wide>
            <EmptyView
              icon="rocket-outline"
              title="Routes are sized to your ship"
              message="Add one, and the best routes for its hold appear here."
              action={{ label: 'Open Fleet', onPress: () => openTab('Fleet') }}
            />
          </Scroller>
        )}
      </MarketGate>
    </Page>
  );
}
