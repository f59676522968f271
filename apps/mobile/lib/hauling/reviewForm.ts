import { withProposedShares } from '@companion/rules/hauling';
import type { ContractEntry, ContractForm } from '@companion/shared/contracts';
import type { UseFormReturn } from 'react-hook-form';

export type ReviewForm = UseFormReturn<ContractForm, unknown, ContractEntry>;

/** For a change that the player made by other means than typing. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** Lets a load's proposed pickups follow its other amounts. */
export function proposeShares(form: ReviewForm, load: number): void {
  const stops = form.getValues(`loads.${load}.stops`);
  withProposedShares(stops).forEach((stop, index) => {
    for (const field of ['boxes', 'scuPerBox'] as const) {
      if (stop[field] === stops[index]![field]) continue;
      form.setValue(`loads.${load}.stops.${index}.${field}`, stop[field], AS_TYPED);
    }
  });
}
