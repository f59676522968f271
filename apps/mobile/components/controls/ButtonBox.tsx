import { withGuards, type Tile } from '@companion/rules/controls';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column } from '@/components/ui/Flex';
import { useBridgeStatus } from '@/lib/bridge/status';
import { useBindingChanges, useBindings } from '@/lib/controls/bindings';
import { useDeck } from '@/lib/controls/useDeck';
import { space } from '@/lib/theme/tokens';
import { BindingsSheet } from './BindingsSheet';
import { DeckStrip } from './DeckStrip';
import { TileBoard } from './TileBoard';

export function ButtonBox({ tiles }: { tiles: readonly Tile[] }) {
  const navigation = useNavigation();
  const connected = useBridgeStatus() === 'connected';
  const deck = useDeck(tiles, connected);
  const bindings = useBindings();
  const { news } = useBindingChanges(tiles);
  const [reviewing, setReviewing] = useState(false);
  const shown = useMemo(
    () => withGuards(tiles, bindings).filter(({ hidden }) => !hidden),
    [tiles, bindings],
  );

  return (
    <Column grow gap="sm" style={styles.box}>
      <DeckStrip deck={deck} onReview={news ? () => setReviewing(true) : undefined} />
      {shown.length > 0 ? (
        <TileBoard tiles={shown} deck={deck} disabled={!connected} />
      ) : (
        <EmptyView
          icon="eye-off-outline"
          title="Every tile is hidden"
          action={{ label: 'Choose tiles', onPress: () => navigation.navigate('LayoutEditor') }}
        />
      )}
      {reviewing && <BindingsSheet tiles={tiles} onClose={() => setReviewing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: space.md, paddingBottom: space.sm } });
