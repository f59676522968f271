import { Switch } from 'react-native-paper';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  return (
    <Row gap="md">
      {/* The words are a larger target for fingers; the switch is the one for other input. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Column gap="none">
          <Text>{label}</Text>
          {!!hint && (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          )}
        </Column>
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={(next) => void onChange(next)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
