import type { Hold } from '@companion/shared/fleet';
import { useMemo } from 'react';
import { useFreeHold } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { useHold } from '@/lib/fleet/hooks';
import { budgetPreference, maxLegsPreference, tradeStartPreference } from './preferences';
import type { RouteWish } from './search';

/** What Trade's form asks for, in the room that is free. Null until there is a ship. */
export function useTradeWish(shipChoice: string | null): RouteWish<Hold> | null {
  const ship = useFreeHold(useHold(shipChoice));
  const [startId] = usePreference(tradeStartPreference);
  const [budget] = usePreference(budgetPreference);
  const [maxLegs] = usePreference(maxLegsPreference);
  return useMemo(
    () => ship && { ship, startId, budget, maxLegs },
    [ship, startId, budget, maxLegs],
  );
}
