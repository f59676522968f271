import { cargoValue } from '@companion/rules/cargo';
import { figure, scu } from '@companion/shared/format';
import type { CargoNote } from '@companion/shared/runs';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { MarketBanners } from '@/components/market/MarketBanners';
import { UexCredit } from '@/components/market/UexCredit';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useAtlas, useCommodities, useLocations, usePrices } from '@/lib/market/hooks';
import { CargoCard } from './CargoCard';

interface CargoListProps {
  notes: readonly CargoNote[];
  onEdit: (note: CargoNote) => void;
}

/** Notes are the player's own, so they show with or without prices. */
export function CargoList({ notes, onEdit }: CargoListProps) {
  const { twoPanes } = useFormFactor();
  const [prices, locations] = [usePrices(), useLocations()];
  const atlas = useAtlas();
  const commodities = useCommodities();
  const quotesOf = useQuotesOf();
  const sum = (of: (note: CargoNote) => number) => notes.reduce((all, note) => all + of(note), 0);
  const worth = sum((note) => cargoValue(quotesOf(note.commodityId), note.scu) ?? 0);

  const summary = (
    <>
      <MarketBanners lists={[prices, locations]} />
      <FigureTiles>
        <FigureTile
          label="Cargo"
          value={scu(sum((note) => note.scu))}
          icon="cube-outline"
          tone="info"
        />
        <FigureTile
          label="Worth up to"
          value={prices.data ? figure(worth) : 'unknown'}
          icon="wallet-outline"
        />
      </FigureTiles>
    </>
  );
  const list = (
    <ItemList
      items={notes}
      keyOf={({ id }) => id}
      render={(note) => (
        <CargoCard
          note={note}
          quotes={quotesOf(note.commodityId)}
          illegal={commodities?.byId(note.commodityId)?.illegal ?? false}
          atlas={atlas}
          onEdit={onEdit}
        />
      )}
      header={!twoPanes && summary}
      footer={<UexCredit list={prices} />}
      onRefresh={prices.refresh}
      refreshing={false}
    />
  );
  return <Panes share={0.33} left={twoPanes && <Scroller>{summary}</Scroller>} right={list} />;
}
