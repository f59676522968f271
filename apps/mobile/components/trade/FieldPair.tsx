import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Flex';

/** A wide field and a narrow one on one line, which large text breaks in two. */
export function FieldPair({ wide, narrow }: { wide: ReactNode; narrow: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start">
      <View style={{ flexGrow: 8, flexBasis: 150 * fontScale }}>{wide}</View>
      <View style={{ flexGrow: 1, flexBasis: 122 * fontScale }}>{narrow}</View>
    </Row>
  );
}
