import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemRow, type ItemRowProps } from '@/components/data/ItemRow';
import { useCardStyle } from '@/components/ui/Card';
import { Box, Column } from '@/components/ui/Flex';
import { space } from '@/lib/theme/tokens';

interface FoldingCardProps extends Pick<ItemRowProps, 'title' | 'subtitle' | 'trailing'> {
  /** How it starts. */
  folded: boolean;
  /** Some of its fields show even while it is folded. */
  doubted: boolean;
  children: (expanded: boolean) => ReactNode;
}

/** One line that sums up a part of the form, above those of its fields that are open. */
export function FoldingCard({ folded, doubted, trailing, children, ...line }: FoldingCardProps) {
  const [expanded, setExpanded] = useState(!folded);
  const toggle = () => setExpanded(!expanded);
  return (
    <Box style={useCardStyle()}>
      <ItemRow
        bare
        {...line}
        expanded={expanded}
        trailing={expanded && trailing}
        onPress={toggle}
      />
      {(expanded || doubted) && <Column style={styles.fields}>{children(expanded)}</Column>}
    </Box>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
