import { dotted } from '@companion/shared/format';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/parts';
import { space } from '@/lib/theme/tokens';
import { Labelled, useFieldBox, type FieldNotes } from './Labelled';

export interface SelectFieldProps extends FieldNotes {
  value: string | null | undefined;
  /** A second, smaller line of the value. */
  detail?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Shows a choice and opens its picker. Screen readers and tests find it as "label: value". */
export function SelectField(props: SelectFieldProps) {
  const { value, detail, placeholder = 'Choose', icon, onPress, ...notes } = props;
  return (
    <Labelled {...notes}>
      <Touchable
        aria-label={`${notes.label}: ${dotted(value || placeholder, detail)}`}
        onPress={onPress}
        style={useFieldBox(notes)}
      >
        {icon && <Icon name={icon} />}
        <Box grow style={styles.words}>
          <Text
            variant={detail ? 'label' : 'body'}
            numberOfLines={2}
            tone={value ? undefined : 'muted'}
          >
            {value || placeholder}
          </Text>
          {!!detail && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </Box>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: space.xs } });
