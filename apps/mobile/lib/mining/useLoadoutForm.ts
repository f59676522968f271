import { loadoutFormSchema, type LoadoutForm, type LoadoutValues } from '@companion/shared/mining';
import { zodResolver } from '@hookform/resolvers/zod';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { definePreference, preferenceValue, setPreference } from '@/lib/db/preferences';
import { announceWithUndo } from '@/lib/feedback/toast';

export type LoadoutFormApi = UseFormReturn<LoadoutForm, unknown, LoadoutValues>;

export const BLANK_LOADOUT: LoadoutForm = {
  name: '',
  resistance: '',
  instability: '',
  consumableIds: [],
};

const draftPreference = definePreference(
  'miningDraft',
  loadoutFormSchema.extend({ resistance: z.string(), instability: z.string() }),
  BLANK_LOADOUT,
);

/** The calculator's form, which remembers its last values. */
export function useLoadoutForm(): LoadoutFormApi {
  const form = useForm({
    resolver: zodResolver(loadoutFormSchema),
    defaultValues: preferenceValue(draftPreference),
    mode: 'onChange',
  });
  useEffect(() => {
    void form.trigger();
    const watching = form.watch(() => void setPreference(draftPreference, form.getValues()));
    return watching.unsubscribe;
  }, [form]);
  return form;
}

/** Replaces all that the form holds, with Undo. A second tap changes nothing, and keeps that Undo. */
export function fill(form: LoadoutFormApi, values: LoadoutForm, message: string): void {
  const before = form.getValues();
  if (replaceEqualDeep(before, values) === before) return;
  form.reset(values);
  announceWithUndo(message, () => form.reset(before));
}
