import { blankStop, imbalanceOf, isEstimate, standingDoubt } from '@companion/rules/hauling';
import type { StopForm, StopKind } from '@companion/shared/contracts';
import { Fragment, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { FormText } from '@/components/forms/TextField';
import { Section } from '@/components/layout/Section';
import { CommodityPicker } from '@/components/market/CommodityPicker';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { ask } from '@/lib/feedback/question';
import { AS_TYPED, proposeShares, type ReviewForm } from '@/lib/hauling/reviewForm';
import { useCommodities } from '@/lib/market/hooks';
import { StopFields } from './StopFields';

const isFilled = ({ locationName, boxes, proposed }: StopForm) =>
  locationName !== '' || (boxes !== '' && !proposed);

const askToRemove = (what: string) =>
  ask({
    title: `Remove this ${what}?`,
    message: 'What it holds will be lost.',
    yes: 'Remove',
    destructive: true,
  });

interface LoadFieldsProps {
  form: ReviewForm;
  load: number;
  /** Left out for a contract's only load. */
  onRemove?: () => void;
}

/** One commodity, from its pickups to its drop. */
export function LoadFields({ form, load, onRemove }: LoadFieldsProps) {
  const { control, setValue } = form;
  const at = `loads.${load}` as const;
  const values = useWatch({ control, name: at });
  const { fields, insert, remove } = useFieldArray({ control, name: `${at}.stops` });
  const [picking, setPicking] = useState(false);
  const commodities = useCommodities();
  if (!values) return null;
  const { stops, commodityName } = values;
  const imbalance = imbalanceOf(stops);

  function add(kind: StopKind) {
    const firstDrop = stops.findIndex((stop) => stop.kind === 'drop');
    insert(kind === 'pickup' && firstDrop >= 0 ? firstDrop : stops.length, blankStop(kind), {
      shouldFocus: false,
    });
    proposeShares(form, load);
  }

  async function removeStop(index: number) {
    if (isFilled(stops[index]!) && !(await askToRemove('stop'))) return;
    remove(index);
    proposeShares(form, load);
  }

  async function removeLoad() {
    if (!(commodityName || stops.some(isFilled)) || (await askToRemove('load'))) onRemove?.();
  }

  return (
    <Section
      title={`Load ${load + 1}`}
      aside={
        onRemove && (
          <IconButton icon="trash-outline" label={`Remove load ${load + 1}`} onPress={removeLoad} />
        )
      }
    >
      <Card>
        <FormText
          control={control}
          name={`${at}.commodityName`}
          label="Commodity"
          autoCapitalize="words"
          warning={standingDoubt(values.commodityDoubt, commodityName)}
          onChangeText={() => setValue(`${at}.commodityId`, null)}
          button={
            commodities && {
              icon: 'search-outline',
              label: 'Find the commodity',
              onPress: () => setPicking(true),
            }
          }
        />
        {fields.map(({ id }, index) => (
          <Fragment key={id}>
            <Divider />
            <StopFields
              form={form}
              load={load}
              index={index}
              estimated={!!stops[index] && isEstimate(stops[index], stops)}
              onRemove={fields.length > 1 ? () => removeStop(index) : undefined}
            />
          </Fragment>
        ))}
        {imbalance && <Notice tone="warn" title={imbalance} />}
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
      </Card>
      {picking && (
        <CommodityPicker
          title="Commodity"
          selectedId={values.commodityId}
          onPick={({ id, name }) => {
            setValue(`${at}.commodityId`, id);
            setValue(`${at}.commodityDoubt`, null);
            setValue(`${at}.commodityName`, name, AS_TYPED);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
