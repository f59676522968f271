import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { EventList } from '@/components/journal/EventList';
import { SystemMap } from '@/components/map/SystemMap';
import { Box, Column } from '@/components/ui/Flex';
import { useFlight } from '@/lib/cockpit/useFlight';
import { space } from '@/lib/theme/tokens';
import { useStripShape } from './stripShape';

function FlightMap() {
  const { course } = useFlight();
  const { roomy } = useStripShape();
  return <SystemMap {...course} height={roomy ? 260 : 210} />;
}

/** The map and the journal, beside a tablet's tiles. */
export function SidePane() {
  const focused = useIsFocused();
  return (
    <Column gap="xs" role="complementary" aria-label="Journal" style={styles.pane}>
      {focused && <FlightMap />}
      <Box grow style={styles.list}>
        <EventList />
      </Box>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The most that leaves room for all 36 tiles on a screen 1,280 points wide.
  pane: { width: 284, marginLeft: space.xs, paddingHorizontal: space.xs },
  // A list brings margins of its own. They may overhang, but not the tiles or the screen's edge.
  list: { marginHorizontal: -space.lg },
});
