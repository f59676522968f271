import { isLoading, isTrade, type Entry } from '@companion/rules/ledger';
import { auec } from '@companion/shared/format';
import { dealForm, type Deal } from '@companion/shared/ledger';
import { useWatch } from 'react-hook-form';
import { Fact } from '@/components/data/Fact';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { announceWithUndo } from '@/lib/feedback/toast';
import { useDealForm } from '@/lib/ledger/useDealForm';
import type { Undo } from '@/lib/ledger/useLedger';
import { DEAL_VERBS } from '@/lib/ledger/wording';
import { CommodityField, LegField, ShipField, TerminalField } from './DealFields';

interface DealSheetProps {
  /** A recorded deal to correct, or the figures that a new one starts from. */
  deal: Deal | Entry;
  /** Told of a saved deal. By default, a toast offers its undo. */
  onSaved?: (message: string, undo: Undo) => void;
  onClose: () => void;
}

/** Render it only while it is open. */
export function DealSheet({ deal, onSaved, onClose }: DealSheetProps) {
  const { control, isDirty, save, remove } = useDealForm(deal, (message, undo) => {
    onClose();
    (onSaved ?? announceWithUndo)(message, undo);
  });
  const typed = dealForm(deal).safeParse(useWatch({ control })).data;
  const recorded = 'id' in deal;
  const verb = DEAL_VERBS[deal.kind];
  const number = { control, decimal: true, selectTextOnFocus: true, onSubmitEditing: save };
  const price = { ...number, name: 'price', unit: 'aUEC' } as const;

  return (
    <Sheet
      title={deal.commodityName ? `${verb} ${deal.commodityName}` : 'Add cargo'}
      unsaved={isDirty}
      onClose={onClose}
      footer={
        <>
          {recorded && (
            <Button
              grow
              label="Remove"
              mode="contained-tonal"
              tone="bad"
              onPress={async () => (await remove(deal)) && onClose()}
            />
          )}
          <Button
            grow
            label={isTrade(deal) && !recorded ? `Mark ${verb.toLowerCase()}` : 'Save'}
            onPress={save}
          />
        </>
      }
    >
      {deal.legId === null && (recorded || deal.kind === 'note') && (
        <CommodityField control={control} />
      )}
      <FieldRow>
        <FormNumber {...number} name="scu" label="Amount" unit="SCU" />
        {isTrade(deal) && <FormNumber {...price} label="Price per SCU" />}
        {deal.kind === 'note' && (
          <FormNumber {...price} label="Cost per SCU" placeholder="Unknown" />
        )}
      </FieldRow>
      {isTrade(deal) && (
        <>
          <Fact label="Total" value={typed ? auec(typed.scu * (typed.price ?? 0)) : '–'} />
          <TerminalField control={control} />
        </>
      )}
      {(recorded || isLoading(deal)) && (
        <ShipField
          name="shipId"
          control={control}
          unset={recorded || deal.legId === null ? 'No ship' : 'As planned'}
        />
      )}
      {recorded && <LegField control={control} deal={deal} />}
    </Sheet>
  );
}
