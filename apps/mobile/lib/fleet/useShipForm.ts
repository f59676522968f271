import { shipForm, shipFormValues } from '@companion/rules/fleet';
import type { OwnedShip } from '@companion/shared/fleet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { announce } from '@/lib/feedback/toast';
import { useEditShip } from './mutations';

/** The form of one ship, so key its component by the ship's id. */
export function useShipForm(ship: OwnedShip, onSaved?: () => void) {
  const editShip = useEditShip();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(shipForm(ship.hull)),
    defaultValues: shipFormValues(ship),
    mode: 'onTouched',
  });
  const save = handleSubmit(async (edit) => {
    if (!(await editShip(ship.id, edit)).ok) return;
    reset(shipFormValues(edit));
    announce(`${edit.nickname || ship.hull.name} saved`);
    onSaved?.();
  });
  return { control, unsaved: formState.isDirty, save: () => save() };
}

export type ShipForm = ReturnType<typeof useShipForm>;
