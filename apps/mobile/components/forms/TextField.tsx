import type { Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Icon } from '@/components/ui/Icon';
import type { IconName, NextStep } from '@/lib/theme/parts';
import { scaled } from '@/lib/theme/textScale';
import { LARGE_TEXT_SCALE, MAX_TEXT_SCALE, space, TOUCH_TARGET } from '@/lib/theme/tokens';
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
  const glyph = (name: IconName) => () => <Icon name={name} />;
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
      left={icon && <TextInput.Icon icon={glyph(icon)} disabled aria-hidden />}
      right={
        button ? (
          <TextInput.Icon
            icon={glyph(button.icon)}
            accessibilityLabel={button.label}
            onPress={button.onPress}
            style={styles.button}
          />
        ) : (
          !!unit && <TextInput.Affix text={unit} textStyle={styles.unit} />
        )
      }
      {...input}
      style={[styles.input, flag && { backgroundColor: flag.wash }]}
      contentStyle={!icon && styles.bare}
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
  bare: { paddingLeft: space.md },
  unit: scaled({ fontSize: 13 }, LARGE_TEXT_SCALE),
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
