import { corner } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { Card } from './Card';
import { Box, Column } from './Flex';

/** The outline of rows that are still loading. */
export function Skeleton({ rows = 3, label = 'Loading' }: { rows?: number; label?: string }) {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Box style={[styles.line, styles.short]} />
          <Box style={styles.line} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  line: { height: 14, width: '85%', borderRadius: corner.sm, backgroundColor: tones.neutral.wash },
  short: { width: '45%' },
}));
