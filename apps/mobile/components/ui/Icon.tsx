import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { keptStyle } from '@/lib/theme/keptStyle';
import type { IconName } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { corner } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Box } from './Flex';
import { plainText } from './plain';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: screen readers skip it, so words must say the same. */
export const Icon = memo(function Icon({ name, size = 20, tone, color }: IconProps) {
  const { colors, tones } = useScheme();
  const ink = color ?? (tone ? tones[tone].ink : colors.muted);
  const look = keptStyle(`icon ${size} ${ink}`, () => ({
    fontFamily: Ionicons.getFontFamily(),
    fontSize: size,
    color: ink,
    userSelect: 'none',
  }));
  // The font is loaded at start-up, so the library's component would only add two more layers.
  const children = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
  return plainText({ 'aria-hidden': true, allowFontScaling: false, style: look, children });
});

/** An icon on a tinted square. */
export const IconSquare = memo(function IconSquare(props: Omit<IconProps, 'color'>) {
  const { name, size = 40, tone = 'good' } = props;
  const { wash } = useScheme().tones[tone];
  const square = keptStyle(`square ${size} ${wash}`, () => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size < 40 ? corner.sm : corner.md,
    backgroundColor: wash,
  }));
  return (
    <Box style={square}>
      <Icon name={name} size={Math.round(size * 0.55)} tone={tone} />
    </Box>
  );
});
