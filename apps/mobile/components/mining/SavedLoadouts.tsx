import { consumablesOf, itemsLabel } from '@companion/rules/mining';
import { amountText } from '@companion/shared/amount';
import type { Loadout } from '@companion/shared/mining';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDeleteLoadout, useLoadouts } from '@/lib/mining/loadouts';
import { fill, type LoadoutFormApi } from '@/lib/mining/useLoadoutForm';

export function SavedLoadouts({ form }: { form: LoadoutFormApi }) {
  const saved = useLoadouts();
  const deleteLoadout = useDeleteLoadout();

  function open({ name, resistance, instability, consumableIds }: Loadout) {
    const bases = { resistance: amountText(resistance), instability: amountText(instability) };
    fill(form, { name, consumableIds, ...bases }, `“${name}” is in the calculator`);
  }

  return (
    <Section title="Saved loadouts">
      {saved.length === 0 && <Text tone="muted">Loadouts that you save appear here.</Text>}
      {saved.map((loadout) => (
        <ItemRow
          key={loadout.id}
          title={loadout.name}
          detail={itemsLabel(consumablesOf(loadout.consumableIds))}
          onPress={() => open(loadout)}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Delete ${loadout.name}`}
              onPress={() => deleteLoadout(loadout)}
            />
          }
        />
      ))}
    </Section>
  );
}
