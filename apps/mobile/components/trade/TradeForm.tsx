import { optionalAmount } from '@companion/shared/amount';
import { ShipField } from '@/components/fleet/ShipField';
import { FieldRow } from '@/components/forms/FieldRow';
import { NumberSetting } from '@/components/forms/NumberField';
import { Column } from '@/components/ui/Flex';
import { usePreference } from '@/lib/db/preferences';
import { useShipChoice } from '@/lib/fleet/hooks';
import { budgetPreference, maxLegsPreference, tradeStartPreference } from '@/lib/trade/preferences';
import { useTradeWish } from '@/lib/trade/useTradeWish';
import { LegsField } from './LegsField';
import { PlaceField } from './PlaceField';

const budgetSchema = optionalAmount({ whole: true });

export function TradeForm() {
  const [shipChoice, chooseShip] = useShipChoice('trade');
  const freeScu = useTradeWish(shipChoice)?.ship.cargoScu;
  const [startId, setStartId] = usePreference(tradeStartPreference);
  const [budget, setBudget] = usePreference(budgetPreference);
  return (
    <Column gap="sm">
      <FieldRow>
        <ShipField value={shipChoice} onChange={chooseShip} allowWholeFleet freeScu={freeScu} />
        <PlaceField label="Start" value={startId} onChange={setStartId} />
      </FieldRow>
      <FieldRow lead>
        <NumberSetting
          label="Budget"
          placeholder="Unlimited"
          scales
          selectTextOnFocus
          schema={budgetSchema}
          value={budget}
          onChange={setBudget}
        />
        <LegsField preference={maxLegsPreference} />
      </FieldRow>
    </Column>
  );
}
