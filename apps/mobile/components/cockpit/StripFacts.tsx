import { StyleSheet } from 'react-native';
import { Box, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PromptFact } from '@/lib/cockpit/prompt';
import { space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { STRIP_ZOOM, useStripShape } from './stripShape';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: STRIP_ZOOM };

/** A longer value, such as many sizes of box, is set smaller. */
const LONG = 18;

function Fact({ label, value, tone, edit }: PromptFact) {
  const { wide, roomy } = useStripShape();
  const [usual, smaller] = roomy
    ? (['figure', 'strong'] as const)
    : (['heading', 'label'] as const);
  const words = (
    <Box style={wide ? styles.inline : styles.fact}>
      <Text
        variant={roomy ? 'body' : wide ? 'small' : 'tiny'}
        tone="muted"
        style={styles.label}
        {...ONE_LINE}
      >
        {label}
      </Text>
      <Row gap="xs" style={styles.fact}>
        <Text variant={value.length > LONG ? smaller : usual} tone={tone} {...ONE_LINE}>
          {value}
        </Text>
        {edit && <Icon name="pencil" size={14} tone="good" />}
      </Row>
    </Box>
  );
  if (!edit) return words;
  return (
    <Touchable accessibilityHint="Enter what the kiosk shows" onPress={edit}>
      {words}
    </Touchable>
  );
}

/** A few figures in a row. One that can be tapped overhangs the row, to be large enough for a thumb. */
export function StripFacts({ facts }: { facts: readonly PromptFact[] }) {
  const { wide, roomy, zoom } = useStripShape();
  const height = (roomy ? 28 : wide ? 22 : TOUCH_TARGET - space.xs) * zoom;
  return (
    <Row gap={wide ? 'lg' : 'sm'} justify={wide ? undefined : 'space-between'} style={{ height }}>
      {facts.map((fact, at) => (
        <Fact key={at} {...fact} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
  // In a crowded line the label is cut, and not its figure.
  label: { flexShrink: 1e6 },
  inline: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
});
