import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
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

export function ProgressBar({ label, value, max, tone = 'good' }: ProgressBarProps) {
  const share = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  return (
    <View style={styles.track}>
      <PaperProgressBar
        progress={share}
        color={useScheme().tones[tone].solid}
        aria-label={label}
        aria-valuenow={Math.round(share * 100)}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: corner.pill } });
