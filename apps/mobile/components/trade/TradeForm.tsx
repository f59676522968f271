import { memo } from 'react';
import { ShipField } from '@/components/fleet/ShipField';
import { FieldRow } from '@/components/forms/FieldRow';
import { Column } from '@/components/ui/Flex';
import { maxLegsPreference } from '@/lib/trade/preferences';
import { BudgetField } from './BudgetField';
import { LegsField } from './LegsField';
import { StartField } from './StartField';

interface TradeFormProps {
  shipChoice: string | null;
  onShip: (choice: string) => void;
}

export const TradeForm = memo(function TradeForm({ shipChoice, onShip }: TradeFormProps) {
  return (
    <Column gap="sm">
      <FieldRow>
        <ShipField value={shipChoice} onChange={onShip} allowWholeFleet />
        <StartField />
      </FieldRow>
      <FieldRow lead>
        <BudgetField />
        <LegsField preference={maxLegsPreference} />
      </FieldRow>
    </Column>
  );
});
