import { standingDoubt } from '@companion/rules/hauling';
import type { StopForm, StopKind } from '@companion/shared/contracts';
import { Divider } from 'react-native-paper';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { AS_TYPED, type ReviewForm } from '@/lib/hauling/reviewForm';
import { space } from '@/lib/theme/tokens';
import { LocationInput } from './LocationInput';

export const STOP_CHOICES: { value: StopKind; label: string }[] = [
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

  function amountTyped() {
    setValue(`${at}.proposed`, false);
    onAmountChange();
  }
  function setKind(kind: StopKind) {
    setValue(`${at}.kind`, kind, AS_TYPED);
    if (stop.boxes !== '') setValue(`${at}.proposed`, false);
    onAmountChange();
  }
  const amount = { control, selectTextOnFocus: true, onChangeText: amountTyped };
  return (
    <Column gap="sm" role="group" aria-label={`Load ${load + 1}, stop ${index + 1}`}>
      {expanded && <Divider style={{ marginBottom: space.xs }} />}
      {expanded && (
        <Row justify="space-between">
          <Choices
            label="Kind of stop"
            options={STOP_CHOICES}
            value={stop.kind}
            onChange={setKind}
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
            {...amount}
            name={`${at}.boxes`}
            label="Boxes"
            warning={standingDoubt(stop.boxesDoubt, stop.boxes)}
            hint={estimated ? 'Estimated share' : undefined}
          />
          <FormNumber {...amount} name={`${at}.scuPerBox`} label="SCU per box" decimal />
        </FieldRow>
      )}
    </Column>
  );
}
