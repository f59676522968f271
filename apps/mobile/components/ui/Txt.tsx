import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { keptStyle } from '@/lib/theme/keptStyle';
import type { Tone } from '@/lib/theme/schemes';
import { scaled } from '@/lib/theme/textScale';
import { MAX_TEXT_SCALE, textKinds, type TextKind } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

interface TxtProps extends TextProps {
  kind?: TextKind;
  tone?: Tone | 'muted';
  /** A theme colour, for text on a filled ground. */
  color?: string;
  center?: boolean;
  /** Take the room that is left in a row. */
  grow?: boolean;
}

export const Txt = memo(function Txt(props: TxtProps) {
  const { kind = 'body', tone, color, center, grow, style, ...rest } = props;
  const { colors, tones } = useScheme();
  const ink = color ?? (tone === 'muted' ? colors.muted : tone ? tones[tone].ink : colors.text);
  const limit = rest.maxFontSizeMultiplier ?? MAX_TEXT_SCALE;
  const look = keptStyle(`text ${kind} ${limit} ${ink} ${center} ${grow}`, () => ({
    ...textKinds[kind],
    ...scaled(textKinds[kind], limit),
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
    color: ink,
    textAlign: center ? 'center' : undefined,
    includeFontPadding: false,
  }));
  return <Text {...rest} maxFontSizeMultiplier={limit} style={style ? [look, style] : look} />;
});
