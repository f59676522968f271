import type { Commodity, Location } from '@companion/shared/market';
import { DEPOTS, LAGRANGE_CODE, printedNames } from './printed-names';
import { asPrefix, keyOf } from './spelling';

/** A name as contracts print it, with the records that it can mean. */
export interface KnownName {
  name: string;
  key: string;
  /** Its digits, in key letters. In "Mining Area 045" another digit is another place, not a slip. */
  numbers: string[];
  /** Empty for a depot that the market lacks. */
  ids: string[];
  /** The planet that such a depot is on. */
  body?: string;
}

export interface NameMatch {
  known: KnownName;
  /** Near enough to this name, and far enough from every other, to need no second look. */
  sure: boolean;
}

export interface Gazetteer {
  places: KnownName[];
  /** What a place can be on, above or in. */
  bodies: KnownName[];
  commodities: KnownName[];
  systemOf: Map<string, string>;
}

/** A drop goes on to say where the place is: "above Hurston", "on Pyro II". In key letters. */
const WHEREABOUTS = /^(.{0,2}$|[oa]n|a[tl]|in|ab.ve)/;
const LETTERS_PER_SURE_EDIT = 7;
const LETTERS_PER_EDIT = 4;
/** A shorter start of a name could be anything. */
const LEAST_START = 8;

type Entry = { name: string; id?: string; body?: string };

function knownNames(entries: readonly Entry[]): KnownName[] {
  const byKey = new Map<string, KnownName>();
  for (const { name, id, body } of entries) {
    const key = keyOf(name);
    const numbers = (name.match(/\d+/g) ?? []).map(keyOf);
    const known = byKey.get(key) ?? { name, key, numbers, ids: [], body };
    if (id && !known.ids.includes(id)) known.ids.push(id);
    if (key) byKey.set(key, known);
  }
  return [...byKey.values()];
}

const asPrinted = (locations: Location[]): Entry[] =>
  locations.flatMap(({ id, name }) => printedNames(name).map((one) => ({ id, name: one })));

const isBody = ({ kind, site }: Location) =>
  kind === 'planet' || kind === 'moon' || site === 'city';

export function gazetteerOf(
  locations: readonly Location[],
  commodities: readonly Commodity[],
): Gazetteer {
  const places = locations.filter(({ kind }) => kind === 'station');
  const depots = Object.entries(DEPOTS).flatMap(([body, names]) =>
    names.map((name) => ({ name, body })),
  );
  return {
    places: knownNames([...asPrinted(places), ...depots]),
    bodies: knownNames(asPrinted(locations.filter(isBody))),
    commodities: knownNames(commodities),
    systemOf: new Map(places.map(({ id, systemId }) => [id, systemId])),
  };
}

/** The same for every name of one thing. */
export const identityOf = ({ ids, name }: KnownName): string => ids[0] ?? name;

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
  const rival = others.find((other) => identityOf(other.known) !== identityOf(known));
  const slip = edits <= Math.min(2, known.key.length / LETTERS_PER_SURE_EDIT);
  return { known, sure: edits === 0 || (slip && (rival?.edits ?? Infinity) > edits + 1) };
}

/** The one name that starts so, for a name whose second line was lost. */
function completed(names: KnownName[], text: string): NameMatch | null {
  const key = keyOf(text);
  const [known, other] = names.filter((name) => name.key.startsWith(key));
  if (!known || other || key.length < LEAST_START) return null;
  return { known, sure: known.key === key + keyOf('Station') };
}

export function nearestPlace({ places }: Gazetteer, text: string): NameMatch | null {
  const bare = text.replace(LAGRANGE_CODE, '');
  const match = nearest(places, bare, WHEREABOUTS);
  return match?.sure ? match : (completed(places, bare) ?? match);
}

export const nearestBody = ({ bodies }: Gazetteer, text: string): NameMatch | null =>
  nearest(bodies, text, /^$/);

export const nearestCommodity = ({ commodities }: Gazetteer, text: string): NameMatch | null =>
  nearest(commodities, text, /^$/);
