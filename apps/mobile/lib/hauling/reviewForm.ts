import { withProposedShares } from '@companion/rules/hauling';
import type { ContractEntry, ContractForm, StopForm } from '@companion/shared/contracts';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useRecordsMutation } from '@/lib/db/records';
import { CONTRACTS, editContract } from './contracts';

export type ReviewForm = UseFormReturn<ContractForm, unknown, ContractEntry>;

/** For a change that the player made by other means than typing. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

export function useSaveEdit() {
  const save = useRecordsMutation(CONTRACTS);
  return async (id: string, entry: ContractEntry) =>
    (await save((sql) => editContract(sql, id, entry))).ok;
}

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

  return { fields, insert, remove, proposeShares };
}

const FIELD_NAMES: Record<string, string> = {
  title: 'the title',
  payout: 'the payout',
  maxBoxScu: 'the largest box',
  commodityName: 'the commodity',
  locationName: 'the location',
  boxes: 'the boxes',
  scuPerBox: 'the SCU per box',
};

/** Says what keeps Confirm disabled, since the field itself may be off screen. */
export function problemLine({ path, message }: { path: PropertyKey[]; message: string }): string {
  const field = FIELD_NAMES[String(path.at(-1))];
  if (!field) return message;
  const [load, stop] = path.filter((part) => typeof part === 'number').map((index) => index + 1);
  return `To confirm, check ${field}${load ? ` of load ${load}` : ''}${stop ? `, stop ${stop}` : ''}.`;
}
