import {
  MAX_EVENTS_PER_UPDATE,
  MAX_UPDATE_BYTES,
  type FollowStatus,
  type JournalCursor,
  type JournalEvent,
  type JournalUpdate,
} from '@companion/shared/journal';
import { History } from './history';
import type { LogParser } from './parser';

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

/** Sends each subscriber exactly the events that it lacks. */
export class Feed {
  private readonly history = new History();
  private status: FollowStatus = { state: 'searching', channel: null };
  private readonly subscribers = new Set<Subscriber>();

  /** Starts a game session, whose log goes into the returned parser. */
  openLog(): LogParser {
    return this.history.openLog();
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

  private serve(subscriber: Subscriber): void {
    if (subscriber.resting || !this.subscribers.has(subscriber)) return;
    const { status, history } = this;
    const { totals } = history;
    const isReading = status.state === 'reading';
    const standing = JSON.stringify(isReading ? status : [status, totals, history.revision]);
    if (standing === subscriber.shown) return;

    if (!isReading) subscriber.cursor = history.checked(subscriber.cursor);
    const lacked = isReading ? [] : history.after(subscriber.cursor);
    const events = oneUpdateOf(lacked);
    subscriber.cursor = history.advanced(subscriber.cursor, events.at(-1));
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
}

function oneUpdateOf(lacked: JournalEvent[]): JournalEvent[] {
  let room = MAX_UPDATE_BYTES - ENVELOPE_BYTES;
  return lacked
    .slice(0, MAX_EVENTS_PER_UPDATE)
    .filter((event) => (room -= Buffer.byteLength(JSON.stringify(event)) + 1) >= 0);
}
