import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Remark } from '@/lib/cockpit/prompt';
import { useArmed } from '@/lib/hooks/useSettled';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { STRIP_ZOOM, useStripShape } from './stripShape';

/** One line above the step. A warning gets a tinted ground, and covers nothing. */
export function StripRemark({ text, icon, tone, undo }: Remark) {
  const { tones } = useScheme();
  const { roomy, zoom } = useStripShape();
  const armed = useArmed(text);
  const words = {
    variant: roomy ? 'strong' : 'label',
    numberOfLines: 1,
    maxFontSizeMultiplier: STRIP_ZOOM,
  } as const;
  const warning = tone === 'warn' && [styles.warning, { backgroundColor: tones.warn.wash }];
  return (
    <Row style={[styles.line, { height: (roomy ? 24 : 20) * zoom }]}>
      <Row gap="xs" aria-live="polite" style={[styles.words, warning]}>
        <Icon name={icon} size={16} tone={tone} />
        <Text {...words} tone={tone === 'neutral' ? 'muted' : tone}>
          {text}
        </Text>
      </Row>
      {undo && (
        <Touchable disabled={!armed} onPress={undo}>
          <Text {...words} center style={styles.link}>
            Undo
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Undo overhangs the line, and has to stay above the step's words to be tapped there.
  line: { zIndex: 1, position: 'relative' },
  words: { flexShrink: 1 },
  warning: {
    marginLeft: -space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderRadius: corner.sm,
  },
  link: { textDecorationLine: 'underline' },
});
