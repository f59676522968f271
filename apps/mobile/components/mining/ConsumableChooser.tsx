import { CONSUMABLES, consumablesOf } from '@companion/rules/mining';
import { dotted, figure } from '@companion/shared/format';
import { MAX_CONSUMABLES, type Consumable } from '@companion/shared/mining';
import { useState } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

const textOf = ({ name }: Consumable) => ({ name });

function effectOf({ resistanceMod, instabilityMod }: Consumable): string {
  const change = (label: string, mod: number) =>
    mod !== 0 && `${label} ${mod > 0 ? '+' : ''}${figure(mod * 100, 1)}%`;
  const changes = [change('Resistance', resistanceMod), change('Instability', instabilityMod)];
  return dotted(...changes) || 'Changes neither figure';
}

interface ConsumableChooserProps {
  ids: string[];
  onChange: (ids: string[]) => void;
}

export function ConsumableChooser({ ids, onChange }: ConsumableChooserProps) {
  const [adding, setAdding] = useState<Consumable['kind']>();
  const chosen = consumablesOf(ids);
  const full = chosen.length >= MAX_CONSUMABLES;
  return (
    <Column gap="xs">
      <Row>
        {(['module', 'gadget'] as const).map((kind) => (
          <Button
            key={kind}
            label={`Add ${kind}`}
            mode="contained-tonal"
            grow
            disabled={full}
            onPress={() => setAdding(kind)}
          />
        ))}
      </Row>
      {full && (
        <Text variant="small" tone="muted">
          A loadout holds at most {MAX_CONSUMABLES} items.
        </Text>
      )}
      <Chips>
        {chosen.map((item, index) => (
          <Chip
            key={index}
            removable
            label={`${item.name} ${item.kind}`}
            onPress={() => onChange(chosen.filter((_, at) => at !== index).map(({ id }) => id))}
          />
        ))}
      </Chips>
      {adding && (
        <PickerSheet
          title={`Add a ${adding}`}
          items={CONSUMABLES.filter(({ kind }) => kind === adding)}
          textOf={textOf}
          keyOf={({ id }) => id}
          rowOf={(item) => ({ title: item.name, detail: effectOf(item) })}
          onPick={({ id }) => onChange([...ids, id])}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Column>
  );
}
