import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme/tokens';

interface SectionProps {
  title: string;
  /** At the right of the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Box style={styles.aside}>{aside}</Box>
      </Row>
      {children}
    </Column>
  );
}

// A button beside the title overhangs it, so that sections line up with or without one.
const styles = StyleSheet.create({
  head: { minHeight: space.xxl },
  aside: { maxWidth: '60%', marginVertical: -space.sm },
});
