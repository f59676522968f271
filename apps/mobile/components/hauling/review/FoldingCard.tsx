import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemRow, type ItemRowProps } from '@/components/data/ItemRow';
import { useCardStyle } from '@/components/ui/Card';
import { Box, Column } from '@/components/ui/Flex';
import { space } from '@/lib/theme/tokens';

interface FoldingCardProps extends Pick<ItemRowProps, 'title' | 'subtitle' | 'trailing'> {
  expanded: boolean;
  onToggle: () => void;
  /** False where nothing shows under the line. */
  children: ReactNode;
}

/** One line that sums up a part of the form, above those of its fields that are open. */
export function FoldingCard({ onToggle, children, ...line }: FoldingCardProps) {
  return (
    <Box style={useCardStyle()}>
      <ItemRow bare {...line} onPress={onToggle} />
      {!!children && <Column style={styles.fields}>{children}</Column>}
    </Box>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
