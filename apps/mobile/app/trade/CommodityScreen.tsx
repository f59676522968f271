import { lookUpCommodity } from '@companion/rules/trade';
import { dotted } from '@companion/shared/format';
import { Page } from '@/components/layout/Page';
import { ListingList } from '@/components/lookup/ListingList';
import { NameLink } from '@/components/lookup/NameLink';
import { MarketGate } from '@/components/market/MarketGate';
import { EmptyView } from '@/components/ui/EmptyView';
import { usePreference } from '@/lib/db/preferences';
import { useCommodities, useLocations, usePrices } from '@/lib/market/hooks';
import type { ScreenProps } from '@/lib/navigation/routes';
import { terminalPills } from '@/lib/trade/badges';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { useNamedMarket } from '@/lib/trade/search';
import { distanceLabel } from '@/lib/trade/wording';

export function CommodityScreen({ route }: ScreenProps<'Commodity'>) {
  const { commodityId } = route.params;
  const lists = [usePrices(), useLocations()];
  const market = useNamedMarket();
  const good = useCommodities()?.byId(commodityId);
  const [startId] = usePreference(tradeStartPreference);
  const found = market && good && lookUpCommodity(market, commodityId, startId);
  const from = startId && market && `Distances from ${market.atlas.name(startId)}`;
  return (
    <Page
      fill
      title={good?.name ?? 'Commodity'}
      subtitle={dotted(good?.illegal && 'Illegal', from)}
    >
      <MarketGate lists={lists} fill>
        {found ? (
          <ListingList
            key={commodityId}
            buy={found.sellers}
            sell={found.buyers}
            describe={({ quote: { terminalId }, trip }) => ({
              name: <NameLink terminalId={terminalId}>{market.atlas.name(terminalId)}</NameLink>,
              detail: dotted(market.atlas.where(terminalId), trip && distanceLabel(trip)),
              pills: terminalPills(market.atlas, terminalId),
            })}
          />
        ) : (
          <EmptyView icon="help-circle-outline" title="This commodity is not on the market" />
        )}
      </MarketGate>
    </Page>
  );
}
