import {
  fuelStopsIn,
  planFlight,
  type FlightPlan,
  type FuelStops,
  type QuantumDrive,
} from '@companion/rules/nav';
import { useAtlas, useTravelModel, useTravelTable } from '@/lib/market/hooks';

interface Asked extends QuantumDrive {
  fromId: string;
  toId: string;
}

export function useFuelStops(): FuelStops | undefined {
  const atlas = useAtlas();
  const table = useTravelTable().data;
  return atlas && table && fuelStopsIn(atlas.byId, table.refuelTerminalIds);
}

export function useFlightPlan({ fromId, toId, ...drive }: Asked): FlightPlan | undefined {
  const travel = useTravelModel();
  const fuelStops = useFuelStops();
  return travel && fuelStops && planFlight({ travel, fuelStops, drive, fromId, toId });
}
