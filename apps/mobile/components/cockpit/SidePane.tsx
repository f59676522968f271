import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { EventList } from '@/components/journal/EventList';
import { SystemMap } from '@/components/map/SystemMap';
import { Box, Column } from '@/components/ui/Flex';
import { useFlight } from '@/lib/cockpit/useFlight';
import { space } from '@/lib/theme/tokens';

function FlightMap() {
  return <SystemMap {...useFlight().course} height={200} />;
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
  pane: { width: 280, marginLeft: space.xs },
  // A list brings a page's margins with it.
  list: { marginHorizontal: -space.lg },
});
