import { standingDoubt } from '@companion/rules/hauling';
import type { StopForm, StopKind } from '@companion/shared/contracts';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { AS_TYPED, type ReviewForm } from '@/lib/hauling/reviewForm';
import { LocationInput } from './LocationInput';

const KINDS: { value: StopKind; label: string }[] = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'drop', label: 'Drop' },
];
const PLACE_LABELS = { pickup: 'Collect from', drop: 'Deliver to' };

interface StopFieldsProps {
  form: ReviewForm;
  load: number;
  index: number;
  stop: StopForm;
  estimated: boolean;
  /** Otherwise only its doubted fields show. */
  expanded: boolean;
  onAmountChange: () => void;
  /** Left out for a load's only stop. */
  onRemove?: () => unknown;
}

export function StopFields(props: StopFieldsProps) {
  const { form, load, index, stop, estimated, expanded, onAmountChange, onRemove } = props;
  const { control, setValue } = form;
  const at = `loads.${load}.stops.${index}` as const;
  if (!expanded && !stop.locationDoubt && !stop.boxesDoubt) return null;

  const amountTyped = () => {
    setValue(`${at}.proposed`, false);
    onAmountChange();
  };
  return (
    <Column gap="sm" role="group" aria-label={`Load ${load + 1}, stop ${index + 1}`}>
      {expanded && (
        <Row justify="space-between">
          <Choices
            label="Kind of stop"
            options={KINDS}
            value={stop.kind}
            onChange={(kind) => {
              setValue(`${at}.kind`, kind, AS_TYPED);
              if (stop.boxes !== '') setValue(`${at}.proposed`, false);
              onAmountChange();
            }}
          />
          {onRemove && <IconButton icon="close" label="Remove this stop" onPress={onRemove} />}
        </Row>
      )}
      {(expanded || stop.locationDoubt) && (
        <LocationInput
          form={form}
          at={at}
          stop={stop}
          label={expanded ? 'Location' : PLACE_LABELS[stop.kind]}
        />
      )}
      {(expanded || stop.boxesDoubt) && (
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
      )}
    </Column>
  );
}
