import { placeFinder } from '@companion/rules/contract-text';
import {
  haulMap,
  isHauled,
  isOpenContract,
  lastTicked,
  type HaulMap,
  type NamedPlace,
} from '@companion/rules/hauling';
import { createTravelModel, type TravelModel } from '@companion/rules/travel';
import type { ContractWithStops } from '@companion/shared/contracts';
import type { Location } from '@companion/shared/market';
import { useMemo } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { useRecordsQuery } from '@/lib/db/records';
import { oncePer, useAtlas, useTravelModel } from '@/lib/market/hooks';
import { CONTRACT_TABLES, listHaulContracts } from './contracts';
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
  const { data } = useRecordsQuery({
    key: ['contracts', 'haul'],
    tables: CONTRACT_TABLES,
    read: listHaulContracts,
  });
  const [leftOutIds] = usePreference(leftOutPreference);
  const [start] = usePreference(startPreference);
  return useMemo(() => {
    if (!data) return undefined;
    const chosen = data.filter(
      (contract) => isHauled(contract) && !leftOutIds.includes(contract.id),
    );
    const open = data.filter(isOpenContract);
    const leftOut = open.filter(({ id }) => leftOutIds.includes(id));
    return { open, chosen, leftOut, start, reached: lastTicked(chosen) };
  }, [data, leftOutIds, start]);
}

const mapOf = oncePer((locations: readonly Location[]) => {
  let find: ReturnType<typeof placeFinder> | undefined;
  const idOfName = (name: string) => (find ??= placeFinder(locations))(name);
  return oncePer((travel: TravelModel) => haulMap(locations, travel, idOfName));
});

const NO_MAP = haulMap([], createTravelModel([]), () => null);

/** With no market at hand every place is known by its name alone. */
export function useHaulMap(): HaulMap {
  const atlas = useAtlas();
  const travel = useTravelModel();
  return atlas && travel ? mapOf(atlas.all)(travel) : NO_MAP;
}
