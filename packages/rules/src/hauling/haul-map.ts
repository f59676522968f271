import type { Location } from '@companion/shared/market';
import { plainWords } from '@companion/shared/search';
import { INSIDE_ORBIT_GM, type TravelModel, type Trip } from '../travel';
import { approachMinutes } from '../travel/time';
import type { HaulSetting } from './order-stops';

export interface NamedPlace {
  locationId: string | null;
  locationName: string;
  bodyName?: string | null;
}

export interface HaulMap {
  travel: TravelModel;
  /** One value for every way of naming a place: its id if the market lists it, or else its words. */
  placeOf(named: NamedPlace): string;
  /** The distances between these places and any that the market lists. */
  chartOf(places: readonly NamedPlace[]): HaulChart;
}

export interface HaulChart extends Pick<HaulSetting, 'distance' | 'isKnown'> {
  /** The location that a place is measured at: itself, or the body of an unlisted depot. */
  locationOf(place: string): string | null;
  /** Between two different places. Null where either is not on the map. */
  trip(from: string, to: string): Trip | null;
}

const ACROSS_ONE_BODY: Trip = {
  gm: INSIDE_ORBIT_GM,
  jumps: 0,
  minutes: 2 * approachMinutes(false),
  guessed: false,
};

export function memoized<Result>(work: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(key)));
    return result;
  };
}

/**
 * Names are looked up here rather than only on saving, so that a contract entered with no market
 * at hand gains its distances once there is one. Every tick plans again, so answers are kept.
 */
export function haulMap(
  locations: readonly Location[],
  travel: TravelModel,
  idOfName: (name: string) => string | null,
): HaulMap {
  const byId = new Map(locations.map((location) => [location.id, location]));
  const named = memoized((name) => byId.get(idOfName(name) ?? '') ?? null);
  const typed = memoized((name) => `typed ${plainWords(name) || name}`);
  const tripsFrom = memoized((from) => memoized((to) => travel.between(from, to)));

  function placeOf({ locationId, locationName }: NamedPlace): string {
    const location = byId.get(locationId ?? '') ?? named(locationName);
    if (!location) return typed(locationName);
    const parent = byId.get(location.parentId ?? '');
    return location.kind === 'terminal' && parent?.kind === 'station' ? parent.id : location.id;
  }

  function chartOf(places: readonly NamedPlace[]): HaulChart {
    // The game names the body only at a drop, so one mention places the depot for every stop there.
    const bodies = new Map<string, string>();
    for (const place of places) {
      const body = place.bodyName && named(place.bodyName);
      if (body) bodies.set(placeOf(place), body.id);
    }
    const locationOf = (place: string) => (byId.has(place) ? place : (bodies.get(place) ?? null));

    function trip(from: string, to: string): Trip | null {
      const fromId = locationOf(from);
      const toId = locationOf(to);
      if (fromId === null || toId === null) return null;
      return fromId === toId ? ACROSS_ONE_BODY : tripsFrom(fromId)(toId);
    }
    return {
      locationOf,
      trip,
      isKnown: (place) => locationOf(place) !== null,
      distance: (from, to) => trip(from, to)?.gm ?? null,
    };
  }

  return { travel, placeOf, chartOf };
}
