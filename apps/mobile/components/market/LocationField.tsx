import type { Location } from '@companion/shared/market';
import { useState } from 'react';
import type { FieldNotes } from '@/components/forms/Labelled';
import { SelectField } from '@/components/forms/SelectField';
import { useAtlas } from '@/lib/market/hooks';
import { LocationPicker, type LocationFilter } from './LocationPicker';

interface LocationFieldProps extends FieldNotes, LocationFilter {
  value: string | null;
  placeholder?: string;
  onChange: (id: string, location: Location) => unknown;
}

export function LocationField({ value, onChange, kinds, accept, ...field }: LocationFieldProps) {
  const [open, setOpen] = useState(false);
  const atlas = useAtlas();
  return (
    <>
      <SelectField
        {...field}
        icon="location-outline"
        value={value && atlas?.name(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LocationPicker
          title={field.label}
          kinds={kinds}
          accept={accept}
          selectedId={value}
          onPick={(location) => onChange(location.id, location)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
