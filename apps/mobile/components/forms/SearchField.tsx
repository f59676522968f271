import { TextBox, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const onPress = () => props.onChangeText('');
  return (
    <TextBox
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      button={
        props.value ? { icon: 'close-circle', label: 'Clear the search', onPress } : undefined
      }
      {...props}
    />
  );
}
