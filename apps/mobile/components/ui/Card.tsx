import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Surface } from 'react-native-paper';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

interface CardProps extends ViewProps {
  /** No padding or gap, for a card of rows. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ flush, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return <Surface {...rest} elevation={0} style={look} />;
}

/** A card's look without its animated view, for the rows of a long list. */
export const useCardStyle = () => useStyles().card;

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: { backgroundColor: colors.card, borderRadius: corner.lg, boxShadow: shadow },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
}));
