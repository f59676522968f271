import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/schemes';
import { corner } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: screen readers skip it, so words must say the same. */
export function Icon({ name, size = 20, tone, color }: IconProps) {
  const { colors, tones } = useScheme();
  const ink = color ?? (tone ? tones[tone].ink : colors.muted);
  return <Ionicons name={name} size={size} color={ink} aria-hidden />;
}

/** An icon on a tinted square. */
export function IconSquare({ name, size = 40, tone = 'good' }: Omit<IconProps, 'color'>) {
  const { tones } = useScheme();
  return (
    <View
      style={[
        styles.square,
        {
          width: size,
          height: size,
          borderRadius: size < 40 ? corner.sm : corner.md,
          backgroundColor: tones[tone].wash,
        },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
