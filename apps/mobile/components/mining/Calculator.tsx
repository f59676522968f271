import {
  applyMods,
  CONSUMABLES_VERSION,
  consumablesOf,
  defaultLoadoutName,
  tooManyGadgets,
} from '@companion/rules/mining';
import { figure } from '@companion/shared/format';
import { loadoutFormSchema, MAX_LOADOUT_NAME } from '@companion/shared/mining';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { FormText } from '@/components/forms/TextField';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLoadouts, useSaveLoadout } from '@/lib/mining/loadouts';
import { BLANK_LOADOUT, fill, type LoadoutFormApi } from '@/lib/mining/useLoadoutForm';
import { ConsumableChooser } from './ConsumableChooser';

const FIGURES = [
  { name: 'resistance', mod: 'resistanceMod', icon: 'shield-outline' },
  { name: 'instability', mod: 'instabilityMod', icon: 'pulse-outline' },
] as const;

export function Calculator({ form }: { form: LoadoutFormApi }) {
  const { control } = form;
  const values = { ...BLANK_LOADOUT, ...useWatch({ control }) };
  const saveLoadout = useSaveLoadout();
  const saved = useLoadouts();
  const chosen = consumablesOf(values.consumableIds);
  const dangerous = tooManyGadgets(chosen);
  const clear = (
    <Button
      label="Clear"
      mode="text"
      onPress={() => fill(form, BLANK_LOADOUT, 'Calculator cleared')}
    />
  );

  function result({ name, mod, icon }: (typeof FIGURES)[number]) {
    const base = loadoutFormSchema.shape[name].safeParse(values[name]).data ?? null;
    if (base === null) return null;
    const mods = chosen.map((item) => item[mod]);
    const { final, unclamped } = applyMods(base, mods);
    return (
      <FigureTile
        key={name}
        label={`Final ${name}`}
        value={`${figure(final, 2)}%`}
        icon={icon}
        tone={final === unclamped ? 'good' : 'warn'}
        note={final === unclamped ? undefined : `${figure(unclamped, 2)} before the 0 to 100 limit`}
      />
    );
  }

  return (
    <Section title="Calculator" aside={clear}>
      <Card>
        <FieldRow>
          {FIGURES.map(({ name }) => (
            <FormNumber
              key={name}
              control={control}
              name={name}
              label={`Base ${name}`}
              unit="%"
              decimal
            />
          ))}
        </FieldRow>
        <ConsumableChooser form={form} chosen={chosen} />
        {dangerous && (
          <Notice
            tone="bad"
            title="Two gadgets destroy the rock"
            message="Remove all but one to save this loadout."
          />
        )}
        <FigureTiles>{FIGURES.map(result)}</FigureTiles>
        <FormText
          control={control}
          name="name"
          label="Loadout name"
          placeholder={defaultLoadoutName(chosen, saved)}
          maxLength={MAX_LOADOUT_NAME}
        />
        <Button
          label="Save"
          disabled={dangerous || !loadoutFormSchema.safeParse(values).success}
          onPress={form.handleSubmit((loadout) => saveLoadout(loadout))}
        />
        <Text variant="small" tone="muted">
          Enter what the scanner shows. Game {CONSUMABLES_VERSION} figures from QuantumWake.
        </Text>
      </Card>
    </Section>
  );
}
