import { entryFor, inOrder, type CargoLine, type Entry } from '@companion/rules/ledger';
import { amountText } from '@companion/shared/amount';
import { cargoForm } from '@companion/shared/ledger';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { FormNumber } from '@/components/forms/NumberField';
import { Sheet } from '@/components/layout/Sheet';
import { ShipField } from '@/components/ledger/DealFields';
import { DealRow } from '@/components/ledger/DealRow';
import { DealSheet } from '@/components/ledger/DealSheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useDealsOf } from '@/lib/cargo/hooks';
import { useCargoChanges } from '@/lib/cargo/mutations';

/** One line of Cargo Notes: its amount and ship, and the deals that it comes from. */
export function CargoSheet({ line, onClose }: { line: CargoLine; onClose: () => void }) {
  const deals = useDealsOf(line) ?? [];
  const { edit, writeOff } = useCargoChanges();
  const [deal, setDeal] = useState<Entry>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cargoForm(line.scu)),
    defaultValues: { scu: amountText(line.scu), shipId: line.shipId },
  });
  const { isDirty } = useFormState({ control });
  const save = () => handleSubmit(async (values) => (await edit(line, values)) && onClose())();

  if (deal) return <DealSheet deal={deal} onClose={onClose} />;
  return (
    <Sheet
      title={`Edit ${line.commodityName}`}
      unsaved={isDirty}
      onClose={onClose}
      footer={<Button grow label="Save" onPress={save} />}
    >
      <FormNumber
        control={control}
        name="scu"
        label="Amount"
        unit="SCU"
        hint="Changing it moves no cash."
        decimal
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <ShipField control={control} name="shipId" unset="No ship" />
      <Row wrap>
        <Button
          mode="contained-tonal"
          label="Record a sale"
          onPress={() => setDeal(entryFor('sell', line))}
        />
        <Button
          mode="text"
          tone="bad"
          label="Write off as lost"
          onPress={async () => (await writeOff(line)) && onClose()}
        />
      </Row>
      <Column gap="none">
        <Text variant="small" tone="muted">
          Tap a deal to change its goods or cost.
        </Text>
        {inOrder(deals).map((each) => (
          <DealRow key={each.id} deal={each} shipId={line.shipId} onPress={setDeal} />
        ))}
      </Column>
    </Sheet>
  );
}
