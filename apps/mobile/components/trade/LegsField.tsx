import { MAX_LEGS } from '@companion/rules/trade';
import { StyleSheet } from 'react-native';
import { Labelled, useFieldBox } from '@/components/forms/Labelled';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import {
  preferenceValue,
  setPreference,
  usePreference,
  type Preference,
} from '@/lib/db/preferences';

const notes = { label: 'Max legs' };

export function LegsField({ preference }: { preference: Preference<number> }) {
  const [legs] = usePreference(preference);
  // Read at the press, so that a new figure does not have both buttons drawn again.
  const step = (by: number) => void setPreference(preference, preferenceValue(preference) + by);
  return (
    <Labelled {...notes}>
      <Box style={[useFieldBox(notes), styles.box]}>
        <IconButton
          icon="remove"
          label="Fewer legs"
          disabled={legs <= 1}
          onPress={() => step(-1)}
          style={styles.button}
        />
        <Text variant="strong" grow center role="status" aria-label={`Max legs: ${legs}`}>
          {legs}
        </Text>
        <IconButton
          icon="add"
          label="More legs"
          disabled={legs >= MAX_LEGS}
          onPress={() => step(1)}
          style={styles.button}
        />
      </Box>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  // They overlap the box's border, so that it is as tall as the field beside it.
  button: { marginVertical: -1 },
});
