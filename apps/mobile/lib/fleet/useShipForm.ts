import { shipForm, shipFormValues } from '@companion/rules/fleet';
import type { OwnedShip } from '@companion/shared/fleet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useRecordsMutation } from '@/lib/db/records';
import { announce } from '@/lib/feedback/toast';
import { useRemoveShip } from './mutations';
import { editShip, SHIPS } from './store';

/** The form of one ship, so key its component by the ship's id. `onDone` follows a save or a delete. */
export function useShipForm(ship: OwnedShip, onDone?: () => void) {
  const save = useRecordsMutation(SHIPS);
  const remove = useRemoveShip(ship);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(shipForm(ship.hull)),
    defaultValues: shipFormValues(ship),
    mode: 'onTouched',
  });
  const submit = handleSubmit(async (edit) => {
    if (!(await save((sql) => editShip(sql, ship.id, edit))).ok) return;
    reset(shipFormValues(edit));
    announce(`${edit.nickname || ship.hull.name} saved`);
    onDone?.();
  });
  return {
    control,
    unsaved: formState.isDirty,
    save: () => submit(),
    remove: async () => (await remove()) && onDone?.(),
  };
}

export type ShipForm = ReturnType<typeof useShipForm>;
