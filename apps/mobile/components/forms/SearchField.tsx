import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextBox, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const input = useRef<TextInput>(null);
  function clear() {
    props.onChangeText('');
    input.current?.focus();
  }
  return (
    <TextBox
      ref={input}
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      button={
        props.value
          ? { icon: 'close-circle', label: 'Clear the search', onPress: clear }
          : undefined
      }
      {...props}
    />
  );
}
