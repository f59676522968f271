import {
  KEY_GROUPS,
  combinationText,
  hasHeldKey,
  isModifier,
  keyLabel,
  optionalCombinationSchema,
  orderKeys,
  plainKeys,
  type KeyName,
} from '@companion/shared/controls';
import { useState } from 'react';
import { Labelled } from '@/components/forms/Labelled';
import { Toggle } from '@/components/forms/Toggle';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { KeyCap } from './KeyCap';

/** The modifiers, and so many of the other keys. */
const keeping = (keys: readonly KeyName[], plain: number): KeyName[] => [
  ...keys.filter(isModifier),
  ...plainKeys(keys).slice(0, plain),
];

/** Modifiers add up. Any other key takes the place of the one before it, unless that is held. */
function toggled(keys: readonly KeyName[], key: KeyName, holding: boolean): KeyName[] {
  if (keys.includes(key)) return keys.filter((each) => each !== key);
  return orderKeys([...(isModifier(key) ? keys : keeping(keys, holding ? 1 : 0)), key]);
}

interface KeyPickerProps {
  keys: readonly KeyName[];
  onChange: (keys: KeyName[]) => void;
  onClose: () => void;
}

export function KeyPicker({ keys, onChange, onClose }: KeyPickerProps) {
  const fault = optionalCombinationSchema.safeParse(keys).error?.issues[0]?.message;
  const [holding, setHolding] = useState(hasHeldKey(keys));

  function changeHolding(on: boolean) {
    setHolding(on);
    if (hasHeldKey(keys)) onChange(keeping(keys, 1));
  }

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
      <Toggle
        label="Hold one key, press another"
        hint="As in F4 + Num 1. Choose the held key first."
        value={holding}
        onChange={changeHolding}
      />
      {Object.entries(KEY_GROUPS).map(([group, names]) => (
        <Labelled key={group} label={group}>
          <Row wrap gap="xs">
            {names.map((key) => (
              <KeyCap
                key={key}
                label={keyLabel(key)}
                selected={keys.includes(key)}
                onPress={() => onChange(toggled(keys, key, holding))}
              />
            ))}
          </Row>
        </Labelled>
      ))}
    </Sheet>
  );
}
