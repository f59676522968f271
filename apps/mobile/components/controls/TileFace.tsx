import { pressText, type Size, type TileForm } from '@companion/rules/controls';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TileSignal } from '@/lib/controls/deck';
import type { IconName } from '@/lib/theme/parts';
import type { Scheme, Tone } from '@/lib/theme/schemes';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { GROUP_TONES } from './groupTones';
import { Plate, TRAVEL } from './Plate';

/** The whole face lights up, so that the answer shows from the corner of an eye. */
const LIT: Partial<Record<TileSignal, { tone: Tone; caption: string; icon?: IconName }>> = {
  armed: { tone: 'bad', caption: 'Touch again', icon: 'lock-open' },
  sent: { tone: 'good', caption: 'Sent', icon: 'checkmark' },
  held: { tone: 'good', caption: 'Held' },
  refused: { tone: 'warn', caption: 'Refused', icon: 'close' },
};

const SCALES = [
  { from: 160, ring: 64, label: 'heading', caption: 'label', zoom: 1.3 },
  { from: 128, ring: 46, label: 'strong', caption: 'tiny', zoom: 1.15 },
  { from: 104, ring: 36, label: 'label', caption: 'tiny', zoom: 1.1 },
  { from: 0, ring: 26, label: 'tiny', caption: 'tiny', zoom: 1.1 },
] as const;

interface TileFaceProps {
  tile: TileForm;
  size: Size;
  signal?: TileSignal;
  greyed?: boolean;
  /** In place of the keys. */
  caption?: string;
}

function paintOf({ colors, tones }: Scheme, { tile, signal, greyed }: TileFaceProps) {
  const lit = signal && !greyed && LIT[signal];
  if (lit) {
    const [face, ink] = [tones[lit.tone].ink, colors.onPrimary];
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
  const { tile, size, signal, greyed } = props;
  const scheme = useScheme();
  const paint = paintOf(scheme, props);
  const lit = signal && !greyed ? LIT[signal] : undefined;
  const scale = SCALES.find(({ from }) => Math.min(size.width * 1.15, size.height) >= from)!;
  const sunk = signal === 'pressing' || signal === 'held';
  const words = { center: true, maxFontSizeMultiplier: scale.zoom };
  const unbound = tile.keys.length === 0;
  const roomy = scale.from > 104;
  const keyCap = roomy &&
    !unbound && [styles.keyCap, { borderColor: lit ? paint.caption : scheme.colors.line }];
  return (
    <View style={size}>
      <Plate
        {...size}
        face={paint.face}
        edge={paint.edge}
        lamp={paint.lamp}
        hazard={tile.guarded}
        sunk={sunk}
      />
      <View style={[styles.content, sunk && styles.sunk]}>
        <View
          style={[
            styles.ring,
            { width: scale.ring, height: scale.ring, backgroundColor: paint.ring },
          ]}
        >
          <Icon name={lit?.icon ?? tile.icon} size={scale.ring * 0.6} color={paint.icon} />
        </View>
        <Text variant={scale.label} color={paint.label} numberOfLines={unbound ? 1 : 2} {...words}>
          {tile.label}
        </Text>
        <Text
          variant={scale.caption}
          color={paint.caption}
          numberOfLines={unbound ? 2 : 1}
          style={keyCap}
          {...words}
        >
          {lit?.caption ?? props.caption ?? pressText(tile)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs + 2,
    paddingTop: space.xs,
    paddingBottom: TRAVEL,
  },
  keyCap: {
    flexShrink: 0,
    marginTop: 2,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: corner.sm,
  },
  sunk: { transform: [{ translateY: TRAVEL }] },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: '3%',
    borderRadius: corner.pill,
  },
});
