import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { Box } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { scaled } from '@/lib/theme/textScale';
import { MAX_TEXT_SCALE, space, TOUCH_TARGET, typeface } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';
import { Labelled, useFieldBox, type FieldNotes } from './Labelled';

export interface TextFieldProps extends FieldNotes, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Shown after the text, such as "SCU". */
  unit?: string;
  /** A button inside the box, at its right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, warning, error, grow, icon, unit, trailing, ...input } = props;
  const notes = { label, hideLabel, hint, warning, error, grow };
  const [focused, setFocused] = useState(false);
  const styles = useStyles();
  const { colors } = useScheme();
  return (
    <Labelled {...notes}>
      <Box style={[useFieldBox(notes, focused), !!trailing && styles.withButton]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          autoCorrect={false}
          maxLength={200}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={styles.input}
        />
        {!!unit && (
          <Txt kind="small" tone="muted" style={styles.unit}>
            {unit}
          </Txt>
        )}
        {trailing}
      </Box>
    </Labelled>
  );
}

interface FormTextProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field that belongs to a react-hook-form form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      error={fieldState.error?.message}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontFamily: typeface.regular,
    ...scaled({ fontSize: 15 }, MAX_TEXT_SCALE),
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
  withButton: { paddingRight: 0 },
}));
