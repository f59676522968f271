import { blankStop, withProposedShares } from '@companion/rules/hauling';
import type { ContractEntry, ContractForm, StopForm, StopKind } from '@companion/shared/contracts';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { removeWithUndo } from '@/lib/feedback/removal';

export type ReviewForm = UseFormReturn<ContractForm, unknown, ContractEntry>;

/** For a change that the player made by other means than typing. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

const alike = (one: StopForm | undefined, other: StopForm) =>
  one?.kind === other.kind && one.locationName === other.locationName;

/** A load's rows of stops, and `proposeShares` to let its proposed pickups follow the other amounts. */
export function useStopRows(form: ReviewForm, load: number) {
  const name = `loads.${load}.stops` as const;
  const { fields, insert, remove } = useFieldArray({ control: form.control, name });
  const stops = () => form.getValues(name);

  // Row by row, since replacing the list would take the focus from the field being typed in.
  function proposeShares(): void {
    const wanted = withProposedShares(stops());
    wanted.forEach((stop, index) => {
      while (!alike(stops()[index], stop)) {
        if (alike(wanted[index - 1], stop)) insert(index, stop, { shouldFocus: false });
        else remove(index);
      }
      for (const field of ['boxes', 'scuPerBox'] as const) {
        if (stop[field] === stops()[index]![field]) continue;
        form.setValue(`${name}.${index}.${field}`, stop[field], AS_TYPED);
      }
    });
    while (stops().length > wanted.length) remove(wanted.length);
  }

  function add(kind: StopKind): void {
    const firstDrop = stops().findIndex((stop) => stop.kind === 'drop');
    const index = kind === 'pickup' && firstDrop >= 0 ? firstDrop : stops().length;
    insert(index, blankStop(kind), { shouldFocus: false });
    proposeShares();
  }

  const removeAt = (index: number) =>
    removeWithUndo('Stop removed', () => {
      const stop = stops()[index]!;
      remove(index);
      proposeShares();
      // Not `insert`, which is dead once the whole load has been removed and brought back.
      return () => {
        const restored = [...stops().slice(0, index), stop, ...stops().slice(index)];
        form.setValue(name, [...withProposedShares(restored)], AS_TYPED);
      };
    });

  return { fields, add, removeAt, proposeShares };
}
