import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { space } from '@/lib/theme/tokens';

/** The page's margins around what stays put above a list, such as a search field and its chips. */
export function Inset({ children }: { children: ReactNode }) {
  return (
    <Column gap="xs" style={styles.inset}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
