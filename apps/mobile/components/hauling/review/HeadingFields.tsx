import { standingDoubt } from '@companion/rules/hauling';
import { useWatch } from 'react-hook-form';
import { FormNumber } from '@/components/forms/NumberField';
import { FormText } from '@/components/forms/TextField';
import type { ReviewForm } from '@/lib/hauling/reviewForm';
import { headingSummary } from '@/lib/hauling/reviewWords';
import { FoldingCard } from './FoldingCard';

export function HeadingFields({ form, folded }: { form: ReviewForm; folded: boolean }) {
  const { control } = form;
  const [title, titleDoubt, payout, payoutDoubt, maxBoxScu] = useWatch({
    control,
    name: ['title', 'titleDoubt', 'payout', 'payoutDoubt', 'maxBoxScu'],
  });
  const summary = headingSummary(title, payout, maxBoxScu);
  return (
    <FoldingCard {...summary} folded={folded} doubted={!!(titleDoubt || payoutDoubt)}>
      {(expanded) => (
        <>
          {(expanded || titleDoubt) && (
            <FormText
              control={control}
              name="title"
              label="Title"
              warning={standingDoubt(titleDoubt, title)}
            />
          )}
          {(expanded || payoutDoubt) && (
            <FormNumber
              control={control}
              name="payout"
              label="Payout"
              unit="aUEC"
              scales
              warning={standingDoubt(payoutDoubt, payout)}
            />
          )}
          {expanded && (
            <FormNumber
              control={control}
              name="maxBoxScu"
              label="Largest box"
              unit="SCU"
              placeholder="Not stated"
            />
          )}
        </>
      )}
    </FoldingCard>
  );
}
