import { useState } from 'react';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { MarketGate } from '@/components/market/MarketGate';
import { ItemOffers } from '@/components/shop/ItemOffers';
import { ShopResults } from '@/components/shop/ShopResults';
import { Blank } from '@/components/ui/Blank';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { go } from '@/lib/navigation/go';
import { useCatalogue, type Catalogue } from '@/lib/shop/useCatalogue';

function Browser({ catalogue }: { catalogue: Catalogue }) {
  const { twoPanes } = useFormFactor();
  const [selectedId, setSelectedId] = useState<string>();
  if (!twoPanes) {
    return <ShopResults catalogue={catalogue} onOpen={(itemId) => go('ShopItem', { itemId })} />;
  }
  const entry = catalogue.byId(selectedId);
  return (
    <Panes
      share={0.5}
      left={<ShopResults catalogue={catalogue} selectedId={selectedId} onOpen={setSelectedId} />}
      right={
        entry ? (
          <ItemOffers entry={entry} titled />
        ) : (
          <Blank icon="storefront-outline" title="Pick an item to see where it is sold" />
        )
      }
    />
  );
}

export function ShopScreen() {
  const { list, catalogue } = useCatalogue();
  return (
    <Page title="Shop" fill>
      <MarketGate lists={[list]} fill>
        {catalogue && <Browser catalogue={catalogue} />}
      </MarketGate>
    </Page>
  );
}
