import { paginate, type Tile } from '@companion/rules/controls';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme/tokens';
import { TileFace } from './TileFace';
import { TilePanel } from './TilePanel';
import { useMeasured } from '@/lib/hooks/useMeasured';

/** Narrow enough that the group gets a page to itself. */
const MAX_WIDTH = 420;

/** How one group's first page will look. Nothing here presses a key. */
export function GroupPreview({ tiles }: { tiles: readonly Tile[] }) {
  const [room, onLayout] = useMeasured();
  const shown = tiles.filter(({ hidden }) => !hidden);
  const paging = room && paginate(shown, room);
  const panel = paging?.pages[0]?.[0];
  return (
    <View aria-hidden onLayout={onLayout} style={styles.room}>
      {panel && (
        <TilePanel
          panel={panel}
          frame={paging.frame}
          headed={false}
          render={(tile, size) => <TileFace key={tile.id} tile={tile} size={size} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, maxWidth: MAX_WIDTH, maxHeight: 480, margin: space.xs, marginRight: space.lg },
});
