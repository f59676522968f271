import type { Location } from '@companion/shared/market';
import { plainWords } from '@companion/shared/search';
import type { TravelModel } from '../travel';
import type { HaulSetting } from './order-stops';

export interface NamedPlace {
  locationId: string | null;
  locationName: string;
}

export interface HaulMap extends Pick<HaulSetting, 'distance' | 'isKnown'> {
  travel: TravelModel;
  /** One value for every way of naming a place: its id if it is on the map, or else its words. */
  placeOf(named: NamedPlace): string;
}

/**
 * Names are looked up here rather than only on saving, so that a contract entered with no market
 * at hand gains its distances once there is one.
 */
export function haulMap(
  locations: readonly Location[],
  travel: TravelModel,
  idOfName: (name: string) => string | null,
): HaulMap {
  const byId = new Map(locations.map((location) => [location.id, location]));
  const isKnown = (place: string) => byId.has(place);

  const found = new Map<string, string | null>();

  /** Remembered, since a forgiving look-up costs more than ordering the stops. */
  function idOf(name: string): string | null {
    if (!found.has(name)) found.set(name, idOfName(name));
    return found.get(name) ?? null;
  }

  function placeOf({ locationId, locationName }: NamedPlace): string {
    const location = byId.get(locationId ?? '') ?? byId.get(idOf(locationName) ?? '');
    if (!location) return `typed ${plainWords(locationName) || locationName}`;
    const parent = byId.get(location.parentId ?? '');
    return location.kind === 'terminal' && parent?.kind === 'station' ? parent.id : location.id;
  }

  return {
    travel,
    placeOf,
    isKnown,
    distance: (from, to) => (isKnown(from) && isKnown(to) ? travel.between(from, to).gm : null),
  };
}
