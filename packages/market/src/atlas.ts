import type { Location } from '@companion/shared/market';
import { sortedByName } from '@companion/shared/names';
import type { SearchText } from '@companion/shared/search';

/** Look-ups over the location tree. An id that it does not know gives nothing, never an error. */
export interface Atlas {
  all: readonly Location[];
  byId(id: string): Location | undefined;
  /** A terminal's short name, or any other location's name. */
  name(id: string): string;
  /** From the system down to the location itself. */
  path(id: string): Location[];
  /** What lies around it, nearest first: "Wala · ArcCorp · Stanton". */
  where(id: string): string;
  /** In order of name. Null gives the systems. */
  children(id: string | null): readonly Location[];
  /** Every terminal at or below the location. */
  terminalsUnder(id: string): Location[];
}

export const shortName = (location: Location) => location.terminal?.shortName ?? location.name;

export function createAtlas(all: readonly Location[]): Atlas {
  const index = new Map(all.map((location) => [location.id, location]));
  let families: Map<string | null, Location[]> | undefined;

  function path(id: string): Location[] {
    const chain: Location[] = [];
    for (let at = index.get(id); at; at = index.get(at.parentId ?? '')) chain.unshift(at);
    return chain;
  }

  function children(id: string | null): readonly Location[] {
    if (!families) {
      families = new Map();
      for (const location of sortedByName(all, ({ name }) => name)) {
        const siblings = families.get(location.parentId);
        if (siblings) siblings.push(location);
        else families.set(location.parentId, [location]);
      }
    }
    return families.get(id) ?? [];
  }

  function name(id: string): string {
    const location = index.get(id);
    return location ? shortName(location) : 'Unknown location';
  }

  function terminalsUnder(id: string): Location[] {
    const location = index.get(id);
    if (location?.kind === 'terminal') return [location];
    return children(id).flatMap((child) => terminalsUnder(child.id));
  }

  function where(id: string): string {
    const [own, ...around] = path(id).reverse();
    // A terminal is often named after its place, which then says nothing more.
    const repeats = (place: Location) =>
      place.kind === 'station' && (own?.name === place.name || name(id).includes(place.name));
    return around
      .filter((each) => !repeats(each))
      .map((each) => each.name)
      .join(' · ');
  }

  return { all, byId: (id) => index.get(id), name, path, where, children, terminalsUnder };
}

/** A location is found by its own names and by those of everything around it. */
export const locationText = (atlas: Atlas, location: Location): SearchText => ({
  name: shortName(location),
  also: atlas
    .path(location.id)
    .map(({ name }) => name)
    .join(' '),
});
