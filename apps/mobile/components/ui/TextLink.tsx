import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A text button of two views, for the rows of a long list. */
export function TextLink({ label, ...target }: TouchableProps & { label: string }) {
  return (
    <Touchable {...target} style={styles.link}>
      <Text variant="label" tone="good">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%', paddingHorizontal: space.md } });
