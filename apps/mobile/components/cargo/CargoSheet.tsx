import { amountText } from '@companion/shared/amount';
import { scu } from '@companion/shared/format';
import { cargoNoteForm, type CargoNote } from '@companion/shared/runs';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormNumber } from '@/components/forms/NumberField';
import { SelectField } from '@/components/forms/SelectField';
import { Sheet } from '@/components/layout/Sheet';
import { CommodityPicker } from '@/components/market/CommodityPicker';
import { Button } from '@/components/ui/Button';
import { saveCargoNote } from '@/lib/cargo/actions';

interface CargoSheetProps {
  /** Null adds a note. */
  note: CargoNote | null;
  notes: readonly CargoNote[];
  onClose: () => void;
}

export function CargoSheet({ note, notes, onClose }: CargoSheetProps) {
  const [picking, setPicking] = useState(false);
  // Kept here rather than looked up, so that a note can be edited with no market at hand.
  const [commodityName, setCommodityName] = useState(note?.commodityName ?? '');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cargoNoteForm),
    defaultValues: { commodityId: note?.commodityId ?? '', scu: amountText(note?.scu ?? null) },
  });
  const { field, fieldState } = useController({ control, name: 'commodityId' });
  const other = notes.find((each) => each.commodityId === field.value && each.id !== note?.id);
  const save = handleSubmit(async ({ commodityId, scu: amount }) => {
    if (await saveCargoNote({ commodityId, commodityName }, amount, note)) onClose();
  });

  return (
    <Sheet
      title={note ? 'Edit cargo' : 'Add cargo'}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button grow label="Save" onPress={save} />}
    >
      <SelectField
        label="Commodity"
        icon="cube-outline"
        value={commodityName}
        error={fieldState.error?.message}
        hint={other && `This adds to the ${scu(other.scu)} already noted.`}
        onPress={() => setPicking(true)}
      />
      <FormNumber
        control={control}
        name="scu"
        label="Amount"
        unit="SCU"
        decimal
        selectTextOnFocus
      />
      {picking && (
        <CommodityPicker
          title="Commodity"
          selectedId={field.value}
          onPick={({ id, name }) => {
            field.onChange(id);
            setCommodityName(name);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
