import { StyleSheet } from 'react-native';
import { IconAction } from '@/components/ui/Action';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const clear = (
    <IconAction
      icon="close-circle"
      label="Clear the search"
      onPress={() => props.onChangeText('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      hideLabel
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={props.value ? clear : undefined}
      {...props}
    />
  );
}

// It overlaps the box's border, so the field keeps its height when the button appears.
const styles = StyleSheet.create({ clear: { marginVertical: -1 } });
