import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/schemes';
import { corner } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

interface ProgressBarProps {
  /** For screen readers. Put the figures beside the bar as text too. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

/** Not Paper's, which measures itself and then animates: a haul or a rock lists many. */
export function ProgressBar({ label, value, max, tone = 'good' }: ProgressBarProps) {
  const { colors, tones } = useScheme();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: corner.pill } });
