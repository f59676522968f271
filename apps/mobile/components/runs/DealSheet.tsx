import {
  purchaseOf,
  saleOf,
  withCorrectedPurchase,
  withPurchase,
  withSale,
} from '@companion/rules/runs';
import { amountText } from '@companion/shared/amount';
import { auec, scu } from '@companion/shared/format';
import { dealForm, type Deal, type Leg } from '@companion/shared/runs';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Fact } from '@/components/data/Fact';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormNumber } from '@/components/forms/NumberField';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { changeLeg } from '@/lib/runs/actions';

const KINDS = {
  buy: { start: purchaseOf, record: withPurchase, verb: 'Bought', button: 'Mark bought' },
  sell: { start: saleOf, record: withSale, verb: 'Sold', button: 'Mark sold' },
  correctPurchase: {
    start: purchaseOf,
    record: withCorrectedPurchase,
    verb: 'Bought',
    button: 'Save',
  },
};

export interface DealRequest {
  kind: keyof typeof KINDS;
  leg: Leg;
  /** To start from, in place of the leg's own. */
  price?: number;
}

export const recordDeal = ({ kind, leg }: DealRequest, deal: Deal) =>
  changeLeg(leg, `${KINDS[kind].verb} ${scu(deal.scu)} ${leg.commodityName}`, (stored, now) =>
    KINDS[kind].record(stored, deal, now),
  );

/** Takes the real amount and price, starting from the plan. */
export function DealSheet({ onClose, ...request }: DealRequest & { onClose: () => void }) {
  const { kind, leg } = request;
  const { start, verb, button } = KINDS[kind];
  const { price = start(leg).price } = request;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dealForm),
    mode: 'onChange',
    defaultValues: { scu: amountText(start(leg).scu), price: amountText(price) },
  });
  const typed = dealForm.safeParse(useWatch({ control })).data;
  const save = handleSubmit(async (deal) => (await recordDeal(request, deal)) && onClose());
  const selling = kind === 'sell';
  const input = { control, decimal: true, selectTextOnFocus: true } as const;
  const moreThanBought = selling && leg.boughtAt !== null && !!typed && typed.scu > leg.scu;

  return (
    <Sheet
      title={`${verb} ${leg.commodityName}`}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button grow label={button} onPress={save} />}
    >
      <Text tone="muted">{`At ${selling ? leg.toName : leg.fromName}`}</Text>
      <FieldRow>
        <FormNumber
          {...input}
          name="scu"
          label="Amount"
          unit="SCU"
          warning={moreThanBought ? `This raises the ${scu(leg.scu)} bought.` : undefined}
        />
        <FormNumber
          {...input}
          name="price"
          label="Price per SCU"
          unit="aUEC"
          onSubmitEditing={() => save()}
        />
      </FieldRow>
      <Fact label="Total" value={typed ? auec(typed.scu * typed.price) : '–'} />
    </Sheet>
  );
}
