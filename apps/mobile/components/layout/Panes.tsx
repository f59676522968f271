import type { ReactNode } from 'react';
import { Box, Row } from '@/components/ui/Flex';

interface PanesProps {
  left: ReactNode;
  /** Without it the left pane fills the width, and keeps its state when the device turns. */
  right?: ReactNode;
  /** The left pane's part of the width. */
  share?: number;
}

/** Two panes side by side, for when `useFormFactor().twoPanes` holds. Each scrolls by itself. */
export function Panes({ left, right, share = 0.45 }: PanesProps) {
  return (
    <Row grow align="stretch" gap="none">
      <Box style={{ flex: share * 100 }}>{left}</Box>
      {!!right && <Box style={{ flex: (1 - share) * 100 }}>{right}</Box>}
    </Row>
  );
}
