import { pressText, type Tile } from '@companion/rules/controls';
import { dotted } from '@companion/shared/format';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { useTileChanges } from '@/lib/controls/tiles';
import { space, TOUCH_TARGET } from '@/lib/theme/tokens';

interface TileRowProps {
  tile: Tile;
  position: number;
  last: boolean;
  onEdit: (tile: Tile) => void;
}

/** A tile in the Layout editor: drag it by its handle, or move it with the arrows. */
export function TileRow({ tile, position, last, onEdit }: TileRowProps) {
  const { id, label, hidden } = tile;
  const { edit, move } = useTileChanges();
  return (
    <Card flush style={styles.row}>
      <Sortable.Handle>
        <View testID={`handle-${id}`} style={styles.handle}>
          <Icon name="reorder-two" size={24} />
        </View>
      </Sortable.Handle>
      <Touchable
        testID={`edit-${id}`}
        accessibilityHint="Edits the tile"
        onPress={() => onEdit(tile)}
        style={styles.words}
      >
        <Text variant="strong" tone={hidden ? 'muted' : undefined}>
          {label}
        </Text>
        <Text variant="small" tone="muted">
          {dotted(hidden && 'Hidden', pressText(tile), tile.guarded && 'Guarded')}
        </Text>
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={`Move ${label} up`}
        disabled={position === 0}
        onPress={() => move(id, position - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        disabled={last}
        onPress={() => move(id, position + 1)}
      />
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        label={`${hidden ? 'Show' : 'Hide'} ${label}`}
        tone={hidden ? 'neutral' : 'good'}
        onPress={() => edit([{ id, hidden: !hidden }])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  handle: { width: TOUCH_TARGET, height: 60, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingVertical: space.sm },
});
