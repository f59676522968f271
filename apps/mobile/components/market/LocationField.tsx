import type { Location } from '@companion/shared/market';
import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import type { FieldNotes } from '@/components/forms/Labelled';
import { SelectField } from '@/components/forms/SelectField';
import { useAtlas } from '@/lib/market/hooks';
import { LocationPicker, type LocationFilter } from './LocationPicker';

interface LocationFieldProps extends FieldNotes, LocationFilter {
  value: string | null;
  placeholder?: string;
  onChange: (id: string, location: Location) => unknown;
  /** Offers "Anywhere", which null then stands for. */
  onAnywhere?: () => unknown;
}

export function LocationField(props: LocationFieldProps) {
  const { value, onChange, onAnywhere, kinds, accept, ...field } = props;
  const [open, setOpen] = useState(false);
  const atlas = useAtlas();
  const anywhere = onAnywhere && (
    <ItemRow
      bare
      icon="globe-outline"
      title="Anywhere"
      selected={value === null}
      onPress={() => {
        setOpen(false);
        return onAnywhere();
      }}
    />
  );
  return (
    <>
      <SelectField
        {...field}
        icon={onAnywhere ? undefined : 'location-outline'}
        value={value ? atlas?.name(value) : onAnywhere && 'Anywhere'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LocationPicker
          title={field.label}
          kinds={kinds}
          accept={accept}
          selectedId={value}
          above={(typed) => 'anywhere'.startsWith(typed.trim().toLowerCase()) && anywhere}
          onPick={(location) => onChange(location.id, location)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
