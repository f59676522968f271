import {
  eventId,
  JOURNAL_LENGTH,
  type JournalEvent,
  type JournalKind,
  type JournalUpdate,
} from '@companion/shared/journal';
import { searchOver } from '@companion/shared/search';

/** Two clocks this close are both right, and the gap is only the time that a message took. */
const AGREEING_CLOCKS_MS = 2_000;
/** The bridge holds a trade for three seconds, and sends anything else at once. */
const OLDEST_LIVE_MS = 4_000;

/** `held` is newest first, as is the result. An event that is already held is not added again. */
export function withArrivals(
  held: readonly JournalEvent[],
  arrivals: readonly JournalEvent[],
): readonly JournalEvent[] {
  if (arrivals.length === 0) return held;
  const events = [...held];
  const ids = new Set(held.map(eventId));
  for (const event of arrivals) {
    if (ids.has(eventId(event))) continue;
    ids.add(eventId(event));
    // By time too, since a log that was cut back starts its offsets again.
    const isLater = (other?: JournalEvent) =>
      other?.session === event.session && other.offset > event.offset && other.ts >= event.ts;
    // A log's events stay together, even when the player returns to it from another channel's.
    let at = Math.max(
      0,
      events.findIndex(({ session }) => session === event.session),
    );
    while (isLater(events[at])) at++;
    events.splice(at, 0, event);
  }
  return events.slice(0, JOURNAL_LENGTH);
}

/** `gap` is by how much this device's clock was ahead of a message's time. */
export const clockSkewOf = (gap: number): number => (Math.abs(gap) > AGREEING_CLOCKS_MS ? gap : 0);

/**
 * Added to the times of an update's events, it gives this device's. It goes by their age alone, so
 * neither clock need be right. A `live` update's newest event has only just happened.
 */
export function shiftFor({ events, sentAt }: JournalUpdate, now: number, live: boolean): number {
  const newest = Math.max(...events.map(({ ts }) => ts));
  const age = Math.min(Math.max(0, sentAt - newest), live ? OLDEST_LIVE_MS : Infinity);
  return now - age - newest;
}

export const TOPICS = {
  Money: ['trade', 'purchase', 'payout'],
  Contracts: ['contract'],
  Travel: ['location', 'travel', 'zone'],
  Ships: ['ship', 'claim'],
  Combat: ['combat', 'health'],
  Session: ['session', 'crash'],
} as const satisfies Record<string, readonly JournalKind[]>;

export type Topic = keyof typeof TOPICS;

/** Keeps the journal's order, where a search would put its best matches first. */
export function eventsMatching(
  events: readonly JournalEvent[],
  topic: Topic | null,
  query: string,
): readonly JournalEvent[] {
  const kinds: readonly JournalKind[] | null = topic && TOPICS[topic];
  const onTopic = kinds ? events.filter(({ kind }) => kinds.includes(kind)) : events;
  if (query.trim() === '') return onTopic;
  const search = searchOver(onTopic, ({ text, kind }) => ({ name: text, also: kind }));
  const found = new Set(search(query));
  return onTopic.filter((event) => found.has(event));
}
