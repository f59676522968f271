import { View, type ViewProps } from 'react-native';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { Tap } from './Tap';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which then may hold no other. */
  onPress?: () => unknown;
  selected?: boolean;
  /** No padding or gap, for a card of rows. */
  flush?: boolean;
}

export function Card({ onPress, selected, flush, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: { backgroundColor: colors.card, borderRadius: corner.lg, boxShadow: shadow },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
}));
