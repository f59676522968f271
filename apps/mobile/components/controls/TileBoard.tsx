import { PANEL_GAP, pageTabs, paginate, type Size, type Tile } from '@companion/rules/controls';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column, Row } from '@/components/ui/Flex';
import type { Deck } from '@/lib/controls/deck';
import { useRoom } from '@/lib/controls/useRoom';
import { space } from '@/lib/theme/tokens';
import { LiveTile } from './LiveTile';
import { PAGE_TABS_HEIGHT, PageTabs } from './PageTabs';
import { TilePanel } from './TilePanel';

interface TileBoardProps {
  tiles: readonly Tile[];
  deck: Deck;
  disabled: boolean;
}

/** Tabs take room from the tiles only when there is more than one page. */
function pagingFor(tiles: readonly Tile[], room: Size) {
  const whole = paginate(tiles, room);
  if (whole.pages.length <= 1) return whole;
  return paginate(tiles, { ...room, height: room.height - PAGE_TABS_HEIGHT - space.sm });
}

function Pages({ tiles, deck, disabled, room }: TileBoardProps & { room: Size }) {
  const paging = pagingFor(tiles, room);
  const { pages, frame, across, down } = paging;
  // A tile rather than a number, so that the page stays when the device is turned.
  const [anchor, setAnchor] = useState<string>();
  const page = Math.max(
    0,
    pages.findIndex((panels) => panels.some((each) => each.tiles.some(({ id }) => id === anchor))),
  );

  function turnTo(next: number) {
    deck.letGo();
    setAnchor(pages[next]?.[0]?.tiles[0]?.id);
  }

  return (
    <Column gap="sm" style={styles.pages}>
      {pages.length > 1 && <PageTabs tabs={pageTabs(paging)} page={page} onTurn={turnTo} />}
      <Row wrap align="stretch" style={styles.page}>
        {pages[page]?.map((panel) => (
          <TilePanel
            key={panel.tiles[0]!.id}
            panel={panel}
            frame={frame}
            headed={across * down > 1}
            render={(tile, size) => (
              <LiveTile key={tile.id} tile={tile} size={size} deck={deck} disabled={disabled} />
            )}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Fills its parent with pages of tiles. Nothing scrolls or swipes, since a touch is a press. */
export function TileBoard(props: TileBoardProps) {
  const navigation = useNavigation();
  const [room, ruler] = useRoom();
  const shown = props.tiles.filter(({ hidden }) => !hidden);
  return (
    <View style={styles.board}>
      {/* Measured at each visit: beneath another screen the sidebar is open, and the room smaller. */}
      {useIsFocused() && <View testID="board" {...ruler} style={styles.ruler} />}
      {room && shown.length > 0 && <Pages {...props} tiles={shown} room={room} />}
      {props.tiles.length > 0 && shown.length === 0 && (
        <EmptyView
          icon="eye-off-outline"
          title="Every tile is hidden"
          action={{ label: 'Choose tiles', onPress: () => navigation.navigate('LayoutEditor') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  ruler: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pages: { position: 'absolute', top: 0, left: 0, right: -1 },
  page: { gap: PANEL_GAP },
});
