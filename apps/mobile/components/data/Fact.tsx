import { Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
import type { Tone } from '@/lib/theme/schemes';

/** A label at the left and its value at the right. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Row justify="space-between" wrap>
      <Txt tone="muted">{label}</Txt>
      <Txt kind="strong" tone={tone}>
        {value}
      </Txt>
    </Row>
  );
}
