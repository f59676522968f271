import { fuelStopsIn, planFlight, type FlightPlan, type QuantumDrive } from '@companion/rules/nav';
import { useMemo } from 'react';
import { useAtlas, useTravelModel, useTravelTable } from '@/lib/market/hooks';

interface Asked extends QuantumDrive {
  fromId: string;
  toId: string;
}

export function useFlightPlan({ fromId, toId, tankScu, scuPerGm }: Asked): FlightPlan | undefined {
  const atlas = useAtlas();
  const travel = useTravelModel();
  const table = useTravelTable().data;
  const fuelStops = useMemo(
    () => atlas && table && fuelStopsIn(atlas.byId, table.refuelTerminalIds),
    [atlas, table],
  );
  return useMemo(
    () =>
      travel &&
      fuelStops &&
      planFlight({ travel, fuelStops, drive: { tankScu, scuPerGm }, fromId, toId }),
    [travel, fuelStops, fromId, toId, tankScu, scuPerGm],
  );
}
