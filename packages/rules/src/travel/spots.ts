import type { Location } from '@companion/shared/market';

/** Where a ship parks for a location. The terminals of one place share a spot. */
export interface Spot {
  placeId: string;
  systemId: string | null;
  orbitId: string | null;
  inSpace: boolean;
}

export function spotFinder(locations: readonly Location[]): (id: string) => Spot {
  const byId = new Map(locations.map((location) => [location.id, location]));
  const spots = new Map<string, Spot>();

  function locate(id: string): Spot {
    const location = byId.get(id);
    if (!location) return { placeId: id, systemId: null, orbitId: null, inSpace: false };
    const parent = byId.get(location.parentId ?? '');
    const place = location.kind === 'terminal' && parent?.kind === 'station' ? parent : location;
    return {
      placeId: place.id,
      systemId: location.systemId,
      orbitId: location.orbitId ?? parent?.orbitId ?? null,
      inSpace: place.site === 'space' || place.kind === 'system',
    };
  }

  return (id) => spots.get(id) ?? spots.set(id, locate(id)).get(id)!;
}
