import type { Commodity } from '@companion/shared/market';
import { useState } from 'react';
import type { FieldNotes } from '@/components/forms/Labelled';
import { SelectField } from '@/components/forms/SelectField';
import { useCommodities } from '@/lib/market/hooks';
import { CommodityPicker } from './CommodityPicker';

interface CommodityFieldProps extends FieldNotes {
  value: string | null;
  placeholder?: string;
  onChange: (id: string, commodity: Commodity) => unknown;
}

export function CommodityField({ value, onChange, ...field }: CommodityFieldProps) {
  const [open, setOpen] = useState(false);
  const commodities = useCommodities();
  const name = value && commodities?.name(value);
  return (
    <>
      <SelectField {...field} icon="cube-outline" value={name} onPress={() => setOpen(true)} />
      {open && (
        <CommodityPicker
          title={field.label}
          selectedId={value}
          onPick={(commodity) => onChange(commodity.id, commodity)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
