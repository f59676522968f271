import { amountText } from '@companion/shared/amount';
import { draftOf, editedDraft, plainDraft, shownDraft } from '@companion/shared/amount-draft';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { Box, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Labelled } from './Labelled';
import { TextBox, useFormBinding, type FormBinding, type TextFieldProps } from './TextField';

const SCALES = [
  ['k', 'thousands'],
  ['m', 'millions'],
] as const;

interface NumberFieldProps extends TextFieldProps {
  decimal?: boolean;
  /** Offers k and m, which a numeric keypad lacks. */
  scales?: boolean;
}

/** The one field for numbers. `value` is text for `parseAmount`, and is shown grouped. */
function NumberField({ decimal, scales, value = '', onChangeText, ...field }: NumberFieldProps) {
  const [edited, setEdited] = useState<string>();
  const draft =
    edited !== undefined && plainDraft(edited) === value ? edited : draftOf(value, !decimal);
  const box = (
    <TextBox
      inputMode={decimal || scales ? 'decimal' : 'numeric'}
      {...field}
      value={shownDraft(draft)}
      onChangeText={(typed) => {
        const next = editedDraft(draft, typed);
        setEdited(next);
        onChangeText?.(plainDraft(next));
      }}
      onBlur={(event) => {
        setEdited(undefined);
        field.onBlur?.(event);
      }}
    />
  );
  if (!scales) return <Labelled {...field}>{box}</Labelled>;
  return (
    <Labelled {...field}>
      <Row gap="none">
        <Box grow>{box}</Box>
        {SCALES.map(([suffix, name]) => (
          <Touchable
            key={suffix}
            aria-label={`${suffix}: ${field.label} in ${name}`}
            disabled={!value.trim()}
            onPress={() => onChangeText?.(value.replace(/[km]?$/i, suffix))}
            style={styles.key}
          >
            <Text variant="heading" tone="good">
              {suffix}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
}

/** A number field that belongs to a react-hook-form form. */
export function FormNumber<Values extends FieldValues, Output>(
  props: NumberFieldProps & FormBinding<Values, Output>,
) {
  return <NumberField {...useFormBinding(props)} />;
}

interface SettingProps<Value> extends Omit<NumberFieldProps, 'value' | 'onChange'> {
  schema: z.ZodType<Value, string>;
  value: Value;
  onChange: (value: Value) => unknown;
}

/**
 * A number that applies as it is typed. While the text is refused, the setting is what it was
 * before the edit, rather than whatever the first few digits made.
 */
export function NumberSetting<Value extends number | null>(props: SettingProps<Value>) {
  const { schema, value, onChange, ...field } = props;
  const [last, setEdit] = useState<{
    text: string;
    applied: Value;
    before: Value;
    error?: string;
  }>();
  const edit = last?.applied === value ? last : undefined;

  function change(text: string) {
    const before = edit ? edit.before : value;
    const parsed = schema.safeParse(text);
    const applied = parsed.success ? parsed.data : before;
    setEdit({ text, applied, before, error: parsed.error?.issues[0]?.message });
    if (applied !== value) onChange(applied);
  }

  return (
    <NumberField
      enterKeyHint="done"
      {...field}
      value={edit?.text ?? amountText(value)}
      error={edit?.error}
      onChangeText={change}
      onBlur={() => edit?.error || setEdit(undefined)}
    />
  );
}

const styles = StyleSheet.create({ key: { alignItems: 'center' } });
