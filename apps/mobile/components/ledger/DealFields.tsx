import { dotted } from '@companion/shared/format';
import type { Deal } from '@companion/shared/ledger';
import { useState } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { SelectField, type SelectFieldProps } from '@/components/forms/SelectField';
import { CommodityPicker } from '@/components/market/CommodityPicker';
import { LocationField } from '@/components/market/LocationField';
import { useFleet } from '@/lib/fleet/hooks';
import { useLegsFor } from '@/lib/ledger/deals';
import type { DealControl } from '@/lib/ledger/useDealForm';
import { shipLabel, timeLabel } from '@/lib/ledger/wording';
import { useAtlas } from '@/lib/market/hooks';

interface FieldProps {
  control: DealControl;
}

interface Option {
  id: string | null;
  title: string;
  subtitle?: string;
}

interface OptionFieldProps extends Pick<SelectFieldProps, 'label' | 'icon' | 'placeholder'> {
  options: readonly Option[];
  value: string | null;
  onChange: (id: string | null) => void;
}

const textOf = ({ title, subtitle }: Option) => ({ name: title, also: subtitle });

function OptionField({ options, value, onChange, ...field }: OptionFieldProps) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(({ id }) => id === value);
  return (
    <>
      <SelectField
        {...field}
        value={chosen?.title}
        detail={chosen?.subtitle}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={field.label}
          items={options}
          textOf={textOf}
          keyOf={({ id }) => String(id)}
          rowOf={({ id, title, subtitle }) => ({ title, subtitle, selected: id === value })}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function CommodityField({ control }: FieldProps) {
  const [open, setOpen] = useState(false);
  const { field: id, fieldState } = useController({ control, name: 'commodityId' });
  const { field: name } = useController({ control, name: 'commodityName' });
  const { field: leg } = useController({ control, name: 'legId' });
  return (
    <>
      <SelectField
        label="Commodity"
        icon="cube-outline"
        value={name.value}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CommodityPicker
          title="Commodity"
          selectedId={id.value}
          onPick={(commodity) => {
            id.onChange(commodity.id);
            name.onChange(commodity.name);
            leg.onChange(null);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function TerminalField({ control }: FieldProps) {
  const atlas = useAtlas();
  const { field: id } = useController({ control, name: 'terminalId' });
  const { field: name } = useController({ control, name: 'terminalName' });
  return (
    <LocationField
      label="Terminal"
      value={id.value}
      placeholder={name.value ?? 'Unknown'}
      accept={({ terminal }) => terminal?.service === 'commodity'}
      onChange={(chosen, location) => {
        id.onChange(chosen);
        name.onChange(atlas?.name(chosen) ?? location.name);
      }}
    />
  );
}

interface ShipFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** What leaving it empty means. */
  unset: string;
}

export function ShipField<Values extends FieldValues, Output>({
  unset,
  ...binding
}: ShipFieldProps<Values, Output>) {
  const { ships } = useFleet();
  const { field } = useController(binding);
  return (
    <OptionField
      label="Ship"
      icon="rocket-outline"
      options={[...ships.map(({ id, name }) => ({ id, title: name })), { id: null, title: unset }]}
      placeholder={shipLabel(ships, field.value)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** A deal that moves to another ship's leg moves to that ship too. */
export function LegField({ control, deal }: FieldProps & { deal: Deal }) {
  const commodityId = useWatch({ control, name: 'commodityId' });
  const legs = useLegsFor({ ...deal, commodityId }) ?? [];
  const { field } = useController({ control, name: 'legId' });
  const { field: ship } = useController({ control, name: 'shipId' });
  const options = legs.map(({ run, leg }) => ({
    id: leg.id,
    title: `${leg.fromName} → ${leg.toName}`,
    subtitle: dotted(`Leg ${leg.number}`, run.shipName, timeLabel(run.createdAt)),
  }));
  return (
    <OptionField
      label="Leg"
      icon="trail-sign-outline"
      options={[...options, { id: null, title: 'No leg' }]}
      value={field.value}
      onChange={(id) => {
        field.onChange(id);
        ship.onChange(legs.find(({ leg }) => leg.id === id)?.run.shipId ?? ship.value);
      }}
    />
  );
}
