import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { movePairing } from '@/lib/bridge/pairing';
import { addressFormSchema, type AddressFields as Fields } from '@/lib/bridge/pairingForm';
import { AddressFields } from './AddressFields';

export function AddressSheet({ start, onClose }: { start: Fields; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(addressFormSchema), defaultValues: start });
  const { isDirty } = useFormState({ control: form.control });
  const save = form.handleSubmit(async (address) => (await movePairing(address)) && onClose());
  return (
    <Sheet
      title="Change address"
      onClose={onClose}
      unsaved={isDirty}
      footer={<Button label="Connect" onPress={save} grow />}
    >
      <Text tone="muted">
        Routers sometimes give a PC a new address. Enter the one that the bridge shows now. You need
        no code.
      </Text>
      <FormProvider {...form}>
        <AddressFields onSubmit={save} />
      </FormProvider>
    </Sheet>
  );
}
