import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { MarketGate } from '@/components/market/MarketGate';
import { ItemOffers } from '@/components/shop/ItemOffers';
import { ShopResults } from '@/components/shop/ShopResults';
import { IconButton } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useCatalogue } from '@/lib/shop/useCatalogue';

export function ShopScreen() {
  const navigation = useNavigation();
  const { twoPanes } = useFormFactor();
  const [selectedId, setSelectedId] = useState<string>();
  const { list, entries, entry } = useCatalogue(twoPanes ? selectedId : undefined);
  const open = (itemId: string) =>
    twoPanes ? setSelectedId(itemId) : navigation.navigate('ShopItem', { itemId });
  const refresh = entries && (
    <IconButton
      icon="refresh-outline"
      label="Refresh stock"
      disabled={list.refreshing}
      onPress={list.refresh}
    />
  );
  const results = entries && <ShopResults entries={entries} selected={entry} onOpen={open} />;
  const offers = entry ? (
    <ItemOffers entry={entry} titled />
  ) : (
    <EmptyView icon="storefront-outline" title="Pick an item to see where it is sold" />
  );
  return (
    <Page title="Shop" fill actions={refresh}>
      <MarketGate lists={[list]} fill>
        <Panes share={0.5} left={results} right={twoPanes && offers} />
      </MarketGate>
    </Page>
  );
}
