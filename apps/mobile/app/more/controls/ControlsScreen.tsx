import { withGuards } from '@companion/rules/controls';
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

export function ControlsScreen() {
  const { short, tablet } = useFormFactor();
  const { roomy } = useStripShape();
  const connected = useBridgeStatus() === 'connected';
  const tiles = useTiles();
  const deck = useDeck(tiles, connected);
  const bindings = useBindings();
  const journal = useJournalBeside();
  return (
    <Frame except={{ left: tablet, bottom: !tablet }}>
      {!tablet && <SampleLabel />}
      <Row grow align="stretch" style={[styles.page, roomy && styles.roomy]}>
        {short && <NextStepStrip />}
        <Column grow gap="sm">
          <ControlsHeader tiles={tiles} deck={deck} />
          {!short && <NextStepStrip />}
          <Row grow align="stretch">
            <TileBoard tiles={withGuards(tiles, bindings)} deck={deck} disabled={!connected} />
            {journal?.open && <SidePane />}
          </Row>
        </Column>
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.md, paddingVertical: space.xs },
  roomy: { paddingVertical: space.sm },
});
