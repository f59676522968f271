import { hullFigures } from '@companion/rules/fleet';
import type { OwnedShip, ShipFigures } from '@companion/shared/fleet';
import { figure, orUnknown } from '@companion/shared/format';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { FormText } from '@/components/forms/TextField';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ShipForm } from '@/lib/fleet/useShipForm';
import { ShipFacts } from './ShipFacts';

type Field = { name: keyof ShipFigures; label: string; unit?: string; decimal?: boolean };

const FIELD_ROWS: Field[][] = [
  [
    { name: 'cargoScu', label: 'Cargo', unit: 'SCU' },
    { name: 'maxBoxScu', label: 'Largest box', unit: 'SCU' },
  ],
  [
    { name: 'crewMin', label: 'Least crew' },
    { name: 'crewMax', label: 'Most crew' },
    { name: 'hardpoints', label: 'Hardpoints' },
  ],
  [
    { name: 'fuelQuantumCapacity', label: 'Quantum tank', unit: 'SCU', decimal: true },
    { name: 'fuelPerGm', label: 'Fuel per Gm', unit: 'SCU', decimal: true },
  ],
];

export function ShipEditor({ ship, form }: { ship: OwnedShip; form: ShipForm }) {
  const stock = hullFigures(ship.hull);
  const shared = {
    control: form.control,
    enterKeyHint: 'done',
    onSubmitEditing: form.save,
  } as const;
  return (
    <>
      <Card>
        <FormText {...shared} name="nickname" label="Nickname" placeholder="Optional" />
        <ShipFacts ship={ship} />
      </Card>
      <Section title="Corrections">
        <Card>
          <Text variant="small" tone="muted">
            Type your own figure where the game differs, and no refresh will change it. A blank
            field follows the hull.
          </Text>
          {FIELD_ROWS.map((fields) => (
            <FieldRow key={fields[0]!.name}>
              {fields.map((field) => (
                <FormNumber
                  key={field.name}
                  {...shared}
                  {...field}
                  placeholder={orUnknown(stock[field.name], (value) => `Hull: ${figure(value, 6)}`)}
                />
              ))}
            </FieldRow>
          ))}
        </Card>
      </Section>
    </>
  );
}

export function ShipButtons({ form }: { form: ShipForm }) {
  return (
    <>
      <Button
        mode="contained-tonal"
        tone="bad"
        icon="trash-outline"
        label="Delete ship"
        onPress={form.remove}
      />
      <Button grow label="Save" disabled={!form.unsaved} onPress={form.save} />
    </>
  );
}
