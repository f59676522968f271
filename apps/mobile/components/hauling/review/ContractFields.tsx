import { blankLoad } from '@companion/rules/hauling';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { removeWithUndo } from '@/lib/feedback/removal';
import type { ReviewForm } from '@/lib/hauling/reviewForm';
import { HeadingFields } from './HeadingFields';
import { LoadFields } from './LoadFields';

interface ContractFieldsProps {
  form: ReviewForm;
  /** Starts as a line to a load, with only the doubted fields open. */
  folded: boolean;
}

export function ContractFields({ form, folded }: ContractFieldsProps) {
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: 'loads',
  });
  const removeLoad = (load: number) =>
    removeWithUndo('Load removed', () => {
      const values = form.getValues(`loads.${load}`);
      remove(load);
      return () => insert(load, values, { shouldFocus: false });
    });

  return (
    <Column gap="sm">
      <HeadingFields form={form} folded={folded} />
      {fields.map(({ id, commodityName, commodityDoubt }, load) => (
        <LoadFields
          key={id}
          form={form}
          load={load}
          folded={folded && (commodityName !== '' || commodityDoubt !== null)}
          onRemove={fields.length > 1 ? () => removeLoad(load) : undefined}
        />
      ))}
      <Button
        mode="text"
        icon="add"
        label="Add a load"
        onPress={() => append(blankLoad(), { shouldFocus: false })}
      />
    </Column>
  );
}
