import { fitTileWords, TILE_LINE, TILE_PADDING } from '@companion/rules/cockpit';
import { pressText, type Size, type TileForm } from '@companion/rules/controls';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TileSignal } from '@/lib/controls/deck';
import type { IconName } from '@/lib/theme/parts';
import type { Scheme, Tone } from '@/lib/theme/schemes';
import { useTextScale } from '@/lib/theme/textScale';
import { corner } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { GROUP_TONES } from './groupTones';
import { Plate, TRAVEL } from './Plate';

/** The whole face lights up, so that the answer shows from the corner of an eye. */
const LIT: Partial<Record<TileSignal, { tone: Tone; caption: string; icon?: IconName }>> = {
  armed: { tone: 'bad', caption: 'Touch again', icon: 'lock-open' },
  sent: { tone: 'good', caption: 'Sent', icon: 'checkmark' },
  held: { tone: 'good', caption: 'Held' },
  refused: { tone: 'warn', caption: 'Refused', icon: 'close' },
  elevated: { tone: 'warn', caption: 'Game runs as admin', icon: 'shield' },
  outdated: { tone: 'warn', caption: 'Update the bridge', icon: 'close' },
};

const MAX_ZOOM = 1.3;
/** In a smaller disc than this, the icon leaves hardly any margin. */
const ROOMY_RING = 30;

interface TileFaceProps {
  tile: TileForm;
  size: Size;
  signal?: TileSignal;
  greyed?: boolean;
  /** In place of the keys. */
  caption?: string;
}

function paintOf({ colors, tones }: Scheme, { tile, signal, greyed }: TileFaceProps, lit?: Tone) {
  if (lit) {
    const [face, ink] = [tones[lit].ink, colors.onPrimary];
    return { face, edge: face, lamp: ink, ring: ink, icon: face, label: ink, caption: ink };
  }
  if (greyed || tile.keys.length === 0) {
    const { wash, solid } = tones.neutral;
    const words = { icon: colors.outline, label: colors.muted, caption: colors.muted };
    return { face: wash, edge: solid, lamp: solid, ring: colors.line, ...words };
  }
  const { wash, solid, ink } = tones[tile.guarded ? 'bad' : GROUP_TONES[tile.group]];
  const face = signal === 'pressing' ? wash : colors.card;
  const words = { icon: ink, label: colors.text, caption: colors.muted };
  return { face, edge: solid, lamp: solid, ring: colors.card, ...words };
}

/** How a tile looks. It takes no touches itself. */
export function TileFace(props: TileFaceProps) {
  const { tile, size, signal, greyed, caption } = props;
  const lit = signal && !greyed ? LIT[signal] : undefined;
  const paint = paintOf(useScheme(), props, lit?.tone);
  const zoom = Math.min(MAX_ZOOM, Math.max(1, useTextScale()));
  // Sized for the keys alone, so that nothing shifts when a press lights the tile.
  const fit = fitTileWords(tile.label, caption ?? pressText(tile), size, zoom);
  const sunk = signal === 'pressing' || signal === 'held';
  const ring = { width: fit.icon, height: fit.icon, backgroundColor: paint.ring };
  const words = (fontSize: number) => ({
    center: true,
    allowFontScaling: false,
    style: { fontSize, lineHeight: fontSize * TILE_LINE },
  });
  return (
    <Box style={[styles.tile, size]}>
      <Plate {...size} {...paint} hazard={tile.guarded} sunk={sunk} />
      <Box grow align="center" justify="center" style={[styles.content, sunk && styles.sunk]}>
        {fit.icon > 0 && (
          <Box align="center" justify="center" style={[styles.ring, ring]}>
            <Icon
              name={lit?.icon ?? tile.icon}
              size={Math.round(fit.icon * (fit.icon < ROOMY_RING ? 0.8 : 0.62))}
              color={paint.icon}
            />
          </Box>
        )}
        <Box style={[styles.words, { minHeight: fit.height + TILE_PADDING.between }]}>
          <Text variant="strong" color={paint.label} {...words(fit.label)}>
            {tile.label}
          </Text>
          <Text variant="tiny" color={paint.caption} {...words(fit.caption)}>
            {lit?.caption ?? fit.captionText}
          </Text>
        </Box>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'relative' },
  // Positioned, to lie above the plate.
  content: {
    position: 'relative',
    gap: TILE_PADDING.between,
    paddingHorizontal: TILE_PADDING.across,
  },
  words: { alignSelf: 'stretch', gap: TILE_PADDING.between },
  sunk: { transform: [{ translateY: TRAVEL }] },
  ring: { borderRadius: corner.pill },
});
