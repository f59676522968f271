import { lossIn, type JournalEvent, type LoggedPlace } from '@companion/shared/journal';
import type { Location } from '@companion/shared/market';
import { plainWords } from '@companion/shared/search';
import { placeFinder } from '../follow/places';

/** The id of the station, planet or moon that the log means, or null if the market has none such. */
export type Locator = (place: LoggedPlace | null) => string | null;

export function locator(locations: readonly Location[]): Locator {
  const findPlace = placeFinder(locations);
  const bodies = new Map(
    locations
      .filter(({ kind }) => kind === 'planet' || kind === 'moon')
      .map(({ id, name }) => [plainWords(name), id]),
  );
  // Bodies come first, or "ArcCorp" could pass for the start of an outpost's name.
  return (place) => place && (bodies.get(plainWords(place.name)) ?? findPlace(place)?.id ?? null);
}

/** Where the quantum route leads that is set and not yet flown. `events` are newest first. */
export function quantumTarget(events: readonly JournalEvent[]): LoggedPlace | null {
  for (const event of events) {
    // The game logs no abandoned route, but being seen somewhere or dying ends one.
    if (event.session !== events[0]!.session || event.kind === 'location' || lossIn(event)) break;
    if (event.kind === 'travel' && event.data) {
      return event.data.step === 'target' ? event.data.place : null;
    }
  }
  return null;
}

export interface Mishap {
  /** On the PC's clock. */
  ts: number;
  of: 'life' | 'ship';
}

const sameHull = (a: string, b: string) =>
  plainWords(a).includes(plainWords(b)) || plainWords(b).includes(plainWords(a));

/**
 * The latest death or lost ship that may have cost a ship its cargo. A deal made afterwards shows
 * that the cargo survived, so `since` is the ship's last one, on the PC's clock.
 */
export function mishapSince(
  events: readonly JournalEvent[],
  since: number,
  hullName: string | null,
): Mishap | null {
  for (const event of events) {
    const loss = event.ts > since && lossIn(event);
    if (!loss) continue;
    if (loss.of === 'ship' && loss.hull && hullName && !sameHull(loss.hull, hullName)) continue;
    return { ts: event.ts, of: loss.of };
  }
  return null;
}
