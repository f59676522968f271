import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/lib/theme/schemes';

/** A label at the left and its value at the right. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Row justify="space-between" wrap>
      <Text tone="muted">{label}</Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
    </Row>
  );
}
