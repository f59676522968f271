import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { space } from '@/lib/theme/tokens';
import { KeyboardAwareScrollView } from '@/lib/device';

/** Scrolling content with the page's margins, which keeps the focused field above the keyboard. */
export function Scroller({ children, wide }: { children?: ReactNode; wide?: boolean }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.xxl * 2}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.tall}
    >
      <Column gap="lg" style={[styles.tall, styles.content, !wide && styles.readable]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  tall: { flexGrow: 1 },
  readable: { width: '100%', maxWidth: 760 },
});
