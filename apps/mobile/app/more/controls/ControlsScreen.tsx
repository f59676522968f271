import { withGuards, type Tile } from '@companion/rules/controls';
import { StyleSheet } from 'react-native';
import { NextStepStrip } from '@/components/cockpit/NextStepStrip';
import { SidePane } from '@/components/cockpit/SidePane';
import { useStripShape } from '@/components/cockpit/stripShape';
import { ControlsHeader } from '@/components/controls/ControlsHeader';
import { TileBoard } from '@/components/controls/TileBoard';
import { Frame } from '@/components/layout/Frame';
import { SampleLabel } from '@/components/market/SampleLabel';
import { Column, Row } from '@/components/ui/Flex';
import { useBridgeStatus } from '@/lib/bridge/status';
import { useJournalBeside } from '@/lib/cockpit/useJournalBeside';
import { useBindings } from '@/lib/controls/bindings';
import { useTiles } from '@/lib/controls/tiles';
import { useDeck } from '@/lib/controls/useDeck';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { space } from '@/lib/theme/tokens';

function Cockpit({ tiles }: { tiles: readonly Tile[] }) {
  const { short } = useFormFactor();
  const { roomy } = useStripShape();
  const connected = useBridgeStatus() === 'connected';
  const deck = useDeck(tiles, connected);
  const bindings = useBindings();
  const journal = useJournalBeside();
  const shown = withGuards(tiles, bindings).filter(({ hidden }) => !hidden);
  return (
    <Row grow align="stretch" style={[styles.page, roomy && styles.roomy]}>
      {short && <NextStepStrip />}
      <Column grow gap="sm">
        <ControlsHeader tiles={tiles} deck={deck} />
        {!short && <NextStepStrip />}
        <Row grow align="stretch">
          <TileBoard tiles={shown} deck={deck} disabled={!connected} />
          {journal?.open && <SidePane />}
        </Row>
      </Column>
    </Row>
  );
}

export function ControlsScreen() {
  const { tablet } = useFormFactor();
  const tiles = useTiles();
  return (
    <Frame except={{ left: tablet, bottom: !tablet }}>
      {!tablet && <SampleLabel />}
      {tiles && <Cockpit tiles={tiles} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.md, paddingVertical: space.xs },
  roomy: { paddingVertical: space.sm },
});
