import type { Commodity, Location } from '@companion/shared/market';
import { asPrefix, keyOf } from './spelling';

/** A name as contracts print it, with the records that it can mean. */
export interface KnownName {
  name: string;
  key: string;
  /** Its digits, in key letters. In "Mining Area 045" another digit is another place, not a slip. */
  numbers: string[];
  ids: string[];
}

export interface NameMatch {
  known: KnownName;
  /** Near enough to this name, and far enough from every other, to need no second look. */
  sure: boolean;
}

export interface Gazetteer {
  places: KnownName[];
  commodities: KnownName[];
  systemOf: Map<string, string>;
}

/** A pickup at one of Stanton's Lagrange stations starts with its code, such as HUR-L1. */
export const LAGRANGE_CODE = /^[A-Z]{3} ?- ?L\S{1,2}\s+/i;
/** A drop goes on to say where the place is: "above Hurston", "on Pyro II". In key letters. */
const WHEREABOUTS = /^(.{0,2}$|[oa]n|a[tl]|in|ab.ve)/;
const LETTERS_PER_SURE_EDIT = 7;
const LETTERS_PER_EDIT = 4;

/** Contracts name a city by its spaceport, and one station by its nickname. */
const OTHER_NAMES = new Map([
  ['Lorville', ['Teasa Spaceport']],
  ['Area 18', ['Riker Memorial Spaceport']],
  ['Orison', ['August Dunlow Spaceport']],
  ['New Babbage', ['NB Int. Spaceport', 'New Babbage Interstellar Spaceport']],
  ['Green Imperial Housing Exchange', ['Grim HEX']],
]);

function knownNames(entries: [name: string, id: string][]): KnownName[] {
  const byKey = new Map<string, KnownName>();
  for (const [name, id] of entries) {
    const key = keyOf(name);
    const known = byKey.get(key) ?? {
      name,
      key,
      numbers: (name.match(/\d+/g) ?? []).map(keyOf),
      ids: [],
    };
    if (!known.ids.includes(id)) known.ids.push(id);
    if (key) byKey.set(key, known);
  }
  return [...byKey.values()];
}

/** The provider says "Stanton Gateway (Pyro)" and "Checkmate Station" where contracts say less. */
function printedNames(name: string): string[] {
  const bare = name.replace(LAGRANGE_CODE, '').replace(/ \(.*\)$/, '');
  const short = /^\S+ Station$/.test(bare) ? [bare.replace(' Station', '')] : [];
  return [bare, ...short, ...(OTHER_NAMES.get(bare) ?? [])];
}

export function gazetteerOf(
  locations: readonly Location[],
  commodities: readonly Commodity[],
): Gazetteer {
  const places = locations.filter(({ kind }) => kind === 'station');
  return {
    places: knownNames(
      places.flatMap(({ id, name }) =>
        printedNames(name).map((one): [string, string] => [one, id]),
      ),
    ),
    commodities: knownNames(commodities.map(({ id, name }) => [name, id])),
    systemOf: new Map(places.map(({ id, systemId }) => [id, systemId])),
  };
}

function nearest(names: KnownName[], text: string, mayFollow: RegExp): NameMatch | null {
  const key = keyOf(text);
  const [best, ...others] = names
    .filter(({ numbers }) => numbers.every((number) => key.includes(number)))
    .map((known) => {
      const { edits, rest } = asPrefix(known.key, key);
      return { known, edits: mayFollow.test(rest) ? edits : edits + rest.length };
    })
    .filter(({ known, edits }) => edits <= known.key.length / LETTERS_PER_EDIT + 1)
    .sort((a, b) => a.edits - b.edits || b.known.key.length - a.known.key.length);
  if (!best || best.edits > best.known.key.length / LETTERS_PER_EDIT) return null;

  const { known, edits } = best;
  const rival = others.find((other) => other.known.ids[0] !== known.ids[0]);
  const slip = edits <= Math.min(2, known.key.length / LETTERS_PER_SURE_EDIT);
  return { known, sure: edits === 0 || (slip && (rival?.edits ?? Infinity) > edits + 1) };
}

export const nearestPlace = ({ places }: Gazetteer, text: string): NameMatch | null =>
  nearest(places, text.replace(LAGRANGE_CODE, ''), WHEREABOUTS);

export const nearestCommodity = ({ commodities }: Gazetteer, text: string): NameMatch | null =>
  nearest(commodities, text, /^$/);

/**
 * Finds the cached location that a typed or scanned name means: its id, or null when the name is
 * unknown or fits two places, as "Stanton Gateway" does.
 */
export function placeFinder(locations: readonly Location[]): (name: string) => string | null {
  const gazetteer = gazetteerOf(locations, []);
  // Locations come parents first, and a place wins over a terminal of the same name.
  const exact = new Map(locations.map(({ id, name }) => [keyOf(name), id] as const).reverse());
  return (name) => {
    const id = exact.get(keyOf(name));
    if (id && gazetteer.systemOf.has(id)) return id;
    const match = nearestPlace(gazetteer, name.trim());
    return match?.sure && match.known.ids.length === 1 ? match.known.ids[0]! : (id ?? null);
  };
}
