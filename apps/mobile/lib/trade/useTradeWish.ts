import { freeHold } from '@companion/rules/ledger';
import type { Hold } from '@companion/shared/fleet';
import { useMemo } from 'react';
import { useCargo } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { useHold } from '@/lib/fleet/hooks';
import { budgetPreference, maxLegsPreference, tradeStartPreference } from './preferences';
import type { RouteWish } from './search';

/** What Trade's form asks for, in the room that is free. Null until there is a ship. */
export function useTradeWish(shipChoice: string | null): RouteWish<Hold> | null {
  const hold = useHold(shipChoice);
  const cargo = useCargo();
  const [startId] = usePreference(tradeStartPreference);
  const [budget] = usePreference(budgetPreference);
  const [maxLegs] = usePreference(maxLegsPreference);
  return useMemo(
    () => (hold && cargo ? { ship: freeHold(hold, cargo), startId, budget, maxLegs } : null),
    [hold, cargo, startId, budget, maxLegs],
  );
}
