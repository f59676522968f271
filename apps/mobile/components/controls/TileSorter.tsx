import type { Tile } from '@companion/rules/controls';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useTileChanges } from '@/lib/controls/tiles';
import { space } from '@/lib/theme/tokens';
import { TileRow } from './TileRow';

interface TileSorterProps {
  /** One group's tiles, in order. */
  tiles: Tile[];
  onEdit: (tile: Tile) => void;
  /** Scrolls below the rows. */
  children: ReactNode;
}

export function TileSorter({ tiles, onEdit, children }: TileSorterProps) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const { move } = useTileChanges();
  // The list keeps a dragged order by itself. If saving that fails, it starts again from the records.
  const [failedDrags, setFailedDrags] = useState(0);

  async function drop(id: string, to: number) {
    if (!(await move(id, to))) setFailedDrags((count) => count + 1);
  }

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
      {tiles.length > 0 && (
        <Sortable.Grid
          key={`${tiles[0]!.group} ${failedDrags}`}
          data={tiles}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <TileRow
              tile={item}
              position={index}
              last={index === tiles.length - 1}
              onEdit={onEdit}
            />
          )}
          onDragEnd={({ key, toIndex }) => void drop(key, toIndex)}
          scrollableRef={scroller}
          rowGap={space.sm}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          // Or a quick pull on the handle would count as a scroll.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
        />
      )}
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
