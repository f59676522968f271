import { holdOfFleet } from '@companion/rules/fleet';
import { WHOLE_FLEET } from '@companion/shared/fleet';
import { figure, scu } from '@companion/shared/format';
import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import type { FieldNotes } from '@/components/forms/Labelled';
import { SelectField, type SelectFieldProps } from '@/components/forms/SelectField';
import { Sheet } from '@/components/layout/Sheet';
import { Column } from '@/components/ui/Flex';
import { useFleet, useHold } from '@/lib/fleet/hooks';
import { hullPills, leftOutNote, shipSubtitle } from '@/lib/fleet/words';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

interface ShipFieldProps extends Partial<FieldNotes>, Pick<SelectFieldProps, 'icon'> {
  /** A ship's id, `WHOLE_FLEET`, or null for the active ship. See `useShipChoice`. */
  value: string | null;
  onChange: (choice: string) => unknown;
  allowWholeFleet?: boolean;
  /** The room that cargo aboard leaves. */
  freeScu?: number;
}

const roomLabel = (cargoScu: number, freeScu = cargoScu) =>
  freeScu < cargoScu ? `${figure(freeScu)} of ${scu(cargoScu)} free` : scu(cargoScu);

/** With no ships yet, it leads to Fleet instead. */
export function ShipField({ value, onChange, allowWholeFleet, freeScu, ...notes }: ShipFieldProps) {
  const openTab = useOpenTab();
  const [open, setOpen] = useState(false);
  const { ships, active } = useFleet();
  const hold = useHold(value);
  const together = holdOfFleet(ships);
  const pick = (choice: string) => () => {
    setOpen(false);
    return onChange(choice);
  };
  return (
    <>
      <SelectField
        label="Ship"
        placeholder="Add a ship"
        hint={hold ? leftOutNote(hold) : undefined}
        {...notes}
        value={hold?.name}
        detail={hold ? roomLabel(hold.cargoScu, freeScu) : undefined}
        onPress={() => (hold ? setOpen(true) : openTab('Fleet'))}
      />
      {open && (
        <Sheet title="Choose a ship" onClose={() => setOpen(false)}>
          <Column gap="none">
            {ships.map((ship) => (
              <ItemRow
                key={ship.id}
                bare
                title={ship.name}
                detail={shipSubtitle(ship)}
                figure={scu(ship.cargoScu)}
                pills={hullPills(ship.hull, ship === active)}
                selected={ship.id === hold?.shipId}
                onPress={pick(ship.id)}
              />
            ))}
            {allowWholeFleet && (
              <ItemRow
                bare
                title={together.name}
                detail={leftOutNote(together) ?? 'For pilots who fly together.'}
                figure={scu(together.cargoScu)}
                selected={value === WHOLE_FLEET}
                onPress={pick(WHOLE_FLEET)}
              />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}
