import { Page } from '@/components/layout/Page';
import { MarketGate } from '@/components/market/MarketGate';
import { ItemOffers } from '@/components/shop/ItemOffers';
import { EmptyView } from '@/components/ui/EmptyView';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useCatalogue } from '@/lib/shop/useCatalogue';
import { itemSummary } from '@/lib/shop/words';

export function ShopItemScreen({ route }: ScreenProps<'ShopItem'>) {
  const { list, entry } = useCatalogue(route.params.itemId);
  return (
    <Page
      title={entry?.item.name ?? 'Where to buy'}
      subtitle={entry && itemSummary(entry.item)}
      fill
    >
      <MarketGate lists={[list]} fill>
        {entry ? (
          <ItemOffers entry={entry} />
        ) : (
          <EmptyView icon="help-circle-outline" title="This item is not in the shop list" />
        )}
      </MarketGate>
    </Page>
  );
}
