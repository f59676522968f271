import { holdOfShip } from '@companion/rules/fleet';
import { useState } from 'react';
import { LocationField } from '@/components/market/LocationField';
import { Choices } from '@/components/ui/Chip';
import { useCargo, useLastTerminal } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { useFleet } from '@/lib/fleet/hooks';
import { shipLabel } from '@/lib/ledger/wording';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { SaleSheet } from './SaleSheet';

/** Plans the sale of all that one ship has aboard, from where it last traded. */
export function SellCargoSheet({ onClose }: { onClose: () => void }) {
  const cargo = useCargo() ?? [];
  const { ships, active } = useFleet();
  const laden = [...new Set(cargo.map((line) => line.shipId))];
  const [shipId, setShipId] = useState(laden.find((id) => id === active?.id) ?? laden[0] ?? null);
  const [chosenStart, setStart] = useState<string>();
  const [tradeStart] = usePreference(tradeStartPreference);
  const lastTerminal = useLastTerminal(shipId);
  const startId = chosenStart ?? lastTerminal ?? tradeStart;
  const ship = ships.find(({ id }) => id === shipId);
  const aboard = cargo.filter((line) => line.shipId === shipId);
  return (
    <SaleSheet
      queryOf={(given) => ({ ...given, startId, cargo: aboard, ship: ship && holdOfShip(ship) })}
      onClose={onClose}
    >
      {laden.length > 1 && (
        <Choices
          label="Ship"
          options={laden.map((value) => ({ value, label: shipLabel(ships, value) }))}
          value={shipId}
          onChange={setShipId}
        />
      )}
      <LocationField label="From" placeholder="Anywhere" value={startId} onChange={setStart} />
    </SaleSheet>
  );
}
