import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Flex';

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
      <View style={{ flex: share * 100 }}>{left}</View>
      {!!right && <View style={{ flex: (1 - share) * 100 }}>{right}</View>}
    </Row>
  );
}
