import {
  KEY_GROUPS,
  combinationText,
  isModifier,
  keyLabel,
  optionalCombinationSchema,
  orderKeys,
  type KeyName,
} from '@companion/shared/controls';
import { Labelled } from '@/components/forms/Labelled';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { KeyCap } from './KeyCap';

/** Modifiers add up. Any other key takes the place of the one before it. */
function toggled(keys: readonly KeyName[], key: KeyName): KeyName[] {
  if (keys.includes(key)) return keys.filter((each) => each !== key);
  return orderKeys([...(isModifier(key) ? keys : keys.filter(isModifier)), key]);
}

interface KeyPickerProps {
  keys: readonly KeyName[];
  onChange: (keys: KeyName[]) => void;
  onClose: () => void;
}

export function KeyPicker({ keys, onChange, onClose }: KeyPickerProps) {
  const fault = optionalCombinationSchema.safeParse(keys).error?.issues[0]?.message;
  return (
    <Sheet
      title="Choose keys"
      onClose={onClose}
      footer={
        <>
          <Column grow role="status">
            <Text variant={fault ? 'small' : 'heading'} tone={fault ? 'bad' : undefined}>
              {fault ?? (combinationText(keys) || 'No key yet')}
            </Text>
          </Column>
          <Button label="Done" disabled={!!fault} onPress={onClose} />
        </>
      }
    >
      <Text variant="small" tone="muted">
        Keys are named by their place on a US keyboard, as the game stores them.
      </Text>
      {Object.entries(KEY_GROUPS).map(([group, names]) => (
        <Labelled key={group} label={group}>
          <Row wrap gap="xs">
            {names.map((key) => (
              <KeyCap
                key={key}
                label={keyLabel(key)}
                selected={keys.includes(key)}
                onPress={() => onChange(toggled(keys, key))}
              />
            ))}
          </Row>
        </Labelled>
      ))}
    </Sheet>
  );
}
