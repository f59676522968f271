import { standingDoubt } from '@companion/rules/hauling';
import type { StopKind } from '@companion/shared/contracts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { FormText } from '@/components/forms/TextField';
import { LocationPicker } from '@/components/market/LocationPicker';
import { IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { AS_TYPED, proposeShares, type ReviewForm } from '@/lib/hauling/reviewForm';
import { useAtlas } from '@/lib/market/hooks';

const KINDS: { value: StopKind; label: string }[] = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'drop', label: 'Drop' },
];

interface StopFieldsProps {
  form: ReviewForm;
  load: number;
  index: number;
  estimated: boolean;
  /** Left out for a load's only stop. */
  onRemove?: () => unknown;
}

export function StopFields({ form, load, index, estimated, onRemove }: StopFieldsProps) {
  const { control, setValue } = form;
  const at = `loads.${load}.stops.${index}` as const;
  const stop = useWatch({ control, name: at });
  const [picking, setPicking] = useState(false);
  const atlas = useAtlas();
  // A watched row outlives its values by one render when an earlier one is removed.
  if (!stop) return null;

  const amountTyped = () => {
    setValue(`${at}.proposed`, false);
    proposeShares(form, load);
  };
  return (
    <Column gap="sm" role="group" aria-label={`Load ${load + 1}, stop ${index + 1}`}>
      <Row justify="space-between">
        <Choices
          label="Kind of stop"
          options={KINDS}
          value={stop.kind}
          onChange={(kind) => {
            setValue(`${at}.kind`, kind, AS_TYPED);
            if (stop.boxes !== '') setValue(`${at}.proposed`, false);
            proposeShares(form, load);
          }}
        />
        {onRemove && <IconButton icon="close" label="Remove this stop" onPress={onRemove} />}
      </Row>
      <FormText
        control={control}
        name={`${at}.locationName`}
        label="Location"
        autoCapitalize="words"
        warning={standingDoubt(stop.locationDoubt, stop.locationName)}
        hint={stop.locationId ? atlas?.where(stop.locationId) : undefined}
        onChangeText={() => setValue(`${at}.locationId`, null)}
        button={
          atlas && {
            icon: 'search-outline',
            label: 'Find the location',
            onPress: () => setPicking(true),
          }
        }
      />
      <FieldRow>
        <FormNumber
          control={control}
          name={`${at}.boxes`}
          label="Boxes"

          selectTextOnFocus
          warning={standingDoubt(stop.boxesDoubt, stop.boxes)}
          hint={estimated ? 'Estimated share' : undefined}
          onChangeText={amountTyped}
        />
        <FormNumber
          control={control}
          name={`${at}.scuPerBox`}
          label="SCU per box"
          decimal
          selectTextOnFocus
          onChangeText={amountTyped}
        />
      </FieldRow>
      {picking && (
        <LocationPicker
          title="Location"
          kinds={['station']}
          selectedId={stop.locationId}
          onPick={({ id, name }) => {
            setValue(`${at}.locationId`, id);
            setValue(`${at}.locationDoubt`, null);
            setValue(`${at}.locationName`, name, AS_TYPED);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
