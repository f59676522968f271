import type { Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName, NextStep } from '@/lib/theme/parts';
import { scaled } from '@/lib/theme/textScale';
import { LARGE_TEXT_SCALE, MAX_TEXT_SCALE, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Labelled, type FieldNotes } from './Labelled';

export interface TextFieldProps
  extends FieldNotes, Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  icon?: IconName;
  /** Shown after the text, such as "SCU". */
  unit?: string;
  /** A button inside the box, at its right. */
  button?: NextStep & { icon: IconName };
  ref?: Ref<NativeTextInput>;
}

/** Paper's outlined input, without the words around it. */
export function TextBox(props: TextFieldProps) {
  const { label, hideLabel, hint, warning, error, grow, icon, unit, button, ...input } = props;
  const { tones } = useScheme();
  const flag = error ? tones.bad : warning ? tones.warn : undefined;
  // Not Paper's adornments: its affix hides while the field is empty, and its icon is a whole button.
  const inside = (native: NativeProps) => (
    <Row gap="none" style={[icon && styles.beforeIcon, !!unit && styles.afterUnit]}>
      {icon && <Icon name={icon} />}
      <NativeTextInput {...native} style={[native.style, styles.text, icon && styles.afterIcon]} />
      {!!unit && (
        <Text variant="small" tone="muted" maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {unit}
        </Text>
      )}
      {button && <IconButton {...button} />}
    </Row>
  );
  return (
    <TextInput
      dense
      mode="outlined"
      aria-label={label}
      aria-invalid={!!error}
      error={!!error}
      autoCorrect={false}
      maxLength={200}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      outlineColor={flag?.ink}
      render={inside}
      {...input}
      style={[styles.input, flag && { backgroundColor: flag.wash }]}
    />
  );
}

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field's props, joined to its place in a react-hook-form form. */
export function useFormBinding<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps & FormBinding<Values, Output>): TextFieldProps {
  const { field, fieldState } = useController({ control, name });
  return {
    error: fieldState.error?.message,
    ...props,
    ref: field.ref,
    value: field.value,
    onChangeText(text) {
      field.onChange(text);
      props.onChangeText?.(text);
    },
    onBlur(event) {
      field.onBlur();
      props.onBlur?.(event);
    },
  };
}

export function FormText<Values extends FieldValues, Output>(
  props: TextFieldProps & FormBinding<Values, Output>,
) {
  const field = useFormBinding(props);
  return (
    <Labelled {...field}>
      <TextBox {...field} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: scaled({ fontSize: 15 }, MAX_TEXT_SCALE),
  text: { flex: 1, minWidth: 0, paddingHorizontal: space.md },
  beforeIcon: { paddingLeft: space.md },
  afterIcon: { paddingLeft: space.sm },
  afterUnit: { paddingRight: space.md },
});
