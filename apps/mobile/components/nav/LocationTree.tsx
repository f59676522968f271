import type { Atlas } from '@companion/market/atlas';
import type { TreeRow } from '@companion/rules/nav';
import { counted, dotted } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { SearchField } from '@/components/forms/SearchField';
import { Inset } from '@/components/layout/Inset';
import { LOCATION_ICONS } from '@/components/market/LocationPicker';
import { UexCredit } from '@/components/market/UexCredit';
import { IconButton } from '@/components/ui/Button';
import { NoMatches } from '@/components/ui/EmptyView';
import { Box } from '@/components/ui/Flex';
import { useFlyTo } from '@/lib/nav/useFlyTo';
import { searchOf, type TreeState } from '@/lib/nav/useLocationTree';
import { kindLabel } from '@/lib/nav/words';
import { space } from '@/lib/theme/tokens';

export function LocationTree({ atlas, tree }: { atlas: Atlas; tree: TreeState }) {
  const navigation = useNavigation();
  const flyTo = useFlyTo();
  const list = useRef<FlashListRef<TreeRow>>(null);

  function reveal(id: string) {
    const index = tree.reveal(id);
    requestAnimationFrame(() => void list.current?.scrollToIndex({ index }));
  }

  function rowOf({ location, depth }: TreeRow) {
    const { id, name, kind } = location;
    const inside = atlas.children(id).length;
    const branch = inside > 0 && !tree.searching;
    const about = tree.searching
      ? atlas.where(id)
      : inside > 0 && counted(inside, 'entry', 'entries');
    const onPress = () => {
      if (kind === 'terminal') navigation.navigate('Terminal', { terminalId: id });
      else if (tree.searching) reveal(id);
      else tree.toggle(id);
    };
    return (
      <Box style={{ paddingLeft: depth * space.md }}>
        <ItemRow
          title={name}
          detail={dotted(kindLabel(location), about)}
          icon={LOCATION_ICONS[kind]}
          iconTone={kind === 'terminal' ? 'neutral' : 'good'}
          expanded={branch ? tree.open.has(id) : undefined}
          chevron={kind === 'terminal'}
          onPress={branch || tree.searching || kind === 'terminal' ? onPress : undefined}
          trailing={
            kind !== 'system' &&
            kind !== 'terminal' && (
              <IconButton
                icon="navigate-outline"
                tone="good"
                label={`Fly to ${name}`}
                onPress={() => flyTo(id)}
              />
            )
          }
        />
      </Box>
    );
  }

  return (
    <>
      <Inset>
        <SearchField
          label="Search the map"
          value={tree.typed}
          onChangeText={tree.setTyped}
          onFocus={() => searchOf(atlas)}
        />
      </Inset>
      <ItemList
        ref={list}
        items={tree.rows}
        topOn={tree.searching ? tree.typed : undefined}
        keyOf={({ location }) => location.id}
        render={rowOf}
        empty={<NoMatches />}
        footer={<UexCredit />}
      />
    </>
  );
}
