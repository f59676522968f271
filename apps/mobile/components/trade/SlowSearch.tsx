import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSettled } from '@/lib/hooks/useSettled';
import { space } from '@/lib/theme/tokens';

/** Most searches end sooner, and a notice would only flicker. */
const PATIENCE_MS = 500;

function LateNotice() {
  if (!useSettled(null, PATIENCE_MS)) return null;
  return (
    <View style={styles.place}>
      <Card role="status" style={styles.card}>
        <Icon name="hourglass-outline" tone="good" />
        <Text variant="label">Still searching. Fewer legs are quicker.</Text>
      </Card>
    </View>
  );
}

/** Floats over routes that answer an earlier question. A search waits while its screen is hidden. */
export function SlowSearch() {
  return useIsFocused() && <LateNotice />;
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingVertical: space.sm },
});
