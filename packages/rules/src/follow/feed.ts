import { JOURNAL_LENGTH, type JournalEvent, type JournalKind } from '@companion/shared/journal';
import { searchOver } from '@companion/shared/search';

/** Two clocks this close are both right, and the gap is only the time that a message took. */
const AGREEING_CLOCKS_MS = 2_000;

/** `held` is newest first, as is the result. An event that is already held is not added again. */
export function withArrivals(
  held: readonly JournalEvent[],
  arrivals: readonly JournalEvent[],
): readonly JournalEvent[] {
  if (arrivals.length === 0) return held;
  const events = [...held];
  for (const event of arrivals) {
    const sameLog = (at: number) => events[at]?.session === event.session;
    // A log's events stay together, even when the player returns to it from another channel's.
    let at = Math.max(
      0,
      events.findIndex(({ session }) => session === event.session),
    );
    while (sameLog(at) && events[at]!.offset > event.offset) at++;
    if (!sameLog(at) || events[at]!.offset !== event.offset) events.splice(at, 0, event);
  }
  return events.slice(0, JOURNAL_LENGTH);
}

/** `leastGap` is the least by which this device's clock has been ahead of a message's time. */
export const clockSkewOf = (leastGap: number): number =>
  Number.isFinite(leastGap) && Math.abs(leastGap) > AGREEING_CLOCKS_MS ? leastGap : 0;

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
