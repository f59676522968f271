import type { Atlas } from '@companion/market/atlas';
import { fuelStopsIn, type FuelStops } from '@companion/rules/nav';
import type { TravelTable } from '@companion/shared/market';
import { oncePer, useAtlas, useTravelTable } from '@/lib/market/hooks';

const fuelStopsOf = oncePer((atlas: Atlas) =>
  oncePer((table: TravelTable) => fuelStopsIn(atlas.byId, table.refuelTerminalIds)),
);

export function useFuelStops(): FuelStops | undefined {
  const atlas = useAtlas();
  const table = useTravelTable().data;
  return atlas && table && fuelStopsOf(atlas)(table);
}
