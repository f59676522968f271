import type { CatalogueEntry } from '@companion/rules/shop';
import { figure } from '@companion/shared/format';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { PriceAge } from '@/components/market/PriceAge';
import { IconButton } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { useAtlas } from '@/lib/market/hooks';
import { useFlyTo } from '@/lib/nav/useFlyTo';
import { rarityFigure, rarityTone, stockSummary } from '@/lib/shop/words';

/** Where an item is sold, cheapest first. */
export function ItemOffers({ entry, titled }: { entry: CatalogueEntry; titled?: boolean }) {
  const flyTo = useFlyTo();
  const atlas = useAtlas();
  const { item, offers, rarity } = entry;
  const tiles = (
    <FigureTiles>
      <FigureTile
        label="Rarity index"
        icon="sparkles-outline"
        tone={rarityTone(rarity)}
        value={rarityFigure(rarity)}
        note={stockSummary(rarity)}
      />
      {offers[0] && (
        <FigureTile
          label="Lowest price"
          icon="pricetag-outline"
          value={figure(offers[0].price)}
          note="aUEC"
        />
      )}
    </FigureTiles>
  );
  return (
    <ItemList
      items={offers}
      topOn={item.id}
      keyOf={({ terminalId }) => terminalId}
      header={titled ? <Section title={item.name}>{tiles}</Section> : tiles}
      render={({ terminalId, price, observedAt }) => {
        const name = atlas?.name(terminalId) ?? 'Terminal';
        return (
          <ItemRow
            title={name}
            detail={atlas?.where(terminalId)}
            figure={figure(price)}
            trailing={
              <IconButton
                icon="navigate-outline"
                tone="good"
                label={`Fly to ${name}`}
                onPress={() => flyTo(terminalId)}
              />
            }
          >
            <PriceAge observedAt={observedAt} />
          </ItemRow>
        );
      }}
      empty={
        rarity.index === null ? (
          <EmptyView icon="help-circle-outline" title="Its stock could not be loaded" />
        ) : (
          <EmptyView
            icon="storefront-outline"
            title="Not stocked"
            message="No known terminal sells it."
          />
        )
      }
    />
  );
}
