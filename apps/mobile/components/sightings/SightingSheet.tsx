import { figure } from '@companion/shared/format';
import { sideOf } from '@companion/shared/market';
import { sightingForm } from '@companion/shared/sighting-form';
import { AMOUNT_LASTS_HOURS, type Sighting } from '@companion/shared/sightings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { announceWithUndo } from '@/lib/feedback/toast';
import { useAtlas, useCommodities, usePrices } from '@/lib/market/hooks';
import { useAddSighting } from '@/lib/sightings/hooks';
import type { Kiosk } from '@/lib/sightings/store';
import { SIDE_WORDS, sightingLabel } from '@/lib/sightings/words';

interface SightingSheetProps extends Kiosk {
  /** Told of a saved sighting. By default, a toast offers its undo. */
  onSaved?: (message: string, undo: () => unknown) => void;
  onClose: () => void;
}

/** Takes what a kiosk really shows. Render it only while it is open. */
export function SightingSheet(props: SightingSheetProps) {
  const { terminalId, commodityId, side, onSaved = announceWithUndo, onClose } = props;
  const good = useCommodities()?.name(commodityId) ?? 'This good';
  const place = useAtlas()?.name(terminalId) ?? 'this kiosk';
  const quote = usePrices().data?.quotes.find(
    (each) => each.terminalId === terminalId && each.commodityId === commodityId,
  );
  const present = quote && sideOf(quote, side);
  const addSighting = useAddSighting();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sightingForm),
    defaultValues: { price: '', scu: '' },
  });
  const { isDirty } = useFormState({ control });
  const { amount, none } = SIDE_WORDS[side];

  async function record(figures: Pick<Sighting, 'price' | 'scu'>) {
    const undo = await addSighting({ terminalId, commodityId, side, ...figures });
    if (!undo) return;
    onClose();
    onSaved(`${good}: ${sightingLabel({ side, ...figures })}`, undo);
  }
  const save = () => handleSubmit(record)();
  const field = { control, decimal: true, onSubmitEditing: save };

  return (
    <Sheet
      title={`${good} at ${place}`}
      unsaved={isDirty}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            label={none}
            mode="contained-tonal"
            tone="warn"
            onPress={() => record({ price: null, scu: 0 })}
          />
          <Button grow label="Save" onPress={save} />
        </>
      }
    >
      <Text>What does the kiosk show?</Text>
      <FieldRow>
        <FormNumber
          {...field}
          name="price"
          label="Price per SCU"
          unit="aUEC"
          placeholder={present ? figure(present.price, 2) : undefined}
        />
        <FormNumber
          {...field}
          name="scu"
          label={amount}
          unit="SCU"
          placeholder={present?.scu == null ? undefined : figure(present.scu)}
        />
      </FieldRow>
      <Text variant="small" tone="muted">
        {`It counts until UEX has a newer report, and an amount for ${AMOUNT_LASTS_HOURS} hours at most. It is sent nowhere.`}
      </Text>
    </Sheet>
  );
}
