import { StyleSheet } from 'react-native';
import { keptStyle } from '@/lib/theme/keptStyle';
import type { Tone } from '@/lib/theme/schemes';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Box } from './Host';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A badge that states something in a word or two. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { wash } = useScheme().tones[tone];
  return (
    <Box style={[styles.pill, keptStyle(wash, () => ({ backgroundColor: wash }))]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Txt kind="tiny" tone={tone}>
        {label}
      </Txt>
    </Box>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.pill,
  },
});
