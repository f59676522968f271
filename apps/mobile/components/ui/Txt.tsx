import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '@/lib/theme/schemes';
import { textKinds, type TextKind } from '@/lib/theme/tokens';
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

export function Txt({ kind = 'body', tone, color, center, grow, style, ...rest }: TxtProps) {
  const { colors, tones } = useScheme();
  const ink = color ?? (tone === 'muted' ? colors.muted : tone ? tones[tone].ink : colors.text);
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        styles[kind],
        { color: ink },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textKinds,
  base: { flexShrink: 1, includeFontPadding: false },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
