import {
  JOURNAL_LENGTH,
  MAX_EVENTS_PER_UPDATE,
  MAX_UPDATE_BYTES,
  NO_TOTALS,
  type FollowStatus,
  type JournalCursor,
  type JournalEvent,
  type JournalUpdate,
  type SessionTotals,
} from '@companion/shared/journal';

/** Decrypting and drawing share the phone's one thread with key presses, so a flood is paced. */
const UPDATE_GAP_MS = 40;
/** Room in an update for everything but its events. */
const ENVELOPE_BYTES = 4_000;

/** How far the present log has been read. */
export interface LogProgress {
  session: string | null;
  totals: SessionTotals;
  undecided: readonly number[];
}

interface Subscriber {
  cursor: JournalCursor | null;
  send(update: JournalUpdate): void;
  /** The status and totals that it was last sent. */
  shown?: string;
  resting?: NodeJS.Timeout;
}

/** Holds the latest events and sends each subscriber exactly those that it lacks. */
export class Feed {
  private events: JournalEvent[] = [];
  private status: FollowStatus = { state: 'searching', channel: null };
  private progress: LogProgress = { session: null, totals: NO_TOTALS, undecided: [] };
  private readonly subscribers = new Set<Subscriber>();

  /** Keeps events in the log's order, which a trade that was held back arrives out of. */
  add(event: JournalEvent): void {
    const { events } = this;
    let at = events.length;
    while (events[at - 1]?.session === event.session && events[at - 1]!.offset >= event.offset)
      at--;
    if (events[at]?.offset !== event.offset) events.splice(at, 0, event);
    if (events.length >= 2 * JOURNAL_LENGTH) this.events = events.slice(-JOURNAL_LENGTH);
  }

  /** Forgets an earlier reading of a log that is about to be read again from its start. */
  forget(session: string): void {
    this.events = this.events.filter((event) => event.session !== session);
  }

  publish(status: FollowStatus, progress = this.progress): void {
    this.status = status;
    this.progress = progress;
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

  private serve(subscriber: Subscriber): void {
    if (subscriber.resting || !this.subscribers.has(subscriber)) return;
    const { status, progress } = this;
    const lacked = status.state === 'reading' ? [] : this.after(subscriber.cursor);
    const shown = JSON.stringify([status, progress.totals]);
    if (lacked.length === 0 && shown === subscriber.shown) return;

    const events = oneUpdateOf(lacked);
    subscriber.cursor = this.advanced(subscriber.cursor, events.at(-1));
    subscriber.shown = shown;
    subscriber.resting = setTimeout(() => {
      subscriber.resting = undefined;
      this.serve(subscriber);
    }, UPDATE_GAP_MS).unref();
    subscriber.send({
      events,
      more: events.length < lacked.length,
      cursor: subscriber.cursor,
      status,
      totals: progress.totals,
      sentAt: Date.now(),
    });
  }

  private after(cursor: JournalCursor | null): JournalEvent[] {
    const held = this.events.slice(-JOURNAL_LENGTH);
    const resumeAt = held.findIndex((event) => event.session === cursor?.session);
    if (!cursor || resumeAt < 0) return held.filter((e) => e.session === this.progress.session);
    return held
      .slice(resumeAt)
      .filter((e) => e.session !== cursor.session || lacks(cursor, e.offset));
  }

  private advanced(cursor: JournalCursor | null, last?: JournalEvent): JournalCursor | null {
    if (!last) return cursor;
    const before = cursor?.session === last.session ? cursor : null;
    const through = Math.max(last.offset, before?.through ?? 0);
    const waiting = last.session === this.progress.session ? this.progress.undecided : [];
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
