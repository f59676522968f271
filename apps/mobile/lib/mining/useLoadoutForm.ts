import { loadoutFormSchema, type LoadoutForm, type LoadoutValues } from '@companion/shared/mining';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { definePreference, preferenceValue, setPreference } from '@/lib/db/preferences';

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
