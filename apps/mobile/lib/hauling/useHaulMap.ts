import { placeFinder } from '@companion/rules/contract-text';
import { haulMap, type HaulMap } from '@companion/rules/hauling';
import { createTravelModel, type TravelModel } from '@companion/rules/travel';
import type { Location } from '@companion/shared/market';
import { oncePer, useAtlas, useTravelModel } from '@/lib/market/hooks';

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
