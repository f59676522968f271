import { Page } from '@/components/layout/Page';
import { Scroller } from '@/components/layout/Scroller';
import { MarketGate } from '@/components/market/MarketGate';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { TradeFinder } from '@/components/trade/TradeFinder';
import { EmptyView } from '@/components/ui/EmptyView';
import { Chip } from '@/components/ui/Chip';
import { useFleet } from '@/lib/fleet/hooks';
import { useLocations, usePrices } from '@/lib/market/hooks';
import { go } from '@/lib/navigation/go';

const actions = (
  <>
    <RefreshPrices />
    <Chip label="Runs" icon="trail-sign-outline" onPress={() => go('Runs')} />
    <Chip
      label="Cargo"
      icon="cube-outline"
      aria-label="Cargo Notes"
      onPress={() => go('CargoNotes')}
    />
  </>
);

export function TradeScreen() {
  const lists = [usePrices(), useLocations()];
  const { loaded, active } = useFleet();
  return (
    <Page title="Trade" fill actions={actions}>
      <MarketGate lists={lists} fill>
        {active && <TradeFinder />}
        {loaded && !active && (
          <Scroller wide>
            <EmptyView
              icon="rocket-outline"
              title="Routes are sized to your ship"
              message="Add one, and the best routes for its hold appear here."
              action={{ label: 'Open Fleet', onPress: () => go('Fleet') }}
            />
          </Scroller>
        )}
      </MarketGate>
    </Page>
  );
}
