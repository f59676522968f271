import { holdOfShip } from '@companion/rules/fleet';
import { freeHold } from '@companion/rules/ledger';
import { bestRoutePerShip, type Task } from '@companion/rules/trade';
import type { Hold } from '@companion/shared/fleet';
import { useMemo } from 'react';
import { useCargo } from '@/lib/cargo/hooks';
import { useFleet } from '@/lib/fleet/hooks';
import { indexOf, type Found } from './search';
import { useAfterthought } from './useAfterthought';

export interface ShipEarning {
  hold: Hold;
  /** Its best route's figure, of the kind that routes are ranked by. */
  earns: number;
}

function* compare({ market, query }: Found<Hold>, holds: Hold[]): Task<ShipEarning[]> {
  const routes = yield* bestRoutePerShip(yield* indexOf(market), query, holds);
  const measure = query.options?.rankBy ?? 'profit';
  const inUse = ({ hold }: ShipEarning) => Number(hold.shipId === query.ship.shipId);
  return holds
    .map((hold, at) => ({ hold, earns: routes[at]?.[measure] ?? 0 }))
    .sort((a, b) => b.earns - a.earns || inUse(b) - inUse(a));
}

/**
 * The fleet's flyable cargo ships, best earner first. `wanted` is false when there is no choice
 * to make.
 */
export function useShipEarnings(found: Found<Hold> | undefined) {
  const { ships } = useFleet();
  const cargo = useCargo();
  const holds = useMemo(
    () =>
      ships
        .filter(({ hull, cargoScu }) => hull.category === 'ship' && !hull.concept && cargoScu >= 1)
        .map((ship) => freeHold(holdOfShip(ship), cargo ?? [])),
    [ships, cargo],
  );
  const wanted = holds.length > 1;
  const start = useMemo(
    () => (wanted && found ? () => compare(found, holds) : null),
    [wanted, found, holds],
  );
  const { result, current } = useAfterthought(start);
  return { wanted, earnings: result ?? [], current };
}
