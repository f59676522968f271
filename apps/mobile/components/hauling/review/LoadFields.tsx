import { imbalanceOf, isEstimate } from '@companion/rules/hauling';
import type { LoadForm } from '@companion/shared/contracts';
import { useWatch } from 'react-hook-form';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useStopRows, type ReviewForm } from '@/lib/hauling/reviewForm';
import { loadSummary } from '@/lib/hauling/reviewWords';
import { CommodityInput } from './CommodityInput';
import { FoldingCard } from './FoldingCard';
import { STOP_CHOICES, StopFields } from './StopFields';

const wasDoubted = ({ commodityDoubt, stops }: LoadForm) =>
  !!commodityDoubt || stops.some((stop) => stop.locationDoubt || stop.boxesDoubt);

interface LoadFieldsProps {
  form: ReviewForm;
  load: number;
  folded: boolean;
  /** Left out for a contract's only load. */
  onRemove?: () => unknown;
}

/** One commodity, from its pickups to its drop. */
export function LoadFields({ form, load, folded, onRemove }: LoadFieldsProps) {
  const at = `loads.${load}` as const;
  const values = useWatch({ control: form.control, name: at });
  const { fields, add, removeAt, proposeShares } = useStopRows(form, load);
  // Rows and their watched values are one render apart when a row is added or removed.
  if (!values) return null;
  const { stops } = values;
  const imbalance = imbalanceOf(stops);

  return (
    <FoldingCard
      {...loadSummary(values, load)}
      folded={folded}
      doubted={wasDoubted(values) || !!imbalance}
      trailing={
        onRemove && (
          <IconButton icon="trash-outline" label={`Remove load ${load + 1}`} onPress={onRemove} />
        )
      }
    >
      {(expanded) => (
        <>
          {(expanded || values.commodityDoubt) && (
            <CommodityInput form={form} at={at} load={values} />
          )}
          {fields.map((row, index) => (
            <StopFields
              key={row.id}
              form={form}
              load={load}
              index={index}
              stop={stops[index] ?? row}
              estimated={isEstimate(stops[index] ?? row, stops)}
              expanded={expanded}
              onAmountChange={proposeShares}
              onRemove={fields.length > 1 ? () => removeAt(index) : undefined}
            />
          ))}
          {imbalance && <Notice tone="warn" title={imbalance} />}
          {expanded && (
            <Row wrap gap="none">
              {STOP_CHOICES.map(({ value, label }) => (
                <Button
                  key={value}
                  mode="text"
                  icon="add"
                  label={label}
                  aria-label={`Add a ${value}`}
                  onPress={() => add(value)}
                />
              ))}
            </Row>
          )}
        </>
      )}
    </FoldingCard>
  );
}
