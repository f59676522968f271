import type { Location } from '@companion/shared/market';
import { gazetteerOf, nearestPlace } from './gazetteer';
import { DEPOTS, LAGRANGE_CODE } from './printed-names';
import { keyOf } from './spelling';

type Meanings = (name: string) => string[];

/** Locations come parents first, and a parent wins over a child of the same name. */
const parentsLast = (locations: readonly Location[]) => [...locations].reverse();

/** For a name that is no station's own: a slip, a printed form, a body or a terminal. */
function looserMeanings(locations: readonly Location[]): Meanings {
  const gazetteer = gazetteerOf(locations, []);
  const others = new Map(gazetteer.bodies.map(({ key, ids }) => [key, ids[0]!]));
  for (const { id, kind, name } of parentsLast(locations)) {
    if (kind !== 'station') others.set(keyOf(name), id);
  }
  return (name) => {
    const match = nearestPlace(gazetteer, name.trim());
    if (match?.sure && match.known.ids.length > 0) return match.known.ids;
    const other = others.get(keyOf(name));
    return other ? [other] : [];
  };
}

/** The ids of the cached locations that a typed or scanned name can mean: two for "Stanton Gateway". */
export function placeMeanings(locations: readonly Location[]): Meanings {
  const places = new Map<string, string>();
  for (const { id, name } of parentsLast(locations).filter(({ kind }) => kind === 'station')) {
    const code = LAGRANGE_CODE.exec(name)?.[0];
    if (code) places.set(keyOf(code), id);
    places.set(keyOf(name), id);
  }
  // Most names are exact, and the looser index takes several times as long to make.
  let looser: Meanings | undefined;
  return (name) => {
    const place = places.get(keyOf(name));
    return place ? [place] : (looser ??= looserMeanings(locations))(name);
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
