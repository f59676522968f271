import { memo } from 'react';
import { ShipField } from '@/components/fleet/ShipField';
import { Column } from '@/components/ui/Flex';
import { maxLegsPreference } from '@/lib/trade/preferences';
import { BudgetField } from './BudgetField';
import { FieldPair } from './FieldPair';
import { LegsField } from './LegsField';
import { StartField } from './StartField';

interface TradeFormProps {
  shipChoice: string | null;
  onShip: (choice: string) => void;
}

export const TradeForm = memo(function TradeForm({ shipChoice, onShip }: TradeFormProps) {
  return (
    <Column gap="sm">
      <FieldPair
        wide={<ShipField value={shipChoice} onChange={onShip} allowWholeFleet />}
        narrow={<BudgetField />}
      />
      <FieldPair wide={<StartField />} narrow={<LegsField preference={maxLegsPreference} />} />
    </Column>
  );
});
