import { isHauled, isOpenContract, lastTicked, type NamedPlace } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { useMemo } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { useLastKnownPlace } from '@/lib/map/hooks';
import { useAtlas } from '@/lib/market/hooks';
import { useHaulContracts } from './hooks';
import { leftOutPreference, startPreference } from './preferences';

export interface Haul {
  open: ContractWithStops[];
  /** On the route: the open ones not left out, and those finished along it. */
  chosen: ContractWithStops[];
  leftOut: ContractWithStops[];
  start: NamedPlace | null;
  /** Where the last stop was ticked. */
  reached: NamedPlace | null;
}

/** Undefined while it loads. */
export function useHaul(): Haul | undefined {
  const data = useHaulContracts();
  const [leftOutIds] = usePreference(leftOutPreference);
  const [chosenStart] = usePreference(startPreference);
  const hereId = useLastKnownPlace();
  const atlas = useAtlas();
  // Once a stop is ticked the route goes on from it, and no landing plans it again.
  const begun = !!chosenStart || !!(data && lastTicked(data));
  const here = begun || !hereId ? undefined : atlas?.byId(hereId);
  return useMemo(() => {
    if (!data) return undefined;
    const chosen = data.filter(
      (contract) => isHauled(contract) && !leftOutIds.includes(contract.id),
    );
    const open = data.filter(isOpenContract);
    const leftOut = open.filter(({ id }) => leftOutIds.includes(id));
    const start = here ? { locationId: here.id, locationName: here.name } : chosenStart;
    return { open, chosen, leftOut, start, reached: lastTicked(chosen) };
  }, [data, leftOutIds, chosenStart, here]);
}
