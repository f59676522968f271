import type { Location } from '@companion/shared/market';
import { gazetteerOf, nearestPlace } from './gazetteer';
import { DEPOTS, LAGRANGE_CODE } from './printed-names';
import { keyOf } from './spelling';

/** The ids of the cached locations that a typed or scanned name can mean: two for "Stanton Gateway". */
export function placeMeanings(locations: readonly Location[]): (name: string) => string[] {
  const gazetteer = gazetteerOf(locations, []);
  const places = new Map<string, string>();
  const others = new Map(gazetteer.bodies.map(({ key, ids }) => [key, ids[0]!]));
  // Locations come parents first, and a parent wins over a child of the same name.
  for (const { id, kind, name } of [...locations].reverse()) {
    const code = kind === 'station' && LAGRANGE_CODE.exec(name)?.[0];
    if (code) places.set(keyOf(code), id);
    (kind === 'station' ? places : others).set(keyOf(name), id);
  }
  return (name) => {
    const place = places.get(keyOf(name));
    if (place) return [place];
    const match = nearestPlace(gazetteer, name.trim());
    if (match?.sure && match.known.ids.length > 0) return match.known.ids;
    const other = others.get(keyOf(name));
    return other ? [other] : [];
  };
}

/** Finds the id of the one location that a name means. Null when it is unknown or fits two. */
export function placeFinder(locations: readonly Location[]): (name: string) => string | null {
  const meaningsOf = placeMeanings(locations);
  return (name) => {
    const [id = null, other] = meaningsOf(name);
    return other ? null : id;
  };
}

/** The planet of a typed depot that the market does not list. */
export const depotBody = (name: string): string | undefined =>
  Object.keys(DEPOTS).find((body) => DEPOTS[body]!.map(keyOf).includes(keyOf(name)));
