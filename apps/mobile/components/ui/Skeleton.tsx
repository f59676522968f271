import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { useCardStyle } from './Card';
import { Box, Column } from './Flex';

/** The outline of rows that are still loading. */
export function Skeleton({ rows = 3, label = 'Loading' }: { rows?: number; label?: string }) {
  const styles = useStyles();
  const card = useCardStyle();
  return (
    <Column accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rows }, (_, row) => (
        <Column key={row} style={[card, styles.card]}>
          <Box style={[styles.line, styles.short]} />
          <Box style={styles.line} />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  card: { padding: space.lg },
  line: { height: 14, width: '85%', borderRadius: corner.sm, backgroundColor: tones.neutral.wash },
  short: { width: '45%' },
}));
