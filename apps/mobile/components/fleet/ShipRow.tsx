import type { OwnedShip } from '@companion/shared/fleet';
import { scu } from '@companion/shared/format';
import { ItemRow } from '@/components/data/ItemRow';
import { useRemoveShip } from '@/lib/fleet/mutations';
import { crewAndHardpoints, hullPills, shipSubtitle } from '@/lib/fleet/words';
import { SwipeToDelete } from './SwipeToDelete';

interface ShipRowProps {
  ship: OwnedShip;
  active: boolean;
  onPress: () => unknown;
}

/** Swiping left deletes. Give it a `key`, so that a recycled row never starts half open. */
export function ShipRow({ ship, active, onPress }: ShipRowProps) {
  return (
    <SwipeToDelete onDelete={useRemoveShip(ship)}>
      <ItemRow
        title={ship.name}
        subtitle={shipSubtitle(ship)}
        detail={crewAndHardpoints(ship)}
        figure={scu(ship.cargoScu)}
        pills={hullPills(ship.hull, active)}
        selected={active}
        onPress={onPress}
      />
    </SwipeToDelete>
  );
}
