import { priceOf, type Entry } from '@companion/rules/ledger';
import { amountText } from '@companion/shared/amount';
import { dealForm, type Deal, type DealForm } from '@companion/shared/ledger';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useDealChanges } from './deals';
import type { Undo } from './useLedger';
import { dealLabel } from './wording';

export type DealControl = Control<z.input<DealForm>, unknown, z.output<DealForm>>;

/** The form for a new entry, or for correcting a deal. */
export function useDealForm(deal: Entry | Deal, onSaved: (message: string, undo: Undo) => void) {
  const { enter, correct, remove } = useDealChanges();
  const exact = priceOf(deal);
  const shown = exact === null ? null : Math.round(exact * 100) / 100;
  const { control, handleSubmit } = useForm<z.input<DealForm>, unknown, z.output<DealForm>>({
    resolver: zodResolver(dealForm(deal)),
    mode: 'onChange',
    // The schema takes its own fields out of these.
    defaultValues: { ...deal, scu: amountText(deal.scu || null), price: amountText(shown) },
  });
  const { isDirty } = useFormState({ control });

  async function record({ price, ...figures }: z.output<DealForm>) {
    // A price that was left as shown keeps its exact total, and was not read at any kiosk.
    const typed =
      price === shown
        ? { ...figures, total: deal.total === null ? null : deal.total * (figures.scu / deal.scu) }
        : {
            ...figures,
            total: price === null ? null : price * figures.scu,
            source: 'typed' as const,
          };
    const undo = await ('id' in deal ? correct(deal, typed) : enter({ ...deal, ...typed }));
    if (undo) onSaved(dealLabel({ ...deal, ...typed }), undo);
  }
  return { control, isDirty, remove, save: () => handleSubmit(record)() };
}
