import type { OwnedShip } from '@companion/shared/fleet';
import { scu } from '@companion/shared/format';
import { Suspense, useRef } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { SwipeToDelete } from '@/components/lazyGestures';
import { useRemoveShip } from '@/lib/fleet/mutations';
import { crewAndHardpoints, hullPills, shipSubtitle } from '@/lib/fleet/words';

interface ShipRowProps {
  ship: OwnedShip;
  active: boolean;
  onPress: () => unknown;
}

/** Swiping left deletes. Give it a `key`, so that a recycled row never starts half open. */
export function ShipRow({ ship, active, onPress }: ShipRowProps) {
  const remove = useRemoveShip(ship);
  // With a mouse, letting go of a swipe also counts as a click.
  const swiping = useRef(false);
  const row = {
    title: ship.name,
    subtitle: shipSubtitle(ship),
    detail: crewAndHardpoints(ship),
    figure: scu(ship.cargoScu),
    pills: hullPills(ship.hull, active),
    selected: active,
  };
  return (
    <Suspense fallback={<ItemRow {...row} />}>
      <SwipeToDelete onDelete={remove} onSwiping={(now) => (swiping.current = now)}>
        <ItemRow {...row} onPress={() => swiping.current || onPress()} />
      </SwipeToDelete>
    </Suspense>
  );
}
