import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Prompt, PromptKey } from '@/lib/cockpit/prompt';
import { useArmed } from '@/lib/hooks/useSettled';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { useStripShape } from './stripShape';

interface KeyProps extends PromptKey {
  main: boolean;
  ink: string;
  ground: string;
  disabled: boolean;
}

function Key({ label, icon, run, main, ink, ground, disabled }: KeyProps) {
  const { wide, roomy } = useStripShape();
  const width = main ? (roomy ? 152 : 112) : roomy ? 84 : 64;
  const size = wide ? { width } : main ? styles.mainInRow : styles.inRow;
  return (
    <Touchable
      disabled={disabled}
      onPress={useSinglePress(run)}
      style={[styles.key, size, { backgroundColor: ground }]}
    >
      {(wide || !main) && <Icon name={icon} size={wide ? 26 : 20} color={ink} />}
      <Text
        center
        variant={main ? (roomy ? 'figure' : 'heading') : roomy ? 'label' : 'tiny'}
        color={ink}
        numberOfLines={2}
        maxFontSizeMultiplier={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The main key is always last, under the same spot whatever the strip says. */
export function StripKeys({ prompt: { id, keys, tone, early } }: { prompt: Prompt }) {
  const { colors, tones } = useScheme();
  const armed = useArmed(id);
  const plain = { ink: tones.neutral.ink, ground: tones.neutral.wash };
  const lit = early
    ? { ink: tones[tone].ink, ground: tones[tone].wash }
    : { ink: colors.onPrimary, ground: tone === 'good' ? colors.primary : tones[tone].ink };
  const [main, ...others] = keys;
  return (
    <Row align="stretch" style={styles.keys}>
      {others.map((key) => (
        <Key key={key.label} {...key} {...plain} main={false} disabled={!armed} />
      ))}
      {main && <Key {...main} {...lit} main disabled={!armed} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: { gap: space.xs + 2, paddingVertical: space.xs },
  key: { alignItems: 'center', gap: 2, borderRadius: corner.md },
  inRow: { height: 52, flexBasis: 60, flexGrow: 1, flexShrink: 1 },
  mainInRow: { flexGrow: 8, flexBasis: 76 },
});
