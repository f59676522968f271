import { CONSUMABLES } from '@companion/rules/mining';
import { dotted, figure } from '@companion/shared/format';
import { MAX_CONSUMABLES, type Consumable } from '@companion/shared/mining';
import { useState } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { removeWithUndo } from '@/lib/feedback/removal';
import type { LoadoutFormApi } from '@/lib/mining/useLoadoutForm';

const textOf = ({ name }: Consumable) => ({ name });

function effectOf({ resistanceMod, instabilityMod }: Consumable): string {
  const change = (label: string, mod: number) =>
    mod !== 0 && `${label} ${mod > 0 ? '+' : ''}${figure(mod * 100, 1)}%`;
  const changes = [change('Resistance', resistanceMod), change('Instability', instabilityMod)];
  return dotted(...changes) || 'Changes neither figure';
}

export function ConsumableChooser({
  form,
  chosen,
}: {
  form: LoadoutFormApi;
  chosen: Consumable[];
}) {
  const [adding, setAdding] = useState<Consumable['kind']>();
  const full = chosen.length >= MAX_CONSUMABLES;
  function insert(id: string, index: number) {
    const ids = form.getValues('consumableIds');
    if (ids.length >= MAX_CONSUMABLES) return;
    form.setValue('consumableIds', [...ids.slice(0, index), id, ...ids.slice(index)]);
  }
  const remove = ({ id, name }: Consumable, index: number) =>
    removeWithUndo(`${name} removed`, () => {
      const others = chosen.filter((_, at) => at !== index).map((item) => item.id);
      form.setValue('consumableIds', others);
      return () => insert(id, index);
    });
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
            onPress={() => remove(item, index)}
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
          onPick={({ id }) => insert(id, chosen.length)}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Column>
  );
}
