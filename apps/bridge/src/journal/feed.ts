import {
  JOURNAL_LENGTH,
  MAX_EVENTS_PER_UPDATE,
  MAX_UPDATE_BYTES,
  type FollowStatus,
  type JournalCursor,
  type JournalEvent,
  type JournalUpdate,
} from '@companion/shared/journal';
import { LogParser } from './parser';

/** Decrypting and drawing share the phone's one thread with key presses, so a flood is paced. */
const UPDATE_GAP_MS = 40;
/** Room in an update for everything but its events. */
const ENVELOPE_BYTES = 4_000;

interface Subscriber {
  cursor: JournalCursor | null;
  send(update: JournalUpdate): void;
  /** How things stood when it last had everything. */
  shown?: string;
  resting?: NodeJS.Timeout;
}

/** Holds the latest events and sends each subscriber exactly those that it lacks. */
export class Feed {
  private events: JournalEvent[] = [];
  private status: FollowStatus = { state: 'searching', channel: null };
  /** Counts the events added, so that an idle poll need not look through them. */
  private revision = 0;
  private log = new LogParser(() => undefined);
  private readonly subscribers = new Set<Subscriber>();

  /** Starts a game session, whose log goes into the returned parser. */
  openLog(): LogParser {
    let isFirst = true;
    return (this.log = new LogParser((event) => {
      // The same log can be read twice, as when the player goes back to another channel's.
      if (isFirst) this.events = this.events.filter(({ session }) => session !== event.session);
      isFirst = false;
      this.add(event);
    }));
  }

  /** Sends whatever has changed. */
  publish(status: FollowStatus): void {
    this.status = status;
    for (const subscriber of this.subscribers) this.serve(subscriber);
  }

  subscribe(cursor: JournalCursor | null, send: (update: JournalUpdate) => void): () => void {
    const subscriber: Subscriber = { cursor, send };
    this.subscribers.add(subscriber);
    this.serve(subscriber);
    return () => {
      clearTimeout(subscriber.resting);
      this.subscribers.delete(subscriber);
    };
  }

  /** Keeps events in the log's order, which a trade that was held back arrives out of. */
  private add(event: JournalEvent): void {
    const { events } = this;
    let at = events.length;
    while (events[at - 1]?.session === event.session && events[at - 1]!.offset > event.offset) at--;
    events.splice(at, 0, event);
    this.revision++;
    if (events.length >= 2 * JOURNAL_LENGTH) this.events = events.slice(-JOURNAL_LENGTH);
  }

  private serve(subscriber: Subscriber): void {
    if (subscriber.resting || !this.subscribers.has(subscriber)) return;
    const { status } = this;
    const { totals } = this.log;
    const isReading = status.state === 'reading';
    const standing = JSON.stringify(isReading ? status : [status, totals, this.revision]);
    if (standing === subscriber.shown) return;

    const lacked = isReading ? [] : this.after(subscriber.cursor);
    const events = oneUpdateOf(lacked);
    subscriber.cursor = this.advanced(subscriber.cursor, events.at(-1));
    const more = events.length < lacked.length;
    subscriber.shown = more ? undefined : standing;
    subscriber.resting = setTimeout(() => {
      subscriber.resting = undefined;
      this.serve(subscriber);
    }, UPDATE_GAP_MS).unref();
    subscriber.send({
      events,
      more,
      cursor: subscriber.cursor,
      status,
      totals,
      sentAt: Date.now(),
    });
  }

  private after(cursor: JournalCursor | null): JournalEvent[] {
    const held = this.events.slice(-JOURNAL_LENGTH);
    const resumeAt = held.findIndex((event) => event.session === cursor?.session);
    if (!cursor || resumeAt < 0) return held.filter((e) => e.session === this.log.session);
    return held
      .slice(resumeAt)
      .filter((e) => e.session !== cursor.session || lacks(cursor, e.offset));
  }

  private advanced(cursor: JournalCursor | null, last?: JournalEvent): JournalCursor | null {
    if (!last) return cursor;
    const before = cursor?.session === last.session ? cursor : null;
    const through = Math.max(last.offset, before?.through ?? 0);
    const waiting = last.session === this.log.session ? this.log.undecided : [];
    const undecided = new Set([
      ...(before?.undecided.filter((offset) => offset > last.offset) ?? []),
      ...waiting.filter((offset) => offset < last.offset && (!before || lacks(before, offset))),
    ]);
    return { session: last.session, through, undecided: [...undecided] };
  }
}

const lacks = (cursor: JournalCursor, offset: number): boolean =>
  offset > cursor.through || cursor.undecided.includes(offset);

function oneUpdateOf(lacked: JournalEvent[]): JournalEvent[] {
  let room = MAX_UPDATE_BYTES - ENVELOPE_BYTES;
  return lacked
    .slice(0, MAX_EVENTS_PER_UPDATE)
    .filter((event) => (room -= Buffer.byteLength(JSON.stringify(event)) + 1) >= 0);
}
