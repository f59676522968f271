import { placeFinder } from '@companion/rules/contract-text';
import { fuelPlanner, haulMap, type FuelPlanner, type HaulMap } from '@companion/rules/hauling';
import { fuelStopsIn, shortestDrive } from '@companion/rules/nav';
import { createTravelModel, type TravelModel } from '@companion/rules/travel';
import type { OwnedShip } from '@companion/shared/fleet';
import type { Location } from '@companion/shared/market';
import { useMemo } from 'react';
import { oncePer, useAtlas, useTravelModel, useTravelTable } from '@/lib/market/hooks';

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

export function useFuelPlanner(ships: readonly OwnedShip[]): FuelPlanner | undefined {
  const atlas = useAtlas();
  const travel = useTravelModel();
  const table = useTravelTable().data;
  return useMemo(() => {
    const drive = shortestDrive(ships);
    if (!drive || !atlas || !travel || !table) return undefined;
    return fuelPlanner(travel, fuelStopsIn(atlas.byId, table.refuelTerminalIds), drive);
  }, [ships, atlas, travel, table]);
}
