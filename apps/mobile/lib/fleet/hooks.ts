import {
  activeShipIn,
  fleetTotals,
  holdOfFleet,
  holdOfShip,
  type FleetTotals,
} from '@companion/rules/fleet';
import { WHOLE_FLEET, type Hold, type OwnedShip } from '@companion/shared/fleet';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { definePreference, usePreference } from '@/lib/db/preferences';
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

const pickedShip = z.object({ choice: z.string(), whileActive: z.string() }).nullable();

const PICKED = {
  trade: definePreference('trade.ship', pickedShip, null, 'records'),
  haul: definePreference('haul.ship', pickedShip, null, 'records'),
  nav: definePreference('nav.ship', pickedShip, null, 'records'),
};

/**
 * A tool's ship, kept across restarts. It starts at the active ship, and goes back to it whenever
 * another ship becomes active, so that every tool follows Fleet at once.
 */
export function useShipChoice(
  tool: keyof typeof PICKED,
): [choice: string | null, choose: (choice: string) => void] {
  const activeId = useFleet().active?.id;
  const [picked, setPicked] = usePreference(PICKED[tool]);
  const overtaken = !!activeId && !!picked && picked.whileActive !== activeId;
  useEffect(() => {
    if (overtaken) void setPicked(null);
  }, [overtaken, setPicked]);
  const choose = (choice: string) => void setPicked({ choice, whileActive: activeId ?? '' });
  return [picked && !overtaken ? picked.choice : null, choose];
}
