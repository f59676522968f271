import type { Location } from '@companion/shared/market';

/** Gives the places to refuel in the systems of the given locations. */
export type FuelStops = (locationIds: readonly string[]) => string[];

/** One place for each orbit, since all are equally far. A station beats a landing on the ground. */
export function fuelStopsIn(
  byId: (id: string) => Location | undefined,
  refuelTerminalIds: readonly string[],
): FuelStops {
  const bySystem = new Map<string, Map<string, Location>>();
  for (const id of refuelTerminalIds) {
    const terminal = byId(id);
    if (!terminal) continue;
    const parent = byId(terminal.parentId ?? '');
    const place = parent?.kind === 'station' ? parent : terminal;
    // With no orbit its distance is only a guess, which is no basis for a fuel plan.
    if (place.orbitId === null) continue;
    const byOrbit = bySystem.get(place.systemId) ?? new Map<string, Location>();
    bySystem.set(place.systemId, byOrbit);
    if (byOrbit.get(place.orbitId)?.site !== 'space') byOrbit.set(place.orbitId, place);
  }
  return (locationIds) =>
    [...new Set(locationIds.map((id) => byId(id)?.systemId ?? ''))].flatMap((systemId) =>
      Array.from(bySystem.get(systemId)?.values() ?? [], ({ id }) => id),
    );
}
