import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import { Box } from '@/components/ui/Host';
import { useTextScale } from '@/lib/theme/textScale';

/** A wide field and a narrow one on one line, which large text breaks in two. */
export function FieldPair({ wide, narrow }: { wide: ReactNode; narrow: ReactNode }) {
  const fontScale = useTextScale();
  return (
    <Row wrap align="flex-start">
      <Box style={{ flexGrow: 8, flexBasis: 150 * fontScale }}>{wide}</Box>
      <Box style={{ flexGrow: 1, flexBasis: 122 * fontScale }}>{narrow}</Box>
    </Row>
  );
}
