import {
  GROUP_LOOKS,
  PANEL_HEADING,
  TILE_GAP,
  type Panel,
  type Size,
  type Tile,
} from '@companion/rules/controls';
import type { ReactNode } from 'react';
import { Box, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';
import { GROUP_TONES } from './groupTones';
import { Socket } from './Plate';

interface TilePanelProps {
  panel: Panel<Tile>;
  frame: Size;
  headed: boolean;
  render: (tile: Tile, size: Size) => ReactNode;
}

/** One group's tiles in their grid. */
export function TilePanel({ panel, frame, headed, render }: TilePanelProps) {
  const styles = useStyles();
  const { colors } = useScheme();
  const { group, tiles, columns, rows, tile: size } = panel;
  const { name, icon } = GROUP_LOOKS[group];
  const tone = GROUP_TONES[group];
  const width = columns * (size.width + TILE_GAP) - TILE_GAP;
  return (
    <Box role="group" aria-label={name} align="center" style={{ width: frame.width }}>
      {headed && (
        <Row style={[styles.heading, { width }]}>
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="overline" tone={tone} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
          <Box style={styles.rule} />
        </Row>
      )}
      {/* One point of slack, or rounding to pixels could wrap a row early. */}
      <Box style={[styles.grid, { width: width + 1, height: frame.height }]}>
        {tiles.map((tile) => render(tile, size))}
        {Array.from({ length: columns * rows - tiles.length }, (_, at) => (
          <Socket key={at} {...size} edge={colors.line} />
        ))}
      </Box>
    </Box>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { height: PANEL_HEADING, paddingBottom: 4 },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: TILE_GAP },
}));
