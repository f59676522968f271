import type { CatalogueEntry } from '@companion/rules/shop';
import { figure } from '@companion/shared/format';
import { useState } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { SearchField } from '@/components/forms/SearchField';
import { Inset } from '@/components/layout/Inset';
import { PriceAge } from '@/components/market/PriceAge';
import { UexCredit } from '@/components/market/UexCredit';
import { NoMatches } from '@/components/ui/EmptyView';
import { Choices } from '@/components/ui/Chip';
import { searchOf } from '@/lib/shop/useCatalogue';
import { itemSummary, rarityFigure, rarityTone, stockSummary } from '@/lib/shop/words';

const KINDS = [
  { value: 'all', label: 'All' },
  { value: 'component', label: 'Components' },
  { value: 'ship', label: 'Ships' },
];

interface ShopResultsProps {
  entries: readonly CatalogueEntry[];
  selected?: CatalogueEntry;
  onOpen: (itemId: string) => void;
}

export function ShopResults({ entries, selected, onOpen }: ShopResultsProps) {
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState('all');
  const matches = typed ? searchOf(entries)(typed) : entries;
  const found = kind === 'all' ? matches : matches.filter(({ item }) => item.kind === kind);

  const rowOf = ({ item, offers: [cheapest], rarity }: CatalogueEntry) => (
    <ItemRow
      title={item.name}
      subtitle={itemSummary(item)}
      detail={stockSummary(rarity)}
      figure={cheapest ? figure(cheapest.price) : rarity.index === 100 ? 'Not stocked' : undefined}
      pills={[{ label: `Rarity ${rarityFigure(rarity)}`, tone: rarityTone(rarity) }]}
      selected={item === selected?.item}
      onPress={() => onOpen(item.id)}
    >
      {cheapest && <PriceAge observedAt={cheapest.observedAt} />}
    </ItemRow>
  );

  return (
    <>
      <Inset>
        <SearchField
          label="Search components and ships"
          value={typed}
          onChangeText={setTyped}
          onFocus={() => searchOf(entries)}
        />
        <Choices label="Kind" options={KINDS} value={kind} onChange={setKind} />
      </Inset>
      <ItemList
        items={found}
        topOn={kind + typed}
        keyOf={({ item }) => item.id}
        render={rowOf}
        empty={<NoMatches />}
        footer={<UexCredit />}
      />
    </>
  );
}
