import { Children, type ReactNode } from 'react';
import { Box, Row } from '@/components/ui/Flex';
import { useTextScale } from '@/lib/theme/textScale';

/** Points that a field needs at the usual text size. */
const LEAST_WIDTH = 120;

interface FieldRowProps {
  /** The first field takes nearly all the room that is left. */
  lead?: boolean;
  children: ReactNode;
}

/** Fields side by side, which large text puts one under another. */
export function FieldRow({ lead, children }: FieldRowProps) {
  const flexBasis = LEAST_WIDTH * useTextScale();
  // `map` alone would keep a place for a field that is left out.
  const fields = Children.toArray(children);
  return (
    <Row wrap align="flex-start">
      {Children.map(fields, (field, at) => (
        <Box style={{ flexBasis, flexGrow: lead && at === 0 ? 12 : 1 }}>{field}</Box>
      ))}
    </Row>
  );
}
