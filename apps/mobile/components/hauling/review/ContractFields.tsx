import { blankLoad, standingDoubt } from '@companion/rules/hauling';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FormNumber } from '@/components/forms/NumberField';
import { FormText } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ReviewForm } from '@/lib/hauling/reviewForm';
import { LoadFields } from './LoadFields';

function Heading({ form: { control } }: { form: ReviewForm }) {
  const [title, titleDoubt, payout, payoutDoubt] = useWatch({
    control,
    name: ['title', 'titleDoubt', 'payout', 'payoutDoubt'],
  });
  return (
    <Card>
      <FormText
        control={control}
        name="title"
        label="Title"
        warning={standingDoubt(titleDoubt, title)}
      />
      <FormNumber
        control={control}
        name="payout"
        label="Payout"
        unit="aUEC"
        scales
        warning={standingDoubt(payoutDoubt, payout)}
      />
    </Card>
  );
}

export function ContractFields({ form }: { form: ReviewForm }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'loads' });
  return (
    <>
      <Heading form={form} />
      {fields.map(({ id }, load) => (
        <LoadFields
          key={id}
          form={form}
          load={load}
          onRemove={fields.length > 1 ? () => remove(load) : undefined}
        />
      ))}
      <Button
        mode="contained-tonal"
        icon="add"
        label="Add a load"
        onPress={() => append(blankLoad(), { shouldFocus: false })}
      />
    </>
  );
}
