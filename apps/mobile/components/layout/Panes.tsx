import type { ReactNode } from 'react';
import { Box, Row } from '@/components/ui/Flex';

export interface PanesProps {
  left: ReactNode;
  right: ReactNode;
  /** The left pane's part of the width. */
  share?: number;
}

/**
 * Two panes side by side, each scrolling by itself. Without `useFormFactor().twoPanes`, pass false
 * for one: the other fills the width, and keeps its place when the device turns.
 */
export function Panes({ left, right, share = 0.45 }: PanesProps) {
  return (
    <Row grow align="stretch" gap="none">
      {!!left && <Box style={{ flex: share * 100 }}>{left}</Box>}
      {!!right && <Box style={{ flex: (1 - share) * 100 }}>{right}</Box>}
    </Row>
  );
}
