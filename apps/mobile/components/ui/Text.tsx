import { memo } from 'react';
import type { TextProps } from 'react-native';
import { keptStyle } from '@/lib/theme/keptStyle';
import type { Tone } from '@/lib/theme/schemes';
import { scaled } from '@/lib/theme/textScale';
import { MAX_TEXT_SCALE, textVariants, type TextVariant } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { plainText } from './plain';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  /** A theme colour, for text on a filled ground. */
  color?: string;
  center?: boolean;
  /** Take the room that is left in a row. */
  grow?: boolean;
}

/** Not Paper's, which builds its style at every draw: a list has hundreds of these. */
export const Text = memo(function Text(props: ThemedTextProps) {
  const { variant = 'body', tone, color, center, grow, style, ...rest } = props;
  const { colors, tones } = useScheme();
  const ink = color ?? (tone === 'muted' ? colors.muted : tone ? tones[tone].ink : colors.text);
  const limit = rest.maxFontSizeMultiplier ?? MAX_TEXT_SCALE;
  const look = keptStyle(`text ${variant} ${limit} ${ink} ${center} ${grow}`, () => ({
    ...textVariants[variant],
    ...scaled(textVariants[variant], limit),
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
    color: ink,
    textAlign: center ? 'center' : undefined,
    includeFontPadding: false,
  }));
  return plainText({ ...rest, maxFontSizeMultiplier: limit, style: [look, style] });
});
