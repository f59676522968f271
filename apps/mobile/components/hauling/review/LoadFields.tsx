import { blankStop, imbalanceOf, isEstimate } from '@companion/rules/hauling';
import type { LoadForm, StopKind } from '@companion/shared/contracts';
import { Fragment, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { removeWithUndo } from '@/lib/feedback/removal';
import { useStopRows, type ReviewForm } from '@/lib/hauling/reviewForm';
import { loadSummary } from '@/lib/hauling/reviewSummary';
import { CommodityInput } from './CommodityInput';
import { FoldingCard } from './FoldingCard';
import { StopFields } from './StopFields';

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
  const { fields, insert, remove, proposeShares } = useStopRows(form, load);
  const [expanded, setExpanded] = useState(!folded);
  // Rows and their watched values are one render apart when a row is added or removed.
  if (!values) return null;
  const { stops } = values;
  const imbalance = imbalanceOf(stops);

  function add(kind: StopKind) {
    const firstDrop = stops.findIndex((stop) => stop.kind === 'drop');
    const index = kind === 'pickup' && firstDrop >= 0 ? firstDrop : stops.length;
    insert(index, blankStop(kind), { shouldFocus: false });
    proposeShares();
  }

  const removeStop = (index: number) =>
    removeWithUndo('Stop removed', () => {
      const stop = form.getValues(`${at}.stops.${index}`);
      remove(index);
      proposeShares();
      return () => {
        insert(index, stop, { shouldFocus: false });
        proposeShares();
      };
    });

  return (
    <FoldingCard
      {...loadSummary(values, load)}
      expanded={expanded}
      onToggle={() => setExpanded(!expanded)}
      trailing={
        expanded &&
        onRemove && (
          <IconButton icon="trash-outline" label={`Remove load ${load + 1}`} onPress={onRemove} />
        )
      }
    >
      {(expanded || wasDoubted(values) || !!imbalance) && (
        <>
          {(expanded || values.commodityDoubt) && (
            <CommodityInput form={form} at={at} load={values} />
          )}
          {fields.map((row, index) => (
            <Fragment key={row.id}>
              {expanded && <Divider />}
              <StopFields
                form={form}
                load={load}
                index={index}
                stop={stops[index] ?? row}
                estimated={isEstimate(stops[index] ?? row, stops)}
                expanded={expanded}
                onAmountChange={proposeShares}
                onRemove={fields.length > 1 ? () => removeStop(index) : undefined}
              />
            </Fragment>
          ))}
          {imbalance && <Notice tone="warn" title={imbalance} />}
          {expanded && (
            <Row wrap gap="none">
              <Button
                mode="text"
                icon="add"
                label="Pickup"
                aria-label="Add a pickup"
                onPress={() => add('pickup')}
              />
              <Button
                mode="text"
                icon="add"
                label="Drop"
                aria-label="Add a drop"
                onPress={() => add('drop')}
              />
            </Row>
          )}
        </>
      )}
    </FoldingCard>
  );
}
