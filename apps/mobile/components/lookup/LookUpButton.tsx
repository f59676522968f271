import { locationText, shortName, type Atlas } from '@companion/market/atlas';
import { sortedByName } from '@companion/shared/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { commodityText } from '@/components/market/CommodityPicker';
import { IconButton } from '@/components/ui/Button';
import { useAtlas, useCommodities, type Commodities } from '@/lib/market/hooks';
import { useSightings } from '@/lib/sightings/hooks';
import { ILLEGAL_PILL } from '@/lib/trade/badges';

function LookUpSheet(props: { atlas: Atlas; goods: Commodities; onClose: () => void }) {
  const { atlas, goods, onClose } = props;
  const navigation = useNavigation();
  const sightings = useSightings();
  const terminals = atlas.all.filter(({ terminal }) => terminal?.service === 'commodity');
  function openSightings() {
    onClose();
    navigation.navigate('Sightings');
  }
  return (
    <PickerSheet
      title="Look up prices"
      searchLabel="Search commodities and terminals"
      items={[...goods.all, ...sortedByName(terminals, shortName)]}
      textOf={(item) => ('kind' in item ? locationText(atlas, item) : commodityText(item))}
      keyOf={({ id }) => id}
      rowOf={(item) =>
        'kind' in item
          ? { title: shortName(item), detail: atlas.where(item.id) }
          : { title: item.name, pills: item.illegal ? [ILLEGAL_PILL] : [] }
      }
      above={(typed) =>
        !typed && (
          <ItemRow
            bare
            chevron
            icon="eye-outline"
            title="Your sightings"
            figure={String(sightings.length)}
            onPress={openSightings}
          />
        )
      }
      onPick={(item) =>
        'kind' in item
          ? navigation.navigate('Terminal', { terminalId: item.id })
          : navigation.navigate('Commodity', { commodityId: item.id })
      }
      onClose={onClose}
    />
  );
}

export function LookUpButton() {
  const [open, setOpen] = useState(false);
  const [atlas, goods] = [useAtlas(), useCommodities()];
  if (!atlas || !goods) return null;
  return (
    <>
      <IconButton icon="search-outline" label="Look up prices" onPress={() => setOpen(true)} />
      {open && <LookUpSheet atlas={atlas} goods={goods} onClose={() => setOpen(false)} />}
    </>
  );
}
