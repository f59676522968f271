import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { SelectField } from '@/components/forms/SelectField';
import { LocationPicker } from '@/components/market/LocationPicker';
import { useAtlas } from '@/lib/market/hooks';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';

interface PlaceFieldProps {
  label: string;
  /** Null is anywhere. */
  value: string | null;
  onChange: (id: string | null) => unknown;
}

function PlacePicker({
  label,
  value,
  onChange,
  onClose,
}: PlaceFieldProps & { onClose: () => void }) {
  const anywhere = (
    <ItemRow
      bare
      icon="globe-outline"
      title="Anywhere"
      selected={value === null}
      onPress={() => {
        onClose();
        return onChange(null);
      }}
    />
  );
  return (
    <LocationPicker
      title={label}
      accept={useTradingLocations()}
      selectedId={value}
      above={(typed) => 'anywhere'.startsWith(typed.trim().toLowerCase()) && anywhere}
      onPick={({ id }) => onChange(id)}
      onClose={onClose}
    />
  );
}

/** A terminal that trades, or a place, body or system that has one. */
export function PlaceField(props: PlaceFieldProps) {
  const [open, setOpen] = useState(false);
  const atlas = useAtlas();
  return (
    <>
      <SelectField
        label={props.label}
        value={props.value === null ? 'Anywhere' : atlas?.name(props.value)}
        onPress={() => setOpen(true)}
      />
      {open && <PlacePicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
