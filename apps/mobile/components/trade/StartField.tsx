import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { SelectField } from '@/components/forms/SelectField';
import { LocationPicker } from '@/components/market/LocationPicker';
import { usePreference } from '@/lib/db/preferences';
import { useAtlas } from '@/lib/market/hooks';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';

function StartPicker({ onClose }: { onClose: () => void }) {
  const [startId, setStartId] = usePreference(tradeStartPreference);
  const anywhere = (
    <ItemRow
      bare
      icon="globe-outline"
      title="Anywhere"
      selected={startId === null}
      onPress={() => {
        onClose();
        return setStartId(null);
      }}
    />
  );
  return (
    <LocationPicker
      title="Start from"
      accept={useTradingLocations()}
      selectedId={startId}
      above={(typed) => 'anywhere'.startsWith(typed.trim().toLowerCase()) && anywhere}
      onPick={({ id }) => setStartId(id)}
      onClose={onClose}
    />
  );
}

export function StartField() {
  const [open, setOpen] = useState(false);
  const [startId] = usePreference(tradeStartPreference);
  const atlas = useAtlas();
  return (
    <>
      <SelectField
        label="Start"
        value={startId === null ? 'Anywhere' : atlas?.name(startId)}
        onPress={() => setOpen(true)}
      />
      {open && <StartPicker onClose={() => setOpen(false)} />}
    </>
  );
}
