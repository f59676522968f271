import {
  activeShipIn,
  fleetTotals,
  holdOfFleet,
  holdOfShip,
  type FleetTotals,
} from '@companion/rules/fleet';
import { WHOLE_FLEET, type Hold, type OwnedShip } from '@companion/shared/fleet';
import { useCallback, useMemo, useState } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { preloadRecords, useRecordsQuery } from '@/lib/db/records';
import { activeShipPreference, readShips, SHIPS } from './store';

export interface Fleet {
  /** False for the moment before the records are read, when `ships` is still empty. */
  loaded: boolean;
  ships: readonly OwnedShip[];
  /** Null only when there are no ships. */
  active: OwnedShip | null;
  totals: FleetTotals;
}

const FLEET = { ...SHIPS, key: ['ships'], read: readShips };

export const preloadFleet = (): Promise<void> => preloadRecords(FLEET);

export function useFleet(): Fleet {
  const { data } = useRecordsQuery(FLEET);
  const [activeId] = usePreference(activeShipPreference);
  return useMemo(() => {
    const ships = data ?? [];
    const active = activeShipIn(ships, activeId);
    return { loaded: data !== undefined, ships, active, totals: fleetTotals(ships) };
  }, [data, activeId]);
}

/** The chosen ship. Null, or a ship that has been deleted, gives the active one. */
export function useShip(choice: string | null): OwnedShip | null {
  const { ships, active } = useFleet();
  return ships.find(({ id }) => id === choice) ?? active;
}

/** What a tool is sized to. The choice is a ship's id, `WHOLE_FLEET`, or null for the active ship. */
export function useHold(choice: string | null): Hold | null {
  const { ships } = useFleet();
  const ship = useShip(choice);
  const fleet = choice === WHOLE_FLEET ? ships : null;
  return useMemo(() => ship && (fleet ? holdOfFleet(fleet) : holdOfShip(ship)), [ship, fleet]);
}

/**
 * State for a ship picker. It starts at the active ship, and goes back to it whenever another
 * ship becomes active, so that every tool follows Fleet at once.
 */
export function useShipChoice(): [choice: string | null, choose: (choice: string) => void] {
  const activeId = useFleet().active?.id;
  const [picked, setPicked] = useState<{ choice: string; whileActive?: string }>();
  if (picked && picked.whileActive !== activeId) setPicked(undefined);
  const choose = useCallback(
    (choice: string) => setPicked({ choice, whileActive: activeId }),
    [activeId],
  );
  return [picked?.choice ?? null, choose];
}
