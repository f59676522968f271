import type { LoggedPlace } from '@companion/shared/journal';
import type { Location } from '@companion/shared/market';
import { plainWords } from '@companion/shared/search';

export interface MarketPlace {
  id: string;
  name: string;
  /** Its commodity terminals. */
  terminals: readonly Location[];
}

/** Null for a place that the market does not know, or that the name could mean several of. */
export type PlaceFinder = (logged: LoggedPlace | null) => MarketPlace | null;

interface Known extends MarketPlace {
  system: string;
  names: string[];
}

function knownPlaces(locations: readonly Location[]): Known[] {
  const systems = new Map<string, string>();
  const terminalsAt = new Map<string | null, Location[]>();
  for (const location of locations) {
    if (location.kind === 'system') systems.set(location.id, plainWords(location.name));
    if (location.terminal?.service !== 'commodity') continue;
    terminalsAt.set(location.parentId, [...(terminalsAt.get(location.parentId) ?? []), location]);
  }
  return locations
    .filter(({ kind }) => kind === 'station')
    .map(({ id, name, systemId }) => {
      const terminals = terminalsAt.get(id) ?? [];
      // Some places are known by their terminal's name, as GrimHEX is.
      const names = [name, ...terminals.map(({ terminal }) => terminal!.shortName)].map(plainWords);
      return { id, name, terminals, names, system: systems.get(systemId) ?? '' };
    });
}

const joined = (words: string) => words.replace(/ /g, '');

/** The log says "Checkmate" or "ARC-L1" where the provider has a longer name. */
export function placeFinder(locations: readonly Location[]): PlaceFinder {
  let known: Known[] | undefined;
  const found = new Map<string, MarketPlace | null>();

  function search({ name, system }: LoggedPlace): MarketPlace | null {
    known ??= knownPlaces(locations);
    const [words, systemWords] = [plainWords(name), plainWords(system ?? '')];
    const near = known.filter((place) => !systemWords || place.system === systemWords);
    const whose = (fits: (known: string) => boolean) =>
      near.filter(({ names }) => names.some(fits));
    const exact = whose((each) => joined(each) === joined(words));
    const matches = exact.length > 0 ? exact : whose((each) => each.startsWith(`${words} `));
    const trading = matches.filter(({ terminals }) => terminals.length > 0);
    const best = trading.length > 0 ? trading : matches;
    return best.length === 1 ? best[0]! : null;
  }

  return (logged) => {
    if (!logged) return null;
    const key = `${logged.system} ${logged.name}`;
    if (!found.has(key)) found.set(key, search(logged));
    return found.get(key) ?? null;
  };
}
