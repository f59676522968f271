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
import { useCatalogue, type Catalogue } from '@/lib/shop/useCatalogue';

function Browser({ catalogue }: { catalogue: Catalogue }) {
  const navigation = useNavigation();
  const { twoPanes } = useFormFactor();
  const [selectedId, setSelectedId] = useState<string>();
  const entry = twoPanes ? catalogue.byId(selectedId) : undefined;
  const open = twoPanes
    ? setSelectedId
    : (itemId: string) => navigation.navigate('ShopItem', { itemId });
  const offers = entry ? (
    <ItemOffers entry={entry} titled />
  ) : (
    <EmptyView icon="storefront-outline" title="Pick an item to see where it is sold" />
  );
  return (
    <Panes
      share={0.5}
      left={<ShopResults catalogue={catalogue} selectedId={entry?.item.id} onOpen={open} />}
      right={twoPanes && offers}
    />
  );
}

export function ShopScreen() {
  const { list, catalogue } = useCatalogue();
  const refresh = catalogue && (
    <IconButton
      icon="refresh-outline"
      label="Refresh stock"
      disabled={list.refreshing}
      onPress={list.refresh}
    />
  );
  return (
    <Page title="Shop" fill actions={refresh}>
      <MarketGate lists={[list]} fill>
        {catalogue && <Browser catalogue={catalogue} />}
      </MarketGate>
    </Page>
  );
}
